import type { ReactElement } from 'react';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { isScoredHour } from '../../lib/conditions/forecastHour';
import { getFreshness } from '../../lib/forecast/freshness';
import type { Spot } from '../../lib/spots/spot';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { getDayOutlook } from '../../store/conditions/getDayOutlook';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { ForecastAttribution } from '../conditions/ForecastAttribution';
import { DAY_OFFSETS } from '../conditions/forecastDays';
import { NoForecastCard } from '../conditions/NoForecastCard';
import { StaleNotice } from '../conditions/StaleNotice';
import { useSelectedDay } from '../conditions/useSelectedDay';
import { useSpotForecast } from '../conditions/useSpotForecast';
import { NearbyZonesCard } from '../zones/NearbyZonesCard';
import { SpotZoneNotice } from '../zones/SpotZoneNotice';
import { DayPlanCard } from './DayPlanCard';
import { DayStrip } from './DayStrip';
import { HourlyConditions } from './HourlyConditions';
import { SeabedCard } from './SeabedCard';
import { SpotHero } from './SpotHero';
import { SunAndMoon } from './SunAndMoon';

interface SpotDetailsProps {
  spot: Spot;
  initialDayStartMs?: number;
}

export function SpotDetails({ spot, initialDayStartMs }: SpotDetailsProps): ReactElement {
  const { t, language } = useI18n();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const forecast = useSpotForecast(spot.id);
  const { dayOffset, selectDay } = useSelectedDay(initialDayStartMs);
  const outlooks = DAY_OFFSETS.map((offset) => getDayOutlook(spot, forecast, nowMs, offset));
  const outlook = outlooks[dayOffset];
  const restriction = getSpotRestriction(spot, outlook.dayStartMs);

  return (
    <ScreenScroll>
      <SpotHero outlook={outlook} restriction={restriction} />
      {forecast && <StaleNotice fetchedAtMs={forecast.fetchedAtMs} />}
      <SpotZoneNotice spot={spot} timeMs={outlook.dayStartMs} />
      <DayStrip outlooks={outlooks} dayOffset={dayOffset} onSelectDay={selectDay} />
      {outlook.hours.some(isScoredHour) ? (
        <>
          <DayPlanCard outlook={outlook} canRecommend={isRecommendable(restriction)} />
          <HourlyConditions key={outlook.dayStartMs} outlook={outlook} />
        </>
      ) : (
        <NoForecastCard
          spots={[spot]}
          hasExpired={forecast !== undefined && getFreshness(forecast.fetchedAtMs, nowMs) === 'expired'}
        />
      )}
      <SunAndMoon spot={spot} dayStartMs={outlook.dayStartMs} />
      <SeabedCard spot={spot} />
      {spot.note && <Notice title={t('spot.localNote')} body={spot.note[language]} />}
      <NearbyZonesCard spot={spot} />
      {spot.isOwn && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('spot.edit')}
          onPress={() => navigation.navigate('OwnSpotForm', { spotId: spot.id })}
        />
      )}
      <ForecastAttribution />
    </ScreenScroll>
  );
}
