import { useI18n } from '../i18n/I18nContext';
import type { Settings } from '../lib/settings/settings';
import { useShowToast } from './useShowToast';
import { useStores } from './useStores';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { t } = useI18n();
  const { settings } = useStores();
  const showToast = useShowToast();

  return (changes) => {
    settings
      .getState()
      .changeSettings(changes)
      .catch(() => showToast({ kind: 'error', message: t('common.saveFailed') }));
  };
}
