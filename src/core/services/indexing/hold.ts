import { z } from 'zod';
import type { Preferences } from '@/core/api/ports';
import { loadValue, type StoredValue } from '../shared/stored-value';

/** What keeps a library from being read, across launches: the user's pause, or the stop after "Delete all". */
export type Hold = 'paused' | 'stopped' | null;

export function loadHold(preferences: Preferences): Promise<StoredValue<Hold>> {
  return loadValue(preferences, 'indexing', z.enum(['paused', 'stopped']).nullable().catch(null));
}
