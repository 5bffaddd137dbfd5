import { copyFileSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connectTo } from '@/hosts/node/adapters/database';
import { tryWriterLock } from '@/hosts/node/libraries/catalog';
import { LAUNCHER, userWith } from './user';

async function userWhoRead(files) {
  const user = userWith(files);
  const { directory } = await user.libraries.open(['shots'], (_, library) => library);
  return { ...user, directory, database: join(directory, 'index/library.db') };
}

test('prints each match with its secrets masked, without the lock of the writer', async () => {
  const name = 'shots/Screenshot_20260506-101500.png';
  const user = await userWhoRead({ [name]: 'Cabin Wi-Fi\nPassword: hunter2!X9' });
  const lock = tryWriterLock(user.directory);
  const snippet = expect.stringMatching(/^Cabin Wi-Fi.*Password: •+$/);

  const plain = await user.run('shots', '--find', 'cabin');
  expect(plain).toMatchObject({ code: 0, stderr: '' });
  expect(plain.stdout.split(/[\t\n]/)).toEqual([user.at(name), snippet, '']);
  expect(JSON.parse((await user.run('shots', '--find', 'cabin', '--json')).stdout)).toEqual([
    {
      path: user.at(name),
      title: 'Cabin Wi-Fi',
      snippet,
      category: 'other',
      takenAt: new Date(2026, 4, 6, 10, 15).toISOString(),
    },
  ]);
  expect(await user.run('shots', '--find', 'zebra')).toEqual({ code: 1, stdout: '', stderr: '' });
  lock.release();
});

test("prints every match in the app's order, says what is over the cap, and suits head", async () => {
  const files = Array.from({ length: 203 }, (_, n) => [
    `shots/${'long name '.repeat(24)}/${'long name '.repeat(24)}${n}.png`,
    n % 3 ? `Ticket number ${n}` : `Ticket ${n}, a return ticket`,
  ]);
  const user = userWith(Object.fromEntries(files));
  const { items } = await user.libraries.open(['shots'], (app) =>
    app.search.find('ticket', {}, { limit: 500 }),
  );
  expect(items).toHaveLength(200);
  expect(await user.found('shots', 'ticket')).toEqual(
    items.map(({ shot }) => `shots/${shot.picture.id}`),
  );
  const pipeline = `node "$0" shots --find ticket | head -c 1`;
  expect(await user.spawnHere('bash', '-o', 'pipefail', '-c', pipeline, LAUNCHER).ended).toEqual({
    code: 0,
    stdout: '/',
    stderr: expect.stringMatching(/^Not read: 3 screenshots over .* 200\. Add --premium.*\n$/),
  });
});

test('no control character reaches the terminal, and JSON keeps the true path', async () => {
  const name = 'shots/a\u001b[2J\n\u009b\u202e.png';
  const user = await userWhoRead({ [name]: 'Ticket \u001b]0;title\u0007' });
  for (const format of [[], ['--json']]) {
    const { stdout } = await user.run('shots', '--find', 'ticket', ...format);
    expect(stdout.trim().replace('\t', ' ')).toMatch(/^[ -~]+$/);
  }
  expect(await user.found('shots', 'ticket')).toEqual([name]);
});

test('leaves out a file that is gone, and tells of one that has come', async () => {
  const user = await userWhoRead({ 'shots/a.png': 'Ticket' });
  rmSync(user.at('shots/a.png'));
  writeFileSync(user.at('shots/b.png'), 'Ticket');
  expect(await user.run('shots', '--find', 'ticket', '--json')).toEqual({
    code: 1,
    stdout: '[]\n',
    stderr: expect.stringMatching(/1 screenshot no longer in place.*\n.*unread.*--index/),
  });
});

test('in a folder that was never read, says how to go on and makes no library', async () => {
  const user = userWith({ 'shots/a.png': 'Ticket' });
  expect(await user.run('shots', '--find', 'ticket')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching('--index'),
  });
  expect(existsSync(user.data)).toBe(false);
});

test('opens a database of version 1', async () => {
  const user = userWith({ 'shots/receipt': '' });
  const index = join((await user.libraries.choose(['shots'])).directory, 'index');
  mkdirSync(index);
  copyFileSync('test/fixtures/version-1.db', join(index, 'library.db'));
  expect(await user.found('shots', 'lumiere')).toEqual(['shots/receipt']);
});

test('names a database that is newer, or damaged', async () => {
  const user = await userWhoRead({ 'shots/a.png': 'Ticket' });
  const refusal = (words) => ({ code: 2, stdout: '', stderr: expect.stringMatching(words) });
  const database = connectTo(user.database);
  for (const pragma of ['user_version = 99', 'wal_checkpoint(truncate)'])
    await database.execute(`pragma ${pragma}`, []);
  await database.close();
  expect(await user.run('shots', '--find', 'ab', '--json')).toEqual(refusal('a newer version'));
  writeFileSync(user.database, 'wreckage'.repeat(1000));
  expect(await user.run('shots', '--index')).toEqual(refusal('damaged.*Start a new index'));
});

test('loads neither the server nor sharp', async () => {
  const user = await userWhoRead({
    'shots/a.png': 'Ticket',
    'tell.cjs': `process.on('exit', () =>
      console.error([...process.moduleLoadList, ...Object.keys(require.cache)].join('\\n')))`,
  });
  user.env.NODE_OPTIONS = '--require ./tell.cjs';
  const loaded = (await user.run('shots', '--find', 'ticket')).stderr.split('\n');
  expect(loaded.filter((name) => /\.node$|NativeModule http$/.test(name))).toEqual([
    expect.stringMatching('sqlite'),
  ]);
});

test.each([
  [['missing', '--find', 'a'], 'does not exist'],
  [['shots/a.png'], 'is a file'],
  [['shots', '--json'], '--json needs --find'],
  [['shots', '--port', 'x'], 'A port is a number'],
])('%j is an error that names its cause', async (args, cause) => {
  expect(await userWith({ 'shots/a.png': '' }).run(...args)).toEqual({
    code: 2,
    stdout: '',
    stderr: expect.stringMatching(cause),
  });
});

test('says why a folder that has just joined, or one letter, finds nothing', async () => {
  const user = await userWhoRead({ 'shots/a.png': 'Otter', 'more/b.png': 'Penguin' });
  await user.libraries.open(['shots'], (app) => app.indexing.pause());
  const refusal = (text) => ({ code: 1, stdout: '', stderr: expect.stringContaining(text) });
  expect(await user.run('shots', '--find', 'o')).toEqual(refusal('two characters'));
  expect(await user.run('shots', 'more', '--find', 'penguin')).toEqual(
    refusal('1 screenshot still unread'),
  );
});
