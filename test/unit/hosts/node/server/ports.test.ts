import { EventEmitter } from 'node:events';
import { listenOn } from '@/hosts/node/server/ports';

/** Starts a server that opens no socket, on a machine where these ports are taken. */
const whereTaken = (isTaken) => (port) => {
  const server = Object.assign(new EventEmitter(), { port });
  const outcome = isTaken(port) ? ['error', { code: 'EADDRINUSE' }] : ['listening'];
  setImmediate(() => server.emit(...outcome));
  return server;
};

test.each([
  [4747, () => false],
  [4749, (port) => port === 4747 || port === 4748],
  [0, (port) => port !== 0],
])('with no port chosen, the first free one is taken: %i', async (port, isTaken) => {
  expect((await listenOn(undefined, whereTaken(isTaken))).port).toBe(port);
});

test('a chosen port is never swapped for another', async () => {
  await expect(
    listenOn(
      4747,
      whereTaken((port) => port === 4747),
    ),
  ).rejects.toThrow('4747 is in use');
});
