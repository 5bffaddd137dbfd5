import { once } from 'es-toolkit/function/once';
import { Fault } from '@/core/api/faults';
import type { Asset } from '@/core/api/model';
import type { PartialListing, PhotoLibrary } from '@/core/api/ports';
import { coverageOf } from './census';
import { gatherChanges } from './changes';
import { isSkippedPath } from './names';
import { withoutOverlap } from './nesting';
import { openFolder } from './open-folder';
import { placeOf, type WatchedFolder } from './places';
import { isSilent } from './system-watch';

/** Lists and watches a library's folders. */
export interface Listings extends Required<
  Pick<PhotoLibrary, 'listChanged' | 'coverage' | 'whyUnlisted'>
> {
  list(): Promise<Asset[]>;
  close(): void;
}

/** All is listed again this often: in case an event was lost, and where changes send none. */
const RESCAN_MS = { watched: 900_000, unwatched: 15_000 };
/** Rescans never take more than a twentieth of the time. */
const REST_PER_WORK = 20;
/** How often a listing goes back for what changed while it ran. The next one has the rest. */
const MOST_ROUNDS = 3;

const WATCH_LIMIT =
  'The system cannot watch this many folders, so some changes are found late. On Linux, raise fs.inotify.max_user_watches.';

function isBeneathAny(id: string, places: ReadonlySet<string>): boolean {
  for (let end = id.indexOf('/'); end >= 0; end = id.indexOf('/', end + 1))
    if (places.has(id.slice(0, end))) return true;
  return false;
}

export function openListings(watched: readonly WatchedFolder[], onChange: () => void): Listings {
  const changes = gatherChanges(onChange);
  const folders = withoutOverlap(watched).map(({ folder, leftOut }) =>
    openFolder(folder, leftOut, changes),
  );
  const warnOfLimit = once(() => console.error(WATCH_LIMIT));
  let lastWhole = { ended: 0, took: 0, anySilent: false };
  let rescan: NodeJS.Timeout | undefined;

  function planRescan(): void {
    const { ended, took, anySilent } = lastWhole;
    const { watchLimited } = coverageOf(folders);
    if (watchLimited) warnOfLimit();
    const rest = RESCAN_MS[watchLimited || anySilent ? 'unwatched' : 'watched'];
    const due = ended + Math.max(rest, REST_PER_WORK * took);
    clearTimeout(rescan);
    rescan = setTimeout(changes.noteEverything, Math.max(0, due - performance.now())).unref();
  }

  /** Adds what has changed. A file that is renamed during a listing would be in it twice, or not at all. */
  async function withChanges(listed: Asset[]): Promise<PartialListing> {
    let listing: PartialListing = { places: [], assets: listed };
    for (let round = 0; round < MOST_ROUNDS; round++) {
      await changes.caughtUp();
      const places = changes.take();
      if (places.size === 0) break;
      const parts = [
        listing.assets.filter(({ id }) => !places.has(id) && !isBeneathAny(id, places)),
      ];
      for (const place of places) {
        const { folder, within } = placeOf(folders, place)!;
        if (!isBeneathAny(place, places)) parts.push(await folder.list(within));
      }
      listing = { places: [...listing.places, ...places], assets: parts.flat() };
    }
    return listing;
  }

  return {
    async list() {
      changes.clear();
      const began = performance.now();
      const lists = await Promise.all(folders.map((folder) => folder.list('')));
      const silent = await Promise.all(folders.map(({ path }) => isSilent(path)));
      const ended = performance.now();
      lastWhole = { ended, took: ended - began, anySilent: silent.includes(true) };
      const { assets } = await withChanges(lists.flat()).finally(planRescan);
      if (folders.some((folder) => typeof folder.entryOn('') === 'object')) return assets;
      throw new Fault('library_unavailable');
    },
    listChanged: async () => (changes.isEverything() ? null : withChanges([]).finally(planRescan)),
    coverage: () => coverageOf(folders),
    whyUnlisted(id) {
      const place = placeOf(folders, id);
      if (!place) return null;
      if (isSkippedPath(place.within)) return 'skipped';
      const entry = place.folder.entryOn(place.within);
      return entry === 'not_permitted' || entry === 'unreachable' ? 'out_of_reach' : null;
    },
    close() {
      for (const folder of folders) folder.close();
      clearTimeout(rescan);
      changes.close();
    },
  };
}
