import { cherish, expectCherished } from '@test/support/belongings';
import { many, openWorld } from '@test/support/world';

const SECRETS = many(250, (n) => `Zqxjanzibar quokka wvkyzq${n}`);

/** Whole words, and the pieces of them that the search index holds. */
const traces = (world) =>
  ['anzibar', 'quokka', 'zqxj', 'qxja', 'vkyz', 'uokk'].filter((piece) =>
    world.bytesOnDisk().includes(piece),
  );

test('removing many reports its progress, and leaves no trace of their words', async () => {
  const world = await openWorld({ ...SECRETS, other: 'Hello' }, { premium: true });
  expect(traces(world)).toHaveLength(6);
  const shares = [];
  await world.app.library.remove(Object.keys(SECRETS), (done, total) => shares.push(done / total));
  expect([traces(world), await world.find('hello')]).toEqual([[], ['other']]);
  expect(shares).toEqual([...shares].sort());
  expect(new Set(shares).size).toBeGreaterThan(2);

  // One alone is erased at once again.
  await world.app.library.setNote('other', 'wvkyzq');
  await world.app.library.setNote('other', '');
  expect(traces(world)).toEqual([]);
});

test('a removal that is cut short before its sweep is finished at the next start', async () => {
  let cut = true;
  const prepare = ({ database }) => {
    const { open } = database;
    database.open = async () => {
      const { execute, close } = await open();
      return {
        close,
        execute: (sql, values) =>
          cut && values[0] === 'merge' ? Promise.reject(new Error('Killed')) : execute(sql, values),
      };
    };
  };
  const world = await openWorld(SECRETS, { premium: true, prepare });
  await world.app.library.remove(Object.keys(SECRETS));
  expect(traces(world)).not.toEqual([]);
  expect(world.takeErrors()).toEqual([new Error('Killed')]);
  cut = false;
  await world.launch();
  expect(traces(world)).toEqual([]);
});

test('a note that is erased in the middle of the sweep leaves no trace either', async () => {
  const word = (n) => (n * 2654435761).toString(20);
  const texts = many(700, (n) =>
    Array.from({ length: 80 }, (_, at) => word(80 * n + at)).join(' '),
  );
  const { app, bytesOnDisk } = await openWorld(texts, { premium: true });
  await app.library.setNote('p699', 'жщфюцшэя');
  let erasing;
  await app.library.remove(Object.keys(many(50)), (done, total) => {
    if (done / total > 3 / 4) erasing ??= app.library.setNote('p699', '');
  });
  await erasing;
  expect(bytesOnDisk().includes('жщф')).toBe(false);
});

test('Remove pressed twice and undone twice loses nothing', async () => {
  const world = await openWorld(SECRETS, { premium: true });
  await cherish(world, 'p120');
  const ids = Object.keys(SECRETS);
  const [undo, second] = await Promise.all([
    world.app.library.remove(ids),
    world.app.library.remove(ids),
  ]);
  await Promise.all([second(), undo(), undo()]).then(world.settle);
  await expectCherished(world, 'p120');
  expect([(await world.find('quokka')).length, world.ports.recognizer.asked.length]).toEqual([
    250, 250,
  ]);
});

test('Undo follows a rename, and does not give an unread picture a text', async () => {
  const world = await openWorld({ 'a.png': 'Hello' }, { inFolder: true });
  await cherish(world, 'a.png').then(world.app.indexing.pause);
  world.folder.write('unread.png', 'Marzipan');
  await world.sync();
  const undo = await world.app.library.remove(['a.png', 'unread.png']);
  world.folder.rename('a.png', 'b.png');
  await world
    .sync()
    .then(() => undo())
    .then(world.app.indexing.resume)
    .then(world.settle);
  await expectCherished(world, 'b.png');
  expect([await world.find('hello'), await world.find('marzipan')]).toEqual([
    ['b.png'],
    ['unread.png'],
  ]);
});

test('it is known beforehand what a removal would erase', async () => {
  const world = await openWorld(many(3));
  await cherish(world, 'p0').then(() => world.remind('p1'));
  const { holdings } = world.app.library;
  expect([await holdings(['p0', 'p1']), await holdings(['p2'])]).toEqual([
    { notes: 1, reminders: 2, organized: 1 },
    { notes: 0, reminders: 0, organized: 0 },
  ]);
});

test('sweep after sweep leaves no trace, whatever shape the index is in', async () => {
  const world = await openWorld(many(20), { premium: true });
  for (let round = 0; round < 80; round++) {
    const ids = Array.from(
      { length: round % 16 ? 2 + (round % 7) : 130 },
      (_, n) => `${round}-${n}`,
    );
    for (const id of ids) world.ports.put(id, `Zqxjanzibar quokka wvkyzq${id}`);
    await world.sync();
    await world.app.library.remove(ids);
    expect([round, traces(world)]).toEqual([round, []]);
  }
  expect(await world.find('picture')).toHaveLength(20);
});
