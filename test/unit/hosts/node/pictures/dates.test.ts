import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { openRealFolders } from '@test/support/real-folders';

const LOCAL = new Date(2024, 4, 6, 7, 8, 9).getTime();
const IN_PARIS = Date.parse('2024-05-06T07:08:09+02:00');
const ORIGINAL = { DateTimeOriginal: '2024:05:06 07:08:09' };

const blank = () => sharp({ create: { width: 16, height: 16, channels: 3, background: 'white' } });
const withExif = (format, exif) => blank().withExif(exif).toFormat(format).toBuffer();
const withXmp = (format, description) =>
  blank()
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${description}</x:xmpmeta>`)
    .toFormat(format)
    .toBuffer();

async function withPngText(text) {
  const [png, body] = [await blank().png().toBuffer(), Buffer.from(`tEXtCreation Time\0${text}`)];
  const number = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const afterHeader = 33;
  return Buffer.concat([
    png.subarray(0, afterHeader),
    number(body.length - 4),
    body,
    number(crc32(body)),
    png.subarray(afterHeader),
  ]);
}

async function timesOf(name, bytes) {
  const { photos } = openRealFolders({ [`shots/${name}`]: await bytes });
  const assets = await photos.list([]);
  return { listed: assets[0].createdAt, taken: (await photos.captureTimesOf(assets))[0] };
}

test.each([
  ...['jpeg', 'png', 'webp', 'avif'].map((format) => [
    `EXIF.${format}`,
    LOCAL,
    () => withExif(format, { IFD2: ORIGINAL }),
  ]),
  ['EXIF.tiff', LOCAL, () => readFileSync('test/fixtures/pictures/dated.tiff')],
  ['EXIF with an offset.heic', IN_PARIS, () => readFileSync('test/fixtures/pictures/turned.heic')],
  ['EXIF, and IMG-20250101-WA0001.jpg', LOCAL, () => withExif('jpeg', { IFD2: ORIGINAL })],
  [
    'only a time of saving.jpg',
    LOCAL,
    () => withExif('jpeg', { IFD0: { DateTime: '2024:05:06 07:08:09' } }),
  ],
  [
    'saved after 2024-05-06 07.08.09.jpg',
    LOCAL,
    () => withExif('jpeg', { IFD0: { DateTime: '2025:01:01 00:00:00' } }),
  ],
  [
    'XMP element.png',
    LOCAL,
    () => withXmp('png', '<photoshop:DateCreated>2024-05-06T07:08:09</photoshop:DateCreated>'),
  ],
  [
    'XMP attribute.jpg',
    IN_PARIS,
    () => withXmp('jpeg', '<a xmp:CreateDate="2024-05-06T07:08:09+02:00"/>'),
  ],
  ['text as in EXIF.png', LOCAL, () => withPngText('2024:05:06 07:08:09')],
  ['text as in e-mails.png', IN_PARIS, () => withPngText('Mon, 06 May 2024 07:08:09 +0200')],
])('a copy with %s keeps its capture time', async (name, expected, make) => {
  expect((await timesOf(name, make())).taken).toBe(expected);
});

test.each([
  [
    'a clock that was never set',
    () => withExif('jpeg', { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } }),
  ],
  ['a time that is none', () => withPngText('yesterday')],
  ['a damaged header', () => 'Exif and no more'],
])('%s leaves the time of the listing', async (_, make) => {
  const { listed, taken } = await timesOf('a.jpg', make());
  expect(taken).toBe(listed);
});
