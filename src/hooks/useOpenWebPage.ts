import { useI18n } from '../i18n/I18nContext';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

export function useOpenWebPage(): (url: string) => void {
  const { t } = useI18n();
  const { links } = useServices();
  const showToast = useShowToast();

  return (url) => {
    links.openWebPage(url).catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  };
}
