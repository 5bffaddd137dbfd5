import { Fault } from '@/core/api/faults';
import { HASHED_A_STEP } from '@/core/api/limits';
import type { Clock, PhotoAccess, PhotoLibrary, Unsubscribe } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { countStates, type Absentee } from '@/core/store/states';
import type { Store } from '@/core/store/store';
import type { DiagnosticLog } from '../settings/diagnostics';
import type { CurrentSettings } from '../settings/settings';
import type { FollowUps } from '../shared/follow-ups';
import type { Steps } from '../shared/steps';
import { admit } from './arrivals';
import { passToCopies } from './copies';
import type { Listing } from './differences';
import { expireUnclaimed, judgeAbsent, purgeGone } from './purge';
import { applyListing } from './sync';

export interface ListerDeps {
  store: Store;
  steps: Steps;
  photos: PhotoLibrary;
  clock: Clock;
  settings: CurrentSettings;
  log: Pick<DiagnosticLog, 'add'>;
  followUps: FollowUps;
  breathe: Breathe;
}

interface Options {
  /** There is more to read. */
  onQueued(): void;
  /** There may be rows without a hash. */
  onUnhashed(): void;
  /** Another listing is due. */
  onDue(): void;
}

export interface Lister {
  /** Lists what has changed under this access, and brings the rows in step with it. */
  sync(access: PhotoAccess): Promise<void>;
  /** Makes the next sync list the whole library. */
  startOver(): void;
  close(): void;
}

export function createLister(deps: ListerDeps, { onQueued, onUnhashed, onDue }: Options): Lister {
  const { store, photos, clock, settings, log } = deps;
  let cancelTimer: Unsubscribe | undefined;
  /** The access of the last sync, if it ran to its end. Otherwise the changes that it took are lost. */
  let inStepUnder: PhotoAccess | null = null;
  /** What the next sync has to do, whatever has changed. */
  let wanted = { whole: false, verdicts: false };

  async function list(partWillDo: boolean): Promise<Listing> {
    try {
      const part = partWillDo ? await photos.listChanged?.() : null;
      return part ?? { assets: await photos.list(settings.current().extraFolders) };
    } catch (cause) {
      throw cause instanceof Fault ? cause : new Fault('library_unavailable', { cause });
    }
  }

  async function settleAbsent(gone: readonly Absentee[]): Promise<void> {
    await passToCopies(deps);
    const wait = await purgeGone(deps, gone);
    await expireUnclaimed(store, clock.now());
    cancelTimer?.();
    if (wait === null) return;
    cancelTimer = clock.after(wait, () => {
      wanted.verdicts = true;
      onDue();
    });
  }

  return {
    async sync(access) {
      const asked = wanted;
      const partWillDo = inStepUnder === access && !asked.whole;
      wanted = { whole: false, verdicts: false };
      inStepUnder = null;
      // No access hides at least as much as narrowed access does.
      if (access !== 'all' && access !== 'limited')
        return void (await applyListing(deps, { assets: [] }));
      const began = clock.now();
      const listing = await list(partWillDo);
      // Access that changed during the listing may have cut it short.
      if ((await photos.getAccess()) !== access) return onDue();

      const { arrivals, anyHidden } = await applyListing(deps, listing);
      const seesAll = access === 'all';
      // Thousands may be absent, and a picture that only came says nothing of them.
      const judges = seesAll && (anyHidden || asked.verdicts || !listing.places);
      // The verdicts come first, so that a reading can tell which pictures an arrival may succeed.
      const gone = judges ? await judgeAbsent(deps, listing) : [];
      await admit(deps, arrivals, onQueued);
      if (judges) await settleAbsent(gone);
      inStepUnder = access;
      log.add({ event: 'listed', count: listing.assets.length, ms: clock.now() - began });
      if (settings.current().diagnostics)
        log.add({ event: 'totals', ...(await countStates(store.db)) });
      onQueued();
      // A few files are hashed as they are listed.
      if (!listing.places || listing.assets.length > HASHED_A_STEP) onUnhashed();
    },
    startOver: () => void (wanted.whole = true),
    close: () => cancelTimer?.(),
  };
}
