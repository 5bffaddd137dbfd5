import { lookOf } from '../identity/fingerprint';
import type { Sought } from '../identity/match';
import { UNDATED_NOTE } from '../identity/merge-choices';
import type { Choices } from '../model';
import {
  collectionSchema,
  outlineSchema,
  reminderSchema,
  screenshotSchema,
  type SavedCollection,
  type SavedReminder,
  type SavedScreenshot,
} from './format';
import type { ListEntry } from './json-lists';

/** All of a backup but its screenshots' texts and notes, which stay in the file until they are merged. */
export interface Contents {
  /** In the file's order. */
  pictures: Sought[];
  reminders: SavedReminder[];
  collections: SavedCollection[];
}

export const noContents = (): Contents => ({ pictures: [], reminders: [], collections: [] });

function pictureOf(saved: SavedScreenshot): Sought {
  const { name, createdAt, modifiedAt, width, height, hash, origin, removed, page } = saved;
  const { digest, sketch } = page && !saved.digest ? lookOf({ width, height, ...page }) : saved;
  const assetId = saved.assetId ?? saved.id;
  return {
    assetId,
    name,
    createdAt,
    modifiedAt,
    width,
    height,
    hash,
    origin,
    digest,
    sketch,
    removed,
  };
}

/** Checks one entry of the file, and notes it in the contents. */
export function gather(contents: Contents, { list, value }: ListEntry): void {
  if (list === 'screenshots') contents.pictures.push(pictureOf(screenshotSchema.parse(value)));
  if (list === 'reminders') contents.reminders.push(reminderSchema.parse(value));
  if (list === 'collections') contents.collections.push(collectionSchema.parse(value));
  if (list === null) outlineSchema.parse(value);
}

/** Reminders and collections stand in lists of their own. */
export function fieldsOf(saved: SavedScreenshot): Omit<Choices, 'reminders' | 'collectionIds'> {
  return {
    note: saved.note,
    category: saved.categoryManual ? saved.category : null,
    reviewState: saved.reviewState,
    total: saved.correctedTotal,
    cleanup: saved.cleanup,
    removed: saved.removed,
    dates: saved.dates ?? (saved.note ? UNDATED_NOTE : {}),
  };
}
