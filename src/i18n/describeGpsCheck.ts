import { formatClockTime } from '../lib/time/cyprusTime';
import type { GpsCheck, RelativePosition } from '../lib/zones/gpsCheck';
import type { Zone } from '../lib/zones/zone';
import type { Localizer } from './localizer';

export interface GpsCheckText {
  headline: string;
  detail?: string;
}

export function describeRelativePosition(
  { distanceM, direction }: RelativePosition,
  localizer: Localizer,
): string {
  const { t, formatDistance } = localizer;
  return t('gps.relativePosition', {
    distance: formatDistance(distanceM),
    direction: t(`compass.long.${direction}`),
  });
}

function describeCautionZone({ name, type }: Zone, { t, nameLanguage }: Localizer): string {
  return `${name[nameLanguage]} · ${t(`zones.cautionReason.${type === 'firing_range' ? 'firing' : 'ban'}`)}`;
}

/** The text of the Map's banner, the alert bar and a trip's notification. */
export function describeGpsCheck(check: GpsCheck, localizer: Localizer): GpsCheckText {
  const { t, nameLanguage } = localizer;
  const describeOpening = (opensAtMs: number): string =>
    t('gps.outsideHours', { time: formatClockTime(opensAtMs) });

  switch (check.state) {
    case 'no_access':
      return { headline: t('gps.noAccess') };
    case 'no_fix':
      return { headline: t('gps.noFix'), detail: t('gps.noFixHint') };
    case 'uncertain': {
      const cause = t(
        check.cause === 'approximate_access'
          ? 'gps.accessHint.approximate'
          : `gps.uncertaintyCause.${check.cause}`,
      );
      const detail = check.opensAtMs === null ? cause : `${cause} ${describeOpening(check.opensAtMs)}`;
      return { headline: t('gps.uncertain'), detail };
    }
    case 'outside_waters':
      return { headline: t('gps.outsideWaters'), detail: t('gps.outsideWatersHint') };
    case 'inside_zone':
      return { headline: t(`gps.inside.${check.zone.type}`), detail: check.zone.name[nameLanguage] };
    case 'outside_hours':
      return { headline: describeOpening(check.opensAtMs) };
    case 'near_zone':
      return {
        headline: t(`gps.near.${check.zone.type}`),
        detail: `${check.zone.name[nameLanguage]} · ${describeRelativePosition(check, localizer)}`,
      };
    case 'inland':
      return {
        headline: t('gps.inland'),
        detail: t('gps.legalHours', {
          opens: formatClockTime(check.opensAtMs),
          closes: formatClockTime(check.closesAtMs),
        }),
      };
    case 'caution_zone':
      return { headline: t('zones.status.caution'), detail: describeCautionZone(check.zone, localizer) };
    case 'no_zone_data':
      return { headline: t('gps.noZoneData'), detail: t('gps.noZoneDataHint') };
    case 'near_beach':
      return {
        headline: t('gps.nearBeach'),
        detail: t('gps.nearBeachHint', { position: describeRelativePosition(check, localizer) }),
      };
    case 'legal':
      return {
        headline: t('gps.legal'),
        detail: t('gps.legalHint', { time: formatClockTime(check.closesAtMs) }),
      };
  }
}
