import { createHash } from 'node:crypto';
import { renameSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { createFolderLibrary } from '@/hosts/node/adapters/folder-library';
import { stampOf } from '@/hosts/node/folders/files';
import { createGallery } from '@/hosts/node/pictures/gallery';
import { renderHere } from '@/hosts/node/pictures/renderings';
import { temporaryHome } from '@test/support/desktop';

let photos;
afterEach(() => photos.close());

function open(files) {
  const home = temporaryHome(files);
  photos = createFolderLibrary(
    [{ path: join(home, 'shots'), prefix: '' }],
    null,
    createGallery(renderHere),
  );
  return home;
}

const stampAt = async (path) => (await photos.list([])).find(({ id }) => id === path).file.stamp;

test('hashes the listed version of a picture, and nothing else', async () => {
  const home = open({ 'shots/a.PNG': 'a picture', 'private/c.png': 'another' });
  const outside = { id: '../private/c.png', stamp: stampOf(statSync(join(home, 'private/c.png'))) };
  const digest = createHash('sha256').update('a picture').digest('hex').slice(0, 32);
  expect(
    await photos.hashesOf([
      { id: 'a.PNG', stamp: await stampAt('a.PNG') },
      { id: 'a.PNG', stamp: 'older' },
      outside,
    ]),
  ).toEqual([`9-${digest}`, null, null]);
});

test('a path that takes over another file of the same size and time has a new stamp', async () => {
  const home = open({ 'shots/1.png': '1', 'shots/2.png': '2' });
  const [one, other] = ['1.png', '2.png'].map((name) => join(home, 'shots', name));
  for (const file of [one, other]) utimesSync(file, 1.7e9, 1.7e9);
  const before = await stampAt('1.png');
  // A file system's clock moves in steps of some milliseconds.
  await sleep(30);
  renameSync(other, one);
  expect(await stampAt('1.png')).not.toBe(before);
});

describe('grey pixels', () => {
  const VIEW = { width: 20, height: 10, region: { x: 18, y: 9, width: 2, height: 1 } };
  const red = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'red' } })
      .png({ compressionLevel: 1 })
      .toBuffer();
  const greyOf = async (id, view = VIEW) =>
    photos.greyPixels({ id, stamp: await stampAt(id) }, view);

  test('are the brightness of a region, of the version asked for, and never enlarged', async () => {
    open({ 'shots/a.png': await red(40, 20) });
    expect([...(await greyOf('a.png'))]).toEqual([76, 76]);
    expect(await greyOf('a.png', { ...VIEW, width: 41 })).toBeNull();
    expect(await photos.greyPixels({ id: 'a.png', stamp: 'older' }, VIEW)).toBeNull();
  });

  test('are refused for a drawing, a damaged file, and a picture of too many pixels', async () => {
    open({
      'shots/drawing.png': '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>',
      'shots/damaged.png': 'damaged',
      'shots/huge.png': await red(10_001, 10_000),
    });
    for (const id of ['drawing.png', 'damaged.png', 'huge.png'])
      expect(await greyOf(id)).toBeNull();
  });
});
