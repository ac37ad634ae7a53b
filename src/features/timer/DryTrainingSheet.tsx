import type { ReactElement } from 'react';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useI18n } from '../../i18n/I18nContext';
import type { TableConfig } from '../../lib/timer/breathTable';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { TableWarningNotice } from './TableWarningNotice';

const ADVICE = [
  { key: 'dry', icon: 'bed-outline' },
  { key: 'breathing', icon: 'lungs' },
  { key: 'health', icon: 'stethoscope' },
] as const;

interface DryTrainingSheetProps {
  config: TableConfig;
  onConfirm: () => void;
  onClose: () => void;
}

export function DryTrainingSheet({ config, onConfirm, onClose }: DryTrainingSheetProps): ReactElement {
  const { t } = useI18n();
  // The button covers Start, so the second tap of a double tap would confirm the notice unread.
  const isConfirmDisabled = useDoubleTapGuard();
  return (
    <Sheet title={t('timer.notice.title')} onClose={onClose}>
      <TableWarningNotice config={config} />
      <ListCard>
        {ADVICE.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`timer.notice.${key}.title`)}
            subtitle={t(`timer.notice.${key}.body`)}
          />
        ))}
      </ListCard>
      <Button
        icon="play"
        label={t('timer.notice.confirm')}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
