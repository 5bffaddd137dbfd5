import { statSync } from 'node:fs';
import { join } from 'node:path';
import { libraryIdOf, loadKey } from '@/hosts/node/libraries/keys';
import { temporaryHome } from '@test/support/desktop';

test('launches at the same instant make one secret, which only its owner can read', async () => {
  const home = temporaryHome();
  const keys = await Promise.all([1, 2, 3].map(() => loadKey(home, '/shots')));
  expect(new Set([...keys, await loadKey(home, '/shots')]).size).toBe(1);
  expect(await loadKey(home, '/other')).not.toBe(keys[0]);
  expect(statSync(join(home, 'secret')).mode & 0o077).toBe(0);
});

test('the id and the key are those that version 1.1 derived', async () => {
  expect([
    libraryIdOf('/shots'),
    await loadKey(temporaryHome({ secret: 'abc' }), '/shots'),
  ]).toEqual(['ddee47d79b2474a60a5765216af69935', '0b287848a9e1f3055ba54c748e4ff4cb']);
});
