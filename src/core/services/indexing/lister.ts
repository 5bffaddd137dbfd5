import { Fault } from '@/core/api/faults';
import type { PhotoAccess, Unsubscribe } from '@/core/api/ports';
import { countStates } from '@/core/store/states';
import type { Core } from '../shared/core';
import { admit } from './arrivals';
import { passToCopies } from './copies';
import { expireUnclaimed, judgeAbsent, purgeGone } from './purge';
import { applyListing } from './sync';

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

export function createLister(core: Core, { onQueued, onDue }: Options): Lister {
  const { photos, clock } = core.ports;
  let cancelTimer: Unsubscribe | undefined;
  return {
    async sync(access) {
      // No access hides at least as much as narrowed access does.
      if (access !== 'all' && access !== 'limited') return void (await applyListing(core, []));
      const began = clock.now();
      const { extraFolders, diagnostics } = core.settings.current();
      const listing = await photos.list(extraFolders).catch((cause: unknown) => {
        throw cause instanceof Fault ? cause : new Fault('library_unavailable', { cause });
      });
      // Access that changed during the listing may have cut it short.
      if ((await photos.getAccess()) !== access) return onDue();

      const arrivals = await applyListing(core, listing);
      const seesAll = access === 'all';
      // The verdicts come first, so that a reading can tell which pictures an arrival may succeed.
      const gone = seesAll ? await judgeAbsent(core, listing) : [];
      await admit(core, arrivals, onQueued);
      if (seesAll) {
        await passToCopies(core);
        const wait = await purgeGone(core, gone);
        cancelTimer?.();
        if (wait !== null) cancelTimer = clock.after(wait, onDue);
        await expireUnclaimed(core);
      }
      core.log.add({ event: 'listed', count: listing.length, ms: clock.now() - began });
      if (diagnostics) core.log.add({ event: 'totals', ...(await countStates(core.db)) });
      onQueued();
    },
    close: () => cancelTimer?.(),
  };
}
