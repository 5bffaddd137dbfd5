import { sql } from 'kysely';
import type { Cleanup, Shot } from '@/core/api';
import { listOf } from '@/core/store/bulk';
import { VISIBLE } from '@/core/store/states';
import { picturesOf, deleteFromPhotos } from '../library/photos';
import { setField } from '../library/set-field';
import type { Core } from '../shared/core';
import { findDuplicates } from './duplicates';
import { archiveCopies } from './keep-copy';
import { findStale } from './stale';

export function createCleanup(core: Core): Cleanup {
  async function dismissals(): Promise<(shot: Shot) => boolean> {
    const rows = await core.db
      .selectFrom('screenshots')
      .select('id')
      .where('cleanup', '=', 'dismissed')
      .execute();
    const ids = new Set(rows.map(({ id }) => id));
    return ({ id }) => ids.has(id);
  }

  return {
    async duplicates(onProgress) {
      const [groups, isDismissed] = [await findDuplicates(core, onProgress), await dismissals()];
      // A further copy makes a dismissed group a new suggestion.
      return groups.filter(({ best, others }) => ![best, ...others].every(isDismissed));
    },
    async stale() {
      const [stale, isDismissed] = [await findStale(core), await dismissals()];
      return stale.filter(({ shot }) => !isDismissed(shot));
    },
    dismiss: async (ids) =>
      (await setField(core, sql`${VISIBLE} and s.id in ${listOf(ids)}`, 'cleanup', 'dismissed'))
        .undo,
    archiveCopies: (groups) => archiveCopies(core, groups),
    async deleteCopies(group) {
      // The suggestion may be older than the kept copy's deletion elsewhere.
      await picturesOf(core.db, [group.keep]);
      return deleteFromPhotos(core, group.others, () => archiveCopies(core, [group]));
    },
  };
}
