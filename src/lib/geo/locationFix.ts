import type { Coordinates } from './coordinates';

/**
 * `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant access.
 * `approximate`: granted without precise location. `services_off`: location is switched off on the phone.
 */
export type LocationAccess = 'undetermined' | 'denied' | 'services_off' | 'approximate' | 'precise';

export interface LocationFix extends Coordinates {
  /** `null` when the platform reports no usable accuracy. */
  accuracyM: number | null;
  timeMs: number;
}
