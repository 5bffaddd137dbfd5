import { many, openWorld } from '../../../test/support/world';
import { recognitionOf } from '../../../tools/stand-ins/recognizer';
import * as likeness from './likeness';

jest.mock('./likeness', () => {
  const actual = jest.requireActual('./likeness');
  return { ...actual, areCopies: jest.fn(actual.areCopies) };
});

const payment = (reference) =>
  `Payment sent\nYou paid Anna Miller $9.50\nReference ${reference}\nTransfers are instant and free`;

const resized =
  (text, scale, visualHash = null) =>
  async () => {
    const { width, height, lines } = recognitionOf(text);
    const scaled = (box) =>
      Object.fromEntries(Object.entries(box).map(([side, length]) => [side, length * scale]));
    const moved = lines.map((line) => ({ ...line, frame: scaled(line.frame) }));
    return { ...scaled({ width, height }), lines: moved, barcodes: [], visualHash };
  };

async function groupsOf(scenes) {
  const { app } = await openWorld(scenes, { premium: true });
  const groups = await app.cleanup.duplicates();
  return groups.map(({ best, others }) => [best, ...others].map(({ picture }) => picture.id));
}

test('a copy that passes for either of two documents does not bring them together', async () => {
  const order = (count) => `${count} Flat white with oat milk\nReady at the counter\nThank you`;
  const scenes = { two: order('2'), three: order('3'), blurred: resized(order(''), 0.5) };
  expect((await groupsOf(scenes)).map((group) => group.length)).toEqual([2]);
});

test('copies are found far apart among hundreds of one template, with few comparisons', async () => {
  likeness.areCopies.mockClear();
  const groups = await groupsOf({
    small: resized(`B ${payment(777001)}`, 0.8),
    twin: payment(777002),
    ...many(450, (n) => resized(payment(480000 + n), n % 2 ? 1 : 0.8)),
    large: payment(777001),
    again: payment(777002),
  });
  expect(groups).toEqual([
    ['again', 'twin'],
    ['large', 'small'],
  ]);
  expect(likeness.areCopies).toHaveBeenCalled();
  expect(likeness.areCopies.mock.calls.length).toBeLessThanOrEqual(3 * 454);
});

test('hundreds of copies make one group, with one comparison each', async () => {
  likeness.areCopies.mockClear();
  const groups = await groupsOf(many(250, () => payment(777001)));
  expect(groups.map((group) => group.length)).toEqual([250]);
  expect(likeness.areCopies).toHaveBeenCalledTimes(249);
});

test('a post that was captured again a minute later is a copy', async () => {
  const post = (age) => `Posted ${age} min ago\nThe library stays open late all through the winter`;
  expect(await groupsOf({ first: post(9), second: post(10) })).toEqual([['second', 'first']]);
});

test('a resized photo without text is found by its look, and the larger one is kept', async () => {
  const hash = Array.from({ length: 128 }, (_, cell) => ((cell * cell) % 13).toString(16)).join('');
  const scenes = {
    large: resized('', 1, `${hash.slice(1)}4`),
    small: resized('', 0.5, `${hash.slice(1)}5`),
  };
  expect(await groupsOf(scenes)).toEqual([['large', 'small']]);
});

test('a misread copy is found by its name, though it shares no two words in a row', async () => {
  const world = await openWorld();
  const [stops, misread] = [
    '8 Durlach Solingen Marktplatz Ettlingen Rastatt',
    'Durlach Solngen Marktplatz Etlingen Rastatt',
  ];
  world.ports.put('large', stops, { name: 'IMG_4821.PNG' });
  world.ports.put('small', resized(misread, 0.5), { name: 'IMG_4821.jpg' });
  await world.sync();
  expect(await world.app.cleanup.duplicates()).toHaveLength(1);
});

test('progress rises through the whole search', async () => {
  const { app } = await openWorld(
    many(60, (n) => payment(480000 + (n % 30))),
    { premium: true },
  );
  const shares = [];
  await app.cleanup.duplicates((done, total) => shares.push(done / total));
  expect(shares).toEqual([...shares].sort());
  expect(shares.at(-1)).toBeGreaterThan(0.8);
});
