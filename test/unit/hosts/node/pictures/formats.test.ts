import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { openPicture } from '@/hosts/node/pictures/decode';
import { openLauncher, temporaryHome } from '@test/support/desktop';
import { FERRY, ferryInEveryFormat } from '@test/support/formats';
import { drawText } from '@tools/samples/text-picture';

const SMALL = { width: 90, height: 24 };

let formats;
beforeAll(async () => (formats = await ferryInEveryFormat()));

async function openWith(files) {
  const { desktop, origin, connect, folder } = await openLauncher(
    Object.fromEntries(files.map(([name, bytes]) => [`shots/${name}`, bytes])),
  );
  const { pictureToken: token } = await connect();
  const options = { locale: 'en-US', signal: new AbortController().signal, onProgress() {} };
  return {
    ...desktop.ports,
    folder,
    read: (id) => desktop.ports.recognizer.recognize({ id }, options),
    async get(form, path) {
      const answer = await fetch(
        `${origin}/api/pictures/${form}?${new URLSearchParams({ token, path })}`,
      );
      const bytes = Buffer.from(await answer.arrayBuffer());
      return { status: answer.status, type: answer.headers.get('content-type'), bytes };
    },
  };
}

const smallGrey = (bytes) =>
  sharp(bytes)
    .resize({ ...SMALL, fit: 'fill' })
    .removeAlpha()
    .toColourspace('b-w')
    .raw()
    .toBuffer();

test('each format is read, compared, shown small and in full upright, and shared as it is', async () => {
  const { photos, read, get } = await openWith(
    Object.entries(formats).map(([name, [, bytes]]) => [name, bytes]),
  );
  const truth = await smallGrey(await drawText(FERRY.text));
  const isRight = (grey) =>
    grey.length === truth.length && truth.every((level, at) => Math.abs(level - grey[at]) < 40);
  const assets = await photos.list([]);
  expect(assets).toHaveLength(Object.keys(formats).length);
  for (const { id, file } of assets) {
    const { lines, width, height } = await read(id);
    const view = { ...SMALL, region: { x: 0, y: 0, ...SMALL } };
    const [full, original] = [await get('full', id), await get('original', id)];
    expect({
      id,
      read: { text: lines.map(({ text }) => text).join(), width, height },
      compared: isRight(await photos.greyPixels({ id, stamp: file.stamp }, view)),
      small: isRight(await smallGrey((await get('thumbnail', id)).bytes)),
      full: [full.type, isRight(await smallGrey(full.bytes))],
      shared: [original.type, original.bytes.equals(formats[id][1])],
    }).toEqual({
      id,
      read: FERRY,
      compared: true,
      small: true,
      full: [expect.stringMatching(/^image\/(png|gif|avif)$/), true],
      shared: [formats[id][0], true],
    });
  }
});

test('a file that is empty, cut short or a drawing fails, each with its reason', async () => {
  const cut = (name) => [name, formats[name][1].subarray(0, -600), 'unreadable'];
  const files = [
    ['empty.gif', '', 'empty_file'],
    [
      'drawing.png',
      '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>',
      'unreadable',
    ],
    ...['ten-bit.heif', 'turned.avif', '16-bit.png'].map(cut),
  ];
  const { read, get } = await openWith(files);
  for (const [name, , code] of files) {
    await expect(read(name)).rejects.toMatchObject({ name: 'RecognitionFailure', code });
    expect((await get('thumbnail', name)).status).toBe(422);
  }
});

test('a HEIC of too many pixels is refused before it is decoded', async () => {
  const bytes = Buffer.from(formats['ten-bit.heif'][1]);
  // Its width and height follow the name and the version of this box.
  for (const offset of [8, 12]) bytes.writeUInt32BE(11_000, bytes.indexOf('ispe') + offset);
  await expect(
    openPicture(join(temporaryHome({ 'a.heic': bytes }), 'a.heic')),
  ).rejects.toMatchObject({ code: 'too_large' });
});

test('a thumbnail is kept until the caches are cleared', async () => {
  const { get, system, folder } = await openWith([['a.png', await drawText('Secret')]]);
  const { bytes } = await get('thumbnail', 'a.png');
  writeFileSync(join(folder, 'a.png'), 'no picture');
  expect((await get('thumbnail', 'a.png')).bytes).toEqual(bytes);
  await system.clearCaches();
  expect((await get('thumbnail', 'a.png')).status).toBe(422);
});
