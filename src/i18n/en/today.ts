export const today = {
  status: {
    updated: 'Forecast updated %{time}',
    offline: 'Offline – data from %{date}',
    updating: 'Updating %{done} of %{total}',
    empty: 'No forecast yet',
    offlineEmpty: 'Offline – no forecast yet',
  },
  now: 'Now',
  openSearch: 'Search and filter spots',
  closeSearch: 'Close search',
  searchPlaceholder: 'Spot name',
  window: {
    today: 'Best window today',
    tomorrow: 'Best window tomorrow',
    onWeekday: 'Best window on %{weekday}',
    noneTitle: 'No good window',
    noneBody: 'No spot has two legal hours of fair sea without hazards. Try another day.',
  },
  spotCount: { one: '1 spot', other: '%{count} spots' },
  byBestHour: 'best legal hour',
  distance: '%{distance} away',
  refresh: 'Update the forecast',
};
