import { sql } from 'kysely';
import type { Core } from '../core';
import { chunksOf } from '../lists';
import type { Asset } from '../model';
import { updateSearchIndex } from '../search/search-index';
import { insertRows, listOf, rowsOf, updateScreenshots } from '../store/bulk';
import type { Db, ScreenshotRow } from '../store/schema';
import { firstKeyAt } from '../store/shots';
import { matchPictures } from './identity';

type Known = Asset & Pick<ScreenshotRow, 'key' | 'absence'>;

const ROWS_A_STEP = 1_000;
const ROWS_A_COMPARISON = 10_000;

/** Sets the listing against the rows on show, and answers with those on each side that differ. */
async function differences(
  { db, breathe }: Core,
  assets: readonly Asset[],
): Promise<{ keys: number[]; assets: Asset[] }> {
  const unmatched = new Map<string, Asset>();
  for (const asset of assets) unmatched.set(asset.id, asset);
  const keys: number[] = [];
  for (let after = Number.MIN_SAFE_INTEGER; ; await breathe()) {
    const [packed] = await rowsOf<{ rows: string }>(
      db,
      sql`
        select json_group_array(json_array(key, id, created_at, modified_at)) as rows from (
          select * from screenshots where key > ${after} and absence is null
          order by key limit ${ROWS_A_COMPARISON}
        )`,
    );
    const rows: [number, string, number, number][] = JSON.parse(packed?.rows ?? '[]');
    for (const row of rows) {
      const asset = unmatched.get(row[1]);
      if (asset?.createdAt === row[2] && asset.modifiedAt === row[3]) unmatched.delete(row[1]);
      else keys.push(row[0]);
      after = row[0];
    }
    if (rows.length < ROWS_A_COMPARISON) return { keys, assets: [...unmatched.values()] };
  }
}

function columnsOf(asset: Asset): Partial<ScreenshotRow> {
  const { id, name, folder, createdAt, modifiedAt } = asset;
  return { id, name, folder, created_at: createdAt, modified_at: modifiedAt };
}

/** Gives each capture time the first free key from it on. The times come in ascending order. */
async function keyDealer(db: Db, from: number): Promise<(time: number) => number> {
  const [packed] = await rowsOf<{ keys: string }>(
    db,
    sql`select json_group_array(key) as keys from screenshots where key >= ${firstKeyAt(from)}`,
  );
  const taken = new Set<number>(JSON.parse(packed?.keys ?? '[]'));
  let key = -Infinity;
  return (time) => {
    key = Math.max(firstKeyAt(time), key + 1);
    while (taken.has(key)) key++;
    return key;
  };
}

/** Brings a row up to date with its picture, which may have moved, returned or been edited. */
async function follow(tx: Db, row: Known, asset: Asset): Promise<void> {
  const retaken = row.createdAt !== asset.createdAt;
  if (retaken || row.modifiedAt !== asset.modifiedAt) {
    await sql`
      update screenshots set attempts = 0, failure = null,
        width = ${asset.width || row.width}, height = ${asset.height || row.height},
        reread = iif(index_state = 'indexed', iif(${Number(retaken)}, 'replaced', coalesce(reread, 'edited')), null),
        index_state = iif(index_state = 'failed', 'pending', index_state)
      where key = ${row.key}`.execute(tx);
  }
  if (!retaken) return;
  const key = (await keyDealer(tx, asset.createdAt))(asset.createdAt);
  await tx.updateTable('screenshots').set({ key }).where('key', '=', row.key).execute();
  await updateSearchIndex(tx, [row.key, key]);
}

async function reconcile(
  tx: Db,
  rows: Known[],
  assets: Asset[],
  pairs: Map<Known, Asset>,
): Promise<void> {
  const listed = new Set(assets.map((asset) => asset.id));
  const left = rows.filter((row) => !pairs.has(row) && row.absence === null);
  await updateScreenshots(
    tx,
    left.map(({ key }) => ({ key, absence: 'unlisted' })),
  );
  // A row whose id now names another picture steps aside, and keeps all that the user made.
  const displaced = rows.filter((row) => listed.has(row.id) && pairs.get(row)?.id !== row.id);
  await updateScreenshots(
    tx,
    displaced.map(({ key }) => ({ key, id: `//displaced/${key}`, absence: 'vanished' })),
  );
  await updateScreenshots(
    tx,
    [...pairs].map(([{ key }, asset]) => ({ key, ...columnsOf(asset), absence: null })),
  );
  for (const [row, asset] of pairs) await follow(tx, row, asset);
}

async function add(core: Core, assets: Asset[], onQueued: () => void): Promise<void> {
  assets.sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  if (!assets[0]) return;
  const keyFor = await keyDealer(core.db, assets[0].createdAt);
  const keyed = assets.map((asset) => ({ key: keyFor(asset.createdAt), asset })).reverse();
  for (const step of chunksOf(keyed, ROWS_A_STEP)) {
    const rows = step.map(({ key, asset }) => ({
      key,
      ...columnsOf(asset),
      width: asset.width,
      height: asset.height,
    }));
    await core.write(['indexed'], (tx) => insertRows(tx, 'screenshots', rows));
    onQueued();
    await core.breathe();
  }
}

/** Makes the rows agree with a listing. It hides what is not listed, and deletes nothing. */
export async function applyListing(
  core: Core,
  listing: readonly Asset[],
  onQueued: () => void,
): Promise<void> {
  const { keys, assets } = await differences(core, listing);
  if (keys.length === 0 && assets.length === 0) return;
  const rows = await rowsOf<Known>(
    core.db,
    sql`
      select key, id, name, folder, created_at as createdAt, modified_at as modifiedAt,
        width, height, absence
      from screenshots where key in ${listOf(keys)} or absence is not null`,
  );
  const pairs = matchPictures(rows, assets, 'same_library');
  if (rows.length > 0) {
    await core.write(['screenshots', 'reminders'], (tx) => reconcile(tx, rows, assets, pairs));
  }
  const placed = new Set(pairs.values());
  await add(
    core,
    assets.filter((asset) => !placed.has(asset)),
    onQueued,
  );
}
