import { cp, mkdir, rm } from 'node:fs/promises';
import { expectInbox, findNothing, onboard, search, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { clipboardOf, expect, test } from './fixtures';

test('a picture dropped into the folder is found by its text, also after a reload', async ({
  app,
  page,
  desk,
  drop,
  shots,
}) => {
  await onboard(app);
  await app.seeText('No screenshots yet — take one and it appears here.');
  await mkdir(`${desk.folder}/trips`);
  await drop('trips/搭乗券 #1 100%25.png', drawText('Flight BA117 Gate 22'));
  await search(app, 'gate 2');
  await app.seeHighlight('Gate 22');
  await shots.click();
  await expect(page.getByTestId('match-on-picture')).toBeVisible();

  await page.reload();
  await app.press('Copy text');
  expect(await clipboardOf(page)).toBe('Flight BA117 Gate 22');
  await app.press('Back');
  await search(app, 'gate 2');
  await app.seeHighlight('Gate 22');

  await rm(`${desk.folder}/trips`, { recursive: true });
  await findNothing(app, 'gate', '1 screenshot is no longer there');
});

test('the samples are read and sorted, and indexing can be paused', async ({
  app,
  desk,
  shots,
  page,
}) => {
  await cp('dist/samples', desk.folder, { recursive: true });
  await onboard(app);
  await app.press('Pause');
  await app.seeText('Indexing is paused');
  await app.press('Resume');
  await expectInbox(app, 12);
  await app.press('Library', 'tab');
  for (const [category, count] of Object.entries({
    Receipts: 3,
    Shopping: 2,
    Travel: 3,
    Work: 1,
  })) {
    await app.press(category, 'radio');
    await expect(shots).toHaveCount(count);
  }
  for (const [query, match] of Object.entries({
    gultig: 'Gültig',
    habitacion: 'Habitación',
    抹茶: '抹茶',
    筆記本: '笔记本',
    비빔밥: '비빔밥',
    jfk: 'JFK',
    cabin: 'Cabin',
  })) {
    await search(app, query);
    await expect(shots.getByTestId('match').first()).toHaveText(match, { ignoreCase: true });
  }
  await shots.click();
  await app.press('Copy, pinecone-2468');
  expect(await clipboardOf(page)).toBe('pinecone-2468');
});

test('each folder has its own library, and a browser without the key has none', async ({
  app,
  desk,
  page,
}) => {
  await startWith(app, 'Plum cake recipe');
  await desk.stopLauncher();
  const other = await desk.startLauncher('assets');
  await page.reload();
  await app.seeText('This browser has no key to the folder');
  await page.goto(other.href);
  await app.seeText('Your screenshots stay yours');
  await desk.stopLauncher().then(() => desk.startLauncher());
  await page.goto('/');
  await app.seeControl('Plum cake recipe');
});
