import type { LocalizedText } from '../text/localizedText';

export type RuleSectionId =
  'licence' | 'hours' | 'buoy' | 'catchLimits' | 'sizes' | 'closedPlaces' | 'reporting' | 'fines';

export interface RuleSection {
  id: RuleSectionId;
  title: LocalizedText;
  /** The rule in a few words, with its key figure. */
  headline: LocalizedText;
  points: readonly LocalizedText[];
}
