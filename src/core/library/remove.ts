import type { OnProgress, Topic, Undo } from '../api';
import type { Core } from '../core';
import { freeSlots } from '../indexing/queue';
import { chunksOf } from '../lists';
import { forgetSearchesOf } from '../search/recent';
import { updateSearchIndex } from '../search/search-index';
import { insertRows, listOf, updateScreenshots } from '../store/bulk';
import { OWNED_TABLES, wipe } from '../store/pages';
import type { Db } from '../store/schema';
import { keysOf } from '../store/shots';

const TOPICS: readonly Topic[] = ['screenshots', 'reminders', 'collections', 'searches'];
const REMOVED_A_STEP = 20;
const USER_MADE = ['key', 'manual_category', 'review_state', 'note', 'manual_total'] as const;
const COMPUTED = [
  'key',
  'index_state',
  'reread',
  'indexed_at',
  'rules_version',
  'language',
  'auto_category',
  'title',
  'sensitive',
  'total',
] as const;

/** Reads all that removal erases, and answers with the way to put it back. */
async function remember(core: Core, tx: Db, keys: number[]): Promise<(later: Db) => Promise<void>> {
  const rows = tx.selectFrom('screenshots').where('key', 'in', listOf(keys));
  const userMade = await rows.select(USER_MADE).execute();
  const computed = await rows.select(COMPUTED).where('index_state', '=', 'indexed').execute();
  const owned: [(typeof OWNED_TABLES)[number], { key: number }[]][] = [];
  for (const table of OWNED_TABLES)
    owned.push([
      table,
      await tx.selectFrom(table).selectAll().where('key', 'in', listOf(keys)).execute(),
    ]);
  const removedAt = core.ports.clock.now();

  return async (later) => {
    const revived = await later
      .updateTable('screenshots')
      .set({ index_state: 'pending' })
      .where('key', 'in', listOf(keys))
      .where('index_state', '=', 'removed')
      .returning('key')
      .execute();
    const among = (some: { key: number }[]) => (row: { key: number }) =>
      some.some(({ key }) => key === row.key);
    // Where other screenshots took the freed slots, these wait for new ones. The user's work returns.
    const slots = await freeSlots(core, later);
    const taken =
      slots < keys.length &&
      (await later
        .selectFrom('screenshots')
        .select('key')
        .where('indexed_at', '>=', removedAt)
        .limit(1)
        .executeTakeFirst());
    const withText = computed.filter(among(revived)).slice(0, taken ? slots : undefined);
    await updateScreenshots(later, userMade.filter(among(revived)));
    await updateScreenshots(later, withText);
    for (const [table, kept] of owned) {
      const owners = table === 'pages' || table === 'details' ? withText : revived;
      await insertRows(later, table, kept.filter(among(owners)));
    }
    await updateSearchIndex(later, keys);
  };
}

export async function remove(
  core: Core,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<Undo> {
  const steps: ((tx: Db) => Promise<void>)[] = [];
  for (const keys of chunksOf(await keysOf(core.db, ids), REMOVED_A_STEP)) {
    onProgress?.(steps.length * REMOVED_A_STEP, ids.length);
    await core.erase(TOPICS, async (tx) => {
      steps.push(await remember(core, tx, keys));
      await forgetSearchesOf(tx, keys);
      await wipe(tx, keys, 'removed');
    });
    await core.breathe();
  }
  return async (onUndoProgress) => {
    for (const [at, putBack] of steps.entries()) {
      onUndoProgress?.(at, steps.length);
      await core.write(TOPICS, putBack);
      await core.breathe();
    }
  };
}
