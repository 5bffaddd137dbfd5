import { writeFileSync } from 'node:fs';
import { expectVersion1Contents, openVersion1Library } from '../../../test/fixtures/version-1';
import { many, openWorld } from '../../../test/support/world';
import { connectTo } from '../../../tools/sqlite/node-database';

test('a version 1 database opens whole', async () => {
  await expectVersion1Contents(await openVersion1Library());
});

test('a newer database is refused and left alone', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.close();
  const database = connectTo(`${world.directory}/library.db`);
  await database.execute('pragma user_version = 99', []).then(database.close);
  const before = world.bytesOnDisk();
  await expect(world.launch()).rejects.toMatchObject({ code: 'database_newer' });
  expect(world.bytesOnDisk().equals(before)).toBe(true);
});

test('a damaged database is named, and kept aside for a new one', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.close();
  writeFileSync(`${world.directory}/library.db`, 'wreckage'.repeat(1000));
  await expect(world.launch()).rejects.toMatchObject({ code: 'database_damaged' });
  await world.ports.database.setAside().then(world.launch);
  expect([await world.find('hello'), world.bytesOnDisk().includes('wreckage')]).toEqual([
    ['a'],
    true,
  ]);
});

test('a full disk stops indexing by name, and it goes on when there is room', async () => {
  let connection;
  const prepare = ({ database }) => {
    const { open } = database;
    database.open = async () => (connection = await open());
  };
  const world = await openWorld({ a: 'Hello' }, { prepare });
  await connection.execute('pragma max_page_count = 1', []);
  for (const [id, text] of Object.entries(many(5, (n) => `Page ${n} `.repeat(2000))))
    world.ports.put(id, text);
  await world.sync();
  expect(await world.status()).toMatchObject({ phase: 'blocked', fault: 'disk_full', failed: 0 });
  expect(await world.find('hello')).toEqual(['a']);
  await connection.execute('pragma max_page_count = 100000', []);
  await world.app.indexing.resume().then(world.settle);
  expect(await world.status()).toMatchObject({ phase: 'idle', indexed: 6 });
});
