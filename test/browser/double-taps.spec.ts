import { onboard, startWith } from '@test/acceptance/steps';
import { expect, test } from './fixtures';
import { button, doubleClick, doubleEnter, holdKey, middleOf, pause } from './hasty-input';

async function startInInbox(app, count) {
  await startWith(app);
  await app.takeBlankScreenshots(count);
  await app.press('Inbox', 'tab');
  await app.seeText(`${count} to review`);
}

test('neither a double click nor a held Enter on Continue allows access', async ({ app, page }) => {
  await app.start();
  await app.press('Continue');
  await app.press('Continue');
  await button(page, 'Continue').dblclick();
  await pause(page, 500);
  await expect(button(page, 'Not now')).toHaveCount(1);

  await page.reload();
  await button(page, 'Continue').focus();
  await holdKey(page, 'Enter');
  await app.seeText('Find one by any word in it');
});

test('a double click on a sheet’s Save does not reach Remove from index beneath it', async ({
  app,
  page,
}) => {
  await startWith(app, 'Plum cake recipe');
  await app.press('Plum cake recipe');
  await app.press('Add reminder');
  const save = await middleOf(button(page, 'Save'));
  // Scrolls the screen beneath until its Remove lies exactly under Save.
  await page.getByLabel(/^Remove from index/).evaluate((remove, { y }) => {
    const body = remove.closest('[data-testid=body]');
    body.scrollTop += remove.getBoundingClientRect().bottom - 10 - y;
  }, save);
  await doubleClick(page, save, async () => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const { y, height } = await button(page, 'Remove from index').boundingBox();
    expect([y < save.y, save.y < y + height]).toEqual([true, true]);
  });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.seeControl('Add reminder');
});

test('a double click opens a sheet and leaves it open, or closes it and flips no switch', async ({
  app,
  page,
}) => {
  await onboard(app);
  await app.press('Settings');
  const autoIndex = page.getByRole('switch', { name: 'Index automatically' });
  await doubleClick(page, await middleOf(button(page, 'Language')), () => app.seeText('Deutsch'));
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await app.press('Close');

  await app.press('Delete all indexed data');
  await app.seeText('Type DELETE to confirm');
  const { x, y } = await autoIndex.boundingBox();
  await page.mouse.dblclick(x + 10, y + 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pause(page, 500);
  await expect(autoIndex).toBeChecked();
});

test('a double click archives one Inbox row, and each of several is undone in turn', async ({
  app,
  page,
  shots,
}) => {
  await startInInbox(app, 4);
  const archive = button(page, 'Archive').first();
  await doubleClick(page, await middleOf(archive), () => expect(shots).toHaveCount(3));
  await expect(shots).toHaveCount(3);
  await archive.click();
  await expect(shots).toHaveCount(2);
  await button(page, 'Keep').first().click();
  await app.seeText('3 steps can be undone');
  for (const count of [2, 3, 4]) {
    await app.press('Undo');
    await expect(shots).toHaveCount(count);
  }
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('in Clear backlog a held key, a double click or a double Enter judges one card', async ({
  app,
  page,
}) => {
  await startInInbox(app, 5);
  await app.press('Weekly review');
  await app.press('Clear backlog');
  await app.seeControl('Keep');
  await pause(page, 500);
  await holdKey(page, 'ArrowLeft');
  await app.seeText('4 to review');
  const archive = await middleOf(button(page, 'Archive'));
  await doubleClick(page, archive, () => app.seeText('3 to review'));
  await app.seeText('3 to review');
  await page.keyboard.press('ArrowRight');
  await app.seeText('2 to review');
  await button(page, 'Archive').focus();
  await doubleEnter(page, () => app.seeText('1 to review'));
  await app.seeText('4 steps can be undone');
  for (const count of [2, 3, 4, 5]) {
    await app.press('Undo');
    await app.seeText(`${count} to review`);
  }
});
