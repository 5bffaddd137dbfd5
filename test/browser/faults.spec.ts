import { globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { deleteAll, search, startWith } from '@test/acceptance/steps';
import { expect, test } from './fixtures';

const filesHolding = ({ profile }, text) =>
  globSync(`${profile}/Default/**`).filter(
    (file) =>
      statSync(file, { throwIfNoEntry: false })?.isFile() && readFileSync(file).includes(text),
  );

test('a second tab says so, harms nothing, and takes over when the first closes', async ({
  app,
  desk,
  page,
}) => {
  await startWith(app, 'Plum cake recipe');
  const second = await desk.context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: 'Plum cake recipe' })).toBeVisible();
});

test('with the launcher stopped search still works, and reading goes on when it returns', async ({
  app,
  desk,
}) => {
  await startWith(app, 'Plum cake recipe');
  await desk.stopLauncher();
  await app.seeText('The launcher has stopped');
  await search(app, 'plum');
  await app.seeHighlight('Plum');
  await app.takeScreenshot('Taken meanwhile');
  await desk.startLauncher();
  await search(app, 'meanwhile');
  await app.seeHighlight('meanwhile');
});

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

test('a worker that dies fails one picture, which can be tried again', async ({
  app,
  page,
  shots,
}) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, transfer) {
      if (message.path?.[0] !== 'read') return postMessage.call(this, message, transfer);
      Worker.prototype.postMessage = postMessage;
      this.dispatchEvent(new ErrorEvent('error'));
    };
  });
  await startWith(app);
  await app.takeScreenshot('Second chance');
  await shots.click();
  await app.seeText('Reading stopped unexpectedly.');
  await app.press('Try again');
  await app.seeText('Second chance');
});

test('full storage is named, and indexing goes on when there is room', async ({
  app,
  desk,
  page,
}) => {
  const browser = await desk.context.newCDPSession(page);
  const limit = (quotaSize) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: desk.address.origin, quotaSize });
  await startWith(app, 'Plum cake recipe');
  await limit(1);
  await app.takeBlankScreenshots(100);
  await app.seeText('Storage is full');
  await limit(1e9);
  await app.press('Try again');
  await app.press('Inbox', 'tab');
  await app.seeText('101 to review');
});

test('a damaged database is kept aside, and a new one is filled', async ({ app, desk, page }) => {
  await startWith(app, 'Plum cake recipe');
  await page.goto('about:blank');
  for (const file of filesHolding(desk, 'SQLite format 3').filter((path) =>
    path.includes('File System'),
  ))
    writeFileSync(file, readFileSync(file).fill('wreckage', 4096));
  await page.goto('/');
  await app.seeText('The index is damaged');
  await app.press('Start a new index');
  await app.seeControl('Plum cake recipe');
  expect(filesHolding(desk, 'wreckage')).not.toEqual([]);
});

test("after Remove and after Delete all, none of the browser's files holds the text", async ({
  app,
  desk,
}) => {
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
    expect(filesHolding(desk, word.slice(1))).not.toEqual([]);
    await erase();
    expect(filesHolding(desk, word.slice(1))).toEqual([]);
  }
});

test('the browser is asked to keep its storage, and to cache no build', async ({
  page,
  desk,
  app,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  const caching = new Set();
  page.on(
    'response',
    (response) =>
      /\/$|\.js$/.test(response.url()) && caching.add(response.headers()['cache-control']),
  );
  await page.goto(desk.address.href);
  await app.seeControl('Continue');
  expect([await page.evaluate('window.asked'), ...caching]).toEqual([true, 'no-store']);
});
