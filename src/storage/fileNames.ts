/** File systems allow 255 bytes per name; the rest is left for the extension and a copy suffix. */
const MAX_BASE_NAME_BYTE_COUNT = 200;
const FALLBACK_BASE_NAME = 'Untitled';
const RESERVED_CHARACTERS = /[\x00-\x1f\x7f/\\:*?"<>|]/g;
/** Windows refuses these names with any extension. */
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/**
 * Returns a file name that is valid on iOS, Android, macOS and Windows and keeps as much of `name`
 * as they allow. `extension` has no leading dot.
 */
export function createSafeFileName(name: string, extension: string): string {
  const baseName = truncateToByteCount(name, MAX_BASE_NAME_BYTE_COUNT)
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(RESERVED_NAME, '$1_');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

/** Cuts between code points and drops unpaired surrogates, which UTF-8 cannot represent. */
function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    if (/^[\ud800-\udfff]$/.test(character)) continue;
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}
