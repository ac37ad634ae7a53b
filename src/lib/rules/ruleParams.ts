export interface RuleParams {
  /** Minutes after sunrise at which legal hours open. */
  legalStartOffsetMin: number;
  /** Minutes before sunset at which legal hours close. */
  legalEndOffsetMin: number;
  dailyKgLimit: number;
  /** How many of the heaviest fish are exempt from `dailyKgLimit`. */
  extraFishAllowed: number;
  /** The year of the licence terms that the rules describe. */
  licenceTermsYear: number;
  /** The date on which the dataset was compiled, as `YYYY-MM-DD`. */
  datasetVersion: string;
}
