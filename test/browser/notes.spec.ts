import { search, startWith } from '@test/acceptance/steps';
import { expect, test } from './fixtures';
import { holdAnswers } from './hasty-input';

const noteIn = (page) => page.getByLabel('Note', { exact: true });
const wouldAsk = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

/** With the page's timers stopped, no pause in typing is ever long enough to save. */
async function typeWithoutPause(page, text) {
  await noteIn(page).press('End');
  await page.evaluate(() => (window.setTimeout = () => 0));
  await page.keyboard.type(text);
}

test('a note typed without a pause outlives a reload, and the closing of its tab', async ({
  app,
  page,
  desk,
}) => {
  await startWith(app, 'Plum cake recipe');
  await app.press('Plum cake recipe');
  await expect(noteIn(page)).toBeVisible();
  // Otherwise the browser writes the note into its own files, to restore the tab.
  await expect(noteIn(page)).toHaveAttribute('autocomplete', 'off');
  const address = page.url();

  const answers = await holdAnswers(page);
  await typeWithoutPause(page, 'For Sunday');
  expect(await wouldAsk(page)).toBe(true);
  await answers.release();
  await expect.poll(() => wouldAsk(page)).toBe(false);
  await page.reload();
  await expect(noteIn(page)).toHaveValue('For Sunday');

  await page.goto('about:blank');
  const tab = await desk.context.newPage();
  await tab.goto(address);
  await typeWithoutPause(tab, ' with cream');
  await expect.poll(() => wouldAsk(tab)).toBe(false);
  await tab.close();
  await page.goto(address);
  await expect(noteIn(page)).toHaveValue('For Sunday with cream');
  await app.press('Back');
  await search(app, 'cream');
  await app.seeHighlight('cream');
});
