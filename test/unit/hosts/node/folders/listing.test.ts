import { mkdirSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { headerOf } from '@/hosts/node/pictures/decode';
import { named, openRealFolders, withModes } from '@test/support/real-folders';
import { drawText } from '@tools/samples/text-picture';

const passedOver = (photos) =>
  Object.fromEntries(
    photos.coverage().passedOver.map(({ reason, examples }) => [reason, examples.sort()]),
  );

test('all that is passed over is told by its reason', async () => {
  const { photos, ids, at } = openRealFolders(
    named(
      'shots/a.png',
      'shots/old/b.BMP',
      'shots/c.nef',
      'shots/film.mp4',
      'shots/in.png/d.gif',
      'other/e.png',
    ),
  );
  symlinkSync(at('other/e.png'), at('shots/link.png'));
  symlinkSync(at('shots'), at('shots/circle'));
  symlinkSync(at('shots/film.mp4'), at('shots/latest'));
  expect(await ids()).toEqual(['a.png', 'in.png/d.gif']);
  expect(passedOver(photos)).toEqual({
    format: ['c.nef', 'old/b.BMP'],
    link: ['circle', 'link.png'],
    not_a_picture: ['film.mp4', 'latest'],
  });
});

test('of many, all are counted and a few are named', async () => {
  const { photos } = openRealFolders(
    named(...Array.from({ length: 70 }, (_, n) => `shots/${n}.svg`)),
  );
  await photos.list([]);
  expect(photos.coverage().passedOver).toMatchObject([{ count: 70, examples: { length: 5 } }]);
});

test.each([
  '@eaDir',
  '#recycle',
  '@Recycle',
  '$RECYCLE.BIN',
  '$Recycle.Bin',
  'node_modules',
  '__MACOSX',
  '.git',
])('%s is skipped, unless it is the watched folder', async (name) => {
  const files = named(`shots/trip/${name}/a.png`, `shots/trip/${name}/b.bmp`);
  const { photos, ids } = openRealFolders(files);
  expect([await ids(), passedOver(photos)]).toEqual([[], {}]);
  expect(await photos.fileOf(`trip/${name}/a.png`)).toBeNull();
  expect(await openRealFolders(files, ['shots', `shots/trip/${name}`]).ids()).toEqual(['/2/a.png']);
});

test('what may not be read or entered is counted, and hides nothing else', async () => {
  const { photos, ids, at } = openRealFolders(
    named('shots/a.png', 'shots/locked.png', 'shots/closed/b.png', 'shots/listable/c.png'),
  );
  const modes = {
    [at('shots/locked.png')]: 0,
    [at('shots/closed')]: 0,
    [at('shots/listable')]: 0o444,
  };
  await withModes(modes, async () => {
    expect(await ids()).toEqual(['a.png', 'locked.png']);
    expect(passedOver(photos)).toEqual({ not_permitted: ['closed', 'listable', 'locked.png'] });
    expect(await photos.isGone('listable/c.png')).toBe(false);
    expect(await photos.hashesOf([{ id: 'listable/c.png', stamp: '' }])).toEqual([null]);
    await expect(headerOf(at('shots/locked.png'))).rejects.toMatchObject({ code: 'not_permitted' });
  });
});

// Other systems refuse such names.
(process.platform === 'linux' ? test : test.skip)(
  'names that are not UTF-8 are read, and kept apart',
  async () => {
    const { photos, at } = openRealFolders({ 'shots/été/café.png': await drawText('One\nTwo') });
    const inLatin1 = (path) => Buffer.from(at(path), 'latin1');
    mkdirSync(inLatin1('shots/été'));
    writeFileSync(inLatin1('shots/été/café.png'), await drawText('One'));
    const assets = await photos.list([]);
    expect(assets.map(({ name }) => name)).toEqual(['café.png', 'café.png']);
    const heights = [];
    for (const { id, file } of assets) {
      // An id travels in addresses.
      const path = new URLSearchParams(String(new URLSearchParams({ id }))).get('id');
      heights.push((await headerOf(await photos.fileOf(path))).height);
      expect(await photos.hashesOf([{ id, stamp: file.stamp }])).toEqual([expect.any(String)]);
    }
    expect(heights.sort()).toEqual([240, 312]);
  },
);

test.each([
  [
    ['shots', 'shots/trip'],
    ['a.png', 'trip/b.png', 'trips/c.png'],
  ],
  [
    ['shots/trip', 'shots'],
    ['/2/a.png', '/2/trips/c.png', 'b.png'],
  ],
])('in %j each file is listed once, by the folder that came first', async (watched, expected) => {
  const files = named('shots/a.png', 'shots/trip/b.png', 'shots/trips/c.png');
  expect(await openRealFolders(files, watched).ids()).toEqual(expected);
});

test('the library is unavailable only when all of its folders are', async () => {
  const { photos, ids, at } = openRealFolders(named('shots/a.png', 'drive/b.png'), [
    'shots',
    'drive',
  ]);
  renameSync(at('shots'), at('away'));
  expect([await ids(), passedOver(photos)]).toEqual([['/2/b.png'], { unreachable: ['shots'] }]);
  renameSync(at('drive'), at('away too'));
  await expect(ids()).rejects.toMatchObject({ code: 'library_unavailable' });
});
