import type { Choices, Fingerprint, Instant } from '@/core/api/model';
import { secondOf } from '../calendar';

/**
 * The least time between the two syncs that must agree on a purge. A picture that comes within it
 * may be the successor of one that left.
 */
export const GRACE = 60_000;

interface Seen {
  /** When the library first listed it. */
  seenAt: Instant;
}

/** The copy came later, and the original was not put away in its favour. */
export function isMove(original: Seen, copy: Seen, choices: Choices | undefined): boolean {
  if (!choices || choices.cleanup === 'copy' || copy.seenAt <= original.seenAt) return false;
  const { removed, reviewState, dates } = choices;
  const putAwayAt = removed ? dates.removed : reviewState === 'archived' ? dates.reviewState : 0;
  return (putAwayAt ?? 0) < copy.seenAt;
}

/**
 * A copied file bears the time of the copy, so the earlier time is the capture's. On a phone, a
 * picture with another name that shows the same is another capture, and keeps its own time.
 */
export function isDatedLate(picture: Fingerprint, original: Fingerprint): boolean {
  const isCopy = Boolean(picture.hash ?? original.hash) || picture.name === original.name;
  return (
    isCopy && original.createdAt > 0 && secondOf(original.createdAt) < secondOf(picture.createdAt)
  );
}
