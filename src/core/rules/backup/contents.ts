import type { Choices, Instant } from '@/core/api/model';
import { lookOf } from '../identity/fingerprint';
import type { Sought } from '../identity/match';
import { datedAsVersion1, withCollectionIds } from '../identity/merge-choices';
import { groupBy } from '../lists';
import {
  collectionSchema,
  outlineSchema,
  reminderSchema,
  screenshotSchema,
  type SavedCollection,
  type SavedReminder,
  type SavedScreenshot,
} from './backup-format';
import type { ListEntry } from './json-lists';

/** All of a backup but its screenshots' texts and notes, which stay in the file until they are merged. */
export interface BackupContents {
  exportedAt: Instant;
  /** In the file's order. */
  pictures: Sought[];
  reminders: SavedReminder[];
  collections: SavedCollection[];
}

export const noContents = (): BackupContents => ({
  exportedAt: 0,
  pictures: [],
  reminders: [],
  collections: [],
});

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
export function gather(contents: BackupContents, { list, value }: ListEntry): void {
  if (list === 'screenshots') contents.pictures.push(pictureOf(screenshotSchema.parse(value)));
  if (list === 'reminders') contents.reminders.push(reminderSchema.parse(value));
  if (list === 'collections') contents.collections.push(collectionSchema.parse(value));
  if (list === null) contents.exportedAt = outlineSchema.parse(value).exportedAt;
}

/** Answers with the way to gather a screenshot's choices, some of which stand in lists of their own. */
export function choicesIn(
  { reminders, collections, exportedAt }: BackupContents,
  collectionIdsHere: ReadonlyMap<string, string>,
): (saved: SavedScreenshot) => Choices {
  const remindersOf = groupBy(reminders, ({ screenshotId }) => screenshotId);
  const membershipsOf = groupBy(
    collections.flatMap(({ id, screenshotIds }) => screenshotIds.map((member) => ({ id, member }))),
    ({ member }) => member,
  );
  return (saved) => {
    const choices = {
      note: saved.note,
      category: saved.categoryManual ? saved.category : null,
      reviewState: saved.reviewState,
      total: saved.correctedTotal,
      cleanup: saved.cleanup,
      removed: saved.removed,
      reminders: (remindersOf.get(saved.id) ?? []).map(({ id, fireAt, note }) => ({
        id,
        fireAt,
        note,
      })),
      collectionIds: (membershipsOf.get(saved.id) ?? []).map(({ id }) => id),
      dates: saved.dates ?? {},
    };
    const dated = saved.dates ? choices : datedAsVersion1(choices, exportedAt);
    return withCollectionIds(dated, collectionIdsHere);
  };
}
