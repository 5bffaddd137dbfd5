import {
  deleteAll,
  expectInbox,
  findNothing,
  remind,
  search,
  startWith,
  upgrade,
} from '@test/acceptance/steps';
import { clipboardOf, downloadOf, expect, test } from './fixtures';

const [BAKERY, HARDWARE] = ['Corner Bakery\nTotal $12.50', 'Hardware Store\nTotal $80.00'];

test('a line is copied by tapping it on the picture', async ({ app, page, shots }) => {
  await startWith(app, 'Locker number seven\nSecond floor');
  await search(app, 'floor');
  await shots.click();
  await app.press('Enlarge picture');
  await app.seeText('Tap a line to copy it or act on it');
  // The mark takes no clicks, so nothing waits for the picture under it to be placed.
  await expect(async () => {
    await page.getByTestId('match-on-picture').last().click({ force: true, timeout: 3000 });
    await expect(page.getByRole('group', { name: 'Second floor' })).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.press('Copy text');
  expect(await clipboardOf(page)).toBe('Second floor');
});

test('many are selected and changed at once, with undo', async ({ app, shots, page }) => {
  await startWith(app, BAKERY, HARDWARE);
  const toAll = async (...controls) => {
    for (const control of ['Select', 'Select all', ...controls]) await app.press(control);
  };
  for (const controls of [['Archive'], ['More', 'Remove from index']]) {
    await toAll(...controls);
    await expect(shots).toHaveCount(0);
    await app.press('Undo');
    await expect(shots).toHaveCount(2);
  }
  await toAll('Category');
  await app.press('Work', 'radio');
  await expect(shots.and(page.getByLabel('Work'))).toHaveCount(2);
  expect(await downloadOf(page, () => toAll('More', 'Share'))).toContain('PNG');
  await app.press('Inbox', 'tab');
  await toAll('Keep');
  await app.seeText('0 to review');
});

test('the Inbox takes swipes, and what was archived can be brought back', async ({
  app,
  page,
  shots,
}) => {
  await startWith(app, 'Plum cake recipe', BAKERY, HARDWARE);
  await app.press('Inbox', 'tab');
  for (const [title, from, to, left] of [
    ['Hardware Store', 230, 10, 2],
    ['Corner Bakery', 20, 340, 1],
  ]) {
    const row = shots.filter({ hasText: title });
    await row.hover({ position: { x: from, y: 40 } });
    const { y } = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(to, y + 40, { steps: 12 });
    await page.mouse.up();
    await expect(shots).toHaveCount(left);
  }
  await app.seeText('2 steps can be undone');
  await app.press('Undo');
  await expect(shots).toHaveText([/Corner Bakery/, /Plum/]);
  await app.press('Keep many at once');
  await app.press('Everything');
  await expectInbox(app, 0);
  await app.press('Collections', 'tab');
  await app.press('Archived');
  await expect(shots).toHaveCount(1);
  await app.press('Hardware Store');
  await app.press('Bring back');
  await app.seeText('1 screenshot brought back');
});

test('notes and collections are kept, sealed in a backup, and gone after Delete all', async ({
  app,
}) => {
  await startWith(app, BAKERY);
  await app.press('Corner Bakery');
  await app.type('Note', '<b>Birthday</b>');
  await app.press('Add to collection');
  await app.press('New collection');
  await app.type('Name', 'Party');
  await app.press('Save');
  await app.press('Back');
  await upgrade(app);
  await app.press('Export backup');
  await app.type('Passphrase (optional)', 'open sesame');
  await app.type('Repeat the passphrase', 'open sesame');
  await app.saveFile(() => app.press('Export backup'));
  await deleteAll(app);
  await app.press('Back');
  await findNothing(app, 'birthday', 'Indexing is stopped');

  await app.press('Library', 'tab');
  await app.press('Settings');
  await app.pickFile(() => app.press('Restore backup'));
  await app.type('Passphrase', 'open sesame');
  await app.press('Restore backup');
  await app.seeText('Screenshots restored: 1 of 1');
  await app.press('Close');
  await app.press('Back');
  await search(app, 'birthday');
  await app.seeHighlight('Birthday');
  await app.press('Collections', 'tab');
  await app.seeControl('Party, 1 screenshot');
});

test('search offers filters, remembers queries and saves them', async ({ app, page, shots }) => {
  await startWith(app, BAKERY, HARDWARE);
  await upgrade(app).then(() => app.press('Back'));
  await search(app, 'bakery');
  await page.keyboard.press('Enter');
  await app.press('Clear search');
  await app.seeControl('bakery');
  await search(app, 'over $50');
  await page.getByRole('button', { name: 'Filter by' }).click();
  await expect(shots).toHaveText([/Hardware Store/]);
  await app.press('Save search');
  await app.type('Name', 'Large');
  await app.press('Save');
  await app.press('Collections', 'tab');
  await app.seeControl('Large, 1 screenshot');
});

test('spending is summed, corrected and exported', async ({ app, page }) => {
  await startWith(app, BAKERY, HARDWARE);
  await upgrade(app).then(() => app.press('Back'));
  await app.press('Collections', 'tab');
  await app.press('Receipts this month');
  await app.seeText('$92.50');
  await app.press('Hardware Store');
  await app.press('Correct the total');
  await app.type('Amount', '8');
  await app.press('Save');
  await app.press('Back');
  await app.seeText('$20.50');
  expect(await downloadOf(page, () => app.press('Export CSV'))).toContain(
    'Hardware Store,8.00,USD',
  );
});

test('a locked Calendar leads to the Paywall, and then gives an .ics file', async ({
  app,
  page,
  shots,
}) => {
  await startWith(app, 'Bread, wine; music\nMarch 3, 2031');
  await shots.click();
  await app.press('Calendar (Premium)');
  await app.press('Subscribe');
  const file = await downloadOf(page, () => app.press('Calendar'));
  expect(file).toContain('SUMMARY:Bread\\, wine\\; music');
  expect(file).toContain('DTSTART;VALUE=DATE:20310303');
});

test('a secret is blurred and masked until it is opened', async ({ app, shots }) => {
  await startWith(app, 'Your verification code is 482913');
  await expect(shots.locator('img')).toHaveCSS('filter', /blur/);
  await search(app, 'verification');
  await app.seeHighlight('verification');
  await expect(shots).not.toContainText('482913');
  await shots.click();
  await app.seeText('Your verification code is 482913');
});

test('an overdue reminder is snoozed, and marked done', async ({ app, page }) => {
  await page.clock.install();
  await startWith(app, BAKERY);
  await remind(app, 'Corner Bakery', 'Claim it back');
  await app.wait(3);
  await app.seeText('1 reminder is due');
  for (const control of ['Show', 'Snooze', 'For an hour']) await app.press(control);
  await app.seeText('Upcoming');
  await app.expectNotifications([]);
  await app.press('Done');
  await app.seeText('No reminders');
});

test('a reminder must be ahead, and says when notifications are off', async ({
  app,
  desk,
  page,
  shots,
}) => {
  await startWith(app, BAKERY);
  const browser = await desk.context.newCDPSession(page);
  await browser.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting: 'denied',
  });
  await shots.click();
  await app.press('Add reminder');
  for (const [minutes, outcome] of [
    [-5, 'Choose a time in the future.'],
    [5, 'Notifications off'],
  ]) {
    await app.pickTime(minutes);
    await app.press('Save');
    await app.seeText(outcome);
  }
});

test.describe('in a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('the language follows the system, and switches live', async ({ app, page }) => {
    await app.start();
    for (const control of ['続ける', '続ける', '続ける', 'あとで', '設定', '言語'])
      await app.press(control);
    await app.press('Deutsch', 'radio');
    await app.seeText('Einstellungen');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', /^de/);
  });
});
