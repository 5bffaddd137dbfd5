import { statSync } from 'node:fs';
import { join } from 'node:path';
import { loadKeys } from '@/hosts/node/libraries/keys';
import { temporaryHome } from '@test/support/desktop';

test('the key lasts across launches, and only its owner can read the secret', async () => {
  const home = temporaryHome();
  const keys = await loadKeys(home, '/shots');
  expect(await loadKeys(home, '/shots')).toEqual(keys);
  expect((await loadKeys(home, '/other')).key).not.toBe(keys.key);
  expect(statSync(join(home, 'secret')).mode & 0o077).toBe(0);
});
