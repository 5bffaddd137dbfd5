import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { tryWriterLock } from '@/hosts/node/libraries/catalog';
import { temporaryHome } from '@test/support/desktop';
import { librariesOf } from '@test/support/libraries';

let home, user;

const at = (path) => join(home, path);
const foldersOf = async (...named) =>
  (await user.choose(named)).folders.map(({ path }) => path.slice(home.length + 1));

beforeEach(() => {
  home = temporaryHome({
    'p/a/one.png': 'Boarding pass',
    'p/b/one.png': 'A receipt from the bakery',
    'p/b/inner/two.png': 'Concert tickets',
    'c/three.png': 'Soup of the day',
  });
  user = librariesOf(home);
});

test('launches at the same instant make one library', async () => {
  await Promise.all([1, 2, 3].map(() => user.choose(['p/a'])));
  expect(readdirSync(user.catalog).filter((name) => name !== 'lock')).toHaveLength(1);
});

test('a further folder stays joined, and opens the same library', async () => {
  await user.setNote(['p/a', 'p/b'], 'p/a/one.png', 'Window seat');
  expect(await user.notes('p/b')).toEqual({
    'p/a/one.png': 'Window seat',
    'p/b/one.png': '',
    'p/b/inner/two.png': '',
  });
});

test('the same folder twice, or one inside a joined one, changes nothing', async () => {
  const library = await user.choose(['p/a', 'p/b', 'p/a', 'p/b/']);
  expect(await user.choose(['p/b', 'p/a', 'p/b/inner'])).toEqual(library);
  expect(await foldersOf('p/a')).toEqual(['p/a', 'p/b']);
});

test('a folder that joins around another shows each picture once', async () => {
  await user.setNote(['p/b/inner'], 'p/b/inner/two.png', 'Row F');
  await user.choose(['p/b/inner', 'p/b']);
  expect(await user.notes('p/b/inner')).toEqual({
    'p/b/one.png': '',
    'p/b/inner/two.png': 'Row F',
  });
});

test('folders that move together are all followed when one is named', async () => {
  await user.choose(['p/a', 'p/b']);
  renameSync(at('p'), at('q'));
  expect(await foldersOf('q/b')).toEqual(['q/a', 'q/b']);
});

test('a folder that is moved into another is followed there', async () => {
  await user.setNote(['p/a', 'c'], 'c/three.png', 'Needs salt');
  renameSync(at('c'), at('p/a/c'));
  expect(await foldersOf('p/a', 'p/a/c')).toEqual(['p/a', 'p/a/c']);
  expect(await user.notes('p/a')).toEqual({ 'p/a/one.png': '', 'p/a/c/three.png': 'Needs salt' });
});

test("a folder that is moved onto another's path replaces it", async () => {
  await user.choose(['p/a', 'c']);
  rmSync(at('p/a'), { recursive: true });
  renameSync(at('c'), at('p/a'));
  expect((await user.choose(['p/a'])).folders).toMatchObject([{ prefix: '/2/' }]);
});

describe('a folder with a library of its own', () => {
  let own;
  beforeEach(async () => {
    await user.setNote(['p/b', 'c'], 'c/three.png', 'Needs salt');
    own = await user.choose(['p/b']);
  });

  test('brings it along whole', async () => {
    await user.setNote(['p/a'], 'p/a/one.png', 'Window seat');
    await user.setNote(['p/b'], 'p/b/one.png', 'Paid');
    expect(await user.notes('p/a', 'p/b')).toEqual({
      'p/a/one.png': 'Window seat',
      'p/b/one.png': 'Paid',
      'p/b/inner/two.png': '',
      'c/three.png': 'Needs salt',
    });
    expect(existsSync(own.directory)).toBe(false);
  });

  test('brings it along at the next start, if the launch died first', async () => {
    await user.choose(['p/a', 'p/b']);
    expect(await user.notes('c')).toMatchObject({ 'p/a/one.png': '', 'c/three.png': 'Needs salt' });
  });

  test('is refused while that is open elsewhere', async () => {
    const lock = tryWriterLock(own.directory);
    await expect(user.choose(['p/a', 'p/b'])).rejects.toThrow('is open elsewhere');
    lock.release();
    expect(await foldersOf('p/a')).toEqual(['p/a']);
  });

  test('keeps it, and stays apart, if it cannot be merged', async () => {
    writeFileSync(join(own.directory, 'index/library.db'), 'wreckage'.repeat(1000));
    await expect(user.open(['p/a', 'p/b'])).rejects.toThrow('could not join');
    expect([await foldersOf('p/a'), await user.choose(['p/b'])]).toEqual([['p/a'], own]);
  });
});

describe('a folder that leaves', () => {
  test('is no longer shown, and has its notes again when it returns', async () => {
    await user.setNote(['c', 'p/a'], 'c/three.png', 'Needs salt');
    await user.choose(['p/a'], 'c');
    expect(await user.notes('p/a')).toEqual({ 'p/a/one.png': '' });
    expect(await user.notes('p/a', 'c')).toMatchObject({ 'c/three.png': 'Needs salt' });
  });

  test('stays apart, also if it had once been the other folder', async () => {
    await user.choose(['c']);
    renameSync(at('c'), at('p/old'));
    mkdirSync(at('c'));
    await user.choose(['c']);
    expect(await foldersOf('p/old')).toEqual(['c', 'p/old']);
    await user.choose(['c'], 'p/old');
    expect(await foldersOf('p/old')).toEqual(['p/old']);
  });

  test('need not exist any more', async () => {
    await user.choose(['p/a', 'c']);
    rmSync(at('c'), { recursive: true });
    await user.choose(['p/a'], 'c');
    expect(await foldersOf('p/a')).toEqual(['p/a']);
  });

  test.each([
    ['p/a', 'only folder'],
    ['c', 'not one of'],
  ])('cannot be %s', async (leaving, reason) => {
    await expect(user.choose(['p/a'], leaving)).rejects.toThrow(reason);
  });
});

test('a subfolder that has a library of its own brings it along', async () => {
  await user.setNote(['p/b/inner'], 'p/b/inner/two.png', 'Row F');
  expect(await user.notes('p/b', 'p/b/inner')).toEqual({
    'p/b/one.png': '',
    'p/b/inner/two.png': 'Row F',
  });
});

test('a folder cannot join and leave at once, which would cost it its library', async () => {
  await user.setNote(['c'], 'c/three.png', 'With leeks');
  await expect(user.choose(['p/a', 'c'], 'c')).rejects.toThrow('is still joining');
  expect(await user.notes('c')).toEqual({ 'c/three.png': 'With leeks' });
});

test('a join after Delete all reads nothing again unasked', async () => {
  await user.open(['c']);
  await user.open(['p/a'], (app) => app.deleteAll());
  const status = await user.open(['p/a', 'c'], (app) => app.indexing.status());
  expect(status).toMatchObject({ phase: 'paused', indexed: 1, pending: 1 });
});

test('a copy with a library of its own takes over the notes of an original that joins and leaves', async () => {
  await user.setNote(['c'], 'c/three.png', 'With leeks');
  cpSync(at('c'), at('copy'), { recursive: true });
  await user.open(['copy']);
  await user.open(['copy', 'c']);
  await user.choose(['copy'], 'c');
  expect(await user.notes('copy')).toEqual({ 'copy/three.png': 'With leeks' });
});
