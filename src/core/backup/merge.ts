import { sql } from 'kysely';
import type { OnProgress, RestoreReport } from '../api';
import type { Core } from '../core';
import { matchPictures, type Fingerprint } from '../indexing/identity';
import { MAX_NOTE_LENGTH } from '../limits';
import { chunksOf } from '../lists';
import { updateSearchIndex } from '../search/search-index';
import { insertRows, listOf, rowsOf, updateScreenshots } from '../store/bulk';
import { wipe } from '../store/pages';
import type { Db, ScreenshotRow } from '../store/schema';
import { CARED_FOR, stillAttached } from '../store/shots';
import { fold } from '../text/fold';
import type { Contents, SavedScreenshot } from './format';

type Pair = [SavedScreenshot, { key: number }];

const ROWS_A_STEP = 200;

function joinNotes(present: string, saved: string): string {
  if (present.includes(saved)) return present;
  const joined = saved.includes(present) ? saved : `${present}\n${saved}`;
  return joined.length > MAX_NOTE_LENGTH ? present : joined;
}

/** What the user has set on this device wins. The backup fills in the rest. */
function userColumns(
  saved: SavedScreenshot,
  row: ScreenshotRow,
): Partial<ScreenshotRow> & { key: number } {
  return {
    key: row.key,
    manual_category: row.manual_category ?? (saved.categoryManual ? saved.category : null),
    review_state: row.review_state === 'unreviewed' ? saved.reviewState : row.review_state,
    note: joinNotes(row.note, saved.note),
    manual_total: row.manual_total ?? saved.correctedTotal,
  };
}

async function mergeScreenshots(tx: Db, pairs: readonly Pair[], now: number): Promise<void> {
  const savedOf = new Map(pairs.map(([saved, { key }]) => [key, saved]));
  const rows = await rowsOf<ScreenshotRow & { caredFor: number }>(
    tx,
    sql`select s.*, ${CARED_FOR} as caredFor from screenshots as s where key in ${listOf([...savedOf.keys()])}`,
  );
  const entries = rows.map((row) => ({ row, saved: savedOf.get(row.key) as SavedScreenshot }));

  const removed = entries.filter(
    ({ row, saved }) => saved.removed && !row.caredFor && !row.manual_category,
  );
  if (removed.length > 0)
    await wipe(
      tx,
      removed.map(({ row }) => row.key),
      'removed',
    );

  const kept = entries.filter(({ row, saved }) => !saved.removed && row.index_state !== 'removed');
  await updateScreenshots(
    tx,
    kept.map(({ row, saved }) => userColumns(saved, row)),
  );

  // Saved text spares a new reading. The indexer then analyses it, as after a change of rules.
  const unread = kept.flatMap(({ row, saved }) =>
    saved.page && row.index_state !== 'indexed' ? [{ row, saved, page: saved.page }] : [],
  );
  await updateScreenshots(
    tx,
    unread.map(({ row, saved }) => ({
      key: row.key,
      index_state: 'indexed',
      indexed_at: now,
      attempts: 0,
      failure: null,
      auto_category: saved.category,
      reread: row.id === saved.id && row.modified_at !== saved.modifiedAt ? 'edited' : null,
    })),
  );
  await insertRows(
    tx,
    'pages',
    unread.map(({ row, page }) => ({
      key: row.key,
      text: page.text,
      lines: JSON.stringify(page.lines),
      codes: JSON.stringify(page.codes),
      visual_hash: page.visualHash,
    })),
  );
  await updateSearchIndex(
    tx,
    kept.filter(({ saved }) => saved.note).map(({ row }) => row.key),
  );
}

async function mergeCollections(
  tx: Db,
  collections: Contents['collections'],
  rowsFor: (screenshotId: string) => { key: number }[],
): Promise<void> {
  for (const { id, name, search, screenshotIds } of collections) {
    const present = await tx.selectFrom('collections').selectAll().execute();
    const same =
      present.find((other) => other.id === id) ??
      present.find((other) => fold(other.name) === fold(name) && !other.search && !search);
    if (!same)
      await insertRows(tx, 'collections', [{ id, name, search: search && JSON.stringify(search) }]);
    const items = screenshotIds
      .flatMap(rowsFor)
      .map(({ key }) => ({ collection_id: same?.id ?? id, key }));
    await insertRows(tx, 'collection_items', await stillAttached(tx, items));
  }
}

/** Adds a backup to the screenshots that are on this device, in one transaction. */
export function mergeBackup(
  core: Core,
  contents: Contents,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  return core.erase(['screenshots', 'reminders', 'collections'], async (tx) => {
    const present = await rowsOf<Fingerprint & { key: number }>(
      tx,
      sql`
        select key, id, name, created_at as createdAt, modified_at as modifiedAt, width, height
        from screenshots where absence is null`,
    );
    await core.breathe();
    const pairs = [...matchPictures(contents.screenshots, present, 'anywhere')];
    for (const [at, step] of chunksOf(pairs, ROWS_A_STEP).entries()) {
      onProgress?.(at * ROWS_A_STEP, pairs.length);
      await core.breathe();
      await mergeScreenshots(tx, step, core.ports.clock.now());
    }

    const rowOf = new Map(pairs.map(([saved, row]) => [saved.id, [row]]));
    const rowsFor = (screenshotId: string): { key: number }[] => rowOf.get(screenshotId) ?? [];
    const reminders = await stillAttached(
      tx,
      contents.reminders.flatMap(({ id, screenshotId, fireAt, note }) =>
        rowsFor(screenshotId).map(({ key }) => ({ id, key, fire_at: fireAt, note })),
      ),
    );
    await insertRows(tx, 'reminders', reminders);
    await mergeCollections(tx, contents.collections, rowsFor);
    return {
      matched: pairs.length,
      total: contents.screenshots.length,
      reminders: reminders.length,
    };
  });
}
