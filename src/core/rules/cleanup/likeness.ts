import type { PictureRef, PlacedCode } from '@/core/api/model';
import { isSameFormat, isSameShape, type Format } from './format';
import { disagreeInTinyPrint } from './small-print';
import { steadyTextOf, type SteadyLine } from './steady-lines';

/** What is stored of a picture. */
export interface Look extends PictureRef, Format {
  key: number;
  fileHash: string | null;
  lines: SteadyLine[];
  codes: PlacedCode[];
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
