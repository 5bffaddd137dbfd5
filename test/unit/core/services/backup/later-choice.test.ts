import { readFileSync } from 'node:fs';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import { fileOf } from '@test/fakes/ports';
import { openVersion1Library } from '@test/fixtures/version-1';
import { DAY, openWorld } from '@test/support/world';

const openPhone = () => openWorld({ a: 'Total $5.00', b: 'Hello' }, { premium: true });
const restore = (world, file) => world.app.backup.restore(file, {}).then(world.settle);
const ownCollections = async ({ app }) => (await app.collections.list()).slice(3);

async function everything(world) {
  const shots = await Promise.all([...world.ports.photos.assets.keys()].map(world.shot));
  return [shots, await world.app.reminders.list(), await ownCollections(world)];
}

async function chooseAll(world) {
  const { library, collections, spending } = world.app;
  await library.setNote('a', 'Ask for the blue one');
  await library.setCategory(['a'], 'work');
  await library.setReviewState(['a'], 'archived');
  await spending.correctTotal('a', { amount: '7', currency: 'USD' });
  await world.remind('a', 9 * DAY);
  await collections.add((await collections.create('Trip')).value, ['a']);
  await library.remove(['b']);
}

async function changeMind(world) {
  const { library, collections, spending, reminders } = world.app;
  const [{ id }] = await ownCollections(world);
  await world.pass(DAY);
  await library.setNote('a', 'Ask');
  await library.setCategory(['a'], null);
  await library.setReviewState(['a'], 'unreviewed');
  await spending.correctTotal('a', null);
  await reminders.cancel((await reminders.list())[0].id);
  await collections.take(id, ['a']);
  await collections.rename(id, 'Journey');
  await library.bringBack(['b']).then(world.settle);
}

test('an older backup undoes no later choice', async () => {
  const world = await openPhone();
  const file = await chooseAll(world).then(world.exported);
  await changeMind(world);
  const before = await everything(world);
  await restore(world, file);
  expect(await everything(world)).toEqual(before);
});

test('a newer backup brings the later choices of another phone', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  for (const choose of [chooseAll, changeMind]) {
    await restore(second, await choose(first).then(first.exported));
    expect(await everything(second)).toEqual(await everything(first));
  }
});

test('a version 1 backup undoes nothing in the library that it came from', async () => {
  const world = await openVersion1Library();
  const { library, reminders, collections } = world.app;
  await library.setNote('receipt', 'Team');
  await library.setCategory(['receipt'], null);
  await reminders.cancel((await reminders.list())[0].id);
  await collections.delete((await ownCollections(world))[0].id);
  await library.bringBack(['removed']).then(world.settle);
  const before = await everything(world);
  await restore(world, fileOf(readFileSync('test/fixtures/version-1.json')));
  expect(await everything(world)).toEqual(before);
});

test('notes that were written apart are joined once, and never cut', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  const [there, here] = ['x', 'y'].map((letter) => letter.repeat(MAX_NOTE_LENGTH));
  await first.app.library.setNote('a', there);
  await second.app.library.setNote('a', here);
  const file = await first.exported();
  await restore(second, file);
  await second.app.library.setNote('a', (await second.shot('a')).note.slice(0, -1));
  await restore(second, file);
  await restore(first, await second.exported());
  for (const world of [first, second])
    expect((await world.shot('a')).note).toBe(`${here}\n${there.slice(1)}`);
});

test('a removal made elsewhere erases no note that was made here', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  await second.app.library.setNote('a', 'Precious');
  await first.pass(DAY).then(() => first.app.library.remove(['a']));
  await restore(second, await first.exported());
  expect(await second.find('precious')).toEqual(['a']);
});

test('no two collections get one name, and two that became one stay deleted', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  for (const [world, id] of [
    [first, 'a'],
    [second, 'b'],
  ])
    await world.app.collections.add((await world.app.collections.create('Trip')).value, [id]);
  await first.app.collections.create('Bills', { query: 'total', filter: {} });
  await second.app.collections.create('bills');
  for (let time = 0; time < 2; time++) await restore(second, await first.exported());
  expect(await ownCollections(second)).toMatchObject([
    { name: 'bills', count: 0 },
    { name: 'Bills (2)', count: 1 },
    { name: 'Trip', count: 2 },
  ]);
  await second.app.collections.delete((await ownCollections(second))[2].id);
  await restore(second, await first.exported());
  expect(await ownCollections(second)).toHaveLength(2);
});

test('a restore that fails leaves indexing stopped', async () => {
  const world = await openPhone();
  const file = await world.exported();
  await world.app.deleteAll();
  world.ports.photos.broken = true;
  await expect(restore(world, file)).rejects.toMatchObject({ code: 'library_unavailable' });
  world.ports.photos.broken = false;
  await world.launch();
  expect(await world.status()).toMatchObject({ phase: 'stopped', total: 0 });
});

test('a restore that is stopped while the file is checked changes nothing', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  const file = await chooseAll(first).then(first.exported);
  const [before, controller] = [await everything(second), new AbortController()];
  const options = {
    isStopped: async () => controller.signal.aborted,
    onProgress: () => controller.abort(),
  };
  expect(await second.app.backup.restore(file, options)).toEqual({ ok: false, error: 'stopped' });
  expect(await everything(second)).toEqual(before);
});
