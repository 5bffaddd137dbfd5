import type { NotificationTarget } from '@/core/api/ports';

/** The router decodes a parameter more than once, so a percent sign travels under another name. */
export const toParameter = (id: string): string => id.replaceAll('~', '~0').replaceAll('%', '~1');
export const fromParameter = (parameter: string): string =>
  parameter.replaceAll('~1', '%').replaceAll('~0', '~');

/** The screen that a notification leads to. */
export function routeOf(target: NotificationTarget): string {
  if (target.kind === 'review') return '/review';
  return `/shot/${encodeURIComponent(toParameter(target.screenshotId))}`;
}
