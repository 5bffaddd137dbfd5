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
