import { cp, rename, rm, utimes } from 'node:fs/promises';
import { expectInbox, onboard, search, upgrade } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';

const NAME = 'Screenshot 2026-11-03 at 10.15.42.png';
const TEXT = 'Plum cake recipe';

async function startWithNote({ app, drop, page }) {
  await drop(NAME, drawText(TEXT));
  await drop('other.png', drawText('Rhubarb pie'));
  await onboard(app);
  await expectInbox(app, 2);
  await app.press(TEXT);
  await app.type('Note', 'Precious');
  await page.keyboard.press('Tab');
}

test('an open screenshot follows its file through renames, moves and overwrites', async ({
  app,
  desk,
  drop,
  page,
}) => {
  await startWithNote({ app, drop, page });
  const path = (name) => `${desk.folder}/${name}`;
  const expectShown = (name) =>
    expect(page.locator(`img[src*="full?path=${name}"]`).first()).toBeAttached();

  await utimes(path(NAME), 1.7e9, 1.7e9);
  await rename(path(NAME), path('1.png'));
  await expectShown('1.png');

  await rename(path('1.png'), path('2.png'));
  await rename(path('other.png'), path('1.png'));
  await expectShown('2.png');

  await drop('.saving', drawText('Something else'));
  await rename(path('.saving'), path('2.png'));
  await app.seeText('Something else');
  await page.reload();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Precious');

  await page.goto('about:blank');
  await cp(path('2.png'), path('moved.png'));
  await rm(path('2.png'));
  await page.goBack();
  await expectShown('moved.png');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Precious');
  await expect(page.getByText(/Nov 3, 2026/)).toBeVisible();
});

test('a backup restores in a copy of the folder, under other names', async ({
  app,
  desk,
  drop,
  page,
}) => {
  await startWithNote({ app, drop, page });
  await app.press('Back');
  await app.press('Library', 'tab');
  await upgrade(app);
  await app.press('Export backup');
  await app.saveFile(() =>
    page.getByRole('dialog').getByRole('button', { name: 'Export backup' }).click(),
  );

  const copy = `${desk.folder}-copy`;
  await cp(`${desk.folder}/${NAME}`, `${copy}/renamed.png`);
  await page.goto('about:blank');
  desk.address.hash = (await desk.stopLauncher().then(() => desk.startLauncher(copy))).hash;
  await onboard(app);
  await upgrade(app);
  await app.pickFile(() => app.press('Restore backup'));
  await app.seeText('Screenshots restored: 1 of 2');
  await page.goto('/');
  await search(app, 'precious');
  await app.press(TEXT);
  await expect(page.getByText(/Nov 3, 2026/).last()).toBeVisible();
});

test('stopping the launcher during a reading does not fail the picture', async ({ app, desk }) => {
  await desk.control('holdReading');
  await app.takeScreenshot(TEXT);
  await onboard(app);
  await app.seeText('0 of 1 indexed');
  for (let stops = 0; stops < 3; stops++)
    await desk.stopLauncher('SIGINT').then(() => desk.startLauncher());
  await app.seeControl(TEXT);
});
