import type { Prohibition } from '../../lib/species/prohibition';
import type { DangerKind } from '../../lib/species/species';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

/** Only `poisonous` is solid red, so that it cannot be confused with `venomous`. */
export const DANGER_APPEARANCE: Record<DangerKind, { icon: IconName; tone: Tone; isSolid: boolean }> = {
  poisonous: { icon: 'skull-crossbones', tone: 'poor', isSolid: true },
  venomous: { icon: 'alert', tone: 'fair', isSolid: false },
  biting: { icon: 'tooth', tone: 'fair', isSolid: false },
  electric: { icon: 'flash', tone: 'fair', isSolid: false },
};

export const PROHIBITION_APPEARANCE: Record<Prohibition, { icon: IconName; tone: Tone }> = {
  protected: { icon: 'shield-alert', tone: 'poor' },
  closedSeason: { icon: 'calendar-remove', tone: 'poor' },
  spearingUnconfirmed: { icon: 'cancel', tone: 'fair' },
};
