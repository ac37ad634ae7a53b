import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function WeekScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Week" />
    </Screen>
  );
}
