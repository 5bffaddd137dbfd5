import { openAsBlob } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { MAX_PIXELS } from '@/core/limits';
import { locate } from './folder';

const THUMBNAIL = { width: 400, height: 880 };

// libvips would keep files open, and answer an edited one from its cache.
sharp.cache(false);

async function thumbnailOf(file: string): Promise<Uint8Array<ArrayBuffer>> {
  const picture = sharp(file, {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'truncated',
  });
  const { autoOrient: size, format } = await picture.metadata();
  // A drawing under a picture's name could pull in other files.
  if (format === 'svg') throw new Error('Not a screenshot.');
  const isLong = size.height * THUMBNAIL.width > size.width * THUMBNAIL.height;
  picture.resize(THUMBNAIL.width, isLong ? THUMBNAIL.height : null, { position: 'top' });
  return new Uint8Array(
    await picture.flatten({ background: '#c8c8c8' }).jpeg({ quality: 82 }).toBuffer(),
  );
}

async function isTooLarge(file: string): Promise<boolean> {
  const size = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  return size !== null && size.width * size.height > MAX_PIXELS;
}

/** Serves a folder's pictures, whole and small. */
export function pictureRoutes(folder: string): Hono<{ Variables: { file: string } }> {
  const thumbnails = new LRUCache<string, Uint8Array<ArrayBuffer>, string>({
    maxSize: 100_000_000,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (_url, _stale, { context }) => thumbnailOf(context),
  });
  return new Hono<{ Variables: { file: string } }>()
    .use(async (c, next) => {
      const file = await locate(folder, c.req.query('path') ?? '');
      if (!file) return c.body(null, 404);
      c.set('file', file);
      return access(file, constants.R_OK).then(next, () => c.body(null, 403));
    })
    .get('/full', async (c) =>
      (await isTooLarge(c.var.file))
        ? c.body(null, 413)
        : c.body((await openAsBlob(c.var.file)).stream(), 200, {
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
