import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { RecognitionFailure } from '@/core/api/faults';
import { MAX_PIXELS } from '@/core/api/limits';
import type { Picture } from './engine/engine';

/** Decodes a picture on Node, as the browser does for the web target. */
export async function decodeFile(path: string): Promise<Picture> {
  const file = await readFile(path);
  if (file.length === 0) throw new RecognitionFailure('empty_file');
  const { data, info } = await sharp(file, {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'truncated',
  })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: Error) => {
      throw new RecognitionFailure(/pixel limit/.test(cause.message) ? 'too_large' : 'unreadable', {
        cause,
      });
    });
  const { width } = info;
  return {
    width,
    height: info.height,
    pixelsOf: ({ top, height }) => ({
      width,
      height,
      data: data.subarray(4 * width * top, 4 * width * (top + height)),
    }),
  };
}
