import { DateTime } from 'luxon';
import { expectInbox, onboard, search, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { expect, test } from './fixtures';

/** Newest first. They span three months, and are more than the Inbox loads at once. */
const DAYS = Array.from({ length: 45 }, (_, days) => DateTime.local(2024, 3, 11).minus({ days }));
const dated = (day) => new RegExp(day.setLocale('en-US').toFormat('MMM d, yyyy'));

/** Ends on the Inbox. */
async function startWithOneADay(app, drop) {
  const blank = await drawText(' ', { size: 4 });
  for (const day of DAYS) await drop(`${day.toISODate()} 12.00.00.png`, blank);
  await onboard(app);
  await expectInbox(app, DAYS.length);
}

test('a row that arrives at the top is also read out first', async ({ app, shots }) => {
  await startWith(app, 'Older parcel notice');
  await search(app, 'parcel');
  await expect(shots).toHaveText([/^Older/]);
  await app.takeScreenshot('Newer parcel notice');
  await expect(shots).toHaveText([/^Newer/, /^Older/]);
});

test('the focus stays in the grid when a new screenshot shifts it', async ({ app, shots }) => {
  await startWith(app, 'Older parcel notice');
  await shots.focus();
  await app.takeScreenshot('Newer parcel notice');
  await app.seeControl('Newer parcel notice');
  await expect(shots.first()).toBeFocused();
});

test('Tab walks a long list in order, to its end and back', async ({ app, page, drop, shots }) => {
  await startWithOneADay(app, drop);
  const focused = shots.and(page.locator(':focus'));
  async function walk(key, stopsEach, days) {
    for (const day of days.slice(1)) {
      for (let stop = 0; stop < stopsEach; stop++) await page.keyboard.press(key);
      await expect(focused).toHaveAccessibleName(dated(day));
    }
  }
  for (const [tab, stopsEach] of Object.entries({ Inbox: 3, Library: 1 })) {
    await app.press(tab, 'tab');
    await shots.and(page.getByLabel(dated(DAYS[0]))).focus();
    await walk('Tab', stopsEach, DAYS);
    await walk('Shift+Tab', stopsEach, DAYS.toReversed());
  }
});

test('a long list draws only what is near, and keeps its place under another screen', async ({
  app,
  page,
  drop,
  shots,
}) => {
  await startWithOneADay(app, drop);
  const [newest, oldest] = [0, -1].map((at) => shots.and(page.getByLabel(dated(DAYS.at(at)))));
  async function scrollToEnd() {
    await newest.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(oldest).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  await scrollToEnd();
  await oldest.click();
  await app.press('Back');
  await expect(oldest).toBeInViewport();
  await expect(newest).toHaveCount(0);

  // The row that was last focused goes with the others.
  await app.press('Keep many at once');
  await app.press('Everything');
  await expect(shots).toHaveCount(0);
  await app.seeText('0 to review');

  await app.press('Library', 'tab');
  await scrollToEnd();
  await app.press('Other', 'radio');
  await expect(newest).toBeInViewport();
});
