import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Zone } from '../../lib/zones/zone';
import { Badge } from '../../ui/Badge';

/** Flags a spot that lies in `zone`. */
export function ZoneBadge({ zone }: { zone: Zone }): ReactElement {
  const { t } = useI18n();
  return zone.restriction === 'closed' ? (
    <Badge isSolid tone="poor" icon="cancel" label={t('conditions.zone.closed')} />
  ) : (
    <Badge tone="fair" label={t('conditions.zone.caution')} />
  );
}
