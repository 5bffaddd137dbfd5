export interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha. */
  data: Uint8Array | Uint8ClampedArray;
}

const [COLUMNS, ROWS] = [8, 16];
const SAMPLES = 6;

/** A picture's brightness on a coarse grid, one hex digit a cell. */
export function visualHash({ width, height, data }: Pixels): string {
  let hash = '';
  for (let cell = 0; cell < COLUMNS * ROWS; cell++) {
    let sum = 0;
    for (let sample = 0; sample < SAMPLES * SAMPLES; sample++) {
      const across = (cell % COLUMNS) + ((sample % SAMPLES) + 0.5) / SAMPLES;
      const down = Math.floor(cell / COLUMNS) + (Math.floor(sample / SAMPLES) + 0.5) / SAMPLES;
      const at =
        4 * (Math.floor((down / ROWS) * height) * width + Math.floor((across / COLUMNS) * width));
      sum += (data[at] ?? 0) + 2 * (data[at + 1] ?? 0) + (data[at + 2] ?? 0);
    }
    hash += Math.floor(sum / (SAMPLES * SAMPLES * 64)).toString(16);
  }
  return hash;
}

/** The share of cells that clearly differ. */
export function hashDistance(one: string, other: string): number {
  if (one === other) return 0;
  let different = 0;
  for (let cell = 0; cell < one.length; cell++)
    if (!(Math.abs(parseInt(one.charAt(cell), 16) - parseInt(other.charAt(cell), 16)) <= 1))
      different++;
  return different / one.length;
}
