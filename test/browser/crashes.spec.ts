import { search, startWith } from '@test/acceptance/steps';
import { drawText } from '@tools/samples/text-picture';
import { clipboardOf, expect, test } from './fixtures';
import { button } from './hasty-input';

const BROKEN = 'This part cannot be shown';

/** A stand-in for any bug in drawing: writing a date throws wherever `window.breaks` says so. */
function sabotageDates() {
  const { get } = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format');
  Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
    get() {
      return (time) => {
        const text = get.call(this)(time);
        if (window.breaks?.test(text)) throw new Error('A bug');
        return text;
      };
    },
  });
}

test('an address that is none is shown and can be copied, but not opened', async ({
  app,
  page,
}) => {
  await startWith(app, 'Router setup\nhttp://192.168.x.1');
  await app.press('Router setup');
  await app.press('Copy, http://192.168.x.1');
  expect(await clipboardOf(page)).toBe('http://192.168.x.1');
  await expect(button(page, 'Open link')).toHaveCount(0);
});

test('a detail, a row and a screen each break alone, and can be tried again', async ({
  app,
  page,
  drop,
  shots,
}) => {
  const breakDates = (pattern) => page.evaluate((breaks) => (window.breaks = breaks), pattern);
  await page.addInitScript(sabotageDates);
  await startWith(app, 'Concert ticket\nMarch 3, 2031\nTotal $42.50');
  await drop('2019-05-06 12.00.00.png', drawText('Museum ticket'));
  await app.seeControl('Museum ticket');

  await breakDates(/2019|2031/);
  await search(app, 'ticket');
  await app.seeText(BROKEN);
  await expect(shots).toHaveText([/^Concert/]);
  await shots.click();
  await app.seeText('42.50 USD');
  await app.seeText(BROKEN);
  await breakDates(null);
  await app.press('Try again');
  await app.seeText('Mon, Mar 3, 2031');
  await app.press('Back');

  // Only a screenshot's own header gives the time of day.
  await breakDates(/\d:\d\d/);
  await app.press('Concert ticket');
  await app.seeText('Something went wrong');
  await app.press('Back');
  await app.press('Concert ticket');
  await app.seeText('Something went wrong');
  await breakDates(null);
  await app.press('Try again');
  await app.seeText('42.50 USD');
});

test('Try again brings back an app that broke as a whole', async ({ app, page }) => {
  await startWith(app, 'Plum cake recipe');
  // The page's language is declared above every screen.
  await page.evaluate(() =>
    Object.defineProperty(document.documentElement, 'lang', {
      configurable: true,
      set() {
        delete this.lang;
        throw new Error('A bug');
      },
    }),
  );
  await app.press('Settings');
  await app.press('Language');
  await app.press('Deutsch', 'radio');
  await app.seeText('Something went wrong');
  await app.press('Try again');
  await app.seeControl('Plum cake recipe');
});
