import type { Choices } from '@/core/api/model';
import { shortHash } from './fingerprint';
import { FIELDS, holdsWork, NO_CHOICES, NOTE_OF_VERSION_1 } from './merge-choices';

// A backup outlives its restore, but an absorbed library is erased. So it needs more care.

/** After each of version 1's dates, which are in seconds, and before any date in milliseconds. */
const END_OF_VERSION_1 = 1e11;

const noteSubjectsOf = ({ dates }: Choices): string[] =>
  Object.keys(dates).filter((subject) => subject.startsWith('note:'));

/**
 * All libraries of version 1 sign their notes alike, so one's note would pass for an edit of
 * another's. Signed by their text, two different notes are both kept, and the same one comes once.
 */
export function withNoteSigned(choices: Choices): Choices {
  if (noteSubjectsOf(choices).join() !== NOTE_OF_VERSION_1) return choices;
  const dates = {
    ...choices.dates,
    [`${NOTE_OF_VERSION_1}-${shortHash(choices.note)}`]: END_OF_VERSION_1,
  };
  delete dates[NOTE_OF_VERSION_1];
  return { ...choices, dates };
}

/** A removal never saw the work that was done in another library, and must not erase it. */
export function despiteRemoval(own: Choices, given: Choices): Choices {
  if (!own.removed || !holdsWork(given)) return given;
  return { ...given, dates: { ...given.dates, removed: (own.dates.removed ?? 0) + 1 } };
}

/** The screenshot then stays removed, and the work goes on the shelf. */
export function isRemovedAfterWork(own: Choices, given: Choices): boolean {
  const isEarlier = (at: number): boolean => at < (own.dates.removed ?? 0);
  return own.removed && holdsWork(given) && Object.values(given.dates).every(isEarlier);
}

/** Whether each given choice is `held` now, unless one that was made `before` overrules it. */
export function isAllKept(given: Choices, before: Choices, held: Choices): boolean {
  // A removed screenshot holds nothing else.
  if (before.removed && held.removed) return !holdsWork(given);
  if (given.removed && holdsWork(before)) return true;
  const isOverruled = (subject: string): boolean =>
    (before.dates[subject] ?? -Infinity) >= (given.dates[subject] ?? 0);
  const chosen = FIELDS.filter(
    (field) => field in given.dates || given[field] !== NO_CHOICES[field],
  );
  const isHeld = ({ id, fireAt, note }: Choices['reminders'][number]): boolean =>
    held.reminders.some((one) => one.id === id && one.fireAt === fireAt && one.note === note);
  return (
    (held.note.includes(given.note) ||
      (noteSubjectsOf(given).length > 0 && noteSubjectsOf(given).every(isOverruled))) &&
    chosen.every((field) => held[field] === given[field] || isOverruled(field)) &&
    given.reminders.every((one) => isHeld(one) || isOverruled(`reminder:${one.id}`)) &&
    given.collectionIds.every(
      (id) => held.collectionIds.includes(id) || isOverruled(`collection:${id}`),
    )
  );
}
