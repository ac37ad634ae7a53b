import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';
import { LocationAccessButton } from '../zones/LocationAccessButton';

/** GPS alerts are on by default but need a permission. Shown until the user has answered the system prompt. */
export function LocationPrompt(): ReactElement | null {
  const { t } = useI18n();
  const areAlertsEnabled = useSetting('alertsEnabled');
  const isUndetermined = useStore(useStores().location, (state) => state.access === 'undetermined');
  if (!areAlertsEnabled || !isUndetermined) return null;

  return (
    <Notice icon="crosshairs-gps" title={t('today.locationPrompt')} body={t('gps.accessHint.undetermined')}>
      <LocationAccessButton />
    </Notice>
  );
}
