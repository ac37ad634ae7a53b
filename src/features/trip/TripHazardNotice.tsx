import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useSpots } from '../../hooks/useSpots';
import { useI18n } from '../../i18n/I18nContext';
import { getUsableForecast } from '../../lib/forecast/freshness';
import { formatClockRange } from '../../lib/time/cyprusTime';
import type { Trip } from '../../lib/trip/trip';
import { findTripHazards } from '../../lib/trip/tripHazards';
import { Notice } from '../../ui/Notice';
import { StaleNotice } from '../conditions/StaleNotice';
import { useSpotForecast } from '../conditions/useSpotForecast';

function UnknownHazardsNotice(): ReactElement {
  const { t } = useI18n();
  return (
    <Notice
      tone="fair"
      title={t('conditions.verdict.incomplete_data')}
      body={t('trip.hazards.unknownHint')}
    />
  );
}

/** The weather hazards from `startMs` to the time due back. Only a fresh, hazard-free forecast shows nothing. */
export function TripHazardNotice({ trip, startMs }: { trip: Trip; startMs: number }): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const spot = useSpots().find(({ id }) => id === trip.spotId);
  const storedForecast = useSpotForecast(trip.spotId);
  const forecast = spot && getUsableForecast(spot, storedForecast, nowMs);
  if (!forecast) return <UnknownHazardsNotice />;

  const { hazardPeriods, isHazardFree } = findTripHazards(spot, forecast, startMs, trip.dueBackAtMs);
  const hazardLines = hazardPeriods.map(({ hazard, periods }) => {
    const ranges = periods.map((period) => formatClockRange(period.startMs, period.endMs));
    return `${t(`conditions.hazard.${hazard}`)} ${ranges.join(', ')}`;
  });

  return (
    <>
      {hazardLines.length > 0 && (
        <Notice tone="poor" title={t('trip.hazards.title')} body={hazardLines.join('\n')} />
      )}
      {hazardLines.length === 0 && !isHazardFree && <UnknownHazardsNotice />}
      <StaleNotice fetchedAtMs={forecast.fetchedAtMs} />
    </>
  );
}
