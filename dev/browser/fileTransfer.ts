import type { MemoryFileStore } from '../fake/MemoryFileStore';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Stands in for the share sheet. */
export function downloadFile(files: MemoryFileStore, path: string, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([files.readBytes(path)], { type: mimeType }));
  const download = path.slice(path.lastIndexOf('/') + 1);
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Stands in for the document picker. */
export async function chooseFile(
  cacheFiles: MemoryFileStore,
  kind: 'audio' | 'backup',
): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: kind === 'audio' ? 'audio/*' : '',
  });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  const cachePath = `picked/${crypto.randomUUID()}`;
  cacheFiles.writeBytes(cachePath, new Uint8Array(await file.arrayBuffer()));
  return cachePath;
}
