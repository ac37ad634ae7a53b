import type { Settings, UnitSystem, WindUnit } from '../lib/settings/settings';
import type { Language } from '../lib/text/localizedText';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createQuantityFormatters, type QuantityFormatters } from './quantityFormatters';
import { createTranslate, type Translate } from './translate';

export interface Localizer extends DateFormatters, QuantityFormatters {
  t: Translate;
  language: Language;
  /** The language of species and place names. */
  nameLanguage: Language;
  units: UnitSystem;
  windUnit: WindUnit;
}

type LocaleSettings = Pick<Settings, 'language' | 'nameLanguage' | 'units' | 'windUnit'>;

export function createLocalizer(settings: LocaleSettings, deviceLanguage: Language): Localizer {
  const { units, windUnit } = settings;
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  return {
    t: createTranslate(language),
    language,
    nameLanguage: settings.nameLanguage === 'app' ? language : settings.nameLanguage,
    units,
    windUnit,
    ...createDateFormatters(language),
    ...createQuantityFormatters(language, units, windUnit),
  };
}
