import type { ReactElement } from 'react';

import { findSpotZone, hasZoneData, listSpotZones, type SpotPosition } from '../../data/zones/zoneQueries';
import { describeCautionZone } from '../../i18n/describeGpsCheck';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';

/** Warns that a spot lies in a zone, or on a coast without zone data. Otherwise it renders nothing. */
export function SpotZoneNotice({
  spot,
  timeMs,
}: {
  spot: SpotPosition;
  timeMs: number;
}): ReactElement | null {
  const localizer = useI18n();
  const { t, nameLanguage, formatSeason } = localizer;

  const zoneInForce = findSpotZone(spot, timeMs);
  if (zoneInForce?.restriction === 'closed') {
    const body = `${zoneInForce.name[nameLanguage]} · ${t('zones.status.closed')}`;
    return <Notice tone="poor" icon="alert-octagon" title={t('zones.spotInClosedZone')} body={body} />;
  }
  if (zoneInForce) {
    return (
      <Notice
        tone="fair"
        title={t('zones.status.caution')}
        body={describeCautionZone(zoneInForce, localizer)}
      />
    );
  }

  const seasonalZone = listSpotZones(spot).at(0);
  if (seasonalZone?.season) {
    const title = t('zones.spotInSeasonalZone', { season: formatSeason(seasonalZone.season) });
    return <Notice icon="calendar-blank-outline" title={title} body={seasonalZone.name[nameLanguage]} />;
  }

  return hasZoneData(spot) ? null : (
    <Notice tone="fair" title={t('gps.noZoneData')} body={t('gps.noZoneDataHint')} />
  );
}
