import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getDayStartMs } from '../../lib/time/cyprusTime';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SearchField } from '../../ui/SearchField';
import { DAY_OFFSETS } from '../conditions/forecastDays';
import { SpotFilterChips } from '../conditions/SpotFilterChips';
import { EMPTY_SEARCH, type SpotSearch } from './useMatchingSpots';

interface TodayControlsProps {
  dayOffset: number;
  onSelectDay: (dayOffset: number) => void;
  /** Null while the search field and the filters are closed. */
  search: SpotSearch | null;
  onChangeSearch: (search: SpotSearch | null) => void;
}

export function TodayControls({
  dayOffset,
  onSelectDay,
  search,
  onChangeSearch,
}: TodayControlsProps): ReactElement {
  const { t, formatDate } = useI18n();
  const nowMs = useNowMs();
  return (
    <>
      <ChipRow>
        <Chip
          isLabelHidden
          isSelected={search !== null}
          icon={search ? 'close' : 'magnify'}
          label={t(search ? 'today.closeSearch' : 'today.openSearch')}
          onPress={() => onChangeSearch(search ? null : EMPTY_SEARCH)}
        />
        {DAY_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            label={offset === 0 ? t('today.now') : formatDate(getDayStartMs(nowMs, offset), 'EEE d')}
            isSelected={offset === dayOffset}
            onPress={() => onSelectDay(offset)}
          />
        ))}
      </ChipRow>
      {search && (
        <>
          <SearchField
            placeholder={t('today.searchPlaceholder')}
            value={search.query}
            onChangeText={(query) => onChangeSearch({ ...search, query })}
          />
          <SpotFilterChips
            value={search.filter}
            onChange={(filter) => onChangeSearch({ ...search, filter })}
          />
        </>
      )}
    </>
  );
}
