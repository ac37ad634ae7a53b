import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getFreshness } from '../../lib/forecast/freshness';
import type { SpotPin } from '../../lib/map/spotPin';
import { Badge } from '../../ui/Badge';
import { formatDateAndTime } from '../conditions/describeFetchTime';

/** Says when `pins` are outside legal hours, have no forecast, or rest on an old one. */
export function ForecastStatusBadges({ pins }: { pins: readonly SpotPin[] }): ReactElement {
  const localizer = useI18n();
  const { t } = localizer;
  const nowMs = useNowMs();
  const scoredPins = pins.filter(({ hour }) => hour.score !== null);
  const oldestFetchMs = Math.min(...scoredPins.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []));
  const isStale = scoredPins.length > 0 && getFreshness(oldestFetchMs, nowMs) !== 'fresh';

  return (
    <>
      {pins.every(({ isLegalHour }) => !isLegalHour) && (
        <Badge isSolid tone="poor" icon="weather-night" label={t('conditions.verdict.outside_legal_hours')} />
      )}
      {scoredPins.length === 0 && <Badge icon="cloud-off-outline" label={t('conditions.verdict.no_data')} />}
      {isStale && (
        <Badge
          tone="fair"
          icon="history"
          label={t('map.stale', { time: formatDateAndTime(localizer, oldestFetchMs) })}
        />
      )}
    </>
  );
}
