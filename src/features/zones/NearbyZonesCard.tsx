import { useMemo, type ReactElement } from 'react';

import { getWaterPosition, getZoneIndex, hasZoneData } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { describeRelativePosition } from '../../i18n/describeGpsCheck';
import { useI18n } from '../../i18n/I18nContext';
import type { Spot } from '../../lib/spots/spot';
import { toRelativePosition } from '../../lib/zones/gpsCheck';
import { getZoneStatus } from '../../lib/zones/zone';
import { findZonesWithin, type ZoneProximity } from '../../lib/zones/zoneIndex';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { ZONE_STATUS_APPEARANCE, ZONE_TYPE_ICONS } from './zoneAppearance';

const SEARCH_RADIUS_M = 10_000;
const MAX_ZONE_COUNT = 3;

function NearbyZoneRow({ zone, distanceM, bearingDeg }: ZoneProximity): ReactElement {
  const localizer = useI18n();
  const { t, nameLanguage, formatSeason } = localizer;
  const navigation = useAppNavigation();
  const status = getZoneStatus(zone, useNowMs());
  const position =
    distanceM === 0
      ? t('zones.nearby.inside')
      : describeRelativePosition(toRelativePosition(distanceM, bearingDeg), localizer);
  const restriction = zone.season
    ? t('zones.nearby.closedInSeason', { season: formatSeason(zone.season) })
    : t(`zones.status.${status}`);

  return (
    <ListRow
      title={zone.name[nameLanguage]}
      subtitle={`${position}\n${restriction}`}
      icon={ZONE_TYPE_ICONS[zone.type]}
      tone={ZONE_STATUS_APPEARANCE[status].tone}
      onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { zoneId: zone.id } })}
    />
  );
}

/** A section title and a card, for a parent that spaces its children. */
export function NearbyZonesCard({ spot }: { spot: Spot }): ReactElement {
  const { t, formatDistance } = useI18n();
  const proximities = useMemo(
    () => findZonesWithin(getZoneIndex(), getWaterPosition(spot), SEARCH_RADIUS_M).slice(0, MAX_ZONE_COUNT),
    [spot],
  );
  const isCovered = hasZoneData(spot);

  return (
    <>
      <SectionTitle>{t('zones.nearby.title')}</SectionTitle>
      <ListCard>
        {!isCovered && (
          <ListRow
            icon="help-circle-outline"
            tone="fair"
            title={t('gps.noZoneData')}
            subtitle={t('gps.noZoneDataHint')}
          />
        )}
        {isCovered && proximities.length === 0 && (
          <ListRow title={t('zones.nearby.none', { distance: formatDistance(SEARCH_RADIUS_M) })} />
        )}
        {proximities.map((proximity) => (
          <NearbyZoneRow key={proximity.zone.id} {...proximity} />
        ))}
      </ListCard>
    </>
  );
}
