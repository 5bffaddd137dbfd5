import type { Library } from '@/core/api';
import { saveDraft } from '@/core/store/choices/notes';
import { bringRowsBack, countHoldings } from '@/core/store/choices/removal';
import { picturesOf } from '@/core/store/screenshots/fingerprints';
import { countShelf, listShelf } from '@/core/store/screenshots/shelves';
import { loadShotDetail } from '@/core/store/screenshots/shot-detail';
import type { PremiumGate } from '../premium/entitlement';
import type { FollowUps } from '../shared/follow-ups';
import { choose } from './choose';
import { setNote } from './notes';
import { deleteFromPhotos, type DeletionDeps } from './photos';
import { remove } from './remove';

interface LibraryDeps extends DeletionDeps {
  gate: PremiumGate;
  followUps: Pick<FollowUps, 'startReading'>;
}

export function createLibrary(deps: LibraryDeps): Library {
  const { store, clock, gate, followUps } = deps;
  const { db } = store;

  return {
    list: (shelf, filter, slice) => listShelf(db, shelf, filter, slice),
    count: (shelf, filter) => countShelf(db, shelf, filter),
    async get(id) {
      const shot = await loadShotDetail(db, id);
      return shot?.summary && !gate.isPremium() ? { ...shot, summary: 'locked' } : shot;
    },
    setReviewState: async (ids, value) =>
      (await choose(deps, { ids }, { field: 'reviewState', value })).undo,
    keepAllBefore: (time) =>
      choose(deps, { inInboxBefore: time }, { field: 'reviewState', value: 'kept' }),
    setCategory: async (ids, value) =>
      (await choose(deps, { ids }, { field: 'category', value })).undo,
    setNote: (id, note) => setNote(deps, id, note),
    draftNote: (id, text) => saveDraft(db, id, text),
    holdings: (ids) => countHoldings(db, ids),
    remove: (ids, onProgress) => remove(deps, ids, onProgress),
    async bringBack(ids) {
      await store.write(['screenshots'], (tx) => bringRowsBack(tx, ids, clock.now()));
      followUps.startReading();
    },
    picturesOf: (ids) => picturesOf(db, ids),
    deleteFromPhotos: (ids) => deleteFromPhotos(deps, ids),
  };
}
