import type { Cleanup } from '../api';
import type { Core } from '../core';
import { findDuplicates } from './duplicates';
import { findStale } from './stale';

export function createCleanup(core: Core): Cleanup {
  return {
    duplicates: (onProgress) => findDuplicates(core, onProgress),
    stale: () => findStale(core),
  };
}
