import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the screen closes while `isActive` is true. To leave after a save, deactivate or unmount it first. */
export function DiscardGuard({ isActive, ...texts }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && (
      <ConfirmationSheet
        {...texts}
        onConfirm={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
