import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Today" />
    </Screen>
  );
}
