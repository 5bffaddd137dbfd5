import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { streamSSE } from 'hono/streaming';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';
import { HASHED_A_STEP } from '@/core/api/limits';
import { createSignal, type Signal } from '@/core/services/shared/signal';
import type { FolderInfo } from '@/hosts/browser/launcher/protocol';
import { listPictures } from '../folders/folder';
import { hashOf } from '../folders/hashes';
import { watchFolder } from '../folders/watch';
import type { Keys } from '../libraries/keys';
import { pictureRoutes } from '../pictures/routes';

export interface ServerOptions {
  folder: string;
  keys: Keys;
  port: number;
  /** The directory of the built web app. */
  app: string;
}

export interface RunningServer {
  address: string;
  /** For a browser's command line, which other users of the machine can read. */
  singleUseAddress: string;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** The browser itself refuses any request from the app to another host, and any use by another page. */
const HEADERS = secureHeaders({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    frameAncestors: ["'none'"],
    formAction: ["'none'"],
    baseUri: ["'none'"],
  },
});

/** All are open at once, and macOS allows a process 256 files. */
const picturesSchema = z.array(z.object({ id: z.string(), stamp: z.string() })).max(HASHED_A_STEP);

function folderRoutes({ folder, keys }: ServerOptions, changes: Signal): Hono {
  return new Hono()
    .use(async (c, next) => {
      const offered = await Promise.all(
        (c.req.queries('key') ?? []).map((key) => timingSafeEqual(key, keys.key)),
      );
      return offered.includes(true) ? next() : c.body(null, 401);
    })
    .get('/folder', (c) => c.json({ ...keys, name: basename(folder) } satisfies FolderInfo))
    .get('/files', async (c) => c.json(await listPictures(folder)))
    .post('/hashes', async (c) => {
      const pictures = picturesSchema.safeParse(await c.req.json()).data;
      if (!pictures) return c.body(null, 400);
      return c.json(await Promise.all(pictures.map((picture) => hashOf(folder, picture))));
    })
    .get('/changes', (c) =>
      streamSSE(c, async (stream) => {
        const unsubscribe = changes.listen(() => void stream.writeSSE({ data: 'changed' }));
        await stream.writeSSE({ data: 'connected', retry: 1000 });
        await new Promise<void>((resolve) => stream.onAbort(resolve));
        unsubscribe();
      }),
    )
    .route('/pictures', pictureRoutes(folder))
    .onError((_error, c) => c.body(null, 503));
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const changes = createSignal();
  const entrance = `/#key=${options.keys.key}`;
  const ticket = randomUUID();
  const unused = new Set<string>([ticket]);
  const routes = new Hono()
    .use(HEADERS)
    .use(async (c, next) => {
      // Another site's name can be made to resolve to this machine.
      if (![LOOPBACK, 'localhost'].includes(new URL(c.req.url).hostname)) return c.body(null, 403);
      // No picture stays in the browser's cache, and no old build.
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .route('/api', folderRoutes(options, changes))
    .get('/enter/:ticket', (c) => c.redirect(unused.delete(c.req.param('ticket')) ? entrance : '/'))
    .get(
      '*',
      serveStatic({ root: options.app }),
      serveStatic({ root: options.app, path: 'index.html' }),
    );

  const server = serve({ fetch: routes.fetch, hostname: LOOPBACK, port: options.port }) as Server;
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    const cause =
      error.code === 'EADDRINUSE'
        ? 'is in use, perhaps by Screenshot Search itself'
        : `cannot be used (${error.code})`;
    throw new Error(`Port ${options.port} ${cause}. Choose another with --port.`);
  });
  const stopWatching = watchFolder(options.folder, changes.send);
  const origin = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  return {
    address: origin + entrance,
    singleUseAddress: `${origin}/enter/${ticket}`,
    async close() {
      server.close().closeAllConnections();
      await stopWatching();
    },
  };
}
