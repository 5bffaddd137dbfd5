import { router } from 'expo-router';
import { toParameter } from '@/core/rules/routes';

/** Held here and not in the route, where a browser would keep it in its history. */
let lastOpened: { id: string; query?: string } | undefined;

export function openShot(id: string, query?: string): void {
  lastOpened = { id, query };
  router.push({ pathname: '/shot/[id]', params: { id: toParameter(id) } });
}

/** The search that a screenshot was opened from. */
export function queryFor(id: string): string | undefined {
  return lastOpened?.id === id ? lastOpened.query : undefined;
}
