import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { ADVISED_MAX_ROUND_COUNT, O2_MAX_HOLD_PERCENT, type TableConfig } from '../../lib/timer/breathTable';
import { findTableWarnings } from '../../lib/timer/tableWarnings';
import { Notice } from '../../ui/Notice';

const LIMITS = { maxRoundCount: ADVISED_MAX_ROUND_COUNT, maxHoldPercent: O2_MAX_HOLD_PERCENT };

export function TableWarningNotice({ config }: { config: TableConfig }): ReactElement | null {
  const { t } = useI18n();
  const reasons = findTableWarnings(config).map((warning) => t(`timer.warnings.${warning}`, LIMITS));
  if (reasons.length === 0) return null;
  return <Notice tone="fair" title={t('timer.extremeTable')} body={reasons.join(' ')} />;
}
