import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readlinkSync } from 'node:fs';
import { join } from 'node:path';
import { connectTo, createNodeDatabase, releaseClosedFiles } from '@/hosts/node/adapters/database';
import { temporaryHome } from '@test/support/desktop';
import { openWorld } from '@test/support/world';

const onLinux = process.platform === 'linux' ? test : test.skip;

const openFilesIn = (directory) =>
  readdirSync('/proc/self/fd')
    .map((descriptor) => `/proc/self/fd/${descriptor}`)
    .filter(existsSync)
    .map((link) => readlinkSync(link))
    .filter((path) => path.startsWith(directory))
    .map((path) => path.slice(directory.length + 1))
    .sort();

const ONE_DATABASE = ['library.db', 'library.db-shm', 'library.db-wal'];

onLinux('Delete all leaves no handle on the old files, and no byte of their text', async () => {
  const world = await openWorld({ a: 'Xylophone lessons' });
  await world.app.deleteAll();
  expect(openFilesIn(world.directory)).toEqual(ONE_DATABASE);
  expect(world.bytesOnDisk().includes('ylophone')).toBe(false);
});

onLinux('a database that is set aside is no longer held open', async () => {
  const world = await openWorld({ a: 'Xylophone lessons' });
  await world.app.close();
  await world.ports.database.setAside();
  expect(openFilesIn(world.directory)).toEqual([]);
});

test("a connection that closes after its file was replaced spares the new file's log", async () => {
  const home = temporaryHome();
  const file = createNodeDatabase(join(home, 'index'));
  async function openWith(table) {
    const connection = await file.open();
    await connection.execute('pragma journal_mode = wal', []);
    await connection.execute(`create table ${table} (text)`, []);
    return connection;
  }
  const old = await openWith('old');
  await file.destroy();
  const fresh = await openWith('fresh');
  await old.close();
  await releaseClosedFiles();

  // What a crash would leave now.
  cpSync(join(home, 'index'), join(home, 'left'), { recursive: true });
  const left = connectTo(join(home, 'left/library.db'));
  expect(await left.execute('select name from sqlite_schema', [])).toEqual([{ name: 'fresh' }]);
  await Promise.all([left.close(), fresh.close()]);
});

test('a connection that closes in a transaction holds no lock afterwards', async () => {
  const file = createNodeDatabase(temporaryHome());
  const [first, second] = [await file.open(), await file.open()];
  await first.execute('begin immediate', []);
  await first.close();
  await expect(second.execute('begin immediate', [])).resolves.toEqual([]);
  await second.close();
});

test('an erasure waits for a reader in another process, and leaves no byte', async () => {
  const world = await openWorld({ a: 'Xylophone lessons', b: 'Other words' });
  const slowReader = `
    const { DatabaseSync } = require('@photostructure/sqlite');
    const database = new DatabaseSync(process.argv[1], { readOnly: true });
    database.exec('begin; select count(*) from pages');
    console.log('reading');
    setTimeout(() => database.close(), 700);`;
  const reader = spawn(process.execPath, ['-e', slowReader, join(world.directory, 'library.db')]);
  const ended = once(reader, 'exit');
  await once(reader.stdout, 'data');
  await world.app.library.remove(['a']);
  expect(world.bytesOnDisk().includes('ylophone')).toBe(false);
  await ended;
});
