import { randomUUID } from 'node:crypto';
import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import { LRUCache } from 'lru-cache';
import { isProof, passFor, prove, type Greeting } from '@/hosts/shared/admission';

const CHALLENGE_LIFE_MS = 60_000;

/** Opens a socket for a caller of this origin that proves it has the key, and for no other. */
export function admissionRoutes(key: string, onAdmitted: (socket: WebSocket) => void): Hono {
  const unanswered = new LRUCache<string, true>({ max: 10_000, ttl: CHALLENGE_LIFE_MS });
  return new Hono()
    .get('/challenge', async (c) => {
      const pass = await passFor(key, new URL(c.req.url).origin);
      const challenge = randomUUID();
      unanswered.set(challenge, true);
      const proof = await prove(pass, 'launcher', c.req.query('challenge') ?? '');
      return c.json({ proof, challenge } satisfies Greeting);
    })
    .get(
      '/socket',
      async (c, next) => {
        const { origin } = new URL(c.req.url);
        // Browsers let any site open a socket to any address.
        if (c.req.header('Origin') !== origin) return c.body(null, 403);
        const { proof = '', challenge = '' } = c.req.query();
        const isFresh = unanswered.has(challenge) && unanswered.delete(challenge);
        const admitted =
          isFresh && (await isProof(await passFor(key, origin), 'page', { proof, challenge }));
        return admitted ? next() : c.body(null, 401);
      },
      upgradeWebSocket(() => ({ onOpen: (_, { raw }) => onAdmitted(raw as unknown as WebSocket) })),
    );
}
