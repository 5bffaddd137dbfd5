import { readPicture } from '@/hosts/node/reader/engine/engine';

afterEach(() => jest.restoreAllMocks());

/** Counts the reports on a picture of dots, in which no line is ever read. */
async function reportsWith(millisecondsAStep) {
  let [now, reports] = [0, 0];
  jest.spyOn(performance, 'now').mockImplementation(() => (now += millisecondsAStep));
  const size = { width: 101, height: 100 };
  const data = new Uint8Array(4 * size.width * size.height).fill(255);
  for (let at = 0; at < data.length; at += 4 * 37) data.fill(0, at, at + 3);
  const models = { barcodes: async () => async () => [] };
  await readPicture(
    { ...size, pixelsOf: () => ({ ...size, data }) },
    models,
    'en-US',
    () => reports++,
  );
  return reports;
}

test('a slow search for lines reports as it goes, and a quick one does not flood', async () => {
  expect(await reportsWith(1000)).toBeGreaterThan(100);
  expect(await reportsWith(0)).toBe(1);
});
