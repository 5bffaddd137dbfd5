import { writeFileSync } from 'node:fs';
import { connectTo, releaseClosedFiles } from '@/hosts/node/adapters/database';
import {
  expectVersion1Contents,
  openVersion1Library,
  putVersion1Pictures,
  TAKEN,
} from '@test/fixtures/version-1';
import { createFolder } from '@test/support/folder';
import { many, openWorld } from '@test/support/world';

test('a version 1 database opens whole', async () => {
  await expectVersion1Contents(await openVersion1Library());
});

describe("a folder's version 1 database", () => {
  async function openOn(paths, modifiedAt, statements) {
    let folder;
    const putPictures = (ports) => {
      folder = createFolder(ports);
      paths.forEach((path, at) =>
        folder.write(path, `Bytes ${at}`, { modifiedAt: modifiedAt + 1000 * at }),
      );
    };
    return Object.assign(await openVersion1Library({ putPictures, statements }), { folder });
  }

  test('opens whole, and knows its files by their bytes from then on', async () => {
    const world = await openOn(['receipt', 'ticket', 'removed'], TAKEN);
    for (const [from, to] of [
      ['receipt', 'moved'],
      ['moved', 'receipt'],
    ]) {
      world.folder.copy(from, to);
      world.folder.takeOut(from);
      await world.sync();
    }
    await expectVersion1Contents(world);
  });

  test('follows files that swapped names before the update', async () => {
    const statements = ['update screenshots set modified_at = modified_at + 7'];
    const world = await openOn(['ticket', 'receipt', 'other'], TAKEN + 7, statements);
    expect([await world.find('lunch'), await world.shelf('removed')]).toEqual([
      ['ticket'],
      ['other'],
    ]);
  });
});

test.each(['unlisted', 'gone', 'vanished'])(
  'what version 1 held as %s returns with its picture',
  async (absence) => {
    const putPictures = (ports) => {
      putVersion1Pictures(ports);
      ports.photos.assets.delete('ticket');
    };
    const statements = [`update screenshots set absence = '${absence}' where id = 'ticket'`];
    const world = await openVersion1Library({ statements, putPictures });
    putVersion1Pictures(world.ports);
    await world.sync();
    await expectVersion1Contents(world);
  },
);

test('a picture that version 1 gave up on after reloads is read', async () => {
  const statements = [
    `update screenshots set index_state = 'failed', failure = 'crashed', attempts = 3 where id = 'removed'`,
  ];
  expect(await (await openVersion1Library({ statements })).find('again')).toEqual(['removed']);
});

test('a newer database is refused and left alone', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.app.close();
  const database = connectTo(`${world.directory}/library.db`);
  await database.execute('pragma user_version = 99', []).then(database.close);
  await releaseClosedFiles();
  const before = world.bytesOnDisk();
  await expect(world.launch()).rejects.toMatchObject({ code: 'database_newer' });
  await releaseClosedFiles();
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
