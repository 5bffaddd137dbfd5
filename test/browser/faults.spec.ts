import { globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import { deleteAll, search, startWith } from '@test/acceptance/steps';
import { expect, test } from './fixtures';

const databaseOf = ({ home }) => globSync(`${home}/**/library.db`)[0];

/** Among the library's files and the browser's. */
const filesHolding = ({ home, profile }, text) =>
  globSync([`${home}/screenshot-search/**`, `${profile}/Default/**`]).filter(
    (file) =>
      statSync(file, { throwIfNoEntry: false })?.isFile() && readFileSync(file).includes(text),
  );

test('an unplugged folder loses nothing, and is watched again when it returns', async ({
  app,
  desk,
}) => {
  await startWith(app, 'Plum cake recipe');
  await rename(desk.folder, `${desk.folder}-away`);
  await app.seeText('Your screenshots cannot be reached');
  await app.seeControl('Plum cake recipe');
  await rename(`${desk.folder}-away`, desk.folder);
  await app.takeScreenshot('Back again');
  await app.seeControl('Back again');
});

test('a reader that dies fails one picture, which can be tried again', async ({
  app,
  desk,
  shots,
}) => {
  await startWith(app);
  await desk.control('crashNextReading');
  await app.takeScreenshot('Second chance');
  await shots.click();
  await app.seeText('Reading stopped unexpectedly.');
  await app.press('Try again');
  await app.seeText('Second chance');
});

test('full storage is named, and indexing goes on when there is room', async ({ app, desk }) => {
  await startWith(app, 'Plum cake recipe');
  const database = new DatabaseSync(databaseOf(desk), { timeout: 10_000 });
  database.exec(`
    create trigger no_room before insert on screenshots
    begin select raise(fail, 'database or disk is full'); end`);
  await app.takeBlankScreenshots(3);
  await app.seeText('Storage is full');
  database.exec('drop trigger no_room');
  database.close();
  await app.press('Try again');
  await app.press('Inbox', 'tab');
  await app.seeText('4 to review');
});

test('a damaged database is kept aside, and a new one is filled', async ({ app, desk, page }) => {
  await startWith(app, 'Plum cake recipe');
  await desk.stopLauncher();
  const file = databaseOf(desk);
  writeFileSync(file, readFileSync(file).fill('wreckage', 100));
  await desk.startLauncher();
  const second = await desk.context.newPage();
  await second.goto('/');
  await expect(second.getByText('The index is damaged')).toBeVisible();
  await page.reload();
  await app.seeText('The index is damaged');
  await app.press('Start a new index');
  await app.seeControl('Plum cake recipe');
  // Its button would set the new index aside too.
  await expect(second.getByRole('button', { name: 'Plum cake recipe' })).toBeVisible();
  expect(filesHolding(desk, 'wreckage')).not.toEqual([]);
});

test('after Remove and after Delete all, no file holds the text', async ({ app, desk }) => {
  await startWith(app, 'Marzipan cake', 'Rhubarb pie');
  for (const [word, erase] of Object.entries({
    Marzipan: () =>
      app.press('Remove from index').then(() => app.seeText('1 screenshot removed from the index')),
    Rhubarb: () =>
      app
        .press('Back')
        .then(() => app.press('Library', 'tab'))
        .then(() => app.press('Settings'))
        .then(() => deleteAll(app)),
  })) {
    await search(app, word);
    await app.seeHighlight(word);
    await desk.page.getByTestId('match').click();
    expect(desk.page.url()).not.toContain(word);
    const holders = filesHolding(desk, word.slice(1));
    expect(holders).not.toEqual([]);
    expect(holders.filter((file) => !file.includes('library.db'))).toEqual([]);
    await erase();
    expect(filesHolding(desk, word.slice(1))).toEqual([]);
  }
});

test('the browser is asked to cache no build', async ({ page, desk, app }) => {
  const caching = new Set();
  page.on(
    'response',
    (response) =>
      /\/$|\.js$/.test(response.url()) && caching.add(response.headers()['cache-control']),
  );
  await page.goto(desk.address.href);
  await app.seeControl('Continue');
  expect([...caching]).toEqual(['no-store']);
});
