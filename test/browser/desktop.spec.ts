import { rename } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { createBrowserDriver } from '@test/acceptance/browser-driver';
import { deleteAll, remind, search, startWith } from '@test/acceptance/steps';
import { chromiumOptions } from '@test/desk/chromium';
import { environmentIn, runLauncher } from '@test/desk/launcher';
import { expect, test } from './fixtures';

const RECIPE = 'Plum cake recipe';
const noteIn = (page) => page.getByLabel('Note', { exact: true });

test('a note survives a new browser profile, another port and a renamed folder', async ({
  app,
  desk,
  page,
}) => {
  await startWith(app, RECIPE);
  await app.press(RECIPE);
  await app.type('Note', 'For Sunday');
  await app.press('Back');
  await search(app, 'sunday');
  await app.seeHighlight('Sunday');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await desk.stopLauncher('SIGKILL');

  await rename(desk.folder, `${desk.folder} 2027`);
  const launcher = await runLauncher(
    [`${desk.folder} 2027`, '--port', '0'],
    environmentIn(desk.home),
  );
  const browser = await chromium.launch(chromiumOptions());
  try {
    const other = await browser.newPage();
    await other.goto(launcher.address.href);
    await other.getByRole('button', { name: RECIPE }).click();
    await expect(noteIn(other)).toHaveValue('For Sunday');
  } finally {
    await browser.close().finally(launcher.stop);
  }
});

test('two tabs show one library, and a reminder comes once', async ({ app, desk, page }) => {
  await page.clock.install();
  await startWith(app, RECIPE);
  await remind(app, RECIPE, 'Buy plums');
  const tab = await desk.context.newPage();
  const second = createBrowserDriver({ ...desk, page: tab });
  await tab.goto('/');
  for (const each of [app, second]) await each.press(RECIPE);

  await app.type('Note', 'For Sunday');
  await expect(noteIn(tab)).toHaveValue('For Sunday');
  await second.type('Note', 'For Sunday, with cream');
  await expect(noteIn(page)).toHaveValue('For Sunday, with cream');

  await app.wait(3);
  await second.expectNotifications(['Buy plums']);
});

test('the page reconnects by itself, and saves the note that was typed meanwhile', async ({
  app,
  desk,
  page,
}) => {
  await startWith(app, RECIPE);
  await app.press(RECIPE);
  await expect(noteIn(page)).toBeVisible();
  await desk.stopLauncher();
  await app.seeText('The launcher has stopped');
  await app.type('Note', 'For Sunday');
  await app.press('Back');
  await app.takeScreenshot('Taken meanwhile');

  await desk.startLauncher();
  await app.seeControl('Taken meanwhile');
  await expect(page.getByText('The launcher has stopped')).toHaveCount(0);
  await search(app, 'sunday');
  await app.seeHighlight('Sunday');
});

test('a key that an earlier version stored still admits, and is no longer readable', async ({
  app,
  desk,
  page,
}) => {
  await page.goto('/');
  await app.seeText('This browser has no key to the folder');
  const key = desk.address.hash.replace('#key=', '');
  await page.evaluate((keys) => localStorage.setItem('launcher-keys', keys), `another ${key}`);
  await page.reload();
  await app.seeControl('Continue');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await page.reload();
  await app.seeControl('Continue');
});

test('what is passed over is counted and named, and its notice can be hidden', async ({
  app,
  page,
  drop,
}) => {
  for (const name of ['old.bmp', 'letter.pdf']) await drop(name, 'not read');
  await startWith(app);
  await app.seeText('1 item was passed over');
  await app.press('Show');
  for (const text of ['old.bmp', 'letter.pdf']) await app.seeText(text);
  await app.press('Hide this notice');
  await expect(page.getByText('1 item was passed over')).toHaveCount(0);
  await drop('logo.svg', 'not read');
  await app.seeText('2 items were passed over');
  await app.press('Settings');
  await app.press('Passed over, 3');
  await app.seeText('letter.pdf');
});

test("Delete all takes away another tab's Undo", async ({ app, desk, page }) => {
  // Otherwise the Undo would go by itself.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, delay) => (delay >= 10_000 ? 0 : setTimeout(work, delay));
  });
  await startWith(app, RECIPE);
  for (const control of [RECIPE, 'Archive']) await app.press(control);
  await app.seeControl('Undo');
  const tab = await desk.context.newPage();
  await tab.goto('/settings');
  await deleteAll(createBrowserDriver({ ...desk, page: tab }));
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
});
