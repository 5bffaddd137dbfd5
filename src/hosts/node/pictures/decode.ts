import { open, readFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { RecognitionFailure } from '@/core/api/faults';
import { MAX_PIXELS } from '@/core/api/limits';
import { isReadableType } from '@/hosts/shared/picture-formats';
import { isDenied } from '../folders/errors';
import { onDisk } from '../folders/raw-names';
import { decodeHeic } from './heic';

// Every use of a picture's content starts here. A file is told by its content, never by its ending.
// Whatever is wrong with it is a `RecognitionFailure`.

// libvips would keep files open, and answer an edited one from its cache.
sharp.cache(false);

export type Header = Metadata & { mediaType: string };

/** An upright picture: the first frame of an animation, or the first page of several. */
export interface OpenPicture {
  width: number;
  height: number;
  /** Decodes it through these steps, into 8-bit sRGB. */
  render(steps: (picture: Sharp) => Sharp): Promise<Buffer<ArrayBuffer>>;
}

/** sharp takes a path only as text. */
async function inputOf(file: string): Promise<string | Buffer> {
  const path = onDisk(file);
  return typeof path === 'string' ? path : readFile(path);
}

/** sharp says "unsupported image format" of whatever it cannot open. */
async function failureOf(file: string, cause: unknown): Promise<RecognitionFailure> {
  try {
    const handle = await open(onDisk(file));
    const { size } = await handle.stat().finally(() => handle.close());
    return new RecognitionFailure(size === 0 ? 'empty_file' : 'unreadable', { cause });
  } catch (error) {
    return new RecognitionFailure(isDenied(error) ? 'not_permitted' : 'unreadable', {
      cause: error,
    });
  }
}

/** Decodes no pixel. */
export async function headerOf(file: string): Promise<Header> {
  const header = await inputOf(file)
    .then((input) => sharp(input, { limitInputPixels: false, failOn: 'none' }).metadata())
    .catch(async (cause: unknown) => Promise.reject(await failureOf(file, cause)));
  const { mediaType } = header;
  // sharp also draws SVG, which could pull in other files.
  if (!mediaType || !isReadableType(mediaType)) throw new RecognitionFailure('unreadable');
  return { ...header, mediaType };
}

export const isTooLarge = ({ width, height }: { width: number; height: number }): boolean =>
  width * height > MAX_PIXELS;

function rendererOf(picture: Sharp): OpenPicture['render'] {
  return (steps) =>
    steps(picture.toColourspace('srgb'))
      .toBuffer()
      .catch((cause: unknown) => Promise.reject(new RecognitionFailure('unreadable', { cause })));
}

export async function openPicture(file: string): Promise<OpenPicture> {
  const header = await headerOf(file);
  if (isTooLarge(header)) throw new RecognitionFailure('too_large');
  // sharp reads a HEIC file's header, but is built without its codec.
  if (header.compression === 'hevc') {
    const { data, width, height } = await decodeHeic(file, header.pagePrimary ?? 0);
    const pixels = Buffer.from(data.buffer, data.byteOffset, data.length);
    const picture = sharp(pixels, { raw: { width, height, channels: 4 } });
    return { width, height, render: rendererOf(picture) };
  }
  const picture = sharp(await inputOf(file), {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'truncated',
  });
  return { ...header.autoOrient, render: rendererOf(picture) };
}
