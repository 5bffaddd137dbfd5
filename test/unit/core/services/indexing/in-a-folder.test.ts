import { cherish, expectCherished } from '@test/support/belongings';
import { DAY, many, MINUTE, openWorld, START } from '@test/support/world';

const NAME = 'Screenshot 2026-11-03 at 10.15.42.png';
const TAKEN = new Date(2026, 10, 3, 10, 15, 42).getTime();
const pass = (name) => `Boarding pass\nDublin to Boston\nPassenger ${name}\nPlease board early`;
const PASS = pass('Anna');

// Every file has the same whole second as its time, as when they come from an archive.
const openFolder = (files = {}) =>
  openWorld({ [NAME]: PASS, 'other.png': 'Soup with red lentils', ...files }, { inFolder: true });

async function keepTheNewOne(world) {
  expect(await world.shelf('inbox')).toEqual(['new.png', 'other.png']);
  await world.app.library.keepAllBefore(Infinity);
}

/** Each way ends with the picture, unchanged, at `new.png`. */
const MOVES = {
  'a rename': ({ folder }) => folder.rename(NAME, 'new.png'),
  'a quick move by copy and delete'({ folder }) {
    folder.copy(NAME, 'new.png');
    folder.takeOut(NAME);
  },
  async 'a slow move by copy and delete'(world) {
    world.folder.copy(NAME, 'new.png');
    await world.sync().then(() => world.pass(DAY));
    world.folder.takeOut(NAME);
  },
  async 'four seconds away, while another file changes'(world) {
    const putBack = world.folder.takeOut(NAME);
    await world.sync();
    world.folder.write('other.png', 'Soup with green lentils');
    await world.sync().then(() => world.pass(4000));
    putBack('new.png');
  },
  async '29 days away, and a return as a copy'(world) {
    world.folder.takeOut(NAME);
    await world.sync().then(() => world.pass(MINUTE));
    await world.pass(29 * DAY).then(world.sync);
    world.folder.write('new.png', PASS);
  },
};

describe.each(Object.entries(MOVES))('after %s', (_, move) => {
  test('the picture has all that the user made, and its capture time', async () => {
    const world = await openFolder();
    await cherish(world, NAME);
    await move(world);
    await world.sync();
    await expectCherished(world, 'new.png');
    expect(await world.shotAt('new.png')).toMatchObject({ createdAt: TAKEN, text: PASS });
    expect(await world.shelf()).toEqual(['other.png', 'new.png']);
  });

  test('a removed picture stays removed', async () => {
    const world = await openFolder();
    await world.app.library.remove([NAME]).then(() => world.pass(1000));
    await move(world);
    await world.sync();
    expect(await world.shelf('removed')).toEqual(['new.png']);
    expect(world.bytesOnDisk().includes('Dublin')).toBe(false);
  });
});

test('a renamed picture keeps its id, and is not read again', async () => {
  const world = await openFolder();
  world.folder.copy(NAME, 'trips/pass.png');
  world.folder.takeOut(NAME);
  await world.sync();
  expect(await world.shot(NAME)).toMatchObject({
    name: 'pass.png',
    picture: { id: 'trips/pass.png' },
  });
  expect(world.ports.recognizer.asked).toHaveLength(2);
});

test('renumbered files take their notes along', async () => {
  const world = await openFolder({ '1.png': 'First page', '2.png': 'Other page' });
  for (const id of ['1.png', '2.png']) await world.app.library.setNote(id, `Was ${id}`);
  world.folder.rename('2.png', '3.png');
  world.folder.rename('1.png', '2.png');
  world.folder.write('1.png', 'Fresh page');
  await world.sync();
  expect(await Promise.all(['1.png', '2.png', '3.png'].map(world.shotAt))).toMatchObject([
    { text: 'Fresh page', note: '' },
    { text: 'First page', note: 'Was 1.png' },
    { text: 'Other page', note: 'Was 2.png' },
  ]);
});

test.each([
  ['a mark-up saved as a new file', `${PASS}\nURGENT`],
  ['a crop saved as a new file', PASS.slice(14)],
])('%s under a new name takes over the work, and comes into the Inbox', async (_, text) => {
  const world = await openFolder();
  await cherish(world, NAME);
  world.folder.write(NAME, text);
  world.folder.rename(NAME, 'new.png');
  await world.launch();
  await keepTheNewOne(world);
  await expectCherished(world, 'new.png');
});

test('an edit in place and a rename, both unseen, lose nothing', async () => {
  const world = await openFolder();
  await cherish(world, NAME);
  world.folder.editInPlace(NAME, 'Nothing like it was');
  world.folder.rename(NAME, 'new.png');
  await world.launch();
  await expectCherished(world, 'new.png');
  expect(await world.shot(NAME)).toMatchObject({ text: 'Nothing like it was', createdAt: TAKEN });
});

test('an edit that is read only an hour later is still known', async () => {
  const world = await openFolder();
  await cherish(world, NAME).then(world.app.indexing.pause);
  world.folder.takeOut(NAME);
  world.folder.write('new.png', `${PASS}\nURGENT`);
  await world.sync().then(() => world.pass(60 * MINUTE));
  await world.app.indexing.resume().then(world.settle);
  await keepTheNewOne(world);
  await expectCherished(world, 'new.png');
});

