import { expectInbox, onboard, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';
import { button } from './hasty-input';

const BAKERY = 'Corner Bakery\nTotal $12.50';

async function openCleanup(app) {
  await app.press('Collections', 'tab');
  await app.press('Clean up');
}

test('every copy can be opened or chosen, and the chosen one takes over a note', async ({
  app,
  page,
  shots,
}) => {
  await startWith(app, ...Array(5).fill(BAKERY), BAKERY.replace('12.50', '12.60'));
  await openCleanup(app);
  await app.seeText('5 copies. Choose the one to keep.');
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
  await shots.first().click();
  await app.type('Note', 'Claim it back');
  await app.press('Back');

  await app.press('Show 1 more copy');
  await expect(shots).toHaveCount(5);
  await shots.last().click();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('');
  await app.type('Note', 'x'.repeat(5000));
  const chosen = page.url();
  await app.press('Back');
  await page
    .getByRole('radio', { name: /^shot-\d+\.png, \d+ × \d+, / })
    .last()
    .click();
  await app.press('Archive the other copies');
  await app.seeText('4 screenshots archived');
  await app.seeText('Nothing to clean up');
  await app.expectPhotos(6);

  await page.goto(chosen);
  const note = page.getByLabel('Note', { exact: true });
  await expect(note).toHaveValue(/Claim it back/);
  // Joined, they are longer than a typed note may be, and the field still has room for all of it.
  await expect(note).toHaveAttribute('maxlength', String((await note.inputValue()).length));
  await app.seeControl('Archive');
});

test('a dismissed suggestion stays away, unless that is undone', async ({ app, page, drop }) => {
  for (const name of ['a.png', 'b.png']) await drop(name, drawText(BAKERY));
  await drop('2024-03-11 12.00.00.png', drawText('Your verification code is 482913'));
  await onboard(app);
  await expectInbox(app, 3);
  await openCleanup(app);
  const dismiss = button(page, 'Dismiss this suggestion');
  await app.seeText('Old one-time code');
  for (const left of [1, 0]) {
    await dismiss.first().click();
    await expect(dismiss).toHaveCount(left);
  }
  await app.press('Undo');
  await app.seeText('Old one-time code');
  await page.reload();
  await app.seeText('Old one-time code');
  await expect(dismiss).toHaveCount(1);
});
