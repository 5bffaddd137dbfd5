import { Fault } from '@/core/api/faults';
import type { Versions } from '@/core/store/states';
import type { Background } from '../shared/background';

/**
 * The screenshots on which the app's own code has failed. The picture is not to blame, so nothing is
 * stored against it: it goes on waiting, and the others are read past it. It gets another try when it
 * changes, when the user asks, and at the next launch, which may be that of a mended version.
 */
export interface Postponed {
  versions: Versions;
  /** Reports the error. A `Fault` would stop every other screenshot too, and is thrown on. */
  add(screenshots: readonly { key: number; stamp: string }[], error: unknown): void;
  /** These, or else all. */
  tryAgain(keys?: readonly number[]): void;
}

export function createPostponed({ report }: Pick<Background, 'report'>): Postponed {
  const versions = new Map<number, string>();
  return {
    versions,
    add(screenshots, error) {
      if (error instanceof Fault) throw error;
      report(error);
      for (const { key, stamp } of screenshots) versions.set(key, stamp);
    },
    tryAgain(keys = [...versions.keys()]) {
      for (const key of keys) versions.delete(key);
    },
  };
}
