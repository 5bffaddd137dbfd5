import { RecognitionFailure } from '@/core/api/faults';
import { cherish, expectCherished } from '@test/support/belongings';
import { DAY, many, MINUTE, openWorld, START } from '@test/support/world';

const TEXT = 'Marzipan with bitter almonds';

/** A phone on which one of twenty pictures is cherished. */
async function openPhone() {
  const prepare = (ports) => ports.put('a', TEXT, { createdAt: START - DAY });
  const world = await openWorld(many(19), { prepare });
  await cherish(world, 'a');
  return Object.assign(world, { asset: world.ports.photos.assets.get('a') });
}

async function deleted() {
  const world = await openPhone();
  world.ports.photos.assets.delete('a');
  await world.sync().then(() => world.pass(MINUTE));
  return world;
}

const onDisk = (world) =>
  ['Marzipan', 'Precious'].filter((word) => world.bytesOnDisk().includes(word));

describe('after a purge, what the user made', () => {
  test.each([
    ['under its id', ({ asset }) => asset],
    ['under another id, name and time', () => ({ id: 'z', createdAt: START })],
  ])('returns with the picture %s', async (_, assetOf) => {
    const world = await deleted();
    expect([onDisk(world), world.scheduled()]).toEqual([['Precious'], []]);
    await world.pass(30 * DAY - 1).then(world.sync);
    const asset = assetOf(world);
    world.ports.put(asset.id, TEXT, asset);
    await world.sync();
    await expectCherished(world, asset.id);
  });

  test('is erased after 30 days, though it went through a backup', async () => {
    const world = await deleted();
    await world.app.premium.purchase('yearly');
    await world.app.backup.restore(await world.exported(), {});
    await world.pass(30 * DAY).then(world.sync);
    expect(onDisk(world)).toEqual([]);
  });

  test('waits for a picture that is back, but not read yet', async () => {
    const world = await deleted();
    await world.app.indexing.pause();
    world.ports.put('z', TEXT);
    world.ports.clock.move(90 * DAY);
    await world.launch();
    await world.app.indexing.resume().then(world.settle);
    await expectCherished(world, 'z');
  });

  test('waits for as long as a picture of its name cannot be read', async () => {
    const world = await deleted();
    world.ports.put('z', () => Promise.reject(new RecognitionFailure('in_cloud')), {
      name: 'a.png',
      createdAt: START + 7 * MINUTE,
    });
    await world
      .sync()
      .then(() => world.pass(90 * DAY))
      .then(world.sync);
    world.ports.recognizer.scenes.set('z', TEXT);
    await world.launch();
    await expectCherished(world, 'z');
  });

  test('goes with Delete all', async () => {
    const world = await deleted();
    await world.app.deleteAll();
    expect(onDisk(world)).toEqual([]);
  });
});

test('another picture under a known id inherits nothing, and the first can still return', async () => {
  const world = await openPhone();
  world.ports.put('a', 'Soup with red lentils', { createdAt: START });
  await world.sync().then(() => world.pass(MINUTE));
  expect([(await world.shotAt('a')).note, onDisk(world)]).toEqual(['', ['Precious']]);
  world.ports.put('z', TEXT, { ...world.asset, id: 'z' });
  await world.sync();
  await expectCherished(world, 'z');
});

test('a picture that is marked up and given another date keeps everything, its first date too', async () => {
  const world = await openPhone();
  world.ports.put('a', `${TEXT}\nYum`, { createdAt: START });
  await world.sync();
  await expectCherished(world, 'a');
  expect(await world.shotAt('a')).toMatchObject({ createdAt: START - DAY });
});

test('a capture time that moves with the zone makes no new screenshot', async () => {
  const world = await openPhone();
  world.ports.put('a', TEXT, { ...world.asset, createdAt: world.asset.createdAt + 60 * MINUTE });
  await world.app.indexing.pause().then(world.sync);
  await expectCherished(world, 'a');
});

// Each of these hides the one picture in a way that only one safeguard can tell from a deletion.
test.each([
  [
    'the platform does not say that it is gone',
    ({ photos }) => (photos.isGone = async () => false),
  ],
  [
    'access is limited',
    ({ photos }) =>
      Object.assign(photos, { access: 'limited', selected: new Set(photos.assets.keys()) }),
  ],
  [
    'its whole folder is missing',
    ({ photos }) =>
      photos.assets.forEach((asset, id) => photos.assets.set(id, { ...asset, folder: 'internal' })),
  ],
])('no clock runs for a hidden picture while %s', async (_, circumstance) => {
  const world = await openPhone();
  world.ports.photos.assets.delete('a');
  circumstance(world.ports);
  for (let month = 0; month < 3; month++) await world.sync().then(() => world.pass(31 * DAY));
  expect([await world.find('marzipan'), world.scheduled(), onDisk(world)]).toEqual([
    [],
    [],
    ['Marzipan', 'Precious'],
  ]);
  world.ports.photos.assets.set('a', world.asset);
  await world.ports.photos.widenAccess().then(world.settle);
  await expectCherished(world, 'a');
});

test('no clock runs when a large share of the library goes at once', async () => {
  const world = await openPhone();
  for (const id of ['a', 'p0', 'p1', 'p2', 'p3']) world.ports.photos.assets.delete(id);
  await world.sync().then(() => world.pass(31 * DAY));
  expect([(await world.status()).vanished, onDisk(world)]).toEqual([5, ['Marzipan', 'Precious']]);
});

test('a listing during which access changed hides nothing', async () => {
  const world = await openPhone();
  const { photos } = world.ports;
  jest.spyOn(photos, 'list').mockImplementationOnce(async () => {
    Object.assign(photos, { access: 'limited', selected: new Set(['a']) });
    return [];
  });
  await world.sync();
  await expectCherished(world, 'a');
});

test('a name and time that fit two pictures decide nothing, and their content does', async () => {
  const world = await openPhone();
  world.ports.photos.assets.delete('a');
  for (const [id, text] of [
    ['x', 'Soup with red lentils'],
    ['y', TEXT],
    ['z', 'Tickets for the opera'],
  ])
    world.ports.put(id, text, { ...world.asset, id });
  await world.sync();
  await expectCherished(world, 'y');
});

describe.each([
  ['on a phone', false],
  ['in a folder', true],
])('%s, a removal', (_, inFolder) => {
  async function removedAndDeleted() {
    const world = await openWorld({ secret: TEXT, other: 'Hello' }, { inFolder });
    const saved = jest.spyOn(world.ports.preferences, 'set');
    await world.app.library.remove(['secret']);
    await world.app.deleteAll().then(world.app.deleteAll).then(world.launch);
    expect(JSON.stringify(saved.mock.calls) + world.bytesOnDisk()).not.toMatch(
      /secret\b|marzipan/i,
    );
    await world.app.indexing.resume().then(world.settle);
    return world;
  }

  test('outlives Delete all, without its name', async () => {
    const world = await removedAndDeleted();
    expect([await world.shelf(), await world.shelf('removed')]).toEqual([['other'], ['secret']]);
    expect(world.ports.recognizer.asked.filter((id) => id === 'secret')).toHaveLength(1);
  });

  test('does not return once the picture is brought back', async () => {
    const world = await removedAndDeleted();
    await world.app.library.bringBack(['secret']).then(world.app.deleteAll);
    await world.app.indexing.resume().then(world.settle);
    expect(await world.find('marzipan')).toEqual(['secret']);
  });
});