test("another person's pass that comes as this one goes inherits nothing", async () => {
  const world = await openFolder();
  await cherish(world, NAME);
  world.folder.takeOut(NAME);
  world.folder.write('new.png', pass('Mark'));
  await world.sync();
  expect(await world.shotAt('new.png')).toMatchObject({ note: '', createdAt: START + 1000 });
});

test.each([`${PASS}\nURGENT`, 'Something else entirely'])(
  'a file saved over with %j keeps what the user made, and its date',
  async (text) => {
    const world = await openFolder({ 'a.png': PASS });
    await cherish(world, 'a.png').then(() => world.pass(9 * DAY));
    world.folder.write('a.png', text);
    await world.sync();
    await expectCherished(world, 'a.png');
    expect(await world.shot('a.png')).toMatchObject({ text, createdAt: START });
  },
);

test.each([
  ['Something else entirely', 5000],
  [pass('Mark'), 5000],
  [pass('Robert Smith').replace('Boston', 'Lisbon'), DAY],
  [`${PASS} 12A`, DAY],
])("%j under a deleted picture's name inherits nothing, %d ms later", async (text, later) => {
  const world = await openFolder();
  await cherish(world, NAME);
  const putBack = world.folder.takeOut(NAME);
  await world.sync().then(() => world.pass(later));
  world.folder.write(NAME, text);
  await world.sync().then(() => world.pass(MINUTE));
  expect(await world.shotAt(NAME)).toMatchObject({ note: '' });
  putBack('back.png');
  await world.sync();
  await expectCherished(world, 'back.png');
});

test('a file is saved over by a temporary one that was listed first', async () => {
  const world = await openFolder();
  await cherish(world, NAME);
  world.folder.write('temporary.png', 'Something else entirely');
  await world.sync().then(() => world.pass(1000));
  world.folder.rename('temporary.png', NAME);
  await world.sync().then(() => world.pass(MINUTE));
  await expectCherished(world, NAME);
  expect(await world.find('entirely')).toEqual([NAME]);
});

test("a file that moves up into a deleted one's number does not inherit from it", async () => {
  const world = await openFolder();
  await cherish(world, NAME);
  world.folder.rename('other.png', NAME);
  await world.sync();
  expect(await world.shotAt(NAME)).toMatchObject({ note: '' });
});

describe.each(['write', 'editInPlace'])('saving over a removed file by %s', (save) => {
  test.each([
    ['a new picture is read', 'Something else entirely', [NAME]],
    ['a mark-up stays removed', `${PASS}\nSomething`, []],
  ])('%s', async (_, text, found) => {
    const world = await openFolder();
    await world.app.library.remove([NAME]).then(() => world.pass(1000));
    world.folder[save](NAME, text);
    await world.sync();
    expect(await world.find('something')).toEqual(found);
    expect(world.bytesOnDisk().includes('Dublin')).toBe(false);
  });
});

describe('identical files', () => {
  async function openTwins() {
    const world = await openFolder();
    await world.pass(1000);
    world.folder.copy(NAME, 'twin.png');
    await world.sync();
    return world;
  }

  test('that came together take nothing from each other in an absence', async () => {
    const world = await openFolder({ 'twin.png': PASS });
    await cherish(world, NAME);
    const putBack = world.folder.takeOut(NAME);
    await world
      .sync()
      .then(() => putBack())
      .then(world.sync);
    await expectCherished(world, NAME);
  });

  test('are two screenshots, and each keeps its own through a rename of both', async () => {
    const world = await openTwins();
    await cherish(world, 'twin.png');
    world.folder.rename('twin.png', 'a.png');
    world.folder.rename(NAME, 'twin.png');
    await world.sync();
    await expectCherished(world, 'a.png');
    expect(await world.find('dublin')).toHaveLength(2);
  });

  test.each([
    ['archived', ({ library }) => library.setReviewState([NAME], 'archived')],
    ['removed', ({ library }) => library.remove([NAME])],
  ])('deleting the one that was %s leaves the other in the Library', async (_, putAway) => {
    const world = await openTwins();
    await world.pass(1000).then(() => putAway(world.app));
    world.folder.takeOut(NAME);
    await world.sync();
    expect(await world.shelf()).toContain('twin.png');
  });

  test('with a note on each, an absence mixes nothing', async () => {
    const world = await openTwins();
    await world.app.library.setNote('twin.png', 'Its own');
    await cherish(world, NAME);
    const putBack = world.folder.takeOut(NAME);
    await world.sync().then(() => world.pass(DAY));
    putBack();
    await world.sync();
    await expectCherished(world, NAME);
  });
});

test('a folder moved by copy and delete takes everything along, and nothing is said to be missing', async () => {
  const paths = Object.entries(many(8)).map(([id, text]) => [`old/${id}.png`, text]);
  const world = await openFolder(Object.fromEntries(paths));
  await cherish(world, 'old/p3.png');
  for (const [path] of paths) world.folder.copy(path, path.replace('old', 'new'));
  await world.sync().then(() => world.pass(MINUTE));
  for (const [path] of paths) world.folder.takeOut(path);
  await world.sync();
  await expectCherished(world, 'new/p3.png');
  expect(await world.status()).toMatchObject({ total: 10, vanished: 0 });
});

test('a file is hashed once', async () => {
  const world = await openFolder();
  world.folder.write('later.png', 'Hello');
  await world.sync().then(world.launch);
  expect(world.folder.hashed.sort()).toEqual([NAME, 'later.png', 'other.png']);
});
