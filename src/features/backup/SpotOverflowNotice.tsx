import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { MAX_OWN_SPOT_COUNT } from '../../lib/spots/ownSpot';
import { Notice } from '../../ui/Notice';

export function SpotOverflowNotice({ count }: { count: number }): ReactElement {
  const { t } = useI18n();
  return <Notice tone="fair" title={t('backup.spotOverflow', { count, max: MAX_OWN_SPOT_COUNT })} />;
}
