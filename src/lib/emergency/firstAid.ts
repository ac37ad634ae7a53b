import type { LocalizedText } from '../text/localizedText';

/** Most urgent first. */
export const FIRST_AID_TOPICS = ['blackout', 'barotrauma', 'stings', 'hypothermia', 'pufferfish'] as const;

export type FirstAidTopic = (typeof FIRST_AID_TOPICS)[number];

interface FirstAidStep {
  action: LocalizedText;
  detail?: LocalizedText;
}

/** The treatment of one condition. `steps` are in the order in which to perform them. */
export interface FirstAidProcedure {
  title: LocalizedText;
  signs?: LocalizedText;
  steps: readonly FirstAidStep[];
  /** A prohibition, or a rule for afterwards. */
  caution?: LocalizedText;
}
