import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function SpeciesDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SpeciesDetail" />
    </Screen>
  );
}
