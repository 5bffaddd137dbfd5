import type { Recognition } from '@/core/api/model';
import { statusBarDepth } from '@/core/rules/layout/system-bars';
import { readInTiles, type Tile } from '@/core/rules/layout/tiles';
import { visualHash, type Pixels } from '@/core/rules/layout/visual-hash';
import { toGray } from './gray';
import type { Models } from './models';
import { readLines } from './read-lines';

/** A decoded, upright picture. */
export interface Picture {
  width: number;
  height: number;
  pixelsOf(tile: Tile): Pixels;
}

const REPORT_MS = 500;

/** Passes on a few of very many steps. A timer would not do: the work leaves none a turn. */
function nowAndThen(report: () => void): () => void {
  let due = 0;
  return () => {
    if (performance.now() < due) return;
    due = performance.now() + REPORT_MS;
    report();
  };
}

export async function readPicture(
  picture: Picture,
  models: Models,
  locale: string,
  onProgress: () => void,
): Promise<Recognition> {
  let hash: string | null = null;
  // Only a finished step is a sign of life, so a reading that is stuck still runs out of time.
  const onStep = nowAndThen(onProgress);
  const sighting = await readInTiles(picture, async (tile) => {
    const pixels = picture.pixelsOf(tile);
    hash ??= visualHash(pixels);
    const gray = toGray(pixels);
    onStep();
    const barcodes = await (await models.barcodes())(gray);
    const minor = barcodes.flatMap(({ frame }) =>
      frame
        ? {
            left: frame.x,
            top: frame.y,
            right: frame.x + frame.width,
            bottom: frame.y + frame.height,
          }
        : [],
    );
    minor.push({ left: 0, top: 0, right: gray.width, bottom: statusBarDepth(picture) - tile.top });
    const lines = await readLines(gray, minor, models, locale, onStep);
    return { lines, barcodes };
  });
  return { width: picture.width, height: picture.height, ...sighting, visualHash: hash };
}
