import { isSameFormat } from './format';
import { disputedValuesUnder, type Look } from './likeness';
import { REACH, type Tolerance } from './same-pixels';
import { tickingStrips, type Strip } from './steady-lines';

/** Two captures of one screen have equal pixels. A phone hands them over as JPEG, with a little noise. */
const CAPTURED_AGAIN: Tolerance = { anywhere: 2, byContrast: 0 };
/** Resizers disagree about an edge, and the more so the sharper it is. */
const SAVED_AGAIN: Tolerance = { anywhere: 9, byContrast: 0.13 };
/** Here another digit changes little, so only a very faithful copy may be read differently. */
const IN_SMALL_PRINT: Tolerance = { anywhere: 5, byContrast: 0.05 };
const ANYTHING: Tolerance = { anywhere: 255, byContrast: 0 };

/** In pixels. A lower line is small print. */
const LOWEST_CLEAR_LINE = 8;
/** A changed clock stirs up the whole block that it lies in. */
const JPEG_BLOCK = 8;

/** How far two pictures may differ in a row, when both are shown with so many rows. */
export function tolerancesFor(one: Look, other: Look): (row: number, rows: number) => Tolerance {
  const ticking = tickingStrips(one.lines, other.lines, one);
  const sameFormat = isSameFormat(one, other);
  const smallPrint = sameFormat ? [] : disputedValuesUnder(LOWEST_CLEAR_LINE, one, other);
  const spill = sameFormat && one.fileType === 'jpg' ? JPEG_BLOCK / one.height : 0;

  return (row, rows) => {
    const holdsRow = ({ top, bottom }: Strip): boolean =>
      row >= (top - spill) * rows - REACH && row < (bottom + spill) * rows + REACH;
    if (smallPrint.some(holdsRow)) return IN_SMALL_PRINT;
    if (ticking.some(holdsRow)) return ANYTHING;
    return sameFormat ? CAPTURED_AGAIN : SAVED_AGAIN;
  };
}
