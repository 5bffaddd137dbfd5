import { rename, rm } from 'node:fs/promises';
import { onScreen } from '@test/acceptance/browser-driver';
import { deleteAll, findNothing, onboard, search, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';

const RECIPE = 'Plum cake recipe';

test('a search without results blames missing access, a filter or stopped indexing where it should', async ({
  app,
}) => {
  await app.takeScreenshot(RECIPE);
  await onboard(app, 'deny');
  await findNothing(app, 'plum', 'Permission needed');
  await app.press('Allow access');
  await app.seeHighlight('Plum');

  await app.press('Category');
  await app.press('Travel', 'radio');
  await findNothing(app, 'zebra');
  await findNothing(app, 'plum', 'No screenshots match these filters.');
  await app.press('Clear filters');
  await app.seeHighlight('Plum');

  await app.press('Library', 'tab');
  await app.press('Settings');
  await deleteAll(app);
  await app.press('Back');
  await findNothing(app, 'plum', 'Indexing is stopped');
  await app.press('Index now');
  await app.seeHighlight('Plum');
});

test('lists of unread screenshots say so, and Clean up fills as they are read', async ({
  app,
  page,
  desk,
}) => {
  await startWith(app);
  await app.press('Settings');
  await page.getByRole('switch', { name: 'Index automatically' }).click();
  await app.press('Back');
  for (const copy of Array(2).fill(`${RECIPE}\nBake for 40 minutes`))
    await app.takeScreenshot(copy);
  await app.seeText('0 of 2 indexed');
  await findNothing(app, 'plum', 'Automatic indexing is off');
  await app.press('Inbox', 'tab');
  await app.seeText('Automatic indexing is off');
  await app.press('Collections', 'tab');
  await app.press('Clean up');

  await desk.control('holdReading');
  await app.press('Index now');
  await app.seeText('Your screenshots are still being read');
  await desk.control('releaseReading');
  await app.seeText('Duplicates');
});

test('the Library says when all is archived, removed or gone', async ({
  app,
  desk,
  drop,
  shots,
}) => {
  const names = Array.from({ length: 30 }, (_, number) => `${number}.png`);
  for (const name of names) await drop(name, drawText(' ', { size: 4 }));
  await onboard(app);
  await app.press('Inbox', 'tab');
  await app.seeText('30 to review');
  await app.press('Library', 'tab');
  for (const [text, controls] of Object.entries({
    'Everything is archived': ['Archive'],
    'Everything is removed from the index': ['More', 'Remove from index'],
  })) {
    for (const control of ['Select', 'Select all', ...controls]) await app.press(control);
    await app.seeText(text);
    await app.press('Undo');
  }
  await expect(shots.first()).toBeVisible();
  await Promise.all(names.map((name) => rm(`${desk.folder}/${name}`)));
  await app.seeText('30 screenshots are no longer there');
  await expect(shots).toHaveCount(0);
  await expect(desk.page.getByText('No screenshots yet')).toHaveCount(0);
  await app.press('Forget them');
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Forget them' }).click();
  await app.seeText('No screenshots yet — take one and it appears here.');
});

test('an open screenshot whose picture goes says what is kept, and returns with it', async ({
  app,
  page,
  desk,
}) => {
  await startWith(app, RECIPE);
  await app.press(RECIPE);
  const [here, away] = [`${desk.folder}/shot-1001.png`, `${desk.folder}-away.png`];
  await rename(here, away);
  await expect(page.getByText(/is missing.*kept for 30 days/)).toBeVisible();
  await rename(away, here);
  await app.seeControl('Add reminder');
});

test('pictures that did not load do so when the launcher returns', async ({
  app,
  page,
  desk,
  shots,
}) => {
  const expectLoaded = () =>
    expect
      .poll(() =>
        onScreen(page.locator('img')).evaluateAll((all) => all.map((one) => one.naturalWidth > 0)),
      )
      .toEqual([true]);
  // Otherwise the browser would still hold the thumbnail from before the launcher stopped.
  await desk.context.route('**/api/pictures/thumbnail*', (route) => route.abort());
  await startWith(app, RECIPE);
  await desk.stopLauncher();
  await desk.context.unrouteAll();
  await app.seeText('The launcher has stopped');
  await shots.click();
  await app.seeControl('Try again');
  await desk.startLauncher();
  await expectLoaded();
  await app.press('Back');
  await app.seeControl(RECIPE);
  await expectLoaded();
});

test('a failed second reading shows on the screenshot, and under Collections', async ({
  app,
  desk,
  shots,
}) => {
  await startWith(app, RECIPE);
  await search(app, 'plum');
  await shots.click();
  await desk.control('crashNextReading');
  await app.press('Read again');
  await app.seeText('It could not be read again. The text is from the earlier reading.');
  await app.press('Back');
  await app.press('Collections', 'tab');
  await app.press('Could not be read');
  await expect(shots).toHaveText([/Reading stopped unexpectedly/]);
});
