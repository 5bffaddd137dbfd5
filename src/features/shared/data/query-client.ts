import { QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import type { App, Topic } from '@/core/api';
import type { Unsubscribe } from '@/core/api/ports';

/** What every query says about itself. */
export type QueryTraits = {
  topics: readonly Topic[];
  /** It reads the whole library, which takes seconds in a large one. */
  heavy: boolean;
};

/** The indexer sends these for each picture, so they are gathered. */
const STREAMED: readonly Topic[] = ['indexed', 'status'];

/** How long a query rests after a refresh that took this long, before the stream brings the next. */
const REST_MS = {
  light: (): number => 400,
  heavy: (tookMs: number): number => Math.max(3000, 10 * tookMs),
};

const traitsOf = (query: Query): QueryTraits => query.meta as QueryTraits;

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

/** Waits for the answers that are under way, and asks for no new one. */
function awaitAnswers(client: QueryClient, filters: QueryFilters): Promise<void> {
  return client.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
}

/** Resolves when the screens have caught up with the changes so far. Heavy queries may still run. */
export function screensRefreshed(client: QueryClient): Promise<void> {
  return awaitAnswers(client, { predicate: (query) => !traitsOf(query).heavy });
}

function follow(app: App, client: QueryClient, weight: keyof typeof REST_MS): Unsubscribe {
  const gathered = new Set<Topic>();
  let gathering = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const touchedBy = (topics: readonly Topic[]): QueryFilters => ({
    predicate: (query) =>
      traitsOf(query).heavy === (weight === 'heavy') &&
      traitsOf(query).topics.some((topic) => topics.includes(topic)),
  });

  function refresh(filters: QueryFilters): Promise<void> {
    // An answer under way may predate the change.
    void client.cancelQueries(filters);
    return client.invalidateQueries(filters);
  }

  async function drain(): Promise<void> {
    const filters = touchedBy([...gathered]);
    gathering = gathered.size > 0;
    gathered.clear();
    if (!gathering) return;
    // An answer that took seconds is worth showing, even if it lacks the last few pictures.
    if (weight === 'heavy') await awaitAnswers(client, filters);
    const began = performance.now();
    await refresh(filters);
    timer = setTimeout(() => void drain(), REST_MS[weight](performance.now() - began));
  }

  const unsubscribe = app.onChange((topics) => {
    if (!topics.every((topic) => STREAMED.includes(topic))) return void refresh(touchedBy(topics));
    for (const topic of topics) gathered.add(topic);
    if (!gathering) void drain();
  });
  return () => {
    unsubscribe();
    gathered.clear();
    clearTimeout(timer);
  };
}

/** Asks again whatever the core's changes outdate. */
export function followChanges(app: App, client: QueryClient): Unsubscribe {
  const subscriptions = [follow(app, client, 'light'), follow(app, client, 'heavy')];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
