import { DAY, many, MINUTE, openWorld, START } from '@test/support/world';

test('a sync that finds nothing new writes nothing', async () => {
  const world = await openWorld(many(10));
  const before = world.bytesOnDisk();
  await world.sync();
  expect(world.bytesOnDisk().equals(before)).toBe(true);
});

test('an edited picture is read again, and keeps what the user set', async () => {
  const world = await openWorld({ a: 'Upside down' });
  await world.app.library.setCategory(['a'], 'work');
  world.ports.put('a', 'Right way up', {
    ...world.ports.photos.assets.get('a'),
    modifiedAt: START,
  });
  await world.sync();
  expect([await world.find('upside'), await world.find('right', { category: 'work' })]).toEqual([
    [],
    ['a'],
  ]);
});

test('a deleted picture is hidden at once, and purged when a sync a minute later agrees', async () => {
  const world = await openWorld({ gone: 'Marzipan', stays: 'Hello' });
  await world.remind('gone');
  world.ports.photos.assets.delete('gone');
  await world.sync();
  expect([
    await world.shelf(),
    await world.find('marzipan'),
    await world.app.library.count('inbox'),
    world.scheduled(),
  ]).toEqual([['stays'], [], 1, []]);
  await world.pass(4000).then(world.sync);
  expect(world.bytesOnDisk().includes('Marzipan')).toBe(true);
  await world.pass(MINUTE);
  expect(world.bytesOnDisk().includes('Marzipan')).toBe(false);
});

test.each([
  ['an empty listing', (photos) => (photos.assets = new Map())],
  [
    'a listing without most pictures',
    (photos) => (photos.assets = new Map([...photos.assets].slice(8))),
  ],
  ['a failed listing', (photos) => (photos.broken = true)],
  ['narrowed access', (photos) => (photos.access = 'limited')],
  ['revoked access', (photos) => (photos.access = 'denied')],
])('%s loses nothing', async (_, harm) => {
  const world = await openWorld(many(10));
  await world.app.library.setNote('p0', 'Precious');
  const healthy = { ...world.ports.photos };
  harm(world.ports.photos);
  for (let launch = 0; launch < 3; launch++) await world.launch();
  Object.assign(world.ports.photos, healthy);
  await world.sync();
  expect(await world.find('precious')).toEqual(['p0']);
  expect(world.ports.recognizer.asked).toHaveLength(10);
});

test('pictures that vanished in numbers go when the user says so', async () => {
  const world = await openWorld(many(10));
  world.ports.photos.assets.clear();
  await world.sync();
  expect(await world.status()).toMatchObject({ vanished: 10, total: 0 });
  await world.app.indexing.forgetVanished();
  expect(world.bytesOnDisk().includes('Picture number')).toBe(false);
});

test.each([
  ['another name', 'other.png'],
  ['the same name', 'a.png'],
])('a familiar id with other content and %s inherits nothing', async (_, name) => {
  const world = await openWorld({ a: 'Tickets for the opera' });
  await world.app.library.setNote('a', 'Precious');
  world.ports.put('a', 'Soup with red lentils', { name, createdAt: START + DAY });
  await world.sync();
  expect(await world.shotAt('a')).toMatchObject({ text: 'Soup with red lentils', note: '' });
});

test('a picture older than all that are known is still found', async () => {
  const world = await openWorld({ recent: 'Hello' });
  world.ports.put('old', 'Hello', { createdAt: START - 900 * DAY });
  await world.sync();
  expect(await world.find('hello')).toEqual(['recent', 'old']);
});

test('a moved picture keeps its note, and is not read again', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.library.setNote('a', 'Precious');
  world.ports.put('trip/a', 'Hello', {
    ...world.ports.photos.assets.get('a'),
    id: 'trip/a',
    folder: 'trip',
  });
  world.ports.photos.assets.delete('a');
  await world.sync();
  expect([await world.find('precious'), world.ports.recognizer.asked]).toEqual([['trip/a'], ['a']]);
});

test('a removed picture stays out across launches, until it is brought back', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.library.remove(['a']);
  await world.launch();
  expect([await world.shelf(), await world.find('hello'), await world.shelf('removed')]).toEqual([
    [],
    [],
    ['a'],
  ]);
  await world.app.library.bringBack(['a']).then(world.settle);
  expect(await world.find('hello')).toEqual(['a']);
});
