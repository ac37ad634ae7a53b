import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function TripScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Trip" />
    </Screen>
  );
}
