import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { ToastCard } from './ToastCard';

const SHORT_DURATION_MS = 5000;
const LONG_DURATION_MS = 10_000;

/** Stays mounted without a toast, because it learns the keyboard's height only from events. */
export function ToastHost(): ReactElement {
  const { toast, dismissToast } = useStore(useStores().toast);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <ToastCard toast={toast} onDismiss={dismissToast} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
