import type { ZoneStatus, ZoneType } from '../../lib/zones/zone';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export const ZONE_TYPE_ICONS: Record<ZoneType, IconName> = {
  mpa: 'shield-outline',
  wreck_reserve: 'sail-boat-sink',
  closed_area: 'cancel',
  port: 'anchor',
  fish_farm: 'fish',
  firing_range: 'target',
};

export const ZONE_STATUS_APPEARANCE: Record<ZoneStatus, { tone: Tone; icon: IconName }> = {
  closed: { tone: 'poor', icon: 'alert-octagon' },
  caution: { tone: 'fair', icon: 'alert-outline' },
  out_of_season: { tone: 'neutral', icon: 'calendar-blank-outline' },
};
