import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import type { Toast } from '../../store/toastStore';
import { getSpeciesName } from './catchLabels';

/** The catches that the action of a toast restores. */
const deletedCatchesByToast = new WeakMap<Toast, Catch[]>();

/** Deletes at once, so that the deletion survives a restart. Undo covers every deletion made while it shows. */
export function useDeleteCatch(): (record: Catch) => Promise<void> {
  const i18n = useI18n();
  const { t } = i18n;
  const { catchLog, toast: toastStore } = useStores();
  const showToast = useShowToast();

  function showUndoToast(records: Catch[], content: Toast, label: string): void {
    const toast = { ...content, action: { label, onPress: () => undoDeletions(records) } };
    deletedCatchesByToast.set(toast, records);
    showToast(toast);
  }

  async function undoDeletions(records: Catch[]): Promise<void> {
    try {
      await catchLog.getState().mergeCatches(records);
    } catch {
      showUndoToast(records, { kind: 'error', message: t('log.undoFailed') }, t('common.retry'));
    }
  }

  function listUndoableCatches(): Catch[] {
    const { toast } = toastStore.getState();
    return (toast && deletedCatchesByToast.get(toast)) ?? [];
  }

  return async (record) => {
    try {
      await catchLog.getState().deleteCatch(record.id);
      const records = [...listUndoableCatches().filter(({ id }) => id !== record.id), record];
      const message = t('log.deleted', {
        count: records.length,
        name: getSpeciesName(record.speciesId, i18n),
      });
      showUndoToast(records, { message }, t('common.undo'));
    } catch {
      showToast({ kind: 'error', message: t('log.deleteFailed') });
    }
  };
}
