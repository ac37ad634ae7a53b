import type { RuleParams } from '../lib/rules/ruleParams';

export const RULE_PARAMS: RuleParams = {
  legalStartOffsetMin: 0,
  legalEndOffsetMin: 0,
  dailyKgLimit: 5,
  extraFishAllowed: 1,
  licenceTermsYear: 2026,
  datasetVersion: '2027-01-09',
};
