import { useMemo, useState, type ReactElement } from 'react';

import { CatchLogLoader } from '../features/catches/CatchLogLoader';
import { InspectionCard } from '../features/inspection/InspectionCard';
import { I18nContext, useI18n } from '../i18n/I18nContext';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { createLocalizer } from '../i18n/localizer';
import { LANGUAGES } from '../lib/text/localizedText';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function InspectionScreen(): ReactElement {
  const { t, language: appLanguage, windUnit } = useI18n();
  const [language, setLanguage] = useState(appLanguage);
  // The rules are metric, so the card is too.
  const cardLocalizer = useMemo(
    () => createLocalizer({ language, nameLanguage: 'app', units: 'metric', windUnit }, language),
    [language, windUnit],
  );

  return (
    <Screen>
      <StackHeader title={t('inspection.title')} />
      <CatchLogLoader>
        <ScreenScroll>
          <SegmentedControl
            label={t('inspection.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
          <I18nContext value={cardLocalizer}>
            <InspectionCard />
          </I18nContext>
        </ScreenScroll>
      </CatchLogLoader>
    </Screen>
  );
}
