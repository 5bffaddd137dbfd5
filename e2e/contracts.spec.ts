import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { CONTRACTS } from '../test/contracts/ports';
import { drawText } from '../tools/samples/text-picture';
import { expect, test } from './fixtures';

const ENTRY = `
  import { createPorts } from './src/root/ports.web';
  import { runContract } from './test/contracts/ports';
  window.run = async (name) => runContract(name, { ports: await createPorts(), take, discard });`;

/** The device port is Expo's own code, which only Metro can bundle. */
const withoutExpo = {
  name: 'without-expo',
  setup: ({ onLoad }) =>
    onLoad({ filter: /device.web\.ts$/ }, () => ({ contents: 'export const webDevice = null;' })),
};

for (const name of Object.keys(CONTRACTS)) {
  test(`the web adapter keeps the contract of the ${name}`, async ({ desk, page, drop }) => {
    const { outputFiles } = await build({
      stdin: { contents: ENTRY, resolveDir: '.' },
      bundle: true,
      write: false,
      plugins: [withoutExpo],
    });
    await page.exposeFunction('take', (text) => drop('a.png', drawText(text)).then(() => 'a.png'));
    await page.exposeFunction('discard', (id) => rm(`${desk.folder}/${id}`));
    const downloaded = new Promise((resolve) =>
      page.on('download', (download) => resolve(download.path())),
    );
    page.on('filechooser', async (chooser) => chooser.setFiles(await downloaded));
    // A page of the launcher's on which the app itself does not run.
    await page.goto(`/metadata.json${desk.address.hash}`);
    await page.evaluate(outputFiles[0].text);
    const { found, expected } = await page.evaluate((contract) => window.run(contract), name);
    expect(found).toEqual(expected);
  });
}
