import type { Localizer } from '../../i18n/localizer';
import { MM_PER_CM } from '../../lib/catches/measures';

export function formatMinSize(minSizeCm: number, { formatFishLength }: Localizer): string {
  return formatFishLength(minSizeCm * MM_PER_CM);
}
