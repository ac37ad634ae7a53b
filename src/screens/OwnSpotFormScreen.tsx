import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function OwnSpotFormScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="OwnSpotForm" />
    </Screen>
  );
}
