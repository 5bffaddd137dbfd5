import { sql } from 'kysely';
import { z } from 'zod';
import { faultCodeOf } from '@/core/api/faults';
import type { Fingerprint } from '@/core/api/model';
import { originOnPhone } from '@/core/rules/identity/fingerprint';
import { NO_CHOICES } from '@/core/rules/identity/merge-choices';
import { rowsOf } from '@/core/store/bulk';
import { FINGERPRINT_COLUMNS } from '@/core/store/fingerprints';
import { REMOVED } from '@/core/store/states';
import { putUnclaimed } from '@/core/store/unclaimed';
import type { Core } from '../shared/core';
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

export async function loadRemovals(core: Core): Promise<Removals> {
  const stored = await loadValue(core.ports.preferences, 'removals', schema);
  return {
    async setAside() {
      const removed = await rowsOf<Fingerprint & { at: number | null }>(
        core.db,
        sql`
          select ${FINGERPRINT_COLUMNS},
            (select at from choice_dates where key = s.key and subject = 'removed') as at
          from screenshots as s cross join fingerprints using (key) where ${REMOVED}
          union all
          select ${FINGERPRINT_COLUMNS}, choices ->> '$.dates.removed'
          from unclaimed where choices ->> 'removed'`,
      ).catch((error: unknown) => {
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
      await core.write([], (tx) => putUnclaimed(tx, removals));
      await stored.change(() => []);
    },
  };
}
