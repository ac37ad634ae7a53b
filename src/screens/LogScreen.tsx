import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function LogScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Log" />
    </Screen>
  );
}
