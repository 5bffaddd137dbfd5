import { RecognitionFailure } from '@/core/api/faults';
import { recognitionOf } from '@test/fakes/ports/recognizer';
import { DAY, many, openWorld, START, until } from '@test/support/world';

test('an archived screenshot leaves the Library and the Inbox, and stays searchable', async () => {
  const world = await openWorld({ a: 'Hello' });
  const undo = await world.app.library.setReviewState(['a'], 'archived');
  expect([await world.shelf(), await world.shelf('inbox'), await world.find('hello')]).toEqual([
    [],
    [],
    ['a'],
  ]);
  await undo();
  expect(await world.shelf('inbox')).toEqual(['a']);
});

test('an old backlog is kept in one step', async () => {
  const world = await openWorld(
    { fresh: 'Hello' },
    { prepare: (ports) => ports.put('old', 'Hello', { createdAt: START - 400 * DAY }) },
  );
  expect(await world.app.library.keepAllBefore(START - 30 * DAY)).toMatchObject({ count: 1 });
  expect(await world.shelf('inbox')).toEqual(['fresh']);
});

test('a manual category outlives a new reading, and can be set back to automatic', async () => {
  const world = await openWorld({ a: 'Total $5.00' });
  await world.app.library.setCategory(['a'], 'work');
  await world.app.indexing.readAgain(['a']).then(world.settle);
  expect([world.ports.recognizer.asked, (await world.shot('a')).category]).toEqual([
    ['a', 'a'],
    'work',
  ]);
  await world.app.library.setCategory(['a'], null);
  expect(await world.shot('a')).toMatchObject({ category: 'receipt', categoryManual: false });
});

test('undoing a removal brings everything back', async () => {
  const world = await openWorld({ a: 'Total $5.00' });
  const { value: collection } = await world.app.collections.create('Trip');
  await Promise.all([
    world.app.collections.add(collection, ['a']),
    world.app.library.setNote('a', 'Lunch'),
    world.remind('a'),
  ]);
  const state = async () => [
    await world.shot('a'),
    await world.find('lunch'),
    await world.collection(collection),
    world.scheduled(),
  ];
  const before = await state();
  const undo = await world.app.library.remove(['a']);
  await world.settle();
  expect(await state()).toEqual([null, [], [], []]);
  await undo().then(world.settle);
  expect(await state()).toEqual(before);
});

test.each([
  ['Remove', (app) => app.library.remove(['secret'])],
  ['Delete from Photos', (app) => app.library.deleteFromPhotos(['secret'])],
  ['Delete all', (app) => app.deleteAll()],
])('after %s, no file holds any of the text', async (_, erase) => {
  const world = await openWorld({
    ...many(40),
    secret: 'Zanzibar quokka 麒麟\nhttps://xylophone.example.com',
    later: 'Hello',
  });
  await Promise.all([
    world.app.library.setNote('secret', 'jellyfish'),
    world.remind('secret', DAY, 'wombat'),
    world.app.search.remember('quokka'),
  ]);
  const traces = () =>
    ['anzibar', 'quokka', '麒麟', 'xylophone', 'jellyfish', 'wombat'].filter((word) =>
      world.bytesOnDisk().includes(word),
    );
  expect(traces()).toHaveLength(6);
  const clearCaches = jest.spyOn(world.ports.system, 'clearCaches');
  await erase(world.app);
  expect(clearCaches).toHaveBeenCalled();
  expect(traces()).toEqual([]);
});

test('a word that many screenshots held goes with the last of them', async () => {
  const world = await openWorld(many(12, () => 'Marzipan'));
  const [last, ...others] = await world.shelf();
  await world.app.library.remove(others);
  expect(await world.find('marzipen')).toEqual([last]);
  await world.app.library.remove([last]);
  expect(world.bytesOnDisk().includes('arzipan')).toBe(false);
});

test('Delete all drops work in flight, keeps the settings and the purchase, and waits to be asked', async () => {
  const world = await openWorld({ a: 'Hello' }, { premium: true });
  await world.app.settings.update({ language: 'de' });
  await world.remind('a');
  const { promise, resolve } = Promise.withResolvers();
  world.ports.put('late', () => promise);
  world.ports.photos.announce();
  await until(() => world.ports.recognizer.asked.includes('late'));
  await world.app.deleteAll();
  resolve(recognitionOf('Hello'));
  await world.launch();
  expect([await world.find('hello'), world.scheduled(), (await world.status()).phase]).toEqual([
    [],
    [],
    'stopped',
  ]);
  expect([world.app.settings.current().language, world.app.premium.current().isPremium]).toEqual([
    'de',
    true,
  ]);
  await world.app.indexing.resume().then(world.settle);
  expect(await world.find('hello')).toEqual(['late', 'a']);
});

test('diagnostics are off at first, and never hold text or names', async () => {
  const world = await openWorld({ first: 'Hello' });
  expect(await world.app.diagnostics.read()).toBe('');
  await world.app.settings.update({ diagnostics: true });
  const cause = new Error('quokka');
  world.ports.put('quokka', () => Promise.reject(new RecognitionFailure('crashed', { cause })));
  world.ports.put('quokka too', () => Promise.reject(cause));
  await world.sync();
  expect(world.takeErrors()).toEqual([cause]);
  for (const line of [
    'failure code=crashed',
    'read count=0 failed=1',
    'totals indexed=1 pending=1 failed=1',
    'fault code=unexpected',
  ])
    expect(await world.app.diagnostics.read()).toMatch(line);
  expect(await world.app.diagnostics.read()).not.toMatch('quokka');
  await world.app.settings.update({ diagnostics: false }).then(world.settle);
  expect(await world.app.diagnostics.read()).toBe('');
});

test('Keep many takes only what is in the Inbox', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.indexing.pause();
  world.ports.put('unread', 'Hello');
  await world.sync();
  expect(await world.app.library.keepAllBefore(Infinity)).toMatchObject({ count: 1 });
  await world.app.indexing.resume().then(world.settle);
  expect(await world.shelf('inbox')).toEqual(['unread']);
});

test('a repeated command has nothing to undo, and leaves the first one its Undo', async () => {
  const world = await openWorld({ a: 'Hello' });
  const archive = () => world.app.library.setReviewState(['a'], 'archived');
  for (const undo of [await archive(), await archive()]) await undo();
  expect(await world.shelf('inbox')).toEqual(['a']);
});

test('a note that was being typed when the app ended is there at the next start', async () => {
  const world = await openWorld({ a: 'Hello', b: 'Hello', c: 'Hello' });
  for (const id of 'abc') await world.app.library.draftNote(id, `Half a thought on ${id}`);
  await world.app.library.setNote('b', 'Finished');
  await world.app.library.remove(['c']).then(world.launch);
  expect([await world.find('thought'), await world.find('finished')]).toEqual([['a'], ['b']]);
  expect(world.bytesOnDisk().includes('thought on c')).toBe(false);
});
