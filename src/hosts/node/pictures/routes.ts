import { createReadStream } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { LRUCache } from 'lru-cache';
import sharp, { type Sharp } from 'sharp';
import { MAX_PIXELS } from '@/core/api/limits';
import type { PictureView } from '@/core/api/ports';

const THUMBNAIL = { width: 400, height: 880 };

/** JPEG's weights for red, green and blue. It keeps this sum sharp, and blurs the colours. */
const LUMA: [number, number, number] = [0.299, 0.587, 0.114];

// libvips would keep files open, and answer an edited one from its cache.
sharp.cache(false);

/** The upright picture and its size. */
async function open(file: string): Promise<{ picture: Sharp; width: number; height: number }> {
  const picture = sharp(file, {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'truncated',
  });
  const { autoOrient: size, format } = await picture.metadata();
  // A drawing under a picture's name could pull in other files.
  if (format === 'svg') throw new Error('Not a screenshot.');
  return { picture, ...size };
}

async function thumbnailOf(file: string): Promise<Uint8Array<ArrayBuffer>> {
  const { picture, width, height } = await open(file);
  const isLong = height * THUMBNAIL.width > width * THUMBNAIL.height;
  picture.resize(THUMBNAIL.width, isLong ? THUMBNAIL.height : null, { position: 'top' });
  return new Uint8Array(
    await picture.flatten({ background: '#c8c8c8' }).jpeg({ quality: 82 }).toBuffer(),
  );
}

export async function greyPixelsOf(
  file: string,
  view: PictureView,
): Promise<Uint8Array<ArrayBuffer>> {
  const { picture, width, height } = await open(file);
  // So the limit on a picture's pixels also holds for the answer.
  if (view.width > width || view.height > height) throw new Error('A view cannot enlarge.');
  const { x: left, y: top, ...extent } = view.region;
  picture
    .flatten({ background: 'white' })
    .resize(view.width, view.height, { fit: 'fill', fastShrinkOnLoad: false })
    .extract({ left, top, ...extent })
    .recomb([LUMA, LUMA, LUMA])
    .extractChannel(0);
  return new Uint8Array(await picture.raw().toBuffer());
}

async function isTooLarge(file: string): Promise<boolean> {
  const size = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  return size !== null && size.width * size.height > MAX_PIXELS;
}

/** Serves a library's pictures, whole and small. */
export function pictureRoutes(
  fileOf: (id: string) => Promise<string | null>,
): Hono<{ Variables: { file: string } }> {
  const thumbnails = new LRUCache<string, Uint8Array<ArrayBuffer>, string>({
    maxSize: 100_000_000,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (_url, _stale, { context }) => thumbnailOf(context),
  });
  return new Hono<{ Variables: { file: string } }>()
    .use(async (c, next) => {
      const file = await fileOf(c.req.query('path') ?? '');
      if (!file) return c.body(null, 404);
      c.set('file', file);
      return access(file, constants.R_OK).then(next, () => c.body(null, 403));
    })
    .get('/full', async (c) =>
      (await isTooLarge(c.var.file))
        ? c.body(null, 413)
        : c.body(Readable.toWeb(createReadStream(c.var.file)) as ReadableStream, 200, {
            'Content-Type': getMimeType(c.var.file.toLowerCase()) ?? '',
          }),
    )
    .get('/thumbnail', (c) =>
      thumbnails.forceFetch(c.req.url, { context: c.var.file }).then(
        (bytes) => c.body(bytes, 200, { 'Content-Type': 'image/jpeg' }),
        () => c.body(null, 422),
      ),
    );
}
