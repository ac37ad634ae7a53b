import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function LogSummaryScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="LogSummary" />
    </Screen>
  );
}
