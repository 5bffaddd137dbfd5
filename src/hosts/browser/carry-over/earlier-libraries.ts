import type { EarlierLibrary } from '@/core/api';
import type { Result } from '@/core/api/faults';
import type { CarryOverCalls } from '@/hosts/shared/carry-over';
import { eraseStored, readOffer, storedLibraryIds } from './earlier-storage';

/** Tabs of this version take turns under it, for as long as that takes. */
const CARRYING_LOCK = 'carry-over';
/** Long enough for an earlier version's tab that is reloading to let go. */
const LOCK_WAIT_MS = 2000;

/** A tab of an earlier version holds a lock named after its library for as long as it is open. */
async function alone<Value, Refusal extends string>(
  libraryId: string,
  work: () => Promise<Result<Value, Refusal>>,
): Promise<Result<Value, Refusal | 'in_use'>> {
  try {
    return await navigator.locks.request(CARRYING_LOCK, () =>
      navigator.locks.request(libraryId, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, work),
    );
  } catch (error) {
    if (error instanceof DOMException && error.name === 'TimeoutError')
      return { ok: false, error: 'in_use' };
    throw error;
  }
}

function earlierLibrary(launcher: CarryOverCalls, libraryId: string): EarlierLibrary {
  return {
    carry: (way, onProgress) =>
      alone(libraryId, async () => {
        // The offer is empty if another tab went first.
        const outcome = await launcher.take(await readOffer(libraryId), way, onProgress);
        if (outcome.ok) await eraseStored(libraryId);
        return outcome;
      }),
    erase: () =>
      alone<null, never>(libraryId, async () => {
        await eraseStored(libraryId);
        return { ok: true, value: null };
      }),
  };
}

/** What this browser holds for the launcher's folders. Other folders' libraries are left alone. */
export async function findEarlierLibraries(launcher: CarryOverCalls): Promise<EarlierLibrary[]> {
  const stored = await storedLibraryIds();
  if (stored.length === 0) return [];
  return (await launcher.recognize(stored)).map((id) => earlierLibrary(launcher, id));
}
