import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { knock, passFor, prove } from '@/hosts/shared/admission';
import { KEY, openLauncher } from '@test/support/desktop';

/** The status with which the launcher answers a request for a socket. */
function statusOf(address, origin) {
  return new Promise((resolve) => {
    const socket = new WebSocket(address, { origin });
    socket.on('open', () => resolve(101) || socket.close());
    socket.on('unexpected-response', (_, { statusCode }) => resolve(statusCode));
  });
}

const addressAt = async (origin) => (await knock(origin, [await passFor(KEY, origin)])).address;

test("a socket opens for the launcher's own origin only, even with the key", async () => {
  const { origin } = await openLauncher();
  for (const other of ['https://other.example', 'http://127.0.0.1:1', 'null', undefined])
    expect(await statusOf(await addressAt(origin), other)).toBe(403);
  expect(await statusOf(await addressAt(origin), origin)).toBe(101);
});

test('a proof admits once', async () => {
  const { origin } = await openLauncher();
  const address = await addressAt(origin);
  expect([await statusOf(address, origin), await statusOf(address, origin)]).toEqual([101, 401]);
});

test("another key, another port's pass and the launcher's own proof admit nobody", async () => {
  const { origin } = await openLauncher();
  const greet = async (challenge) =>
    (await fetch(`${origin}/api/challenge?challenge=${challenge}`)).json();
  for (const proofFor of [
    async (challenge) => prove(await passFor('another', origin), 'page', challenge),
    async (challenge) => prove(await passFor(KEY, 'http://127.0.0.1:1'), 'page', challenge),
    async (challenge) => (await greet(challenge)).proof,
    () => KEY,
    () => '',
  ]) {
    const { challenge } = await greet('any');
    const query = new URLSearchParams({ challenge, proof: await proofFor(challenge) });
    expect(await statusOf(`${origin}/api/socket?${query}`, origin)).toBe(401);
  }
});

test('a program that has taken the port learns nothing, even by asking the real launcher', async () => {
  const real = await openLauncher();
  const heard = [];
  const impostor = createServer(async ({ url }, response) => {
    heard.push(url);
    response.end(await (await fetch(real.origin + url)).text());
  }).listen(0, '127.0.0.1');
  await once(impostor, 'listening');
  const outcome = await addressAt(`http://127.0.0.1:${impostor.address().port}`).catch(
    ({ code }) => code,
  );
  impostor.close().closeAllConnections();
  expect(outcome).toBe('not_admitted');
  expect(heard).toEqual([expect.stringMatching(/^\/api\/challenge\?challenge=[\da-f-]{36}$/)]);
});

test.each(['not JSON', '["push",["pipeline",99]]', '{}', Buffer.from([0, 255])])(
  'the message %j ends its own connection, and no other',
  async (message) => {
    const { origin, connect } = await openLauncher();
    const { calls } = await connect();
    const socket = new WebSocket(await addressAt(origin), { origin });
    socket.on('open', () => socket.send(message));
    await once(socket, 'close');
    expect(await calls.library.count('library')).toBe(0);
  },
);
