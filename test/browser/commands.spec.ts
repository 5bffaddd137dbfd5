import { rm } from 'node:fs/promises';
import { expectInbox, onboard, remind, search, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';
import { button, holdAnswers } from './hasty-input';

const [BAKERY, RECIPE] = ['Corner Bakery\nTotal $12.50', 'Plum cake recipe'];

async function pressAll(app, ...controls) {
  for (const control of controls) await app.press(control);
}

test('removing many asks first, shows its work, runs once, and is undone whole', async ({
  app,
  page,
  shots,
}) => {
  await startWith(app, BAKERY, RECIPE);
  await remind(app, RECIPE, 'Buy plums');
  await app.press(RECIPE);
  await app.type('Note', 'For Sunday');
  await pressAll(app, 'Back', 'Select', 'Select all', 'More');
  await app.seeText('Deletes their text, notes and reminders. The pictures stay.');
  await app.press('Remove from index');
  for (const text of ['Remove 2 screenshots from the index?', '1 note', '1 reminder'])
    await app.seeText(text);

  const answers = await holdAnswers(page);
  await app.press('Remove from index');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.seeText('Removing 2 screenshots…');
  await app.press('Select');
  await shots.first().click();
  await app.press('More');
  await expect(button(page, 'Remove from index')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('Removing 2 screenshots…');
  await pressAll(app, 'Close', 'Cancel');
  await expect(async () => {
    await answers.step();
    await expect(page.getByRole('progressbar', { name: /^Removing/ })).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await answers.release();

  await expect(shots).toHaveCount(0);
  await pressAll(app, 'Undo', RECIPE);
  await app.seeText('Buy plums');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('For Sunday');
});

test('removing one screenshot asks about a note that was only just typed', async ({
  app,
  page,
}) => {
  await startWith(app, RECIPE);
  await app.press(RECIPE);
  await app.type('Note', 'For Sunday');
  await app.press('Remove from index');
  await app.seeText('1 note');
  await app.press('Cancel');
  await page.reload();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('For Sunday');
});

test('a slow command runs once, and does not take away a screen opened since', async ({
  app,
  page,
  shots,
}) => {
  await startWith(app, RECIPE);
  await app.press(RECIPE);
  await app.seeControl('Archive');
  const answers = await holdAnswers(page);
  await pressAll(app, 'Archive', 'Archive');
  await app.seeText('Working…');
  await pressAll(app, 'Back', 'Settings');
  await answers.release();
  await app.press('Undo');
  await app.seeText('Undone');
  await app.seeControl('Language');
  await app.press('Back');
  await expect(shots).toHaveCount(1);
});

test('an Undo outlives a message and a fault, but not Delete all', async ({
  app,
  page,
  desk,
  shots,
}) => {
  await startWith(app, BAKERY, RECIPE);
  await pressAll(app, RECIPE, 'Remove from index', 'Corner Bakery', 'Copy text');
  await app.seeText('Copied');
  await desk.context.route('**/api/pictures/original*', (route) => route.abort());
  await app.press('Share');
  await app.seeText('The launcher has stopped');
  await desk.context.unrouteAll();
  await pressAll(app, 'Undo', 'Back');
  await expect(shots).toHaveCount(2);

  await pressAll(app, RECIPE, 'Remove from index', 'Select');
  await expect(async () => {
    const [undo, toolbar] = await Promise.all(
      [button(page, 'Undo'), page.getByRole('toolbar')].map((part) => part.boundingBox()),
    );
    expect(undo.y + undo.height).toBeLessThan(toolbar.y);
  }).toPass();
  await pressAll(app, 'Cancel', 'Settings');
  await app.seeControl('Undo');
  // By keyboard: a click would wait for the toast that covers the row, and so outwait the Undo.
  await button(page, 'Delete all indexed data').press('Enter');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.press('Delete all');
  await app.seeText('All indexed data was deleted');
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('a selection ends with its chip, its query and its filter', async ({ app, page }) => {
  await startWith(app, BAKERY, 'Bakery opening hours');
  async function expectEnded(change) {
    await pressAll(app, 'Select', 'Select all');
    await app.seeText('2 selected');
    await change();
    await expect(page.getByRole('toolbar')).toHaveCount(0);
  }
  await expectEnded(() => app.press('Receipts', 'radio'));
  await search(app, 'bake');
  await expectEnded(() => search(app, 'bakery'));
  await expectEnded(() => page.getByRole('checkbox', { name: 'Has reminder' }).click());
});

test('a selection loses what leaves its list, also far down in it', async ({ app, desk, drop }) => {
  // More than the Inbox loads at once.
  const names = Array.from({ length: 45 }, (_, minute) => `2024-03-11 12.${minute + 10}.00.png`);
  const blank = await drawText(' ', { size: 4 });
  for (const name of names) await drop(name, blank);
  await onboard(app);
  await expectInbox(app, 45);
  await pressAll(app, 'Select', 'Select all');
  await app.seeText('45 selected');
  await rm(`${desk.folder}/${names[0]}`);
  await app.seeText('44 selected');
  await app.press('Archive');
  await app.seeText('44 screenshots archived');
});
