import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function InspectionScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Inspection" />
    </Screen>
  );
}
