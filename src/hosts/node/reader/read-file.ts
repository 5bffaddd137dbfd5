import { openPicture } from '../pictures/decode';
import type { Picture } from './engine/engine';

/** A file's pixels, as the engine takes them. */
export async function decodeFile(file: string): Promise<Picture> {
  const { render, ...size } = await openPicture(file);
  const data = await render((picture) => picture.ensureAlpha().raw());
  const { width } = size;
  return {
    ...size,
    pixelsOf: ({ top, height }) => ({
      width,
      height,
      data: data.subarray(4 * width * top, 4 * width * (top + height)),
    }),
  };
}
