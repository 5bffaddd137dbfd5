import type { ComparedPicture } from './likeness';
import { isSameFormat } from './picture-format';
import { REACH, type Stretch, type Tolerance } from './same-pixels';
import { smallPrintOf } from './small-print';
import { tickingStrips, type Strip } from './steady-lines';

/** Two captures of one screen have equal pixels. A phone hands them over as JPEG, with a little noise. */
const CAPTURED_AGAIN: Tolerance = { anywhere: 2, byContrast: 0 };
/** Resizers disagree about an edge, and the more so the sharper it is. */
const SAVED_AGAIN: Tolerance = { anywhere: 9, byContrast: 0.13 };
/** A picture with small print may hold more of it that the recogniser passed over. */
const BESIDE_SMALL_PRINT: Tolerance = { anywhere: 7, byContrast: 0.07 };
/** Here another digit changes little, so only a very faithful copy passes. */
const IN_SMALL_PRINT: Tolerance = { anywhere: 5, byContrast: 0.05 };

/** A changed clock stirs up the whole block that it lies in. */
const JPEG_BLOCK = 8;

/** How far two pictures may differ in a row, when both are shown with so many rows. */
export function tolerancesFor(
  one: ComparedPicture,
  other: ComparedPicture,
): (row: number, rows: number) => Stretch[] {
  const ticking = tickingStrips(one.lines, other.lines, one);
  const sameFormat = isSameFormat(one, other);
  const smallPrint = sameFormat ? [] : smallPrintOf(one, other);
  const spill = sameFormat && one.fileType === 'jpg' ? JPEG_BLOCK / one.height : 0;
  const resized = smallPrint.length > 0 ? BESIDE_SMALL_PRINT : SAVED_AGAIN;
  const wholeRow = { left: 0, right: 1, tolerance: sameFormat ? CAPTURED_AGAIN : resized };

  return (row, rows) => {
    const holdsRow = ({ top, bottom }: Strip): boolean =>
      row >= (top - spill) * rows - REACH && row < (bottom + spill) * rows + REACH;
    const stretches = smallPrint
      .filter(holdsRow)
      .map(({ left, right }): Stretch => ({ left, right, tolerance: IN_SMALL_PRINT }));
    return ticking.some(holdsRow) ? stretches : [wholeRow, ...stretches];
  };
}
