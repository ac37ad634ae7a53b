import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function OwnSpotsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="OwnSpots" />
    </Screen>
  );
}
