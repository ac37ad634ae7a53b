import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function SpotDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SpotDetail" />
    </Screen>
  );
}
