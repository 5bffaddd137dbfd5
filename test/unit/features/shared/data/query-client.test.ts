import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, followChanges } from '@/features/shared/data/query-client';

afterEach(() => jest.useRealTimers());

test('during indexing a heavy query rests between its runs, and still sees the last picture', async () => {
  jest.useFakeTimers();
  const listeners = [];
  const client = createQueryClient();
  followChanges({ onChange: (listener) => listeners.push(listener) }, client);
  let pictures = 0;
  const search = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2000, pictures)));
  const screen = new QueryObserver(client, {
    queryKey: ['duplicates'],
    queryFn: search,
    meta: { topics: ['indexed'], heavy: true },
  });
  screen.subscribe(() => {});

  while (pictures < 600) {
    pictures++;
    for (const listener of listeners) listener(['indexed']);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(screen.getCurrentResult().data).toBeGreaterThan(300);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(screen.getCurrentResult().data).toBe(600);
  expect(search.mock.calls.length).toBeLessThan(7);
});
