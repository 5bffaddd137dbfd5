import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakePorts } from '@test/fakes/ports';
import { PORT_CONTRACTS, runContract } from './ports';

test.each(PORT_CONTRACTS)('the fake keeps the contract of the %s', async (name) => {
  const ports = createFakePorts(mkdtempSync(join(tmpdir(), 'contract-')));
  ports.photos.access = 'undetermined';
  const { found, expected } = await runContract(name, {
    ports,
    take(text) {
      ports.put('a', text);
      ports.photos.announce();
      return 'a';
    },
    discard: (id) => ports.photos.assets.delete(id) && ports.recognizer.scenes.delete(id),
  });
  await ports.database.destroy();
  expect(found).toEqual(expected);
});
