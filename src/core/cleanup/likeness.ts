import type { PictureRef, PlacedCode } from '../model';
import { isSameFormat, isSameShape, type Format } from './format';
import { linesIn, steadyTextOf, type SteadyLine } from './steady-lines';

/** What is stored of a picture. */
export interface Look extends PictureRef, Format {
  key: number;
  fileHash: string | null;
  lines: SteadyLine[];
  codes: PlacedCode[];
}

/** In pixels. In lower lines, resizing and JPEG change a 5 as much as writing a 6 does. */
const LOWEST_LEGIBLE_LINE = 8;
/** The start of a name, an amount, a seat or a code. A single character may be an icon. */
const VALUE = /[\p{Lu}\d][.,:]?[\p{L}\d]|[\u3041-\ud7a3]{2}/u;

const withoutSpaces = ({ text }: SteadyLine): string => text.replaceAll(' ', '');

/** Pixels cannot vouch for a value that has become tiny, so both pictures must read the same there. */
function disagreeInTinyPrint(one: Look, other: Look): boolean {
  const [larger, smaller] = one.height > other.height ? [one, other] : [other, one];
  // Measured in the larger picture, since a recogniser frames blurred lines too generously.
  const isTiny = ({ top, bottom }: SteadyLine): boolean =>
    Math.round((bottom - top) * smaller.height) < LOWEST_LEGIBLE_LINE;
  const isReadAgain = (line: SteadyLine): boolean =>
    linesIn(line, smaller.lines).map(withoutSpaces).join('').includes(withoutSpaces(line));
  return larger.lines.some((line) => isTiny(line) && VALUE.test(line.text) && !isReadAgain(line));
}

/** A barcode that no longer reads after resizing contradicts nothing. */
function haveOtherBarcodes(one: Look, other: Look): boolean {
  const valuesOf = ({ codes }: Look): string =>
    JSON.stringify(codes.map(({ value }) => value).sort());
  return one.codes.length > 0 && other.codes.length > 0 && valuesOf(one) !== valuesOf(other);
}

export function areSameFile(one: Look, other: Look): boolean {
  return one.fileHash !== null && one.fileHash === other.fileHash;
}

/** Whether the pair is worth a look at its pixels. */
export function mayBeCopies(one: Look, other: Look): boolean {
  if (!isSameShape(one, other) || haveOtherBarcodes(one, other)) return false;
  // Equal pixels read equally. A resized picture is read differently, names and amounts too.
  return isSameFormat(one, other)
    ? steadyTextOf(one.lines) === steadyTextOf(other.lines)
    : !disagreeInTinyPrint(one, other);
}
