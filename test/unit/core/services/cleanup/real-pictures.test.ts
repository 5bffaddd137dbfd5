import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import sharp from 'sharp';
import { MAX_PIXELS } from '@/core/api/limits';
import { renderHere } from '@/hosts/node/pictures/renderings';
import { openWorld } from '@test/support/world';
import { createFileReader } from '@tools/reader/from-source';
import { banner, drawScreen, lines, table } from '@tools/samples/screen';

const directory = mkdtempSync(join(tmpdir(), 'clean-up-'));
const reader = createFileReader();
afterAll(() => reader.close().then(() => rmSync(directory, { recursive: true })));

const drawPass = ({ name = 'Anna Miller', seat = '13A', fare = '$42.50' } = {}) =>
  drawScreen({
    blocks: [
      banner('Boarding pass', 'London to Dublin', 'March 14, 2027'),
      table(['Passenger', name], ['Seat', seat], ['Fare', fare]),
      lines('The gate closes 20 minutes before departure.'),
    ],
  });

const bySharp = (picture, width, kernel) =>
  sharp(picture).resize({ width, kernel }).jpeg({ quality: 70 }).toBuffer();

async function byCanvas(picture, scale) {
  const image = await loadImage(picture);
  const canvas = createCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.encode('jpeg', 70);
}

function withGreyDot(picture, left) {
  const input = { create: { width: 4, height: 4, channels: 3, background: '#c4c4c4' } };
  return sharp(picture)
    .composite([{ input, left, top: 1500 }])
    .toBuffer();
}

async function read(pictures) {
  const readings = new Map();
  for (const [name, bytes] of Object.entries(pictures)) {
    writeFileSync(join(directory, name), bytes);
    readings.set(name, await reader.read(join(directory, name), 'en-US'));
  }
  return readings;
}

async function groupsOf(readings, affordablePixels = MAX_PIXELS) {
  const world = await openWorld();
  const greyPixels = async ({ id }, view) => renderHere(join(directory, id), view);
  Object.assign(world.ports.photos, { greyPixels, affordablePixels });
  for (const [name, reading] of readings) world.ports.put(name, async () => reading, { name });
  await world.sync();
  const groups = await world.app.cleanup.duplicates();
  return groups.map(({ best, others }) => [best, ...others].map(({ name }) => name));
}

let passes;
beforeAll(async () => {
  const anna = await drawPass();
  // Each JPEG has its own size, so that only pixels can keep it from the others.
  passes = await read({
    'anna.png': anna,
    'marked.png': await withGreyDot(anna, 500),
    'refund.png': await drawPass({ fare: '-$42.50' }),
    'seat.jpg': await byCanvas(await drawPass({ seat: '18A' }), 0.7),
    'comma.jpg': await bySharp(await drawPass({ fare: '$42,50' }), 860),
    'anne.jpg': await bySharp(await drawPass({ name: 'Anne Miller' }), 520, 'mitchell'),
    'dotted.jpg': await bySharp(await withGreyDot(anna, 300), 900),
    'soft.jpg': await bySharp(anna, 600, 'mitchell'),
    'sent.jpg': await byCanvas(anna, 0.8),
    'converted.jpg': await bySharp(anna),
  });
});

test.each([
  ['a computer', MAX_PIXELS],
  ['a phone', 50_000],
])('with the pixels that %s affords, a pass is grouped with its copies only', async (_, pixels) => {
  expect(await groupsOf(passes, pixels)).toEqual([
    ['anna.png', 'converted.jpg', 'sent.jpg', 'soft.jpg'],
  ]);
});

test('a post that was captured twice as JPEG is a copy, though its age has changed', async () => {
  const post = async (age) =>
    bySharp(
      await drawScreen({
        blocks: [lines(`Posted ${age} min ago`, 'The library stays open late.')],
      }),
    );
  const readings = await read({ 'first.jpg': await post(9), 'second.jpg': await post(12) });
  expect(await groupsOf(readings)).toEqual([['second.jpg', 'first.jpg']]);
});
