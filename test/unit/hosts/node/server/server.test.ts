import { createHash } from 'node:crypto';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { stampOf } from '@/hosts/node/folders/folder';
import { loadKeys } from '@/hosts/node/libraries/keys';
import { startServer } from '@/hosts/node/server/server';

let home, folder, keys, server, origin;

beforeAll(async () => {
  home = realpathSync(mkdtempSync(join(tmpdir(), 'launcher-')));
  folder = join(home, 'shots');
  for (const directory of ['shots/trip', 'shots/.trash', 'app', 'private'])
    mkdirSync(join(home, directory), { recursive: true });
  for (const file of [
    'shots/a.PNG',
    'shots/trip/東京 #1 100%.webp',
    'shots/notes.txt',
    'shots/.trash/b.png',
    'app/index.html',
    'private/c.png',
  ])
    writeFileSync(join(home, file), file);
  symlinkSync(join(home, 'private/c.png'), join(folder, 'link.png'));
  symlinkSync(join(home, 'private'), join(folder, 'linked'));
  keys = await loadKeys(join(home, 'config'), folder);
  server = await startServer({ folder, keys, port: 0, app: join(home, 'app') });
  origin = new URL(server.address).origin;
});

afterAll(async () => {
  await server.close();
  rmSync(home, { recursive: true });
});

const ask = (route, query = {}, options = {}) =>
  fetch(`${origin}/api/${route}?${new URLSearchParams({ key: keys.key, ...query })}`, options);

test('lists and serves the pictures of the folder and its subfolders', async () => {
  const paths = (await (await ask('files')).json()).map(({ path }) => path);
  expect(paths).toEqual(['a.PNG', 'trip/東京 #1 100%.webp']);
  for (const path of paths)
    expect(await (await ask('pictures/full', { path })).text()).toBe(`shots/${path}`);
});

const hashesOf = async (pictures) =>
  (await ask('hashes', {}, { method: 'POST', body: JSON.stringify(pictures) })).json();
const listed = async (path) =>
  (await (await ask('files')).json()).find((file) => file.path === path);

test('hashes the listed version of a picture, and nothing else', async () => {
  const { stamp } = await listed('a.PNG');
  const outside = { id: '../private/c.png', stamp: stampOf(statSync(join(home, 'private/c.png'))) };
  const digest = createHash('sha256').update('shots/a.PNG').digest('hex').slice(0, 32);
  expect(
    await hashesOf([{ id: 'a.PNG', stamp }, { id: 'a.PNG', stamp: 'older' }, outside]),
  ).toEqual([`11-${digest}`, null, null]);
});

test('a path that takes over another file of the same size and time has a new stamp', async () => {
  const [one, other] = ['1.png', '2.png'].map((name) => join(folder, name));
  for (const file of [one, other]) {
    writeFileSync(file, file);
    utimesSync(file, 1.7e9, 1.7e9);
  }
  const before = await listed('1.png');
  // A file system's clock moves in steps of some milliseconds.
  await sleep(30);
  renameSync(other, one);
  const after = await listed('1.png').finally(() => rmSync(one));
  expect(after.stamp).not.toBe(before.stamp);
});

test.each([
  '../private/c.png',
  'link.png',
  'linked/c.png',
  'notes.txt',
  '.trash/b.png',
  'trip',
  'a.PNG\0',
  '',
])('does not serve %j', async (path) => {
  expect((await ask('pictures/full', { path })).status).toBe(404);
  expect((await ask('pictures/grey', { path })).status).toBe(404);
});

describe('grey pixels', () => {
  const VIEW = { toWidth: 20, toHeight: 10, x: 18, y: 9, width: 2, height: 1 };
  const red = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'red' } })
      .png({ compressionLevel: 1 })
      .toBuffer();

  async function greyOf(bytes, changes) {
    const [path, file] = ['grey.png', join(folder, 'grey.png')];
    writeFileSync(file, bytes);
    const query = { path, version: stampOf(statSync(file)), ...VIEW, ...changes };
    return ask('pictures/grey', query).finally(() => rmSync(file));
  }

  test('are the brightness of a region', async () => {
    expect([...(await (await greyOf(await red(40, 20))).bytes())]).toEqual([76, 76]);
  });

  test.each([
    [{ x: 19 }, 400],
    [{ y: -1 }, 400],
    [{ width: 0 }, 400],
    [{ width: 1.5 }, 400],
    [{ toWidth: 'wide' }, 400],
    [{ toWidth: 41 }, 422],
    [{ version: 'older' }, 409],
  ])('are refused for %j', async (changes, status) => {
    expect((await greyOf(await red(40, 20), changes)).status).toBe(status);
  });

  test('are refused for a drawing, a damaged file, and a picture of too many pixels', async () => {
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>';
    for (const bytes of [drawing, 'damaged', await red(10_001, 10_000)])
      expect((await greyOf(bytes)).status).toBe(422);
  });
});

test("the app's own files lead nowhere else", async () => {
  expect(await (await fetch(`${origin}/..%2fprivate%2fc.png`)).text()).toBe('app/index.html');
});

test.each([
  'folder',
  'files',
  'hashes',
  'changes',
  'pictures/full',
  'pictures/thumbnail',
  'pictures/grey',
])("%s needs this folder's key", async (route) => {
  const other = await loadKeys(join(home, 'config'), home);
  for (const key of ['', other.key])
    expect((await ask(route, { key, path: 'a.PNG' })).status).toBe(401);
});

test('the key lasts across launches, and only its owner can read the secret', async () => {
  expect(await loadKeys(join(home, 'config'), folder)).toEqual(keys);
  expect(statSync(join(home, 'config/secret')).mode & 0o077).toBe(0);
});

test('the address for the command line gives the key away once', async () => {
  const enter = async () =>
    (await fetch(server.singleUseAddress, { redirect: 'manual' })).headers.get('location');
  expect([await enter(), await enter()]).toEqual([`/#key=${keys.key}`, '/']);
});

test('other pages can neither read nor embed a picture, and the browser stores none', async () => {
  const { headers } = await ask('pictures/full', { path: 'a.PNG' });
  expect(
    ['access-control-allow-origin', 'cross-origin-resource-policy', 'cache-control'].map((name) =>
      headers.get(name),
    ),
  ).toEqual([null, 'same-origin', 'no-store']);
  const response = await new Promise((resolve) =>
    get(`${origin}/api/files?key=${keys.key}`, { headers: { host: 'other.example' } }, resolve),
  );
  expect(response.statusCode).toBe(403);
});

test.each(['POST', 'PUT', 'DELETE'])('%s changes nothing', async (method) => {
  expect((await ask('pictures/full', { path: 'a.PNG' }, { method })).status).toBe(404);
  expect(readdirSync(folder)).toContain('a.PNG');
});

test('an unplugged folder is unavailable, and not empty', async () => {
  renameSync(folder, `${folder}-away`);
  const statuses = [
    (await ask('files')).status,
    (await ask('pictures/full', { path: 'a.PNG' })).status,
  ];
  renameSync(`${folder}-away`, folder);
  expect(statuses).toEqual([503, 503]);
});
