import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../lib/settings/settings';
import type { DocumentDefinition } from './documentRepository';

export const SETTINGS_DOCUMENT: DocumentDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};
