import type { IndexStatus } from '@/core/api';

/** What a list is made from: any pictures that are here, or only those whose text has been read. */
export type Needs = 'pictures' | 'text';

export type EmptyCause =
  | 'starting'
  | 'noAccess'
  | 'blocked'
  | 'stopped'
  | 'paused'
  | 'waiting'
  | 'unfinished'
  | 'noneChosen'
  | 'allVanished'
  | 'allRemoved'
  | 'allFailed';

/** Null where there simply are no screenshots. */
function whyNoPictures({ phase, access, vanished, removed }: IndexStatus): EmptyCause | null {
  if (phase === 'starting' || phase === 'blocked' || phase === 'stopped') return phase;
  if (vanished > 0) return 'allVanished';
  if (removed > 0) return 'allRemoved';
  return access === 'limited' ? 'noneChosen' : null;
}

function whyUnread({ phase, pending, indexed, failed }: IndexStatus): EmptyCause | null {
  if (pending === 0) return indexed === 0 && failed > 0 ? 'allFailed' : null;
  const isHeld =
    phase === 'blocked' || phase === 'stopped' || phase === 'paused' || phase === 'waiting';
  return isHeld ? phase : 'unfinished';
}

/** What keeps screenshots out of an empty list. Null when nothing does, and its own words are true. */
export function emptyCauseOf(status: IndexStatus, needs: Needs): EmptyCause | null {
  if (status.access === 'denied' || status.access === 'undetermined') return 'noAccess';
  if (status.total === 0) return whyNoPictures(status);
  return needs === 'text' ? whyUnread(status) : null;
}

/** Whether a whole part of the library is out of reach, beyond the odd file that cannot be read. */
export function isPartial({ access, overLimit, vanished }: IndexStatus): boolean {
  return access === 'limited' || overLimit > 0 || vanished > 0;
}
