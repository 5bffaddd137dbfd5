import { endingOf, hasReadableEnding } from '@/hosts/shared/picture-formats';

/** Bins, snapshots, thumbnails and packages, which systems and tools keep for themselves. */
const SKIPPED = new Set([
  ...['@eadir', '@tmp', '@sharesnap', '#recycle', '#snapshot'], // Synology
  ...['@recycle', '@recently-snapshot', '@__thumb'], // QNAP
  ...['$recycle.bin', 'recycler', 'system volume information'], // Windows
  ...['__macosx', 'network trash folder', 'lost+found', '~snapshot'],
  ...['node_modules', 'bower_components', 'site-packages', '__pycache__'],
]);

const UNREAD_FORMATS = new Set([
  ...'bmp dib jxl jp2 j2k jpf jpx jxr apng avifs heics qoi tga pcx pbm pgm ppm pnm xpm'.split(' '),
  ...'exr hdr dds ico icns pict svg svgz eps wmf emf psd psb xcf kra'.split(' '),
  ...'raw dng cr2 cr3 crw nef nrw arw sr2 orf rw2 raf pef srw x3f 3fr'.split(' '),
]);

/** Systems keep thumbnails, resource forks and half-written captures under hidden names. */
export const isSkippedName = (name: string): boolean =>
  name.startsWith('.') || SKIPPED.has(name.toLowerCase());

export const isSkippedPath = (path: string): boolean => path.split('/').some(isSkippedName);

/** What a file of this name is taken for, without a look at it. */
export function kindOf(name: string): 'picture' | 'format' | 'not_a_picture' {
  if (hasReadableEnding(name)) return 'picture';
  return UNREAD_FORMATS.has(endingOf(name)) ? 'format' : 'not_a_picture';
}
