import { MAX_BACKUP_BYTES, parseBackup, type ParsedBackup } from '../../lib/backup/backupFile';
import type { DocumentPicker } from '../../services/DocumentPicker';

/** Resolves to `null` when the user cancels. An oversized file is rejected without being read. */
export async function pickBackup(documentPicker: DocumentPicker): Promise<ParsedBackup | null> {
  try {
    const document = await documentPicker.pickDocument();
    if (!document) return null;
    if (document.sizeBytes > MAX_BACKUP_BYTES) return { error: { code: 'too_large' } };
    return parseBackup(await document.readText());
  } catch {
    return { error: { code: 'unreadable' } };
  }
}
