import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ShotDetail } from '@/core/api';
import type { Span } from '@/core/model';
import { SHOT_TOPICS, useData } from '../shell/use-data';

export interface OpenShot {
  shot: ShotDetail;
  /** The search that led here, and where it matches the text. */
  query: string | undefined;
  matches: Span[];
}

/** The screenshot that the route names. Null when it is gone. */
export function useOpenShot(): UseQueryResult<OpenShot | null> {
  const { id, q: query } = useLocalSearchParams<{ id: string; q?: string }>();
  return useData(['shot', id, query], SHOT_TOPICS, async ({ library, search }) => {
    const shot = await library.get(id);
    return shot && { shot, query, matches: query ? await search.highlights(id, query) : [] };
  });
}
