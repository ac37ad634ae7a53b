import type { Localizer } from '../../i18n/localizer';

const MM_PER_CM = 10;

export function formatMinSize(minSizeCm: number, { formatMinimumLength }: Localizer): string {
  return formatMinimumLength(minSizeCm * MM_PER_CM);
}
