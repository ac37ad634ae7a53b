import type { ReactElement } from 'react';

import { SafetyAdvice } from '../features/safety/SafetyAdvice';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { useI18n } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { TabHeader } from '../ui/TabHeader';

export function WelcomeScreen(): ReactElement {
  const { t } = useI18n();
  const changeSettings = useChangeSettings();
  return (
    <Screen>
      <TabHeader title={t('safety.appName')} subtitle={t('safety.tagline')} />
      <ScreenScroll>
        <SafetyAdvice />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t('safety.acknowledge')}
          onPress={() => changeSettings({ safetyAcknowledged: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}
