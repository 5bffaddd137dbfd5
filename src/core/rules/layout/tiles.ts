import type { Frame, Recognition } from '@/core/api/model';
import { middleOf } from './rows';

/** A band of a picture, as wide as the picture. */
export interface Tile {
  top: number;
  height: number;
}

export type Sighting = Pick<Recognition, 'lines' | 'barcodes'>;

/** Engines shrink a picture to a fixed size, so one much taller than a screen loses its text. */
const TALLEST = { widths: 2.6, pixels: 2_000 };
const TILE = { widths: 2.2, pixels: 1_600 };
/** More than any line of text is tall, so that each is whole in the tile that owns it. */
const OVERLAP = 0.15;

export function planTiles({ width, height }: { width: number; height: number }): Tile[] {
  if (height <= Math.max(TALLEST.widths * width, TALLEST.pixels)) return [{ top: 0, height }];
  const tall = Math.round(Math.max(TILE.widths * width, TILE.pixels));
  const steps = Math.ceil((height - tall) / (tall * (1 - OVERLAP)));
  return Array.from({ length: steps + 1 }, (_, step) => ({
    top: Math.round((step * (height - tall)) / steps),
    height: tall,
  }));
}

/** Reads a picture tile by tile. A line in an overlap belongs to the tile that holds its middle deeper. */
export async function readInTiles(
  size: { width: number; height: number },
  read: (tile: Tile) => Promise<Sighting>,
): Promise<Sighting> {
  const tiles = planTiles(size);
  const seams = tiles
    .slice(1)
    .map((tile, at) => (tile.top + (tiles[at]?.top ?? 0) + tile.height) / 2);
  const whole: Sighting = { lines: [], barcodes: [] };
  let previous: Frame[] = [];
  for (const [at, tile] of tiles.entries()) {
    const placed = (frame: Frame): Frame => ({ ...frame, y: frame.y + tile.top });
    const { lines, barcodes } = await read(tile);
    // Two tiles may place one line a few pixels apart, on either side of the seam. So each tile
    // reaches a little past its seams, and leaves out what the one before it kept.
    const owned = lines
      .map((line) => ({ ...line, frame: placed(line.frame) }))
      .filter(
        ({ frame }) =>
          frame.y + frame.height > (seams[at - 1] ?? -Infinity) &&
          frame.y <= (seams[at] ?? Infinity),
      )
      .filter(({ frame }) => !previous.some((kept) => coincide(kept, frame)));
    previous = owned.map((line) => line.frame);
    whole.lines.push(...owned);
    whole.barcodes.push(
      ...barcodes.map(({ value, frame }) => ({ value, frame: frame && placed(frame) })),
    );
  }
  return whole;
}

function coincide(one: Frame, other: Frame): boolean {
  const level = Math.abs(middleOf(one) - middleOf(other)) < Math.min(one.height, other.height) / 2;
  return level && one.x < other.x + other.width && other.x < one.x + one.width;
}
