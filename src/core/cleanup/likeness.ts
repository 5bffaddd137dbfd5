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

/** In pixels. In a lower line, a 5 and a 6 can come out the same. */
const LOWEST_LEGIBLE_LINE = 6;
/** A sign of a name, an amount, a seat or a code. A single letter may be an icon. */
const VALUE = /\d|\p{Lu}\p{L}|[\u3041-\ud7a3]{2}/u;

const withoutSpaces = ({ text }: SteadyLine): string => text.replaceAll(' ', '');

/** The values that two pictures read differently, and that the smaller shows in under so many pixels. */
export function disputedValuesUnder(pixels: number, one: Look, other: Look): SteadyLine[] {
  const [larger, smaller] = one.height > other.height ? [one, other] : [other, one];
  // Measured in the larger picture, since a recogniser frames blurred lines too generously.
  const isTiny = ({ top, bottom }: SteadyLine): boolean =>
    Math.round((bottom - top) * smaller.height) < pixels;
  const isReadAgain = (line: SteadyLine): boolean =>
    linesIn(line, smaller.lines).map(withoutSpaces).join('').includes(withoutSpaces(line));
  return larger.lines.filter((line) => isTiny(line) && VALUE.test(line.text) && !isReadAgain(line));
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
    : disputedValuesUnder(LOWEST_LEGIBLE_LINE, one, other).length === 0;
}
