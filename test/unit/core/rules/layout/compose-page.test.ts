import { composePage } from '@/core/rules/layout/compose-page';
import { planTiles, readInTiles } from '@/core/rules/layout/tiles';
import { recognitionOf } from '@test/fakes/ports/recognizer';

const line = (text, x, y, width = 200) => ({ text, frame: { x, y, width, height: 40 } });
const textOf = (lines, height = 2400) =>
  composePage({ ...recognitionOf(''), height, lines }, 0).text;

test('a label and its amount share a row', () => {
  expect(textOf([line('$42.50', 800, 504), line('Thanks', 40, 600), line('Total', 40, 500)])).toBe(
    'Total $42.50\nThanks',
  );
});

test('the system bars go, but not the first line of a crop', () => {
  const lines = [line('9:41', 40, 20), line('87%', 800, 20), line('Hello', 40, 300)];
  expect(textOf([...lines, line('<4', 200, 2330), line('Oo', 500, 2330)])).toBe('Hello');
  expect(textOf(lines, 900)).toBe('9:41 87%\nHello');
  expect(textOf([line('Dinner is at 7:30 in the garden room', 40, 20)])).toMatch('Dinner');
});

test.each([
  ['https://example.com/recipes/winter-', 'soups/lentil', true],
  ['https://example.com/watch?v=abcdefg', 'hij&list=7', true],
  ['https://example.com/recipes/winter', 'Looks tasty', false],
  ['https://example.com/recipes/winter', 'example.org/other', false],
  ['https://example.com/recipes/winter', '12/03/2027', false],
])('%s goes on with "%s": %s', (upper, lower, joined) => {
  expect(textOf([line(upper, 40, 300, 900), line(lower, 40, 350)])).toBe(
    upper + (joined ? '' : '\n') + lower,
  );
});

test.each([
  ['Total S42.5O', 'Total $42.50'],
  ['ご注文の合計 \\1,280', 'ご注文の合計 ¥1,280'],
  ['합계 W12,000', '합계 ₩12,000'],
  ['https:/example.com', 'https://example.com'],
  ['HauptstraBe', 'Hauptstraße'],
  ['DoorBell and MacBook', 'DoorBell and MacBook'],
  ['2027.03.0418:30', '2027.03.04 18:30'],
  ['‘Morning run', 'Morning run'],
  ['‘Morning’ run', '‘Morning’ run'],
  ['€ Settings', 'Settings'],
  ['€ 12,50', '€ 12,50'],
  ['Notifications >', 'Notifications'],
])('"%s" is stored as "%s"', (seen, stored) => {
  expect(textOf([line(seen, 40, 300)])).toBe(stored);
});

test('each line of a capture 20,000 pixels tall comes once, wherever the seams fall', async () => {
  const size = { width: 1080, height: 20_000 };
  const all = Array.from({ length: 420 }, (_, n) => line(`Line ${n}`, 40, 47 * n));
  const { lines } = await readInTiles(size, async ({ top, height }) => ({
    barcodes: [],
    // An engine places a line a little differently each time.
    lines: all
      .filter(({ frame }) => frame.y >= top && frame.y + 40 <= top + height)
      .map(({ text, frame }) => line(text, 40, frame.y - top + (top % 3))),
  }));
  expect(planTiles(size).length).toBeGreaterThan(8);
  expect(lines.map(({ text }) => text)).toEqual(all.map(({ text }) => text));
});
