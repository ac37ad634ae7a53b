import { useI18n } from '../i18n/I18nContext';
import type { SettingsPage } from '../services/SystemLinks';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

export function useOpenSystemSettings(): (page: SettingsPage) => void {
  const { t } = useI18n();
  const { links } = useServices();
  const showToast = useShowToast();
  return (page) => {
    links.openSettings(page).catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  };
}
