import {
  CancelledError,
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import pLimit from 'p-limit';
import { useMemo, useState } from 'react';
import type { App, Cursor, IndexStatus, Slice, SliceRequest, Topic } from '@/core/api';
import { useApp } from './app-context';
import type { QueryTraits } from './query-client';

/** Whatever can change a list of screenshots. */
export const SHOT_TOPICS: readonly Topic[] = ['screenshots', 'indexed', 'reminders', 'entitlement'];

interface DataOptions extends Partial<Pick<QueryTraits, 'heavy'>> {
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** Reads from the core, and again after a change to one of the topics. A covered screen waits. */
export function useData<Value>(
  queryKey: readonly unknown[],
  topics: readonly Topic[],
  read: (app: App) => Promise<Value>,
  { keepPrevious = false, heavy = false, enabled = true }: DataOptions = {},
): UseQueryResult<Value> {
  const app = useApp();
  const [inTurn] = useState(() => pLimit(1));
  // The core finishes a reading that was cancelled, so quick changes would pile heavy ones up.
  const readInTurn = (cancelled: AbortSignal): Promise<Value> =>
    inTurn(() => (cancelled.aborted ? Promise.reject(new CancelledError()) : read(app)));
  return useQuery({
    queryKey,
    queryFn: (context) => (heavy ? readInTurn(context.signal) : read(app)),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { topics, heavy } satisfies QueryTraits,
    enabled: useIsFocused() && enabled,
  });
}

export function useIndexStatus(): UseQueryResult<IndexStatus> {
  return useData(['status'], ['status', 'settings', ...SHOT_TOPICS], (app) =>
    app.indexing.status(),
  );
}

export interface Slices<Item> {
  /** Names the question that the list answers. */
  subject: string;
  topics: readonly Topic[];
  /** Undefined until the first slice arrives. */
  items: Item[] | undefined;
  /** The items still answer the previous key. */
  outdated: boolean;
  /** The items are all that there is. */
  complete: boolean;
  error: Error | null;
  refetch(): unknown;
  /** Absent at the list's end, and while its screen is covered. */
  loadMore?(): void;
  /** Every item, apart from the list on screen. */
  loadAll(): Promise<Item[]>;
}

interface SliceOptions {
  topics?: readonly Topic[];
  limit?: number;
}

/** A list that grows as it is scrolled. It keeps its items while a new key is being answered. */
export function useSlices<Item>(
  queryKey: readonly unknown[],
  read: (app: App, slice: SliceRequest) => Promise<Slice<Item>>,
  { topics = SHOT_TOPICS, limit = 120 }: SliceOptions = {},
): Slices<Item> {
  const app = useApp();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(app, { cursor: pageParam, limit }),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (slice) => slice.next,
    placeholderData: keepPreviousData,
    meta: { topics, heavy: false } satisfies QueryTraits,
    enabled: useIsFocused(),
  });
  const items = useMemo(() => query.data?.pages.flatMap((slice) => slice.items), [query.data]);
  async function loadMore(): Promise<void> {
    // A refresh under way is joined, not cancelled, and brings no new slice: so ask again.
    const before = query.data?.pages.length;
    const after = await query.fetchNextPage({ cancelRefetch: false });
    if (after.hasNextPage && after.isEnabled && after.data?.pages.length === before)
      await query.fetchNextPage({ cancelRefetch: false });
  }
  return {
    subject: hashKey(queryKey),
    topics,
    items,
    outdated: query.isPlaceholderData,
    complete: query.data?.pages.at(-1)?.next === null,
    error: query.error,
    refetch: query.refetch,
    async loadAll() {
      const all: Item[] = [];
      let cursor: Cursor | undefined;
      do {
        const slice = await read(app, { cursor, limit: 500 });
        all.push(...slice.items);
        cursor = slice.next ?? undefined;
      } while (cursor);
      return all;
    },
    // A new slice would mark the others as fresh, and a covered list may be waiting to refresh them.
    loadMore: query.hasNextPage && query.isEnabled ? loadMore : undefined,
  };
}
