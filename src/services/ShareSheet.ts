export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

/** Both methods also resolve when the user cancels. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Rejects while another call is pending. */
  shareFile(file: SharedFile): Promise<void>;
}
