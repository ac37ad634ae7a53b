import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Map" />
    </Screen>
  );
}
