import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onboard } from '@test/acceptance/steps';
import { FERRY, ferryInEveryFormat } from '@test/support/formats';
import { expect, test } from './fixtures';

// Tall enough for every tile.
test.use({ viewport: { width: 390, height: 2000 } });

/** The names in a zip file's directory. */
function namesIn(zip) {
  return [...zip.toString('latin1').matchAll(/PK\x01\x02/g)].map(({ index }) =>
    zip.toString('utf8', index + 46, index + 46 + zip.readUInt16LE(index + 28)),
  );
}

test('every format is shown, and 36 shared pictures all arrive as they are', async ({
  app,
  desk,
  drop,
  page,
  shots,
}) => {
  const formats = Object.entries(await ferryInEveryFormat());
  const widthsOf = (form) =>
    page
      .locator(`img[src*="/${form}?"]`)
      .evaluateAll((all) => all.map(({ naturalWidth }) => naturalWidth));
  for (const [name, [, bytes]] of formats) await drop(name, bytes);
  await onboard(app);
  await expect
    .poll(() => widthsOf('thumbnail'), { timeout: 30_000 })
    .toEqual(formats.map(() => 400));
  await shots.filter({ has: page.locator('img[src*="turned.HEIC"]') }).click();
  await expect.poll(() => widthsOf('full'), { timeout: 30_000 }).toContain(FERRY.width);
  await app.press('Back');

  for (const folder of ['one', 'other']) {
    await mkdir(join(desk.folder, folder));
    for (const [name, [, bytes]] of formats) await drop(join(folder, name), bytes);
  }
  await expect(page.getByRole('tab', { name: 'Inbox' })).toContainText('36', { timeout: 60_000 });
  for (const control of ['Select', 'Select all', 'More']) await app.press(control);
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share')]);
  const zip = await readFile(await download.path());
  expect(new Set(namesIn(zip)).size).toBe(36);
  expect(namesIn(zip)).toEqual(
    expect.arrayContaining(['turned.HEIC', 'turned (3).HEIC', 'really-heic.jpg.heic']),
  );
  for (const [, [, bytes]] of formats) expect(zip.includes(bytes)).toBe(true);
});
