import type { SharedFile, ShareSheet } from '../../src/services/ShareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** Makes both methods reject. */
  shouldFail: boolean;
}

export function createFakeShareSheet(): FakeShareSheet {
  let isFileSharePending = false;
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    shouldFail: false,
    async shareText(text) {
      if (shareSheet.shouldFail) throw new Error(`Injected share failure: textLength=${text.length}`);
      shareSheet.sharedTexts.push(text);
    },
    async shareFile(file) {
      if (shareSheet.shouldFail) throw new Error(`Injected share failure: name=${file.name}`);
      if (isFileSharePending) throw new Error(`Another share request is pending: name=${file.name}`);
      shareSheet.sharedFiles.push(file);
      isFileSharePending = true;
      await Promise.resolve();
      isFileSharePending = false;
    },
  };
  return shareSheet;
}
