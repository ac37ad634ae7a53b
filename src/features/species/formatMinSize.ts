import type { Localizer } from '../../i18n/localizer';
import { MM_PER_CM } from '../../lib/catches/measures';

export function formatMinSize(minSizeCm: number, { formatMinimumLength }: Localizer): string {
  return formatMinimumLength(minSizeCm * MM_PER_CM);
}
