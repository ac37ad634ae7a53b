import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function EmergencyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Emergency" />
    </Screen>
  );
}
