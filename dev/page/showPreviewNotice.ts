const NOTICE_DURATION_MS = 6000;

/** Shows a message from the preview itself, outside the app's own interface. */
export function showPreviewNotice(message: string): void {
  const notice = Object.assign(document.createElement('div'), {
    className: 'preview-notice',
    role: 'status',
    textContent: message,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
