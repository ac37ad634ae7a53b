import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function BackupScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Backup" />
    </Screen>
  );
}
