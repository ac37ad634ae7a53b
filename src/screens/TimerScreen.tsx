import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function TimerScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Timer" />
    </Screen>
  );
}
