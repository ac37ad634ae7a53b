import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { getSpeciesName } from './catchLabels';

/** Deletes at once, so that the deletion survives a restart, and offers undo. */
export function useDeleteCatch(): (record: Catch) => Promise<void> {
  const i18n = useI18n();
  const { t } = i18n;
  const { catchLog } = useStores();
  const showToast = useShowToast();

  async function undoDeletion(record: Catch): Promise<void> {
    try {
      await catchLog.getState().mergeCatches([record]);
    } catch {
      const action = { label: t('common.retry'), onPress: () => undoDeletion(record) };
      showToast({ kind: 'error', message: t('log.undoFailed'), action });
    }
  }

  return async (record) => {
    try {
      await catchLog.getState().deleteCatch(record.id);
      showToast({
        message: t('log.deleted', { name: getSpeciesName(record.speciesId, i18n) }),
        action: { label: t('common.undo'), onPress: () => undoDeletion(record) },
      });
    } catch {
      showToast({ kind: 'error', message: t('log.deleteFailed') });
    }
  };
}
