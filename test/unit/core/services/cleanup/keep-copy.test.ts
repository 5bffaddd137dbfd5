import { recognitionOf } from '@test/fakes/ports/recognizer';
import { cherish, expectCherished } from '@test/support/belongings';
import { DAY, openWorld } from '@test/support/world';

const TEXT =
  'Corner Bakery on the market square\nOne large sourdough loaf and two croissants\nThank you for coming by\nTotal $84.20';
const receipt = async () => ({ ...recognitionOf(TEXT), visualHash: 'e'.repeat(128) });
const GROUP = { keep: 'a', others: ['b', 'c'] };

const openCopies = () => openWorld({ a: receipt, b: receipt, c: receipt }, { premium: true });
const spent = async ({ app }) => (await app.spending.months(1))[0].sums[0].minor;

test.each([
  ['archived', ({ cleanup }) => cleanup.archiveCopies([GROUP])],
  ['deleted', ({ cleanup }) => cleanup.deleteCopies(GROUP)],
])(
  'the kept copy takes over from those that are %s, and alone counts as spending',
  async (_, clear) => {
    const world = await openCopies();
    await cherish(world, 'b');
    await world.app.library.setReviewState(['a'], 'kept');
    await clear(world.app).then(world.settle);
    await expectCherished(world, 'a');
    await world.app.library.setCategory(['a'], null);
    expect([await world.shelf(), await spent(world)]).toEqual([['a'], 8420]);
    expect((await world.csv()).match(/84\.20/g)).toHaveLength(1);
  },
);

test('Undo gives each copy its own again, and keeps what was written since', async () => {
  const world = await openCopies();
  await cherish(world, 'b');
  await world.app.library.setNote('a', 'First');
  await world.app.library.setNote('c', 'Third');
  const undo = await world.app.cleanup.archiveCopies([GROUP]);
  expect(await world.shot('a')).toMatchObject({ note: 'First\nPrecious\nThird' });
  await world.app.library.setNote('c', 'Since');
  await undo().then(world.settle);
  await expectCherished(world, 'b');
  expect([await world.shot('a'), await world.shot('c'), await spent(world)]).toMatchObject([
    { note: 'First', category: 'receipt' },
    { note: 'Third\nSince', reviewState: 'unreviewed' },
    2 * 8420,
  ]);
});

test('no copy is cleared once the one to keep is out of sight', async () => {
  const world = await openCopies();
  await world.app.library.setNote('b', 'Precious');
  Object.assign(world.ports.photos, { access: 'limited', selected: new Set(['b', 'c']) });
  await world.sync();
  await world.app.cleanup.archiveCopies([GROUP]);
  await expect(world.app.cleanup.deleteCopies(GROUP)).rejects.toMatchObject({ code: 'not_found' });
  expect(await world.shelf()).toEqual(['c', 'b']);
});

test('a declined deletion moves nothing', async () => {
  const world = await openCopies();
  await cherish(world, 'b');
  world.ports.photos.deleteAssets = async () => false;
  expect(await world.app.cleanup.deleteCopies(GROUP)).toBe(false);
  await expectCherished(world, 'b');
});

test('a dismissed group stays away, also after a restore, until a further copy comes', async () => {
  const world = await openCopies();
  const { cleanup, backup, deleteAll } = world.app;
  expect(await cleanup.duplicates()).toHaveLength(1);
  await cleanup.dismiss(['a', 'b', 'c']);
  const file = await world.exported();
  await deleteAll()
    .then(() => backup.restore(file, {}))
    .then(world.settle);
  expect(await cleanup.duplicates()).toEqual([]);
  world.ports.put('d', receipt);
  await world.sync();
  expect(await cleanup.duplicates()).toHaveLength(1);
});

test('a stale screenshot can be dismissed, and that undone', async () => {
  const world = await openWorld({ code: 'Your verification code is 482913' });
  await world.pass(30 * DAY);
  const undo = await world.app.cleanup.dismiss(['code']);
  expect(await world.app.cleanup.stale()).toEqual([]);
  await undo();
  expect(await world.app.cleanup.stale()).toHaveLength(1);
});
