import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { cherish, expectCherished } from '@test/support/belongings';
import { MINUTE, openWorld } from '@test/support/world';

const SCENES = { 'pass.png': 'Boarding pass to Lisbon', 'menu.png': 'Soup of the day' };
const DONE = { ok: true, value: null };

const allowNotifications = (ports) => void (ports.notifications.permission = 'granted');
const openFolder = (scenes = SCENES, prepare = () => {}) =>
  openWorld(scenes, {
    inFolder: true,
    prepare: (ports) => allowNotifications(ports) ?? prepare(ports),
  });
/** As the launcher starts it before anyone has visited. */
const openNew = (scenes) => openFolder(scenes, (ports) => (ports.photos.access = 'undetermined'));

async function absorb(world, other) {
  await other.app?.close();
  other.app = undefined;
  const outcome = await world.app.absorb({
    database: createNodeDatabase(other.directory),
    preferences: other.ports.preferences,
    hadAccess: true,
    placeHere: (id) => ({ id, folder: '' }),
  });
  await world.settle();
  return outcome;
}

async function cherished() {
  const other = await openFolder();
  await cherish(other, 'pass.png');
  return other;
}

async function execute({ directory }, statement) {
  const connection = await createNodeDatabase(directory).open();
  await connection.execute(statement, []);
  await connection.close();
}

test('it joins a library that has read the same pictures', async () => {
  const world = await openFolder();
  await world.app.library.setNote('menu.png', 'Mine');
  expect(await absorb(world, await cherished())).toEqual(DONE);
  await expectCherished(world, 'pass.png');
  expect([await world.find('soup mine'), await world.shelf()]).toEqual([
    ['menu.png'],
    ['pass.png', 'menu.png'],
  ]);
});

test('a file that was saved over since keeps everything, and is read again', async () => {
  const world = await openNew({ ...SCENES, 'pass.png': 'Quite another picture' });
  await absorb(world, await cherished());
  await expectCherished(world, 'pass.png');
  expect([await world.find('lisbon'), await world.find('quite')]).toEqual([[], ['pass.png']]);
});

test('renumbered copies are told apart by their bytes, before the indexer has hashed them', async () => {
  const world = await openNew({ 'menu.png': SCENES['pass.png'], 'pass.png': SCENES['menu.png'] });
  const { hashesOf } = world.ports.photos;
  world.ports.photos.hashesOf = jest.fn(hashesOf).mockResolvedValueOnce([null, null]);
  await absorb(world, await cherished());
  await expectCherished(world, 'menu.png');
  expect(world.ports.recognizer.asked).toEqual([]);
});

test('without fingerprints, a copy under another name is known by its text', async () => {
  const [world, other] = [await openFolder({ 'copy.png': SCENES['pass.png'] }), await cherished()];
  await execute(other, 'update fingerprints set hash = null, origin = null, digest = null');
  await absorb(world, other);
  await expectCherished(world, 'copy.png');
});

test('a picture that was deleted since is purged as any other, and its belongings wait', async () => {
  const world = await openNew({ 'menu.png': SCENES['menu.png'] });
  await absorb(world, await cherished());
  expect([await world.shelf(), world.scheduled()]).toEqual([['menu.png'], []]);
  await world.pass(MINUTE);
  expect(world.bytesOnDisk().includes('Lisbon')).toBe(false);
  world.folder.write('back.png', SCENES['pass.png']);
  await world.sync();
  await expectCherished(world, 'back.png');
});

test('a picture that is on the shelf here returns with the notes of both', async () => {
  const world = await openFolder();
  await world.app.library.setNote('pass.png', 'Mine');
  const putBack = world.folder.takeOut('pass.png');
  await world.sync();
  await world.pass(MINUTE);
  await absorb(world, await cherished());
  putBack();
  await world.sync();
  expect((await world.shotAt('pass.png')).note).toBe('Mine\nPrecious');
});

test('a later removal here holds, and the work from there returns with the screenshot', async () => {
  const world = await openFolder();
  await world.pass(MINUTE);
  await world.app.library.remove(['pass.png']);
  expect(await absorb(world, await cherished())).toEqual(DONE);
  expect([await world.shelf('removed'), await world.find('precious')]).toEqual([['pass.png'], []]);
  await world.app.library.bringBack(['pass.png']);
  await world.settle();
  await expectCherished(world, 'pass.png');
});

