import { chunk } from 'es-toolkit/array/chunk';
import type { Page, PlacedLine } from '@/core/api/model';

/** A page as it is stored, with its lines and codes as JSON. */
export interface PackedPage {
  text: string;
  lines: string;
  codes: string;
}

/** A line is six numbers: start, end, x, y, width and height. */
export const NUMBERS_A_LINE = 6;

export function packPage({ text, lines, codes }: Page): PackedPage {
  const numbers = lines.flatMap(({ start, end, frame: { x, y, width, height } }) =>
    [start, end, x, y, width, height].map(Math.round),
  );
  return { text, lines: JSON.stringify(numbers), codes: JSON.stringify(codes) };
}

export function unpackPage({ text, lines, codes }: PackedPage): Page {
  const placed = chunk<number>(JSON.parse(lines), NUMBERS_A_LINE).map(
    ([start = 0, end = 0, x = 0, y = 0, width = 0, height = 0]): PlacedLine => ({
      start,
      end,
      frame: { x, y, width, height },
    }),
  );
  return { text, lines: placed, codes: JSON.parse(codes) };
}
