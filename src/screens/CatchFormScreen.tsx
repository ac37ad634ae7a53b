import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function CatchFormScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CatchForm" />
    </Screen>
  );
}
