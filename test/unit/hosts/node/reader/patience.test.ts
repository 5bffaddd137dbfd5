import { withPatience } from '@/hosts/node/reader/patience';

jest.useFakeTimers();

test.each([
  ['a screenshot', { width: 1179, height: 2556 }, 0],
  ['24 megapixels', { width: 6000, height: 4000 }, 35_000],
])('a silent reading of %s is vouched for only so long', (_, size, milliseconds) => {
  const began = performance.now();
  let last = began;
  void withPatience(
    size,
    () => (last = performance.now()),
    () => new Promise(() => {}),
  );
  jest.advanceTimersByTime(600_000);
  expect(last - began).toBe(milliseconds);
});
