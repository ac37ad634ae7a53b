import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { MAX_BACKUP_MEGABYTES } from '../../lib/backup/backupFile';
import { Notice } from '../../ui/Notice';
import { SpotOverflowNotice } from './SpotOverflowNotice';
import type { BackupStatus } from './useBackup';

/** The outcome of the last backup or restore. */
export function BackupNotice({ status }: { status: BackupStatus }): ReactElement | null {
  const { t } = useI18n();
  switch (status.name) {
    case 'share_failed':
      return <Notice tone="poor" title={t('log.export.failed')} body={t('log.export.failedBody')} />;
    case 'split':
      return (
        <Notice title={t('backup.split.title', { count: status.fileCount })} body={t('backup.split.body')} />
      );
    case 'rejected': {
      const { code, path = '' } = status.error;
      return (
        <Notice
          tone="poor"
          title={t('backup.rejected')}
          body={t(`backup.errors.${code}`, { path, maxMegabytes: MAX_BACKUP_MEGABYTES })}
        />
      );
    }
    case 'restore_failed':
      return (
        <Notice tone="poor" title={t('backup.restoreFailed.title')} body={t('backup.restoreFailed.body')} />
      );
    case 'restored':
      return <Notice tone="good" title={t('backup.restored')} />;
    case 'up_to_date':
      return status.plan.overflowSpotCount > 0 ? (
        <SpotOverflowNotice count={status.plan.overflowSpotCount} />
      ) : (
        <Notice title={t('backup.upToDate.title')} body={t('backup.upToDate.body')} />
      );
    default:
      return null;
  }
}
