import { upperMedian } from '@/core/rules/lists';
import {
  areaOf,
  gapBetween,
  sharedArea,
  heightOf,
  sharedHeight,
  widthOf,
  type Box,
  type Gray,
} from './gray';
import { findMarks, type Mark } from './marks';

/** Marks of one shade that stand in a row. It may be text. */
export interface Strip extends Box {
  dark: boolean;
  marks: Mark[];
}

const LOWEST_LINE = 6;

/** Leaves out rules, frames, and the buttons and chips that text stands on. */
function mayBeWriting(mark: Mark, all: readonly Mark[], tallest: number): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const filled = mark.area / (width * height);
  if (mark.area < 2 || height > tallest || filled < 0.1 || width > 25 * height) return false;
  const isPlate = height >= 14 && width > 1.3 * height && mark.longestRun > 0.75 * width;
  if (!isPlate || width > 4 * height) return !isPlate;
  // A bold "m" and many parts of East Asian characters have a chip's shape, but nothing stands on them.
  const inside = all.filter(
    (other) =>
      other !== mark &&
      other.bottom < mark.bottom &&
      heightOf(other) > 0.2 * height &&
      sharedArea(other, mark) === areaOf(other),
  );
  return inside.length < (filled > 0.75 || filled < 0.3 ? 1 : 2);
}

function absorb(strip: Strip, other: Strip): void {
  strip.left = Math.min(strip.left, other.left);
  strip.right = Math.max(strip.right, other.right);
  strip.top = Math.min(strip.top, other.top);
  strip.bottom = Math.max(strip.bottom, other.bottom);
  strip.marks.push(...other.marks.splice(0));
}

function follows(last: Mark, mark: Mark): boolean {
  const taller = Math.max(heightOf(last), heightOf(mark));
  const lower = Math.min(heightOf(last), heightOf(mark));
  if (taller > 1.8 * lower || gapBetween(last, mark) > 0.8 * taller) return false;
  // Letters share a baseline or a top line. An icon beside them sticks out at both.
  const misfit = Math.min(Math.abs(last.top - mark.top), Math.abs(last.bottom - mark.bottom));
  return misfit <= 1 + 0.1 * taller && sharedHeight(last, mark) > 0.6 * lower;
}

/** Finds what may stand near a box, among very many, by the bands of rows that it crosses. */
function createBands<Item>(): {
  add(item: Item, y: number): void;
  near(box: Box, reach: number): Item[][];
} {
  const bands: Item[][] = [];
  return {
    add: (item, y) => void (bands[y >> 3] ??= []).push(item),
    near: (box, reach) =>
      bands
        .slice(Math.max(0, box.top - reach) >> 3, ((box.bottom + reach) >> 3) + 1)
        .filter(Boolean),
  };
}

/** Chains marks of like size, from left to right. */
function chain(marks: Mark[], onStep: () => void): Strip[] {
  const strips: Strip[] = [];
  const placed = createBands<{ mark: Mark; strip: Strip }>();
  for (const mark of marks.sort((a, b) => a.left - b.left)) {
    const { left, top, right, bottom, dark } = mark;
    const single: Strip = { left, top, right, bottom, dark, marks: [mark] };
    let strip: Strip | undefined;
    for (const band of placed.near(mark, 0)) {
      for (let at = band.length - 1; !strip && at >= Math.max(0, band.length - 3); at--) {
        const earlier = band[at]!;
        const level = heightOf(earlier.strip) < 2.2 * heightOf(mark);
        if (level && follows(earlier.mark, mark)) strip = earlier.strip;
      }
    }
    if (strip) absorb(strip, single);
    else strips.push(single);
    placed.add({ mark, strip: strip ?? single }, (top + bottom) >> 1);
    onStep();
  }
  return strips;
}

/** Hangul stacks its letters. A row of marks wider than tall is only one storey of its line. */
function isStoreyOf(strip: Strip, core: Box, piece: Strip): boolean {
  const together = Math.max(core.bottom, piece.bottom) - Math.min(core.top, piece.top);
  if (
    gapBetween(strip, piece) >= 0 ||
    sharedHeight(core, piece) < -0.2 * heightOf(core) ||
    together > 2.3 * heightOf(core)
  )
    return false;
  return (
    strip.marks.length > 1 &&
    heightOf(piece) < heightOf(core) &&
    together <= 1.3 * upperMedian(strip.marks.map(widthOf))
  );
}

