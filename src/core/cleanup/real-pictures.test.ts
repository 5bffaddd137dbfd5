import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { openWorld } from '../../../test/support/world';
import { createFileReader } from '../../../tools/recognizer/file-reader';
import { banner, drawScreen, lines, table } from '../../../tools/samples/screen';

const directory = mkdtempSync(join(tmpdir(), 'clean-up-'));
const reader = createFileReader();
afterAll(() => reader.close().then(() => rmSync(directory, { recursive: true })));

const drawPass = ({ name = 'Anna Miller', seat = '12A', fare = '$42.50' } = {}) =>
  drawScreen({
    blocks: [
      banner('Boarding pass', 'London to Dublin', 'March 14, 2027'),
      table(['Passenger', name], ['Seat', seat], ['Fare', fare]),
      lines('The gate closes 20 minutes before departure.'),
    ],
  });

const asJpeg = (picture, width) => sharp(picture).resize(width).jpeg({ quality: 80 }).toBuffer();

test('a pass is grouped with its JPEG copies, and with no pass that differs in one field', async () => {
  const [anna, anne] = [await drawPass(), await drawPass({ name: 'Anne Miller' })];
  const pictures = {
    'anna.png': anna,
    'seat.png': await drawPass({ seat: '12C' }),
    'refund.png': await drawPass({ fare: '-$42.50' }),
    'anne.jpg': await asJpeg(anne, 780),
    'sent.jpg': await asJpeg(anna, 780),
    'converted.jpg': await asJpeg(anna),
  };
  const world = await openWorld();
  for (const [name, bytes] of Object.entries(pictures)) {
    writeFileSync(join(directory, name), bytes);
    const recognition = await reader.read(join(directory, name), 'en-US');
    world.ports.put(name, async () => recognition, { name });
  }
  await world.sync();

  const groups = await world.app.cleanup.duplicates();
  expect(groups.map(({ best, others }) => [best, ...others].map(({ name }) => name))).toEqual([
    ['anna.png', 'converted.jpg', 'sent.jpg'],
  ]);
});
