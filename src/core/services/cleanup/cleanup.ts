import type { Cleanup } from '@/core/api';
import type { PhotoLibrary } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { dismissedIds } from '@/core/store/choices/fields';
import { picturesOf } from '@/core/store/screenshots/fingerprints';
import { choose } from '../library/choose';
import { deleteFromPhotos, type DeletionDeps } from '../library/photos';
import { findDuplicates } from './duplicates';
import { archiveCopies } from './keep-copy';
import { findStale } from './stale';
import { rememberVerdicts } from './verdicts';

interface CleanupDeps extends DeletionDeps {
  photos: Pick<PhotoLibrary, 'deleteAssets' | 'greyPixels' | 'affordablePixels'>;
  breathe: Breathe;
}

export function createCleanup(deps: CleanupDeps): Cleanup {
  const { store, photos, clock, breathe } = deps;
  const { db } = store;
  const haveSamePixels = rememberVerdicts(photos);

  return {
    async duplicates(onProgress) {
      const groups = await findDuplicates({ db, breathe, haveSamePixels }, onProgress);
      const dismissed = await dismissedIds(db);
      // A further copy makes a dismissed group a new suggestion.
      return groups.filter(
        ({ best, others }) => ![best, ...others].every(({ id }) => dismissed.has(id)),
      );
    },
    async stale() {
      const stale = await findStale(db, clock.now(), breathe);
      const dismissed = await dismissedIds(db);
      return stale.filter(({ shot }) => !dismissed.has(shot.id));
    },
    dismiss: async (ids) =>
      (await choose(deps, { ids }, { field: 'cleanup', value: 'dismissed' })).undo,
    archiveCopies: (groups) => archiveCopies(deps, groups),
    async deleteCopies(group) {
      // The suggestion may be older than the kept copy's deletion elsewhere.
      await picturesOf(db, [group.keep]);
      return deleteFromPhotos(deps, group.others, () => archiveCopies(deps, [group]));
    },
  };
}