function belongsTo(strip: Strip, core: Box, piece: Strip): boolean {
  const height = heightOf(core);
  const gap = gapBetween(strip, piece);
  const [over, under] = [(core.top - piece.top) / height, (piece.bottom - core.bottom) / height];
  const reach = Math.min(0.9 * height, Math.max(0.6 * height, 1.5 * heightOf(piece)));
  if (gap > reach || over > 0.5 || under > 0.4) return isStoreyOf(strip, core, piece);
  // A word of its own beside a picture or a tall icon.
  const isWord =
    piece.marks.length >= 3 &&
    heightOf(piece) >= LOWEST_LINE &&
    widthOf(piece) > 1.5 * heightOf(piece);
  if (isWord && height > (gap < 0 ? 3 : 1.7) * heightOf(piece)) return false;
  if (widthOf(piece) > 3 * height && heightOf(piece) < 0.25 * height) return piece.marks.length > 1;
  if (gap > 0.25 * height && (Math.min(over, under) > 0.12 || sharedHeight(core, piece) <= 0))
    return false;
  return true;
}

/** The largest strips take in their dots, accents, punctuation, radicals and further words. */
function gather(strips: Strip[], onStep: () => void): Strip[] {
  const bands = createBands<Strip>();
  for (const strip of strips) bands.add(strip, (strip.top + strip.bottom) >> 1);
  const weight = (strip: Strip): number =>
    Math.sqrt(heightOf(strip)) * Math.min(strip.marks.length, 8);
  for (const strip of strips.sort((a, b) => weight(b) - weight(a))) {
    if (strip.marks.length === 0 || heightOf(strip) < LOWEST_LINE - 1) continue;
    const core = { ...strip };
    const pieces = bands
      .near(core, heightOf(core) >> 1)
      .flat()
      .sort((a, b) => gapBetween(core, a) - gapBetween(core, b));
    for (const piece of pieces) {
      if (piece !== strip && piece.marks.length > 0 && belongsTo(strip, core, piece))
        absorb(strip, piece);
    }
    onStep();
  }
  return strips.filter((strip) => strip.marks.length > 0 && heightOf(strip) >= LOWEST_LINE);
}

function sparse(strip: Strip): boolean {
  return strip.marks.reduce((sum, mark) => sum + widthOf(mark), 0) < 0.72 * widthOf(strip);
}

/** The holes of letters line up too, in the opposite shade. */
function isInside(inner: Strip, outer: Strip): boolean {
  const within =
    inner.left >= outer.left - 1 &&
    inner.right <= outer.right + 1 &&
    inner.top >= outer.top - 1 &&
    inner.bottom <= outer.bottom + 1;
  return (
    within &&
    inner !== outer &&
    (inner.marks.length < 2 ||
      (heightOf(outer) < 4 * heightOf(inner) &&
        outer.marks.length >= 0.7 * inner.marks.length &&
        inner.dark !== outer.dark &&
        sparse(inner)))
  );
}

/** Where lines of text may be, found without a model. On a large textured picture it takes a minute. */
export function findLines(gray: Gray, onStep: () => void): Strip[] {
  // A phone's text grows with the capture's width. A desktop's does not.
  const block =
    gray.height > gray.width ? Math.max(3, Math.min(8, Math.round(gray.width / 200))) : 4;
  const tallest = Math.max(200, gray.width / 4);
  const marks = findMarks(gray, block, onStep).filter((mark, _, all) => {
    onStep();
    return mayBeWriting(mark, all, tallest);
  });
  const strips = [true, false].flatMap((dark) =>
    gather(
      chain(
        marks.filter((mark) => mark.dark === dark),
        onStep,
      ),
      onStep,
    ),
  );
  const wide = strips.filter((strip) => widthOf(strip) > 10);
  return strips.filter((strip) => {
    onStep();
    return !wide.some((outer) => isInside(strip, outer));
  });
}
