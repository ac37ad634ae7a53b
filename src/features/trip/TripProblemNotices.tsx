import { useEffect, useRef, type ReactElement } from 'react';

import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LocationAccessNotice } from '../zones/LocationAccessNotice';
import { useTripProblems } from './useTripProblems';

function NotificationsDeniedNotice(): ReactElement {
  const { t } = useI18n();
  const { lifecycle } = useServices();
  const { trip } = useStores();
  const openSettings = useOpenSystemSettings();
  const hasOpenedSettings = useRef(false);

  // Only a return from the settings asks again: on Android the prompt itself also causes a resume.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground || !hasOpenedSettings.current) return;
        hasOpenedSettings.current = false;
        void trip.getState().scheduleReminders();
      }),
    [lifecycle, trip],
  );

  function openNotificationSettings(): void {
    hasOpenedSettings.current = true;
    openSettings('app');
  }

  return (
    <Notice
      tone="fair"
      icon="bell-off-outline"
      title={t('trip.problems.notificationsDenied')}
      body={t('trip.problems.notificationsDeniedHint')}
    >
      <Button isCompact label={t('trip.problems.allowNotifications')} onPress={openNotificationSettings} />
    </Notice>
  );
}

export function TripProblemNotices(): ReactElement {
  const { t } = useI18n();
  const { trip } = useStores();
  const problems = useTripProblems();

  return (
    <>
      {problems.includes('no_location') && <LocationAccessNotice title={t('trip.problems.noLocation')} />}
      {problems.includes('watch_failed') && (
        <Notice tone="fair" title={t('trip.problems.watchFailed')} body={t('trip.problems.watchFailedHint')}>
          <Button isCompact label={t('common.retry')} onPress={() => trip.getState().synchronizeTrip()} />
        </Notice>
      )}
      {problems.includes('notifications_denied') && <NotificationsDeniedNotice />}
      {problems.includes('reminders_failed') && (
        <Notice tone="fair" title={t('trip.problems.remindersFailed')}>
          <Button isCompact label={t('common.retry')} onPress={() => trip.getState().scheduleReminders()} />
        </Notice>
      )}
    </>
  );
}
