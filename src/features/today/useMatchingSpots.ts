import { useMemo } from 'react';

import { REGION_SEARCH_TERMS } from '../../data/regions';
import { useSpots } from '../../hooks/useSpots';
import type { Spot } from '../../lib/spots/spot';
import { filterSpots, type SpotFilter } from '../../lib/spots/spotFilter';
import { createSearchIndex, searchItems } from '../../lib/text/searchText';
import { useFavouriteIds } from '../conditions/useFavourites';

export interface SpotSearch {
  query: string;
  filter: SpotFilter;
}

export const EMPTY_SEARCH: SpotSearch = { query: '', filter: 'all' };

/** Every spot while `search` is null. */
export function useMatchingSpots(search: SpotSearch | null): readonly Spot[] {
  const spots = useSpots();
  const favouriteIds = useFavouriteIds();
  const searchIndex = useMemo(
    () => createSearchIndex(spots, ({ name, region }) => [name.en, name.el, ...REGION_SEARCH_TERMS[region]]),
    [spots],
  );
  return useMemo(
    () => (search ? filterSpots(searchItems(searchIndex, search.query), search.filter, favouriteIds) : spots),
    [spots, searchIndex, search, favouriteIds],
  );
}
