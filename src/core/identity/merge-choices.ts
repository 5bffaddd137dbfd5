import type { Choices } from '../model';

export const NO_CHOICES: Choices = {
  note: '',
  category: null,
  reviewState: 'unreviewed',
  total: null,
  cleanup: null,
  removed: false,
  reminders: [],
  collectionIds: [],
  dates: {},
};

/** Version 1 kept no dates. Its choices are older than any other, but later than none at all. */
const [UNDATED, NEVER] = [0, -1];
export const UNDATED_NOTE: Choices['dates'] = { 'note:': UNDATED };

type Field = 'category' | 'reviewState' | 'total' | 'cleanup' | 'removed';

/** Whether removing the screenshot would erase work of the user's. */
export function holdsWork({ note, category, total, reminders, collectionIds }: Choices): boolean {
  return Boolean(note || category || total) || reminders.length + collectionIds.length > 0;
}

export function joinNotes(one: string, other: string): string {
  if (one.includes(other)) return one;
  return other.includes(one) ? other : `${one}\n${other}`;
}

/**
 * Each library dates its own edits of a note. A side that has seen all of the other's edits wrote
 * its note knowing the other's, and wins. Two notes that were written apart are both kept.
 */
function mergeNotes(own: Choices, other: Choices): string {
  const hasNews = (side: Choices, against: Choices): boolean =>
    Object.entries(side.dates).some(
      ([subject, at]) => subject.startsWith('note:') && at > (against.dates[subject] ?? NEVER),
    );
  const [ownHasNews, otherHasNews] = [hasNews(own, other), hasNews(other, own)];
  if (ownHasNews !== otherHasNews) return ownHasNews ? own.note : other.note;
  // With no dates to go by, a note that is a part of the saved one has been shortened.
  if (!ownHasNews && own.note && other.note.includes(own.note)) return own.note;
  return joinNotes(own.note, other.note);
}

/** Of two choices about one thing, the later wins, and the screenshot's own wins a tie. */
export function mergeChoices(own: Choices, other: Choices): Choices {
  function later(subject: string, isSet: (side: Choices) => boolean): Choices {
    const dateOf = (side: Choices): number =>
      side.dates[subject] ?? (isSet(side) ? UNDATED : NEVER);
    return dateOf(other) > dateOf(own) ? other : own;
  }
  const field = <Name extends Field>(name: Name): Choices[Name] =>
    later(name, (side) => side[name] !== NO_CHOICES[name])[name];

  /** An item stays if the side that last decided on it has it. */
  function list<Item>(
    itemsOf: (side: Choices) => Item[],
    subjectOf: (item: Item) => string,
  ): Item[] {
    const decider = (subject: string): Choices =>
      later(subject, (side) => itemsOf(side).some((item) => subjectOf(item) === subject));
    return [own, other].flatMap((side) =>
      itemsOf(side).filter((item) => decider(subjectOf(item)) === side),
    );
  }

  const dates = { ...own.dates };
  for (const [subject, at] of Object.entries(other.dates))
    dates[subject] = Math.max(at, dates[subject] ?? at);

  // Only a command given here erases what was made here.
  if (field('removed') && !holdsWork(own))
    return { ...NO_CHOICES, removed: true, dates: { removed: dates.removed ?? UNDATED } };
  return {
    note: mergeNotes(own, other),
    category: field('category'),
    reviewState: field('reviewState'),
    total: field('total'),
    cleanup: field('cleanup'),
    removed: false,
    reminders: list(
      (side) => side.reminders,
      ({ id }) => `reminder:${id}`,
    ),
    collectionIds: list(
      (side) => side.collectionIds,
      (id) => `collection:${id}`,
    ),
    dates,
  };
}
