import type { UseQueryResult } from '@tanstack/react-query';
import type { Collection, Topic } from '@/core/api';
import type { I18n } from '@/i18n';
import { SHOT_TOPICS, useData } from './use-data';

export const COLLECTION_TOPICS: readonly Topic[] = [...SHOT_TOPICS, 'collections', 'day'];

export function useCollections(): UseQueryResult<Collection[]> {
  return useData(['collections'], COLLECTION_TOPICS, (app) => app.collections.list());
}

export function nameOf(collection: Collection, { t }: I18n): string {
  return collection.kind === 'smart' ? t(`collections.${collection.id}`) : collection.name;
}
