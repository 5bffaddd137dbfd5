import { cpSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { saveRecord } from '@/hosts/node/libraries/catalog';
import { identityOf } from '@/hosts/node/libraries/directories';
import { temporaryHome } from '@test/support/desktop';
import { librariesOf } from '@test/support/libraries';

let home, user, first;

const at = (path) => join(home, path);
const rename = (from, to) => renameSync(at(from), at(to));
const copy = (from, to) => cpSync(at(from), at(to), { recursive: true });
const remove = (path) => rmSync(at(path), { recursive: true });

/** No directory keeps its identity in such a move. */
function moveToAnotherDisk(from, to) {
  copy(from, to);
  remove(from);
}

function makeFolder(path) {
  mkdirSync(at(path));
  writeFileSync(at(`${path}/new.png`), 'Something else entirely');
}

beforeEach(async () => {
  home = temporaryHome({ 'a/trip/pass.png': 'Boarding pass', 'far/away.txt': '' });
  user = librariesOf(home);
  await user.setNote(['a'], 'a/trip/pass.png', 'Window seat');
  first = await user.choose(['a']);
});

test.each([
  ['renamed', rename, 'b'],
  ['moved on its disk', rename, 'far/b'],
  ['moved to another disk', moveToAnotherDisk, 'far/b'],
])('a folder that is %s keeps its library and its key', async (_, move, to) => {
  move('a', to);
  expect(await user.notes(to)).toEqual({ [`${to}/trip/pass.png`]: 'Window seat' });
  expect(await user.choose([to])).toMatchObject({
    seed: at('a'),
    folders: [{ path: at(to), formerPaths: [at('a')] }],
  });
});

test('a drive that is mounted elsewhere keeps its library, though its mount point stays', async () => {
  moveToAnotherDisk('a', 'far/b');
  mkdirSync(at('a'));
  expect(await user.notes('far/b')).toEqual({ 'far/b/trip/pass.png': 'Window seat' });
});

test.each(['a', 'renamed'])(
  'a copy gets its own library while the original is at %s',
  async (to) => {
    copy('a', 'copy');
    rename('a', to);
    expect(await user.notes('copy')).toEqual({ 'copy/trip/pass.png': '' });
    expect(await user.notes(to)).toEqual({ [`${to}/trip/pass.png`]: 'Window seat' });
  },
);

test('a folder that is deleted and made again keeps its library', async () => {
  remove('a');
  makeFolder('a');
  expect((await user.choose(['a'])).directory).toBe(first.directory);
});

test('a folder that is put back from a copy keeps its notes, with the original beside it', async () => {
  rename('a', 'backup');
  copy('backup', 'a');
  expect(await user.notes('a')).toEqual({ 'a/trip/pass.png': 'Window seat' });
});

test.each(['1', null])('a used inode passes on no library (birth time: %s)', async (bornAt) => {
  remove('a');
  makeFolder('b');
  first.folders[0].identity = { ...(await identityOf(at('b'))), bornAt };
  await saveRecord(first);
  expect((await user.choose(['b'])).directory).not.toBe(first.directory);
});

describe.each([
  ['renamed', rename, 'b'],
  ['moved on its disk', rename, 'far/b'],
  ['moved to another disk', moveToAnotherDisk, 'far/b'],
])('a folder is %s, and a new one takes its path', (_, move, to) => {
  test.each(['old', 'new'])('no note is lost when the %s one is opened first', async (which) => {
    move('a', to);
    makeFolder('a');
    if (which === 'old') await user.choose([to]);
    await user.setNote(['a'], 'a/new.png', 'Fresh');
    expect(await user.notes(to)).toMatchObject({ [`${to}/trip/pass.png`]: 'Window seat' });
    expect(await user.notes('a')).toMatchObject({ 'a/new.png': 'Fresh' });
  });
});

test('the new folder at the path of a renamed one gets another library and another key', async () => {
  rename('a', 'b');
  makeFolder('a');
  expect((await user.choose(['a'])).seed).not.toBe(first.seed);
  expect((await user.choose(['b'])).seed).toBe(first.seed);
});

test('two folders that swap names keep their own libraries', async () => {
  makeFolder('b');
  const second = await user.choose(['b']);
  rename('a', 'spare');
  rename('b', 'a');
  rename('spare', 'b');
  expect((await user.choose(['a'])).directory).toBe(second.directory);
  expect((await user.choose(['b'])).directory).toBe(first.directory);
});

test('a library whose record is damaged is found by its path', async () => {
  writeFileSync(join(first.directory, 'folders.json'), '{"folders": 7');
  expect(await user.notes('a')).toEqual({ 'a/trip/pass.png': 'Window seat' });
});

test('a damaged database keeps no other folder from opening', async () => {
  writeFileSync(join(first.directory, 'index/library.db'), 'wreckage'.repeat(1000));
  remove('a');
  makeFolder('b');
  expect(await user.notes('b')).toEqual({ 'b/new.png': '' });
});
