import { REGIONS, type Region, type Spot } from './spot';

export type SpotFilter = 'all' | 'favourites' | 'own' | Region;

export function filterSpots(
  spots: readonly Spot[],
  filter: SpotFilter,
  favouriteIds: readonly string[],
): readonly Spot[] {
  switch (filter) {
    case 'all':
      return spots;
    case 'favourites':
      return spots.filter((spot) => favouriteIds.includes(spot.id));
    case 'own':
      return spots.filter((spot) => spot.isOwn);
    default:
      return spots.filter((spot) => spot.region === filter);
  }
}

/** Favourites, then the user's own spots, then the rest; each group by region in coastal order. */
export function sortAlongCoast(spots: readonly Spot[], favouriteIds: readonly string[]): Spot[] {
  return [...spots].sort(
    (first, second) =>
      Number(favouriteIds.includes(second.id)) - Number(favouriteIds.includes(first.id)) ||
      Number(second.isOwn ?? false) - Number(first.isOwn ?? false) ||
      REGIONS.indexOf(first.region) - REGIONS.indexOf(second.region),
  );
}
