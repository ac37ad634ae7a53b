import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

export function LockedScreenNotice(): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const openSettings = useOpenSystemSettings();
  const isDenied = useStore(useStores().timer, (state) => state.isNotificationDenied);
  const sentences = [
    t(isDenied ? 'timer.lockedScreen.denied' : 'timer.lockedScreen.body'),
    ...(links.hasExactAlarmSetting ? [t('timer.lockedScreen.exactAlarmsHint')] : []),
  ];

  return (
    <Card title={t('timer.lockedScreen.title')}>
      <AppText variant="caption" isMuted>
        {sentences.join(' ')}
      </AppText>
      {isDenied && (
        <Button
          isCompact
          variant="secondary"
          icon="bell-outline"
          label={t('common.openSettings')}
          onPress={() => openSettings('app')}
        />
      )}
      {links.hasExactAlarmSetting && (
        <Button
          isCompact
          variant="secondary"
          icon="alarm"
          label={t('timer.lockedScreen.exactAlarms')}
          onPress={() => openSettings('exact_alarms')}
        />
      )}
    </Card>
  );
}
