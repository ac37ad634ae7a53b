import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';

/** Prompts for precise location or opens the settings page that grants it. Hidden once it is granted. */
export function LocationAccessButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useI18n();
  const { location } = useStores();
  const showToast = useShowToast();
  const access = useStore(location, (state) => state.access);
  if (access === null || access === 'precise') return null;

  function requestAccess(): void {
    location
      .getState()
      .requestAccess()
      .catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  }

  return <Button isCompact label={t(`gps.accessAction.${access}`)} onPress={requestAccess} style={style} />;
}
