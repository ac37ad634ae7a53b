const NOTICE_DURATION_MS = 4000;

/** Stands in for the system screen that a phone would open over the app. */
export function showSystemNotice(text: string): void {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.dataset.text = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
