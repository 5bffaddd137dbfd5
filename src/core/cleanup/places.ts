import { statusBarDepth } from '../layout/system-bars';
import type { Page } from '../model';
import { withoutAges } from './ages';

/** A line and its edges, in widths of the picture, so that resizing changes none of them. */
export interface ScaledLine {
  text: string;
  /** It showed a clock or an age, which `text` leaves out. */
  ticks: boolean;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** What two pictures show at one spot, each from left to right. One of them may show nothing. */
export interface Place {
  one: ScaledLine[];
  other: ScaledLine[];
}

/** The share of its height that a tablet's or a desktop's bar takes. */
const MENU_BAR = 0.025;
/** Also a clock that lost a digit, as "9:4", which is why the page still holds it. */
const CLOCK_OR_BATTERY = /\b\d\d?:\d\d?(?: ?[AP]M)?|\b\d{1,3} ?%/g;

/** The lines that were read from the picture, without what changes by itself. */
export function scaledLinesOf(
  { text, lines, codes }: Page,
  { width, height }: { width: number; height: number },
): ScaledLine[] {
  const firstBarcode = codes[0]?.start ?? Infinity;
  const barDepth = statusBarDepth({ width, height }) || MENU_BAR * height;
  return lines
    .filter(({ start }) => start < firstBarcode)
    .map(({ start, end, frame }): ScaledLine => {
      const line = text.slice(start, end);
      const isInTheBar = frame.y + frame.height <= barDepth;
      const steady = isInTheBar ? line.replace(CLOCK_OR_BATTERY, '') : withoutAges(line);
      return {
        text: steady,
        ticks: steady !== line,
        left: frame.x / width,
        right: (frame.x + frame.width) / width,
        top: frame.y / width,
        bottom: (frame.y + frame.height) / width,
      };
    })
    .filter((line) => line.text.trim() !== '');
}

export function areLevel(one: ScaledLine, other: ScaledLine): boolean {
  if (one.top >= other.bottom || other.top >= one.bottom) return false;
  const sharedHeight = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
  return sharedHeight > Math.min(one.bottom - one.top, other.bottom - other.top) / 2;
}

export function shareAColumn(one: ScaledLine, other: ScaledLine): boolean {
  return one.left < other.right && other.left < one.right;
}

const fromLeft = (one: ScaledLine, other: ScaledLine): number => one.left - other.left;

/** Lays two pages over each other. What is one line in one of them may be several in the other. */
export function placesOf(one: readonly ScaledLine[], other: readonly ScaledLine[]): Place[] {
  const ofOne = new Set(one);
  const overlap = (line: ScaledLine, rival: ScaledLine): boolean =>
    ofOne.has(line) !== ofOne.has(rival) && areLevel(line, rival) && shareAColumn(line, rival);

  // Going down the page, only the spots that reach as far as a line can take it in.
  const spots = new Set<ScaledLine[]>();
  let inReach: ScaledLine[][] = [];
  for (const line of [...one, ...other].sort((upper, lower) => upper.top - lower.top)) {
    inReach = inReach.filter(
      (spot) => spots.has(spot) && spot.some(({ bottom }) => bottom > line.top),
    );
    const touched = inReach.filter((spot) => spot.some((rival) => overlap(line, rival)));
    const joined = [line, ...touched.flat()];
    for (const spot of touched) spots.delete(spot);
    spots.add(joined);
    inReach.push(joined);
  }
  return [...spots].map((spot) => ({
    one: spot.filter((line) => ofOne.has(line)).sort(fromLeft),
    other: spot.filter((line) => !ofOne.has(line)).sort(fromLeft),
  }));
}
