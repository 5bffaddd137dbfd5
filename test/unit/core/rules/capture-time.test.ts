import { captureTime } from '@/core/rules/capture-time';

const COPIED = new Date(2027, 5, 1).getTime();
const TAKEN = new Date(2026, 2, 4, 15, 6, 7).getTime();

test.each([
  'Screenshot_20260304-150607.png',
  'Screenshot_2026-03-04-15-06-07-123_com.example.jpg',
  'Screenshot 2026-03-04 at 3.06.07\u202fPM.png',
  'Screenshot 2026-03-04 150607.png',
  'Bildschirmfoto 2026-03-04 um 15.06.07.png',
  '스크린샷 2026-03-04 오후 3.06.07.png',
])('a copy of "%s" keeps its capture time', (name) => {
  expect(captureTime(name, [COPIED, COPIED])).toBe(TAKEN);
});

test.each(['IMG_0042.png', 'order-20269999-123456.png'])(
  '"%s" has the earliest real time of its file',
  (name) => {
    expect(captureTime(name, [0, null, COPIED, TAKEN])).toBe(TAKEN);
  },
);

const HOUR = 3_600_000;

test.each([0.1, 5, 24, 35])('a copy made %d hours later has the time in its name', (hours) => {
  expect(captureTime('Screenshot_20260304-150607.png', [TAKEN + hours * HOUR])).toBe(TAKEN);
});

test('a name from further east does not date a picture after its own file', () => {
  expect(captureTime('Screenshot_20260304-150607.png', [TAKEN - 9 * HOUR])).toBe(TAKEN - 9 * HOUR);
});

describe.each(['IMG-20260304-WA0007.jpg', 'Scan 2026-03-04.png'])('the day in "%s"', (name) => {
  test('dates a later copy at noon', () => {
    expect(captureTime(name, [COPIED])).toBe(new Date(2026, 2, 4, 12).getTime());
  });

  test.each([TAKEN, TAKEN - 200 * HOUR])('gives way to a file of that day or before', (filed) => {
    expect(captureTime(name, [filed])).toBe(filed);
  });
});

test.each(['order 120260304.png', '3fa20260304c1.png', '2026-0304.png'])(
  '"%s" names no day',
  (name) => {
    expect(captureTime(name, [COPIED])).toBe(COPIED);
  },
);
