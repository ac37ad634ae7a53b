import type { SharedFile, ShareSheet } from '../../src/services/ShareSheet';
import { showSystemNotice } from './showSystemNotice';

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserShareSheet(recorder: ShareSheet): ShareSheet {
  return {
    async shareText(text) {
      await recorder.shareText(text);
      showSystemNotice(`A phone would share:\n${text}`);
    },
    async shareFile(file) {
      await recorder.shareFile(file);
      downloadFile(file);
    },
  };
}
