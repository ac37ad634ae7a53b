import { useCallback } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Species } from '../../lib/species/species';

/** Pushes a new screen, so that going back from a look-alike returns to the species that listed it. */
export function useOpenSpecies(): (species: Species) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ id }) => {
      // The second press of a double tap arrives after focus has moved to the pushed screen.
      if (navigation.isFocused()) navigation.push('SpeciesDetail', { speciesId: id });
    },
    [navigation],
  );
}
