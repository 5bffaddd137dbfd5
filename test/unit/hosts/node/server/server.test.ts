import { readdirSync, renameSync, symlinkSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { KEY, openLauncher } from '@test/support/desktop';

const FILES = [
  'shots/a.PNG',
  'shots/trip/東京 #1 100%.webp',
  'shots/notes.txt',
  'shots/.trash/b.png',
  'private/c.png',
];

let launcher, ask;

beforeEach(async () => {
  launcher = await openLauncher(Object.fromEntries(FILES.map((path) => [path, path])));
  const { home, folder, origin } = launcher;
  symlinkSync(join(home, 'private/c.png'), join(folder, 'link.png'));
  symlinkSync(join(home, 'private'), join(folder, 'linked'));
  const { pictureToken: token } = await launcher.connect();
  ask = (size, query, options) =>
    fetch(`${origin}/api/pictures/${size}?${new URLSearchParams({ token, ...query })}`, options);
});

test('serves the pictures of the folder and its subfolders', async () => {
  for (const path of ['a.PNG', 'trip/東京 #1 100%.webp'])
    expect(await (await ask('full', { path })).text()).toBe(`shots/${path}`);
});

test.each([
  '../private/c.png',
  'link.png',
  'linked/c.png',
  'notes.txt',
  '.trash/b.png',
  'trip',
  'a.PNG\0',
  '/2/a.PNG',
  '',
])('does not serve %j', async (path) => {
  for (const size of ['full', 'thumbnail']) expect((await ask(size, { path })).status).toBe(404);
});

test("the app's own files lead nowhere else", async () => {
  expect(await (await fetch(`${launcher.origin}/..%2fprivate%2fc.png`)).text()).toBe('the app');
});

test.each(['full', 'thumbnail'])("a %s picture needs this launch's token", async (size) => {
  for (const token of ['', KEY])
    expect((await ask(size, { token, path: 'a.PNG' })).status).toBe(401);
});

test('the address for the command line gives the key away once', async () => {
  const address = launcher.server.singleUseAddress('/review');
  const enter = async () => (await fetch(address, { redirect: 'manual' })).headers.get('location');
  expect([await enter(), await enter()]).toEqual([`/review#key=${KEY}`, '/']);
});

test('other pages can neither read nor embed a picture, and the browser stores none', async () => {
  const { headers, url } = await ask('full', { path: 'a.PNG' });
  expect(
    ['access-control-allow-origin', 'cross-origin-resource-policy', 'cache-control'].map((name) =>
      headers.get(name),
    ),
  ).toEqual([null, 'same-origin', 'no-store']);
  const response = await new Promise((resolve) =>
    get(url, { headers: { host: 'other.example' } }, resolve),
  );
  expect(response.statusCode).toBe(403);
});

test.each(['POST', 'PUT', 'DELETE'])('%s changes nothing', async (method) => {
  expect((await ask('full', { path: 'a.PNG' }, { method })).status).toBe(404);
  expect(readdirSync(launcher.folder)).toContain('a.PNG');
});

test('an unplugged folder is unavailable, and not empty', async () => {
  renameSync(launcher.folder, `${launcher.folder}-away`);
  await expect(launcher.desktop.photos.list([])).rejects.toBeDefined();
  expect((await ask('full', { path: 'a.PNG' })).status).toBe(503);
});
