import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function FirstAidScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="FirstAid" />
    </Screen>
  );
}
