import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useI18n } from '../../i18n/I18nContext';
import type { SettingsPage } from '../../services/SystemLinks';

export function useOpenSettings(): (page: SettingsPage) => void {
  const { t } = useI18n();
  const { links } = useServices();
  const showToast = useShowToast();

  return (page) => {
    links.openSettings(page).catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  };
}
