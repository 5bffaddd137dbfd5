import { isSkippedPath } from '@/hosts/node/folders/names';
import { openVersion1Library, TAKEN } from '@test/fixtures/version-1';
import { cherish, expectCherished } from '@test/support/belongings';
import { createFolder } from '@test/support/folder';
import { DAY, many, MINUTE, openWorld } from '@test/support/world';

const inFolder = { inFolder: true, premium: true };

test('a new file loads no other row, and scans no table, whatever is absent or on the shelf', async () => {
  let connection;
  const prepare = ({ database }) => {
    const { open } = database;
    database.open = async () => (connection = await open());
  };
  const world = await openWorld(many(60), { ...inFolder, prepare });
  const paths = world.folder.paths();
  await world.app.library.setCategory(paths, 'work');
  for (const some of [paths.slice(0, 4), paths.slice(4, 30)]) {
    some.forEach(world.folder.takeOut);
    await world.sync().then(() => world.pass(MINUTE));
  }
  expect(await world.status()).toMatchObject({ total: 30, vanished: 26 });
  await world.app.indexing.pause().then(world.settle);

  const execute = jest.spyOn(connection, 'execute');
  world.folder.write('new.png', 'Picture number X');
  await world.sync();
  const answers = await Promise.all(execute.mock.results.map(({ value }) => value));
  expect(JSON.stringify(answers)).not.toMatch(/"p\d/);
  const plans = [];
  for (const [statement, parameters] of [...execute.mock.calls])
    plans.push(...(await connection.execute(`explain query plan ${statement}`, parameters)));
  const steps = plans.map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringContaining('screenshots_by_place'));
  // The shelf is only asked for its first entry.
  expect(
    steps.filter((step) => /^SCAN (s|f|screenshots|fingerprints|unclaimed)\b/.test(step)),
  ).toEqual([expect.stringContaining('unclaimed')]);
  expect(await world.shelf()).toContain('new.png');
});

test('changes that a failed sync took are not lost', async () => {
  const world = await openWorld({ 'a.png': 'Hello' }, inFolder);
  world.folder.write('b.png', 'Fresh');
  world.ports.photos.broken = true;
  await world.sync();
  world.ports.photos.broken = false;
  await world.sync();
  expect(await world.find('fresh')).toEqual(['b.png']);
});

test.each([
  ['its bytes', ({ folder }) => folder.write('b.png', 'Ferry ticket')],
  ['its origin', ({ folder }, putBack) => (putBack('b.png'), folder.editInPlace('b.png', 'Other'))],
])('a picture whose two ends come in two listings is known by %s', async (_, bringBack) => {
  const world = await openWorld({ 'a.png': 'Ferry ticket', 'z.png': 'Soup' }, inFolder);
  await cherish(world, 'a.png').then(world.app.indexing.pause);
  const putBack = world.folder.takeOut('a.png');
  await world.sync();
  bringBack(world, putBack);
  await world.sync();
  await expectCherished(world, 'b.png');
});

test('what an earlier version read in a skipped folder leaves quietly, and its note waits for good', async () => {
  let folder;
  const world = await openVersion1Library({
    statements: [
      `update screenshots set id = '#recycle/receipt', folder = '#recycle' where id = 'receipt'`,
    ],
    putPictures(ports) {
      folder = createFolder(ports);
      ports.photos.whyUnlisted = (id) => (isSkippedPath(id) ? 'skipped' : null);
      for (const path of ['ticket', 'removed']) folder.write(path, path, { modifiedAt: TAKEN });
    },
  });
  expect(await world.status()).toMatchObject({ total: 1, vanished: 0 });
  expect(await world.find('lunch')).toEqual([]);
  await world.pass(400 * DAY).then(world.launch);
  folder.write('receipt.png', 'Restored from the bin', { modifiedAt: TAKEN });
  await world.sync();
  expect(await world.find('lunch')).toEqual(['receipt.png']);
});

test('new files come first after a thousand of the same second, and before a later one', async () => {
  const world = await openWorld({}, inFolder);
  await world.app.indexing.pause();
  for (const [path, text] of Object.entries(many(1000))) world.folder.write(path, text);
  world.folder.write('Screenshot 2027-02-01 120000.png', 'Later');
  await world.sync();
  for (const path of ['a', 'b']) world.folder.write(path, path);
  await world.sync();
  expect((await world.shelf()).slice(1, 4)).toEqual(['b', 'a', 'p999']);
});
