import { z } from 'zod';
import { faultCodeOf } from '@/core/api/faults';
import type { Preferences } from '@/core/api/ports';
import { originOnPhone } from '@/core/rules/identity/fingerprint';
import { NO_CHOICES } from '@/core/rules/identity/merge-choices';
import { removedPictures } from '@/core/store/choices/removal';
import { putUnclaimed } from '@/core/store/choices/unclaimed';
import type { Store } from '@/core/store/store';
import { loadValue } from '../shared/stored-value';

/** Carries "Remove from index" across "Delete all", beside the settings, and as hashes only. */
export interface Removals {
  /** Before the database is deleted. */
  setAside(): Promise<void>;
  /** Before the library is listed again. */
  putBack(): Promise<void>;
}

const hash = z.string().nullable();
/** A removal is its picture's hash, origin and digest, and when it was chosen. */
const schema = z.array(z.tuple([hash, hash, hash, z.number()])).catch([]);
const NAMELESS = { assetId: '', name: '', createdAt: 0, modifiedAt: 0, width: 0, height: 0 };

export async function loadRemovals(store: Store, preferences: Preferences): Promise<Removals> {
  const stored = await loadValue(preferences, 'removals', schema);
  return {
    async setAside() {
      const removed = await removedPictures(store.db).catch((error: unknown) => {
        // A damaged database must still be deletable.
        if (faultCodeOf(error) === 'database_damaged') return [];
        throw error;
      });
      await stored.change((earlier) =>
        earlier.concat(
          removed.map((one) => [
            one.hash,
            one.origin ?? originOnPhone(one.assetId, one.createdAt),
            one.digest,
            one.at ?? 0,
          ]),
        ),
      );
    },
    async putBack() {
      if (stored.get().length === 0) return;
      const removals = stored.get().map(([content, origin, digest, at]) => ({
        fingerprint: { ...NAMELESS, hash: content, origin, digest, sketch: null },
        choices: { ...NO_CHOICES, removed: true, dates: { removed: at } },
        expiresAt: null,
      }));
      await store.write([], (tx) => putUnclaimed(tx, removals));
      await stored.change(() => []);
    },
  };
}
