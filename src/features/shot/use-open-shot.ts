import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ShotDetail } from '@/core/api';
import type { Span } from '@/core/api/model';
import { fromParameter } from '@/core/rules/routes';
import { SHOT_TOPICS, useData } from '@/features/shared/data/use-data';
import { queryFor } from '@/features/shared/tiles/open-shot';

export interface OpenShot {
  shot: ShotDetail;
  /** Where the search that led here matches the text. */
  matches: Span[];
}

/** The screenshot that the route names. Null when it is gone. */
export function useOpenShot(): UseQueryResult<OpenShot | null> {
  const id = fromParameter(useLocalSearchParams<{ id: string }>().id);
  const query = queryFor(id);
  return useData(['shot', id, query], SHOT_TOPICS, async ({ library, search }) => {
    const shot = await library.get(id);
    return shot && { shot, matches: query ? await search.highlights(id, query) : [] };
  });
}
