import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { CONTRACTS } from '@test/contracts/ports';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';

const ENTRY = `
  import { createPorts } from './src/hosts/browser/host';
  import { runContract } from './test/contracts/ports';
  window.createPorts = createPorts;
  window.run = async (name) => runContract(name, { ports: await createPorts(), take, discard });`;

/** The device port is Expo's own code, which only Metro can bundle. */
const withoutExpo = {
  name: 'without-expo',
  setup: ({ onLoad }) =>
    onLoad({ filter: /device.web\.ts$/ }, () => ({ contents: 'export const webDevice = null;' })),
};

async function loadAdapters({ page, address }) {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY, resolveDir: '.' },
    bundle: true,
    write: false,
    plugins: [withoutExpo],
  });
  // A page of the launcher's on which the app itself does not run.
  await page.goto(`/metadata.json${address.hash}`);
  await page.evaluate(outputFiles[0].text);
}

for (const name of Object.keys(CONTRACTS)) {
  test(`the web adapter keeps the contract of the ${name}`, async ({ desk, page, drop }) => {
    await page.exposeFunction('take', (text) => drop('a.png', drawText(text)).then(() => 'a.png'));
    await page.exposeFunction('discard', (id) => rm(`${desk.folder}/${id}`));
    const downloaded = new Promise((resolve) =>
      page.on('download', (download) => resolve(download.path())),
    );
    page.on('filechooser', async (chooser) => chooser.setFiles(await downloaded));
    await loadAdapters(desk);
    const { found, expected } = await page.evaluate((contract) => window.run(contract), name);
    expect(found).toEqual(expected);
  });
}

test('a notification is not lost when another is withdrawn as it appears', async ({
  desk,
  page,
}) => {
  await loadAdapters(desk);
  const due = [...'abcdefghijkl'];
  const shown = await page.evaluate(async (ids) => {
    const { notifications } = await window.createPorts();
    const registration = await navigator.serviceWorker.ready;
    for (const id of ids) {
      await notifications.schedule({
        id,
        title: 'Due',
        trigger: { at: Date.now() },
        target: { kind: 'review' },
      });
      await new Promise((resolve) => setTimeout(resolve));
      for (let turn = 0; turn < 100; turn++) await notifications.cancel('another');
    }
    return (await registration.getNotifications()).map(({ tag }) => tag);
  }, due);
  expect(shown.sort()).toEqual(due);
});
