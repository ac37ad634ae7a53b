import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { SpotRestriction } from '../../lib/spots/spotRestriction';
import { Badge } from '../../ui/Badge';

export function RestrictionBadge({ restriction }: { restriction: SpotRestriction }): ReactElement | null {
  const { t } = useI18n();
  if (restriction === 'none') return null;

  const label = t(`conditions.zone.${restriction}`);
  return restriction === 'closed' ? (
    <Badge isSolid tone="poor" icon="cancel" label={label} />
  ) : (
    <Badge tone="fair" label={label} />
  );
}
