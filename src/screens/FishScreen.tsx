import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function FishScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Fish" />
    </Screen>
  );
}
