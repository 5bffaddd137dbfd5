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

/** A sign of life goes out after this many lines, so that a dense page is not taken for a stuck one. */
const LINES_A_REPORT = 20;

export async function readPicture(
  picture: Picture,
  models: Models,
  locale: string,
  onProgress: () => void,
): Promise<Recognition> {
  let hash: string | null = null;
  let linesRead = 0;
  const onLine = (): void => void (linesRead++ % LINES_A_REPORT === 0 && onProgress());
  const sighting = await readInTiles(picture, async (tile) => {
    const pixels = picture.pixelsOf(tile);
    hash ??= visualHash(pixels);
    const gray = toGray(pixels);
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
    const lines = await readLines(gray, minor, models, locale, onLine);
    onProgress();
    return { lines, barcodes };
  });
  return { width: picture.width, height: picture.height, ...sighting, visualHash: hash };
}
