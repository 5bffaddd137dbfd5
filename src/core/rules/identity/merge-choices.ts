import type { Choices, Instant } from '@/core/api/model';
import { secondOf } from '../calendar';

/** The choices of several screenshots, under their ids. */
export type ChoicesById = Map<string, Choices>;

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

const NEVER = -1;
/** Stands for every library of version 1, which had no ids. */
export const NOTE_OF_VERSION_1 = 'note:1';

export const FIELDS = ['category', 'reviewState', 'total', 'cleanup', 'removed'] as const;
type Field = (typeof FIELDS)[number];

/**
 * Version 1 kept no dates. Its choices get the last time at which they are known to have held, in
 * seconds. So they are in order among themselves, and older than any date in milliseconds.
 */
export function datedAsVersion1(choices: Choices, heldAt: Instant): Choices {
  const subjects = [
    ...(choices.note ? [NOTE_OF_VERSION_1] : []),
    ...FIELDS.filter((field) => choices[field] !== NO_CHOICES[field]),
    ...choices.reminders.map(({ id }) => `reminder:${id}`),
    ...choices.collectionIds.map((id) => `collection:${id}`),
  ];
  return {
    ...choices,
    dates: Object.fromEntries(subjects.map((subject) => [subject, secondOf(heldAt)])),
  };
}

/** For choices from elsewhere, whose collections may have other ids here. */
export function withCollectionIds(choices: Choices, idsHere: ReadonlyMap<string, string>): Choices {
  const here = (id: string): string => idsHere.get(id) ?? id;
  const dates = Object.entries(choices.dates).map(([subject, at]) => [
    subject.replace(/(?<=^collection:).*/, here),
    at,
  ]);
  return {
    ...choices,
    collectionIds: choices.collectionIds.map(here),
    dates: Object.fromEntries(dates),
  };
}

/** Whether removing the screenshot would erase work of the user's. */
export function holdsWork({ note, category, total, reminders, collectionIds }: Choices): boolean {
  return Boolean(note || category || total) || reminders.length + collectionIds.length > 0;
}

export function joinNotes(one: string, other: string): string {
  if (one.includes(other)) return one;
  return other.includes(one) ? other : `${one}\n${other}`;
}

function isLater(side: Choices, against: Choices, subject: string): boolean {
  return (side.dates[subject] ?? NEVER) > (against.dates[subject] ?? NEVER);
}

/**
 * Each library dates its own edits of a note. A side that has seen all of the other's edits wrote
 * its note knowing the other's, and wins. Two notes that were written apart are both kept.
 */
function mergeNotes(own: Choices, other: Choices): string {
  const newsOf = (side: Choices, against: Choices): string[] =>
    Object.keys(side.dates).filter(
      (subject) => subject.startsWith('note:') && isLater(side, against, subject),
    );
  const [ownNews, otherNews] = [newsOf(own, other), newsOf(other, own)];
  if (otherNews.length === 0) return own.note;
  if (ownNews.length === 0 && otherNews.some((subject) => subject !== NOTE_OF_VERSION_1))
    return other.note;
  return joinNotes(own.note, other.note);
}

/** Of two choices about one thing, the later wins, and the screenshot's own wins a tie. */
export function mergeChoices(own: Choices, other: Choices): Choices {
  const later = (subject: string): Choices => (isLater(other, own, subject) ? other : own);
  const field = <Name extends Field>(name: Name): Choices[Name] => later(name)[name];

  const dates = { ...own.dates };
  for (const [subject, at] of Object.entries(other.dates))
    dates[subject] = Math.max(at, dates[subject] ?? at);

  // Only a command given here erases what was made here.
  if (field('removed') && !holdsWork(own))
    return { ...NO_CHOICES, removed: true, dates: { removed: dates.removed ?? 0 } };
  return {
    note: mergeNotes(own, other),
    category: field('category'),
    reviewState: field('reviewState'),
    total: field('total'),
    cleanup: field('cleanup'),
    removed: false,
    // An item stays if the side that last decided on it has it.
    reminders: [own, other].flatMap((side) =>
      side.reminders.filter(({ id }) => later(`reminder:${id}`) === side),
    ),
    collectionIds: [own, other].flatMap((side) =>
      side.collectionIds.filter((id) => later(`collection:${id}`) === side),
    ),
    dates,
  };
}
