import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { serializeBackup, type Backup, type BackupError } from '../../lib/backup/backupFile';
import { planRestore, type RestorePlan } from '../../lib/backup/restorePlan';
import { getDayKey } from '../../lib/time/cyprusTime';
import { loadUserData, restoreUserData, type LoadedUserData } from '../../store/log/userData';
import { pickBackup } from './pickBackup';

export type BackupStatus =
  | { name: 'idle' | 'sharing' | 'reading' | 'restoring' | 'restored' | 'share_failed' | 'restore_failed' }
  | { name: 'split'; fileCount: number }
  | { name: 'rejected'; error: BackupError }
  | { name: 'preview'; backup: Backup; plan: RestorePlan }
  | { name: 'up_to_date'; plan: RestorePlan };

interface BackupController {
  /** `null` while it loads. */
  userData: LoadedUserData | null;
  status: BackupStatus;
  shareBackup(): Promise<void>;
  previewRestore(): Promise<void>;
  confirmRestore(backup: Backup, plan: RestorePlan): Promise<void>;
  cancelRestore(): void;
}

export function useBackup(): BackupController {
  const { clock, documentPicker, shareSheet } = useServices();
  const stores = useStores();
  const [userData, setUserData] = useState<LoadedUserData | null>(null);
  const [status, setStatus] = useState<BackupStatus>({ name: 'idle' });

  useEffect(() => void loadUserData(stores).then(setUserData), [stores]);

  async function shareBackup(): Promise<void> {
    setStatus({ name: 'sharing' });
    try {
      const currentData = await loadUserData(stores);
      setUserData(currentData);
      const nowMs = clock.getNowMs();
      const contents = serializeBackup(currentData.data, nowMs);
      for (const [index, content] of contents.entries()) {
        const suffix = contents.length > 1 ? `-${index + 1}-of-${contents.length}` : '';
        const name = `bounatsa-backup-${getDayKey(nowMs)}${suffix}.json`;
        await shareSheet.shareFile({ name, mimeType: 'application/json', content });
      }
      // The share sheet does not report whether the user saved the file, so there is no success message.
      setStatus(contents.length > 1 ? { name: 'split', fileCount: contents.length } : { name: 'idle' });
    } catch {
      setStatus({ name: 'share_failed' });
    }
  }

  async function previewRestore(): Promise<void> {
    setStatus({ name: 'reading' });
    const result = await pickBackup(documentPicker);
    if (!result) return setStatus({ name: 'idle' });
    if (result.error) return setStatus({ name: 'rejected', error: result.error });
    const plan = planRestore((await loadUserData(stores)).data, result.backup.data);
    const hasChanges = Object.values(plan.counts).some((count) => count > 0);
    setStatus(hasChanges ? { name: 'preview', backup: result.backup, plan } : { name: 'up_to_date', plan });
  }

  async function confirmRestore(backup: Backup, plan: RestorePlan): Promise<void> {
    setStatus({ name: 'restoring' });
    try {
      await restoreUserData(stores, backup.data, plan);
      setStatus({ name: 'restored' });
    } catch {
      setStatus({ name: 'restore_failed' });
    }
    setUserData(await loadUserData(stores));
  }

  return {
    userData,
    status,
    shareBackup,
    previewRestore,
    confirmRestore,
    cancelRestore: () => setStatus({ name: 'idle' }),
  };
}
