import type { Box, Gray } from './gray';

/** A connected patch that is darker or lighter than all around it: a letter, a part of one, an icon. */
export interface Mark extends Box {
  dark: boolean;
  area: number;
  /** The longest unbroken stretch in one row. */
  longestRun: number;
}

const [FLAT, DARK, LIGHT] = [0, 1, 2];
/** Text behind a dialog's dimming still has this much contrast. */
const LEAST_CONTRAST = 18;

/** For each block, the level halfway between the extremes around it, or -1 where it is flat. */
function thresholds({ width, height, data }: Gray, block: number): Int16Array {
  const [columns, rows] = [Math.ceil(width / block), Math.ceil(height / block)];
  const lows = new Uint8Array(columns * rows).fill(255);
  const highs = new Uint8Array(columns * rows);
  for (let y = 0, at = 0; y < height; y++) {
    const rowEnd = at + width;
    for (let cell = Math.floor(y / block) * columns; at < rowEnd; cell++) {
      let low = lows[cell]!;
      let high = highs[cell]!;
      for (const end = Math.min(at + block, rowEnd); at < end; at++) {
        const level = data[at]!;
        if (level < low) low = level;
        if (level > high) high = level;
      }
      lows[cell] = low;
      highs[cell] = high;
    }
  }
  const levels = new Int16Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      let low = 255;
      let high = 0;
      for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
        for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
          low = Math.min(low, lows[y * columns + x]!);
          high = Math.max(high, highs[y * columns + x]!);
        }
      }
      levels[row * columns + column] = high - low < LEAST_CONTRAST ? -1 : (low + high + 1) >> 1;
    }
  }
  return levels;
}

interface Patch extends Mark {
  mergedInto: Patch | null;
  /** Whether its outermost pixels meet the opposite shade, as ink does and its halo does not. */
  edgedLeft: boolean;
  edgedRight: boolean;
}

interface Run {
  left: number;
  right: number;
  patch: Patch;
}

function rootOf(run: Run): Patch {
  while (run.patch.mergedInto) run.patch = run.patch.mergedInto;
  return run.patch;
}

function merge(one: Patch, other: Patch): Patch {
  if (one === other) return one;
  const large = one.area >= other.area ? one : other;
  const small = large === one ? other : one;
  if (small.left < large.left) large.edgedLeft = small.edgedLeft;
  if (small.right > large.right) large.edgedRight = small.edgedRight;
  large.left = Math.min(large.left, small.left);
  large.right = Math.max(large.right, small.right);
  large.top = Math.min(large.top, small.top);
  large.bottom = Math.max(large.bottom, small.bottom);
  large.longestRun = Math.max(large.longestRun, small.longestRun);
  large.area += small.area;
  small.mergedInto = large;
  return large;
}

/** Finds marks of both shades in one pass, so dark mode and text on buttons need no special case. */
export function findMarks(gray: Gray, block: number, onStep: () => void): Mark[] {
  const { width, height, data } = gray;
  const levels = thresholds(gray, block);
  const columns = Math.ceil(width / block);
  const shades = new Uint8Array(width + 1);
  const patches: Patch[] = [];
  let above: Run[] = [];

  for (let y = 0; y < height; y++) {
    shades.fill(FLAT);
    let [first, last] = [width, 0];
    for (let column = 0, cell = Math.floor(y / block) * columns; column < columns; column++) {
      const level = levels[cell + column]!;
      if (level < 0) continue;
      first = Math.min(first, column * block);
      last = Math.min(width, (column + 1) * block);
      for (let x = column * block; x < last; x++)
        shades[x] = data[y * width + x]! < level ? DARK : LIGHT;
    }

    const runs: Run[] = [];
    for (let left = first, right = first, next = 0; left < last; left = right) {
      const shade = shades[left];
      while (right < last && shades[right] === shade) right++;
      if (shade === FLAT) continue;
      const fresh: Patch = {
        left,
        top: y,
        right,
        bottom: y + 1,
        dark: shade === DARK,
        area: right - left,
        longestRun: right - left,
        mergedInto: null,
        edgedLeft: left === 0 || shades[left - 1] !== FLAT,
        edgedRight: right === width || shades[right] !== FLAT,
      };
      let patch = fresh;
      while (next < above.length && above[next]!.right < left) next++;
      for (let at = next; at < above.length && above[at]!.left <= right; at++) {
        const touched = rootOf(above[at]!);
        if (touched.dark === fresh.dark) patch = merge(touched, patch);
      }
      if (patch === fresh) patches.push(fresh);
      runs.push({ left, right, patch });
    }
    above = runs;
    onStep();
  }
  return patches.filter((patch) => !patch.mergedInto && patch.edgedLeft && patch.edgedRight);
}
