import { fold } from '../text/fold';

export interface FileName {
  name: string;
  folder: string;
}

/** A date with its time to the second, or an iPhone's running number. */
const CAPTURE_STAMP = /20\d\d\D?\d\d\D?\d\d\D{0,12}\d\d?\D?\d\d\D?\d\d|img_\d{4}/i;
const EXTENSION = /\.(\w+)$/;

const RESIZED = /small(?:er)?|resized|scaled|compressed|\d+(?:%|px|x\d+)/;
const COPIED = /copy|copia|copie|kopie|の?コピー|副本|拷贝|복?사본|of|de|di|von/;
/** A bare size, as in "-80". A low number counts the other pictures that arrived in that second. */
const SIZE = /(?<!\d)(?:[3-9]\d|[1-9]\d{2,3})(?!\d)/;
const ADDED_TO_A_COPY = new RegExp(
  `[ ._()-]|${RESIZED.source}|${COPIED.source}|${SIZE.source}`,
  'g',
);

export function fileTypeOf(name: string): string {
  const extension = EXTENSION.exec(name)?.[1]?.toLowerCase() ?? '';
  return extension === 'jpeg' ? 'jpg' : extension;
}

export function captureStampOf(name: string): string | undefined {
  return CAPTURE_STAMP.exec(name)?.[0];
}

const stemOf = ({ name }: FileName): string => fold(name.replace(EXTENSION, ''));

/**
 * Whether a file's name says that it was made from another: "IMG_4821 copy.jpg" from "IMG_4821.png",
 * or "ticket-small.jpg" from the "ticket.png" beside it. "ticket.jpg" may be anybody's.
 */
export function isNamedAfter(copy: FileName, original: FileName): boolean {
  if (!stemOf(copy).includes(stemOf(original))) return false;
  const added = stemOf(copy).replace(stemOf(original), ' ');
  if (added.replace(ADDED_TO_A_COPY, '') !== '') return false;
  if (captureStampOf(original.name)) return true;
  return copy.folder === original.folder && RESIZED.test(added);
}
