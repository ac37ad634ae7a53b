import { useEffect, useEffectEvent } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useI18n } from '../i18n/I18nContext';
import type { DocumentState } from '../store/documentStore';
import { useShowToast } from './useShowToast';

type LoadableState = Pick<DocumentState<unknown>, 'isLoaded' | 'load' | 'readFailure'>;

/** Loads a stored document unless it is loaded, and tells the user if it cannot be read. */
export function useLoadDocument<State extends LoadableState>(store: StoreApi<State>): void {
  const { t } = useI18n();
  const showToast = useShowToast();
  const readFailure = useStore(store, (state) => state.readFailure);
  const reportFailure = useEffectEvent(() => showToast({ kind: 'error', message: t('common.readFailed') }));

  useEffect(() => {
    if (!store.getState().isLoaded) void store.getState().load();
  }, [store]);

  useEffect(() => {
    if (readFailure) reportFailure();
  }, [readFailure]);
}
