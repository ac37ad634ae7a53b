import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function RulesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Rules" />
    </Screen>
  );
}
