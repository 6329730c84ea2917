// Reserved by a file system or a file:// URL, or able to disguise the extension.
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- File names can't hold control characters.
  /[\x00-\x1f\x7f/\\:*?"<>|#%\u202A-\u202E\u2066-\u2069]/g;
// At 4 bytes a code point, this stays under the 255 bytes of a file name.
const MAX_CODE_POINT_COUNT = 60;

export function createPdfFileName(title: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Ideas'}.pdf`;
}
