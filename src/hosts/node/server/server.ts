import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { timingSafeEqual } from 'hono/utils/buffer';
import { WebSocketServer } from 'ws';
import type { CommandLineCalls } from '@/hosts/shared/protocol';
import type { Desktop } from '../desktop/desktop';
import { pictureRoutes } from '../pictures/routes';
import { serveSession } from '../rpc/session';
import { admissionRoutes } from './admission';
import { listenOn } from './ports';

export interface ServerOptions {
  desktop: Desktop;
  commandLine: CommandLineCalls;
  /** Admits a browser to this library and no other. */
  key: string;
  /** Zero is any free one. Without it, the first free one of the usual ports is taken. */
  port?: number;
  /** The directory of the built web app. */
  app: string;
}

export interface RunningServer {
  address: string;
  /** For a browser's command line, which other users of the machine can read. */
  singleUseAddress(path?: string): string;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** The browser itself refuses any request from the app to another host, and any use by another page. */
const HEADERS = secureHeaders({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    frameAncestors: ["'none'"],
    formAction: ["'none'"],
    baseUri: ["'none'"],
  },
});

function apiRoutes({ desktop, commandLine, key }: ServerOptions): Hono {
  // A picture's address must carry its own permit. This one dies with the process.
  const pictureToken = randomUUID();
  return new Hono()
    .route(
      '/',
      admissionRoutes(key, (socket) =>
        serveSession(socket, desktop, { pictureToken, commandLine }),
      ),
    )
    .use('/pictures/*', async (c, next) =>
      (await timingSafeEqual(c.req.query('token') ?? '', pictureToken))
        ? next()
        : c.body(null, 401),
    )
    .route('/pictures', pictureRoutes(desktop.photos.fileOf, desktop.gallery))
    .onError((_error, c) => c.body(null, 503));
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const entrance = (path = '/'): string => `${path}#key=${options.key}`;
  /** Where each unused ticket leads. */
  const tickets = new Map<string, string>();
  const routes = new Hono()
    .use(HEADERS)
    .use(async (c, next) => {
      // Another site's name can be made to resolve to this machine.
      if (![LOOPBACK, 'localhost'].includes(new URL(c.req.url).hostname)) return c.body(null, 403);
      // No picture stays in the browser's cache, and no old build.
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .route('/api', apiRoutes(options))
    .get('/enter/:ticket', (c) => {
      const destination = tickets.get(c.req.param('ticket'));
      tickets.delete(c.req.param('ticket'));
      return c.redirect(destination ?? '/');
    })
    .get(
      '*',
      serveStatic({ root: options.app }),
      serveStatic({ root: options.app, path: 'index.html' }),
    );

  const sockets = new WebSocketServer({ noServer: true });
  const server = await listenOn(
    options.port,
    (port) =>
      serve({
        fetch: routes.fetch,
        hostname: LOOPBACK,
        port,
        websocket: { server: sockets },
      }) as Server,
  );
  const origin = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  return {
    address: origin + entrance(),
    singleUseAddress(path) {
      const ticket = randomUUID();
      tickets.set(ticket, entrance(path));
      return `${origin}/enter/${ticket}`;
    },
    async close() {
      server.close().closeAllConnections();
      for (const socket of sockets.clients) socket.terminate();
    },
  };
}
