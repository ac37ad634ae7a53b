import { useCallback, useEffect, useState } from 'react';

import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { BreathSession } from '../../lib/timer/breathSession';
import type { BreathHistory } from '../../storage/breathSessionRepository';

interface BreathHistoryState {
  /** `null` while loading. */
  history: BreathHistory | null;
  /** Offers undo in a toast. */
  deleteSession(session: BreathSession): void;
}

export function useBreathHistory(): BreathHistoryState {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { loadHistory, addToHistory, deleteFromHistory } = useStores().timer.getState();
  const [history, setHistory] = useState<BreathHistory | null>(null);
  const reloadHistory = useCallback(() => loadHistory().then(setHistory), [loadHistory]);

  useEffect(() => {
    void reloadHistory();
  }, [reloadHistory]);

  function reportFailure(): void {
    showToast({ kind: 'error', message: t('common.saveFailed') });
  }

  function offerUndo(session: BreathSession): void {
    showToast({
      message: t('timer.history.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => void addToHistory([session]).then(reloadHistory, reportFailure),
      },
    });
  }

  function deleteSession(session: BreathSession): void {
    deleteFromHistory(session)
      .then(reloadHistory)
      .then(() => offerUndo(session), reportFailure);
  }

  return { history, deleteSession };
}
