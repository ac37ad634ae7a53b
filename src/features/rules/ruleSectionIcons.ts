import type { RuleSectionId } from '../../lib/rules/ruleSection';
import type { IconName } from '../../ui/Icon';

export const RULE_SECTION_ICONS: Record<RuleSectionId, IconName> = {
  licence: 'card-account-details-outline',
  hours: 'weather-sunset',
  buoy: 'diving-scuba-flag',
  catchLimits: 'weight-kilogram',
  sizes: 'ruler',
  closedPlaces: 'map-marker-off-outline',
  reporting: 'clipboard-text-outline',
  fines: 'gavel',
};
