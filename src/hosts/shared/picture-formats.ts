/** The formats that the desktop reads, by media type, each with its usual ending first. */
const ENDINGS: Record<string, readonly string[]> = {
  'image/png': ['png'],
  'image/jpeg': ['jpg', 'jpeg', 'jpe', 'jfif'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/avif': ['avif'],
  'image/heic': ['heic', 'heif', 'hif'],
  'image/tiff': ['tiff', 'tif'],
};
const ALL_ENDINGS = new Set(Object.values(ENDINGS).flat());

export const endingOf = (name: string): string => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export const hasReadableEnding = (name: string): boolean => ALL_ENDINGS.has(endingOf(name));

export const isReadableType = (mediaType: string): boolean => mediaType in ENDINGS;

/** Other programs go by a file's ending, so one that lies about the content gets the true one added. */
export function nameFitting(name: string, mediaType: string): string {
  const endings = ENDINGS[mediaType];
  return !endings || endings.includes(endingOf(name)) ? name : `${name}.${endings[0]}`;
}
