import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Backup } from '../../lib/backup/backupFile';
import type { RestorePlan } from '../../lib/backup/restorePlan';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { BackupItems } from './BackupItems';
import { SpotOverflowNotice } from './SpotOverflowNotice';

interface RestorePreviewProps {
  backup: Backup;
  plan: RestorePlan;
  onConfirm: (backup: Backup, plan: RestorePlan) => void;
  onCancel: () => void;
}

export function RestorePreview({ backup, plan, onConfirm, onCancel }: RestorePreviewProps): ReactElement {
  const { t, formatFullDate } = useI18n();
  const createdAtMs = Date.parse(backup.createdAt);
  return (
    <Sheet title={t('backup.preview.title')} onClose={onCancel}>
      <AppText isMuted>
        {t('backup.preview.source', {
          date: formatFullDate(createdAtMs),
          time: formatClockTime(createdAtMs),
        })}
      </AppText>
      <BackupItems counts={plan.counts} />
      {plan.overflowSpotCount > 0 && <SpotOverflowNotice count={plan.overflowSpotCount} />}
      <Button label={t('backup.preview.confirm')} onPress={() => onConfirm(backup, plan)} />
      <AppText variant="caption" isMuted isCentered>
        {t('backup.preview.body')}
      </AppText>
    </Sheet>
  );
}
