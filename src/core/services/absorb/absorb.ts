import type { OnProgress, OpenApp, OtherLibrary } from '@/core/api';
import { faultCodeOf } from '@/core/api/faults';
import type { PhotoLibrary, Preferences } from '@/core/api/ports';
import { NotKept } from '@/core/store/absorb/not-kept';
import { requireSound } from '@/core/store/absorb/other-library';
import { openDatabase } from '@/core/store/database';
import type { Db } from '@/core/store/schema';
import { countAllShots } from '@/core/store/screenshots/shots';
import { createStore } from '@/core/store/store';
import { loadHold } from '../indexing/hold';
import type { Indexer } from '../indexing/indexer';
import { loadRemovals } from '../indexing/removals';
import { adoptDrafts } from '../library/notes';
import type { SettingsKeeper } from '../settings/settings';
import { mergeDatabase, type MergeDeps } from './merge-database';

interface AbsorbDeps extends MergeDeps {
  photos: Pick<PhotoLibrary, 'getAccess' | 'requestAccess' | 'hashesOf'>;
  settings: Pick<SettingsKeeper, 'current' | 'absorb'>;
  indexer: Pick<Indexer, 'status' | 'pause' | 'resume' | 'stop' | 'rescan' | 'withFreshListing'>;
}

/** Makes another library part of this one, by the rules of a restore. It needs no Premium. */
export function createAbsorb(deps: AbsorbDeps): OpenApp['absorb'] {
  const { steps, clock, breathe, photos, settings, indexer } = deps;

  /** These come first, so that a user whose database fails still has them. */
  async function absorbPreferences(other: OtherLibrary): Promise<void> {
    const hold = (await loadHold(other.preferences)).get();
    const hasBegun = (await photos.getAccess()) !== 'undetermined';
    // Whoever allowed access in the onboarding here has chosen to read.
    if (hold && !(hasBegun && settings.current().onboarded))
      await (hold === 'stopped' && !hasBegun ? indexer.stop() : indexer.pause());
    await settings.absorb(other.preferences);
    if (other.hadAccess && !hasBegun) await photos.requestAccess();
  }

  /** Does what the other library would have done at its next start. */
  async function wake(db: Db, preferences: Preferences): Promise<void> {
    const store = createStore(db, () => undefined);
    // A draft is dated just after the note that it replaces, and so alike in every run.
    await adoptDrafts({ store, clock: { ...clock, now: () => 0 } });
    await (await loadRemovals(store, preferences)).putBack();
  }

  async function absorbDatabase(
    db: Db,
    { placeHere }: OtherLibrary,
    onProgress?: OnProgress,
  ): Promise<void> {
    const merge = (listed: boolean): Promise<void> =>
      mergeDatabase(deps, db, { placeHere, listed, onProgress });

    // A library that "Delete all" stopped has no screenshots, and must not even be listed.
    if ((await countAllShots(db)) === 0) return merge(false);
    const merged = await indexer
      .withFreshListing(async () => {
        await merge(true);
        // Like a restore, this ends a stop after "Delete all". A pause takes its place, since nobody asked to read.
        if ((await indexer.status()).phase === 'stopped')
          await indexer.resume().then(indexer.pause);
        return true;
      })
      .catch((error: unknown) => {
        if (faultCodeOf(error) === 'library_unavailable') return null;
        throw error;
      });
    if (!merged) await merge(false);
  }

  const absorb: OpenApp['absorb'] = async (other, onProgress) => {
    await absorbPreferences(other);
    const { db, close } = await openDatabase(other.database, clock);
    try {
      await requireSound(db, breathe);
      await wake(db, other.preferences);
      await absorbDatabase(db, other, onProgress);
      return { ok: true, value: null };
    } catch (error) {
      if (error instanceof NotKept) return { ok: false, error: 'unverified' };
      throw error;
    } finally {
      await close();
    }
  };

  return (...args) => steps.alone(() => absorb(...args)).finally(indexer.rescan);
}