test('an earlier removal here gives way to work from there', async () => {
  const [world, other] = [await openFolder(), await openFolder()];
  await world.app.library.remove(['pass.png']);
  await other.pass(MINUTE);
  await cherish(other, 'pass.png');
  expect(await absorb(world, other)).toEqual(DONE);
  await expectCherished(world, 'pass.png');
  expect(await world.find('lisbon')).toEqual(['pass.png']);
  expect(world.ports.recognizer.asked).toHaveLength(2);
});

test('a removal on the shelf here erases no work on the shelf there', async () => {
  const [world, other] = [await openFolder(), await cherished()];
  await world.pass(MINUTE);
  await world.app.library.remove(['pass.png']);
  const [putBack] = [world, other].map(({ folder }) => folder.takeOut('pass.png'));
  for (const one of [world, other]) await one.sync().then(() => one.pass(MINUTE));
  expect(await absorb(world, other)).toEqual(DONE);
  putBack();
  await world.sync();
  await expectCherished(world, 'pass.png');
});

test('a library that Delete all stopped stays stopped, and keeps its removals', async () => {
  const [world, other] = [await openNew(), await openFolder()];
  await other.app.library.remove(['pass.png']);
  await other.app.deleteAll();
  expect(await absorb(world, other)).toEqual(DONE);
  await world.launch();
  expect(await world.status()).toMatchObject({ phase: 'stopped', total: 0 });
  await world.app.indexing.resume().then(world.settle);
  expect([await world.shelf(), await world.shelf('removed')]).toEqual([['menu.png'], ['pass.png']]);
});

test.each([
  ['a new library', async () => {}],
  ['one that was refused access', (world) => world.app.settings.update({ onboarded: true })],
  ['one that Delete all stopped', (world) => world.app.deleteAll()],
])('a paused library stays paused in %s', async (_, before) => {
  const [world, other] = [await openNew({ ...SCENES, 'new.png': 'Unread' }), await openFolder()];
  await before(world);
  await other.app.indexing.pause();
  await absorb(world, other);
  expect(await world.status()).toMatchObject({ phase: 'paused', indexed: 2, pending: 1 });
  expect(world.ports.recognizer.asked).toEqual([]);
});

test('a setting chosen here wins, even where it is the default', async () => {
  const [world, other] = [await openNew(), await openFolder()];
  await world.app.settings.update({ language: 'system' });
  await other.app.settings.update({ language: 'de', autoIndex: false });
  await absorb(world, other);
  await world.launch();
  expect(world.app.settings.current()).toMatchObject({ language: 'system', autoIndex: false });
});

test.each([
  ['a note', `after update of note on screenshots begin update screenshots set note = ''; end`],
  [
    'a category',
    `after update of note on screenshots begin update screenshots set manual_category = null; end`,
  ],
  ['a reminder', `before insert on reminders begin select raise(ignore); end`],
  ['a collection', `before insert on collections begin select raise(ignore); end`],
  ["a collection's member", `before insert on collection_items begin select raise(ignore); end`],
  ['a text', `before insert on pages begin select raise(ignore); end`],
])('the check fails where the database drops %s, and the next run mends it', async (_, trigger) => {
  const [world, other] = [await openNew(), await cherished()];
  await world.app.indexing.pause();
  await execute(world, `create trigger dropping ${trigger}`);
  expect(await absorb(world, other)).toEqual({ ok: false, error: 'unverified' });
  expect(await absorb(world, other)).toEqual({ ok: false, error: 'unverified' });
  await execute(world, 'drop trigger dropping');
  expect(await absorb(world, other)).toEqual(DONE);
  await expectCherished(world, 'pass.png');
  expect(await world.find('lisbon')).toEqual(['pass.png']);
});

test('a full disk is named, and the next run completes the merge', async () => {
  const [world, other] = [await openNew(), await cherished()];
  await execute(
    world,
    `create trigger filling before insert on reminders
      begin select raise(abort, 'database or disk is full'); end`,
  );
  await expect(absorb(world, other)).rejects.toMatchObject({ code: 'disk_full' });
  await execute(world, 'drop trigger filling');
  expect(await absorb(world, other)).toEqual(DONE);
  await expectCherished(world, 'pass.png');
});
