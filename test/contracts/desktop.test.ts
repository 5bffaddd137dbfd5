import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openLauncher } from '@test/support/desktop';
import { drawText } from '@tools/samples/text-picture';
import { PORT_CONTRACTS, runContract } from './ports';

test.each(PORT_CONTRACTS)("the desktop's adapter keeps the contract of the %s", async (name) => {
  const { desktop, folder } = await openLauncher();
  const { found, expected } = await runContract(name, {
    ports: desktop.ports,
    take: async (text) =>
      writeFile(join(folder, 'a.png'), await drawText(text)).then(() => 'a.png'),
    discard: (id) => rm(join(folder, id)),
  });
  expect(found).toEqual(expected);
});
