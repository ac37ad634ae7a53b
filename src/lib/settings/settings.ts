import { z } from 'zod';

import { LANGUAGES } from '../text/localizedText';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  windUnit: z.enum(['kmh', 'knots', 'beaufort']),
  language: z.enum(['system', ...LANGUAGES]),
  /** The language of species and place names. `app` follows `language`. */
  nameLanguage: z.enum(['app', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark', 'sunlight']),
  alertsEnabled: z.boolean(),
  safetyAcknowledged: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings['units'];
export type WindUnit = Settings['windUnit'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  windUnit: 'kmh',
  language: 'system',
  nameLanguage: 'app',
  theme: 'system',
  alertsEnabled: true,
  safetyAcknowledged: false,
};
