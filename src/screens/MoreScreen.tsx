import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="More" />
    </Screen>
  );
}
