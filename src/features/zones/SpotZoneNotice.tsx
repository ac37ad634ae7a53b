import type { ReactElement } from 'react';

import {
  getWaterPosition,
  getZoneIndex,
  hasZoneData,
  listSpotZones,
  type SpotPosition,
} from '../../data/zones/zoneQueries';
import { describeGpsCheck } from '../../i18n/describeGpsCheck';
import { useI18n } from '../../i18n/I18nContext';
import { toRelativePosition, type GpsCheck } from '../../lib/zones/gpsCheck';
import { findZoneWarnings } from '../../lib/zones/zoneWarnings';
import { Notice } from '../../ui/Notice';

function WarningNotice({ check }: { check: GpsCheck }): ReactElement {
  const { headline, detail } = describeGpsCheck(check, useI18n());
  return <Notice tone="fair" title={headline} body={detail} />;
}

/** What the GPS check would say about zones at a spot. It renders nothing where there is no warning. */
export function SpotZoneNotice({
  spot,
  timeMs,
}: {
  spot: SpotPosition;
  timeMs: number;
}): ReactElement | null {
  const { t, nameLanguage, formatSeason } = useI18n();
  const { closed, caution } = findZoneWarnings(getZoneIndex(), getWaterPosition(spot), timeMs);

  if (closed?.distanceM === 0) {
    const body = `${closed.zone.name[nameLanguage]} · ${t('zones.status.closed')}`;
    return <Notice tone="poor" icon="alert-octagon" title={t('zones.spotInClosedZone')} body={body} />;
  }
  if (closed) {
    const { zone, distanceM, bearingDeg } = closed;
    return (
      <WarningNotice check={{ state: 'near_zone', zone, ...toRelativePosition(distanceM, bearingDeg) }} />
    );
  }
  if (caution) return <WarningNotice check={{ state: 'caution_zone', zone: caution.zone }} />;
  if (!hasZoneData(spot)) return <WarningNotice check={{ state: 'no_zone_data' }} />;

  const seasonalZone = listSpotZones(spot).at(0);
  if (!seasonalZone?.season) return null;
  const title = t('zones.spotInSeasonalZone', { season: formatSeason(seasonalZone.season) });
  return <Notice icon="calendar-blank-outline" title={title} body={seasonalZone.name[nameLanguage]} />;
}
