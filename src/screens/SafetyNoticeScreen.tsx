import type { ReactElement } from 'react';

import { SafetyAdvice } from '../features/safety/SafetyAdvice';
import { useI18n } from '../i18n/I18nContext';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { StackHeader } from '../ui/StackHeader';

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <StackHeader title={t('safety.title')} />
      <ScreenScroll>
        <SafetyAdvice />
      </ScreenScroll>
    </Screen>
  );
}
