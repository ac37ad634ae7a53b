import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function TimerHistoryScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="TimerHistory" />
    </Screen>
  );
}
