import { router } from 'expo-router';

/** Held here and not in the route, where a browser would keep it in its history. */
let lastOpened: { id: string; query?: string } | undefined;

/** The router decodes a parameter more than once, so a percent sign travels under another name. */
export const toParameter = (id: string): string => id.replaceAll('~', '~0').replaceAll('%', '~1');
export const fromParameter = (parameter: string): string =>
  parameter.replaceAll('~1', '%').replaceAll('~0', '~');

export function openShot(id: string, query?: string): void {
  lastOpened = { id, query };
  router.push({ pathname: '/shot/[id]', params: { id: toParameter(id) } });
}

/** The search that a screenshot was opened from. */
export function queryFor(id: string): string | undefined {
  return lastOpened?.id === id ? lastOpened.query : undefined;
}
