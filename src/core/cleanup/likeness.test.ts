import { composePage } from '../layout/compose-page';
import { fileTypeOf } from './copy-names';
import { areCopies } from './likeness';
import { scaledLinesOf } from './places';

const TEMPLATE = 'Thank you for travelling with us\nPlease keep this for your records';
const WHITE = 'f'.repeat(128);
const PHOTO = '13579bdb'.repeat(16);

/** In `text`, a tab starts a line at the right of the same row. */
function lookOf(text, options = {}) {
  const { scale = 1, name = 'one.png', folder = '', hash = WHITE, barcode, wider = 0 } = options;
  const { top = 200, height = 2400, template = TEMPLATE } = options;
  const lines = `${text}\n\n${template}`.split('\n').flatMap((row, down) =>
    row.split('\t').map((cell, across) => ({
      text: cell,
      frame: {
        x: (40 + 700 * across) * scale,
        y: (top + 60 * down) * scale,
        width: (300 + (down === 0 ? wider : 0)) * scale,
        height: 40 * scale,
      },
    })),
  );
  const size = { width: 1080 * scale, height: height * scale };
  const barcodes = barcode ? [{ value: barcode, frame: null }] : [];
  const page = composePage({ ...size, lines, barcodes, visualHash: hash }, 0);
  const file = { name, folder, fileType: fileTypeOf(name) };
  return { ...page, ...size, ...file, hash, lines: scaledLinesOf(page, size) };
}

const resized = (text, options) => lookOf(text, { scale: 0.8, name: 'other.jpg', ...options });

test.each([
  ['Paid to Anna Miller', 'Paid to Anne Miller'],
  ['Paid to Tom', 'Paid to Tim'],
  ['Paid to Ian', 'Paid to Lan'],
  ['Paid to Luís', 'Paid to Luísa'],
  ['Paid to Köhler', 'Paid to Kohler'],
  ['Paid to Anna Li', 'Paid to Anna'],
  ['Ana de Souza', 'Ana Souza'],
  ['tell mario', 'tell maria'],
  ['Anna paid Tom', 'Tom paid Anna'],
  ['Li', 'Wu'],
  ['山田 太郎', '山本 太郎'],
  ['林 太郎', '森 太郎'],
  ['王小明向你转账', '王小朋向你转账'],
  ['김민수', '김민주'],
  ['$42.50', '$42.60'],
  ['$1.50', '$150'],
  ['$.50', '$50'],
  ['€1,250', '€1.250'],
  ['1 250 €', '250 €'],
  ['$42.50', '−$42.50'],
  ['+ 42,50 €', '- 42,50 €'],
  ['EUR 42,50', '-EUR 42,50'],
  ['42,50', '42,50-'],
  ['$42.50', '($42.50)'],
  ['$42.50', '£42.50'],
  ['$42.50', 'A$42.50'],
  ['63,00 €', '63,00'],
  ['500 円', '500 元'],
  ['2 Lattes', '3 Lattes'],
  ['12A', '12C'],
  ['9A', '9C'],
  ['Gate\t3', 'Gate'],
  ['Sitzplatz\n9A', 'Sitzplatz\n'],
  ['QX7K2P', 'QX7K2R'],
  ['QX7KO2', 'QX7K02'],
  ['aB3dE9', 'Ab3dE9'],
  ['2 1', '1 2'],
  ['4 8 2 9', '4 8 2 2'],
  ['4 8 2 9', ''],
  ['482 913', '482 918'],
  ['Leaves at 10:15', 'Leaves at 10:45'],
  ['Leaves in 5 min', 'Leaves in 6 min'],
  ['Paid 1 day ago', 'Paid 8 days ago'],
])('"%s" and "%s" are two documents, at any size', (one, other) => {
  expect(areCopies(lookOf(one), resized(one))).toBe(true);
  expect(areCopies(lookOf(one), lookOf(other))).toBe(false);
  expect(areCopies(lookOf(one), resized(other))).toBe(false);
  expect(areCopies(lookOf(other), resized(one))).toBe(false);
});

test.each([
  ['spaces', 'A local store', 'Alocal store'],
  ['punctuation', 'Sent. “Thanks”', 'Sent, "Thanks'],
  ['letters of one shape', 'Visa Idioma', 'visa ldioma'],
  ['accents', 'Überweisung für dich', 'Uberweisung fur dich'],
  ['the decimal mark', '447.11', '447,11'],
  ['a colon', 'Sent 14:02', 'Sent 1402'],
  ['character forms', '订单号 ￥68.00', '訂單號 ¥68.00'],
  ['an icon before a word', '8 Settings', 'Settings'],
  ['an icon by itself', 'Settings\tB8', 'Settings'],
  ['ticks', 'See you 14:02 vv', 'See you 14:02'],
])('a resized copy may differ in %s, and a second capture may not', (_, one, other) => {
  expect(areCopies(lookOf(one), resized(other))).toBe(true);
  expect(areCopies(lookOf(one), lookOf(other, { name: 'other.jpg' }))).toBe(true);
  expect(areCopies(lookOf(one), lookOf(other))).toBe(false);
});

