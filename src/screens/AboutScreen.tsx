import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="About" />
    </Screen>
  );
}
