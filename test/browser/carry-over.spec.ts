import { realpathSync } from 'node:fs';
import { libraryIdOf } from '@/hosts/node/libraries/keys';
import { deleteAll, onboard, search } from '@test/acceptance/steps';
import { browserFixture } from '@test/support/browser-fixture';
import { expect, test } from './fixtures';

const OTHER_FOLDER = 'f'.repeat(32);

/** A second tab at the launcher's address, in which the app does not run. */
async function openBystander({ context, address }) {
  const tab = await context.newPage();
  await tab.goto(`${address.origin}/notifications.js`);
  return tab;
}

/** Puts what an earlier version really wrote into the browser's storage, under this id. */
async function plant(tab, { files, localStorage: preferences }, libraryId) {
  const encoded = files.map(({ path, bytes }) => [path, bytes.toString('base64')]);
  await tab.evaluate(
    async ([id, all, values]) => {
      for (const [key, value] of Object.entries(values))
        localStorage.setItem(`${id}/${key}`, value);
      for (const [path, base64] of all) {
        const names = [id, ...path.split('/')];
        let directory = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          directory = await directory.getDirectoryHandle(name, { create: true });
        const file = await directory.getFileHandle(names.at(-1), { create: true });
        const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
        await new Blob([bytes]).stream().pipeTo(await file.createWritable());
      }
    },
    [libraryId, encoded, preferences],
  );
}

const storedIn = (tab) =>
  tab.evaluate(async () => ({
    files: (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).sort(),
    preferences: [...new Set(Object.keys(localStorage).map((key) => key.split('/')[0]))].sort(),
  }));
const only = (...ids) => ({ files: ids, preferences: ids });

test('a library of version 1.0 comes along once its tab is closed, and only then leaves the browser', async ({
  app,
  desk,
  page,
  shots,
}) => {
  const [earlier, id] = [browserFixture(1), libraryIdOf(realpathSync(desk.folder))];
  earlier.putPictures(desk.folder);
  const oldTab = await openBystander(desk);
  for (const libraryId of [id, OTHER_FOLDER]) await plant(oldTab, earlier, libraryId);
  await oldTab.evaluate(
    (lock) => new Promise((held) => navigator.locks.request(lock, () => new Promise(held))),
    id,
  );
  const visited = [];
  page.on('framenavigated', (frame) => visited.push(new URL(frame.url()).pathname));

  await app.start();
  await app.seeText('It is open in another tab. Close that tab first');
  expect(await storedIn(page)).toEqual(only(id, OTHER_FOLDER));
  await oldTab.close();
  await app.press('Try again');
  await app.seeText('Your library has come along');
  expect(visited).not.toContain('/welcome');
  expect(await storedIn(page)).toEqual(only(OTHER_FOLDER));

  // The cake's archiving was only in the write-ahead log.
  await expect(shots).toHaveCount(2);
  await app.press('Settings');
  await app.seeControl('Premium is active');
  await app.press('Back');
  await search(app, 'birthday');
  await app.seeHighlight('Birthday');
});

test('a library of version 1.1 comes along once, in two tabs at a time', async ({
  app,
  desk,
  page,
  shots,
}) => {
  const earlier = browserFixture(2);
  earlier.putPictures(desk.folder);
  const second = await openBystander(desk);
  await plant(second, earlier, libraryIdOf(realpathSync(desk.folder)));
  await Promise.all([app.start(), second.goto(desk.address.href)]);
  await expect(second.getByTestId('shot')).toHaveCount(2);
  await expect(shots).toHaveCount(2);
  expect(await storedIn(page)).toEqual(only());
  await app.press('Hardware Store');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Half a thought');
});

test('after Delete all it asks, and erases only when told to', async ({ app, desk, page }) => {
  const id = libraryIdOf(realpathSync(desk.folder));
  await onboard(app);
  await app.press('Settings');
  await deleteAll(app);
  await plant(page, browserFixture(1), id);

  await page.reload();
  await app.seeText('This browser still holds an earlier library');
  await app.press('Not now');
  await app.seeControl('Upgrade');
  expect(await storedIn(page)).toEqual(only(id));

  await page.reload();
  await app.press('Erase it');
  await app.seeControl('Upgrade');
  expect(await storedIn(page)).toEqual(only());

  await plant(page, browserFixture(1), id);
  await page.reload();
  await app.press('Bring it along');
  await app.seeControl('Premium is active');
});
