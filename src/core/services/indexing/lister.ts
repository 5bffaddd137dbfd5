import { Fault } from '@/core/api/faults';
import type { Clock, PhotoAccess, PhotoLibrary, Unsubscribe } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { countStates } from '@/core/store/states';
import type { Store } from '@/core/store/store';
import type { DiagnosticLog } from '../settings/diagnostics';
import type { CurrentSettings } from '../settings/settings';
import type { FollowUps } from '../shared/follow-ups';
import type { Steps } from '../shared/steps';
import { admit } from './arrivals';
import { passToCopies } from './copies';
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
  /** Another listing is due. */
  onDue(): void;
}

export interface Lister {
  /** Lists the library under this access, and brings the rows in step with it. */
  sync(access: PhotoAccess): Promise<void>;
  close(): void;
}

export function createLister(deps: ListerDeps, { onQueued, onDue }: Options): Lister {
  const { store, photos, clock, settings, log } = deps;
  let cancelTimer: Unsubscribe | undefined;
  return {
    async sync(access) {
      // No access hides at least as much as narrowed access does.
      if (access !== 'all' && access !== 'limited') return void (await applyListing(deps, []));
      const began = clock.now();
      const { extraFolders, diagnostics } = settings.current();
      const listing = await photos.list(extraFolders).catch((cause: unknown) => {
        throw cause instanceof Fault ? cause : new Fault('library_unavailable', { cause });
      });
      // Access that changed during the listing may have cut it short.
      if ((await photos.getAccess()) !== access) return onDue();

      const arrivals = await applyListing(deps, listing);
      const seesAll = access === 'all';
      // The verdicts come first, so that a reading can tell which pictures an arrival may succeed.
      const gone = seesAll ? await judgeAbsent(deps, listing) : [];
      await admit(deps, arrivals, onQueued);
      if (seesAll) {
        await passToCopies(deps);
        const wait = await purgeGone(deps, gone);
        cancelTimer?.();
        if (wait !== null) cancelTimer = clock.after(wait, onDue);
        await expireUnclaimed(store, clock.now());
      }
      log.add({ event: 'listed', count: listing.length, ms: clock.now() - began });
      if (diagnostics) log.add({ event: 'totals', ...(await countStates(store.db)) });
      onQueued();
    },
    close: () => cancelTimer?.(),
  };
}
