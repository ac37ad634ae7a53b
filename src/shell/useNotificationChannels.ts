import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useI18n } from '../i18n/I18nContext';

/** Names the Android notification channels in the app's language. */
export function useNotificationChannels(): void {
  const { t } = useI18n();
  const { notifier } = useServices();

  useEffect(() => {
    void notifier.registerChannels({
      hold: t('channels.hold'),
      warning: t('channels.warning'),
      recovery: t('channels.recovery'),
      done: t('channels.done'),
      trip: t('channels.trip'),
      zone: t('channels.zone'),
    });
  }, [notifier, t]);
}
