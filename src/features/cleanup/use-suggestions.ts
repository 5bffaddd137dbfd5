import { useState } from 'react';
import type { DuplicateGroup, StaleShot } from '@/core/api';
import { useData, useIndexStatus } from '@/features/shared/data/use-data';
import type { Progress } from '@/ui/progress-bar';

export type Suggestion = { key: string } & (
  ({ kind: 'duplicates' } & DuplicateGroup) | ({ kind: 'stale' } & StaleShot)
);

export interface Suggestions {
  /** Undefined while it is not known whether there are any. */
  items: Suggestion[] | undefined;
  error: Error | null;
  refetch(): unknown;
  progress: Progress;
  /** Takes suggestions that were dealt with off the list at once: the next search takes a while. */
  settle(suggestions: readonly Suggestion[]): void;
}

/** Searches again now and then while screenshots are being read, and at once when the last one is. */
export function useSuggestions(): Suggestions {
  const status = useIndexStatus();
  const allRead = !status.data?.pending;
  const [progress, setProgress] = useState<Progress>({ done: 0, total: 0 });
  const { data, dataUpdatedAt, isPlaceholderData, error, refetch } = useData(
    ['cleanup', allRead],
    ['screenshots', 'indexed'],
    async ({ cleanup }): Promise<Suggestion[]> => {
      const groups = await cleanup.duplicates((done, total) => setProgress({ done, total }));
      const stale = await cleanup.stale();
      return [
        ...groups.map(
          (group) => ({ kind: 'duplicates', key: `copies ${group.best.id}`, ...group }) as const,
        ),
        ...stale.map((one) => ({ kind: 'stale', key: `stale ${one.shot.id}`, ...one }) as const),
      ];
    },
    { heavy: true, keepPrevious: true, enabled: !status.isPending },
  );

  const [settled, setSettled] = useState({ answer: 0, keys: new Set<string>() });
  const open = data?.filter(
    ({ key }) => settled.answer !== dataUpdatedAt || !settled.keys.has(key),
  );
  // That nothing was found in a part of the library says nothing about the whole.
  const unknown = allRead && isPlaceholderData && open?.length === 0;
  return {
    items: unknown ? undefined : open,
    error,
    refetch,
    progress,
    settle: (suggestions) =>
      setSettled((before) => ({
        answer: dataUpdatedAt,
        keys: new Set([
          ...(before.answer === dataUpdatedAt ? before.keys : []),
          ...suggestions.map(({ key }) => key),
        ]),
      })),
  };
}
