import { QueryClient, type Query } from '@tanstack/react-query';
import type { App, Topic } from '@/core/api';
import type { Unsubscribe } from '@/core/ports';

/** The indexer's changes reach the screen at most this often. */
const GATHER_MS = 400;
const STREAMED: readonly Topic[] = ['indexed', 'status'];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Answers come from the device and stay right until the core says otherwise. None is kept
    // past its screen, so that deleted text does not linger in memory.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** Asks again whatever the core's changes outdate. */
export function followChanges(app: App, client: QueryClient): Unsubscribe {
  const gathered = new Set<Topic>();
  let gathering = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refresh(topics: readonly Topic[]): Promise<void> {
    const predicate = (query: Query): boolean =>
      (query.meta?.topics as readonly Topic[]).some((topic) => topics.includes(topic));
    // An answer under way may predate the change.
    await client.cancelQueries({ predicate });
    await client.invalidateQueries({ predicate });
  }

  async function drain(): Promise<void> {
    const topics = [...gathered];
    gathered.clear();
    gathering = topics.length > 0;
    if (!gathering) return;
    await refresh(topics);
    timer = setTimeout(() => void drain(), GATHER_MS);
  }

  const unsubscribe = app.onChange((topics) => {
    if (!topics.every((topic) => STREAMED.includes(topic))) return void refresh(topics);
    for (const topic of topics) gathered.add(topic);
    if (!gathering) void drain();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
