import type { PictureRef, PlacedCode } from '@/core/api/model';
import { unpackPage, type PackedPage } from '../layout/packed-page';
import { fileTypeOf, isSameFormat, isSameShape, type PictureFormat } from './picture-format';
import { disagreeInTinyPrint } from './small-print';
import { steadyLinesOf, steadyTextOf, type SteadyLine } from './steady-lines';

/** What is known of a picture without loading its pixels. */
export interface ComparedPicture extends PictureRef, PictureFormat {
  key: number;
  fileHash: string | null;
  lines: SteadyLine[];
  codes: PlacedCode[];
}

export interface ComparedSource
  extends PackedPage, Omit<ComparedPicture, 'fileType' | 'lines' | 'codes'> {
  name: string;
}

export function comparedPictureOf(source: ComparedSource): ComparedPicture {
  const page = unpackPage(source);
  const picture = { ...source, fileType: fileTypeOf(source.name) };
  return { ...picture, lines: steadyLinesOf(page, picture), codes: page.codes };
}

/** A barcode that no longer reads after resizing contradicts nothing. */
function haveOtherBarcodes(one: ComparedPicture, other: ComparedPicture): boolean {
  const valuesOf = ({ codes }: ComparedPicture): string =>
    JSON.stringify(codes.map(({ value }) => value).sort());
  return one.codes.length > 0 && other.codes.length > 0 && valuesOf(one) !== valuesOf(other);
}

export function areSameFile(one: ComparedPicture, other: ComparedPicture): boolean {
  return one.fileHash !== null && one.fileHash === other.fileHash;
}

/** Whether the pair is worth a look at its pixels. */
export function mayBeCopies(one: ComparedPicture, other: ComparedPicture): boolean {
  if (!isSameShape(one, other) || haveOtherBarcodes(one, other)) return false;
  // Equal pixels read equally. A resized picture is read differently, names and amounts too.
  return isSameFormat(one, other)
    ? steadyTextOf(one.lines) === steadyTextOf(other.lines)
    : !disagreeInTinyPrint(one, other);
}