test('a line may be read in two parts, and a word of it twice', () => {
  const copy = resized('Try again');
  const [line, ...rest] = copy.lines;
  const first = { ...line, text: 'Try', right: 0.1 };
  const second = { ...line, text: 'again', left: 0.11 };
  expect(areCopies(lookOf('Try again'), { ...copy, lines: [first, second, ...rest] })).toBe(true);
  expect(areCopies(lookOf('Try again'), { ...copy, lines: [first, line, ...rest] })).toBe(true);
});

test.each([
  ['Posted just now', 'Posted 12 minutes ago'],
  ['hace 9 min', 'hace una hora'],
  ['il y a 9 min', 'il y a 1 h'],
  ['vor 9 Min.', 'vor 10 Min.'],
  ['59 minuti fa', '1 ora fa'],
  ['há 9 minutos', 'há 10 minutos'],
  ['9分前', '1時間前'],
  ['刚刚', '10分钟前'],
  ['방금 전', '10분 전'],
])('a screen is the same when "%s" has become "%s"', (one, other) => {
  const later = lookOf(other, { wider: 20, hash: `${'f'.repeat(9)}e${'f'.repeat(118)}` });
  expect(areCopies(lookOf(one), later)).toBe(true);
});

test('a clock that the page still holds counts for nothing in the status bar', () => {
  const bar = (clock) => lookOf(`Deutsche Mobilfunkwerke\t${clock}`, { top: 30 });
  expect(bar('9:41').text).toContain('9:41');
  expect(areCopies(bar('9:41'), bar('10:07'))).toBe(true);
});

test.each([
  ['another barcode', lookOf('Pass', { barcode: 'A1' }), resized('Pass', { barcode: 'A2' })],
  ['an unread barcode', lookOf('Pass', { barcode: 'A1' }), resized('Pass')],
  ['another photo', lookOf('Post'), resized('Post', { hash: PHOTO })],
  ['another shape', lookOf('Post'), resized('Post', { height: 2000 })],
  ['a faint mark', lookOf('Seat map'), lookOf('Seat map', { hash: `${WHITE.slice(1)}e` })],
  ['a sign that was not read', lookOf('42.50'), lookOf('42.50', { wider: 14 })],
  ['too little to go by', lookOf('Notes', { template: '' }), lookOf('Notes', { template: '' })],
])('the same text is no copy with %s', (_, one, other) => {
  expect(areCopies(one, other)).toBe(false);
});

describe('a copy whose small print was misread', () => {
  const isFound = (name, copy, more) =>
    areCopies(
      lookOf('Solingen 2,340', { name }),
      resized('Solngen 2,840', { name: copy, ...more }),
    );

  test.each([
    ['Screenshot_20270106-101542.png', 'Screenshot_20270106-101542.jpg'],
    ['Screenshot 2027-01-06 at 9.15.42 AM.png', 'Screenshot 2027-01-06 at 9.15.42 AM-80.jpeg'],
    [
      'スクリーンショット 2027-01-06 10.15.42.png',
      'スクリーンショット 2027-01-06 10.15.42のコピー.jpg',
    ],
    ['IMG_4821.PNG', 'Copy of IMG_4821.jpg'],
    ['ticket.png', 'ticket-small.jpg'],
    ['ticket.png', 'ticket_864x1920.png'],
  ])('is found beside %s as %s', (name, copy) => expect(isFound(name, copy)).toBe(true));

  test.each([
    ['ticket.png', 'ticket.jpg'],
    ['ticket.png', 'ticket copy.jpg'],
    ['IMG_4821.PNG', 'IMG_4822.jpg'],
    ['IMG_4821.PNG', 'IMG_4821 redacted.jpg'],
    ['Image 2027-01-06 at 10.15.42.jpeg', 'Image 2027-01-06 at 10.15.42 (1).jpeg'],
    ['chat-2027-01-06-101542.jpeg', 'chat-2027-01-06-101542_002.jpeg'],
  ])('is left alone beside %s as %s', (name, copy) => expect(isFound(name, copy)).toBe(false));

  test('is left alone in another folder, or with other words', () => {
    expect(isFound('ticket.png', 'ticket-small.jpg', { folder: 'Anne' })).toBe(false);
    expect(isFound('IMG_4821.PNG', 'IMG_4821.jpg', { template: 'Something else' })).toBe(false);
  });
});
