import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { Hono, type Context } from 'hono';
import { RecognitionFailure } from '@/core/api/faults';
import { mayRead } from '../folders/files';
import { onDisk } from '../folders/raw-names';
import { headerOf, isTooLarge, type Header } from './decode';
import type { Gallery } from './gallery';

interface Found {
  Variables: { file: string };
}

function showsInBrowsers({ mediaType, orientation = 1 }: Header): boolean {
  if (mediaType === 'image/heic' || mediaType === 'image/tiff') return false;
  // Only in a JPEG do all browsers heed the orientation.
  return orientation === 1 || mediaType === 'image/jpeg';
}

/** A file that cannot be read here may still open elsewhere. */
const headerIfAny = (file: string): Promise<Header | null> => headerOf(file).catch(() => null);

function sendOriginal(c: Context<Found>, header: Header | null): Response {
  return c.body(Readable.toWeb(createReadStream(onDisk(c.var.file))) as ReadableStream, 200, {
    'Content-Type': header?.mediaType ?? 'application/octet-stream',
  });
}

function sendRendering(
  c: Context<Found>,
  mediaType: string,
  rendering: Promise<Uint8Array<ArrayBuffer>>,
): Promise<Response> {
  return rendering.then(
    (bytes) => c.body(bytes, 200, { 'Content-Type': mediaType }),
    (error: unknown) => {
      if (error instanceof RecognitionFailure || c.req.raw.signal.aborted) return c.body(null, 422);
      throw error;
    },
  );
}

/** Serves a library's pictures: small, in full for a browser to show, and as the files that they are. */
export function pictureRoutes(
  fileOf: (id: string) => Promise<string | null>,
  gallery: Gallery,
): Hono<Found> {
  return new Hono<Found>()
    .use(async (c, next) => {
      const file = await fileOf(c.req.query('path') ?? '');
      if (!file) return c.body(null, 404);
      c.set('file', file);
      return (await mayRead(file)) ? next() : c.body(null, 403);
    })
    .get('/original', async (c) => sendOriginal(c, await headerIfAny(c.var.file)))
    .get('/full', async (c) => {
      const header = await headerIfAny(c.var.file);
      if (header && isTooLarge(header)) return c.body(null, 413);
      if (!header || showsInBrowsers(header)) return sendOriginal(c, header);
      return sendRendering(c, 'image/png', gallery.render(c.var.file, 'png', c.req.raw.signal));
    })
    .get('/thumbnail', (c) => {
      const stamp = c.req.query('version') ?? '';
      return sendRendering(c, 'image/jpeg', gallery.thumbnail(c.var.file, stamp, c.req.raw.signal));
    });
}
