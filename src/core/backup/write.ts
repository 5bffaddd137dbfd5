import { sql } from 'kysely';
import type { OnProgress } from '../api';
import type { Core } from '../core';
import { rowsOf } from '../store/bulk';
import type { Db } from '../store/schema';
import { CATEGORY, countShots, type Where } from '../store/shots';
import { toUtf8 } from '../text/bytes';
import { FORMAT, VERSION } from './format';

const ROWS_A_CHUNK = 100;

const iso = (column: string): Where =>
  sql.raw(`strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`);
const flag = (condition: string): Where => sql.raw(`json(iif(${condition}, 'true', 'false'))`);

// SQLite writes the JSON, so that no row is taken apart and put together again in JavaScript.
const SCREENSHOTS = sql`
  select s.key, json_object(
    'id', s.id, 'name', s.name, 'createdAt', ${iso('s.created_at')},
    'modifiedAt', ${iso('s.modified_at')}, 'width', s.width, 'height', s.height,
    'removed', ${flag(`s.index_state = 'removed'`)}, 'category', ${CATEGORY},
    'categoryManual', ${flag('s.manual_category is not null')}, 'reviewState', s.review_state,
    'note', s.note, 'correctedTotal', s.manual_total,
    'page', json((
      select json_object('text', text, 'lines', json(lines), 'codes', json(codes), 'visualHash', visual_hash)
      from pages where pages.key = s.key and s.reread is null))
  ) as json from screenshots as s`;

const DETAILS = sql`
  select s.key, (
    select group_concat(json_object(
      'screenshotId', s.id, 'kind', kind, 'normalized', normalized, 'start', start, 'end', "end"
    ), ',' || char(10)) from details where details.key = s.key
  ) as json from screenshots as s`;

const REMINDERS = sql<{ json: string }>`
  select json_object('id', r.id, 'screenshotId', s.id, 'fireAt', ${iso('r.fire_at')}, 'note', r.note) as json
  from reminders as r cross join screenshots as s using (key)`;

const COLLECTIONS = sql<{ json: string }>`
  select json_object('id', c.id, 'name', c.name, 'search', json(c.search), 'screenshotIds', json((
    select json_group_array(s.id) from collection_items as i cross join screenshots as s using (key)
    where i.collection_id = c.id))
  ) as json from collections as c`;

async function listed(db: Db, query: typeof REMINDERS): Promise<string> {
  return (await rowsOf(db, query)).map((row) => row.json).join(',\n');
}

/** The backup's JSON, one entry a line, in chunks of UTF-8. */
export async function writeBackup(core: Core, onProgress?: OnProgress): Promise<Uint8Array[]> {
  const { db } = core;
  const total = 2 * (await countShots(db, sql`true`));
  const exportedAt = new Date(core.ports.clock.now()).toISOString();
  const chunks = [
    toUtf8(`{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}"`),
  ];
  let done = 0;

  for (const [name, query] of [
    ['screenshots', SCREENSHOTS],
    ['details', DETAILS],
  ] as const) {
    chunks.push(toUtf8(`,\n"${name}":[`));
    let separator = '\n';
    for (let after = Number.MIN_SAFE_INTEGER; ; await core.breathe()) {
      const rows = await rowsOf<{ key: number; json: string | null }>(
        db,
        sql`${query} where s.key > ${after} order by s.key limit ${ROWS_A_CHUNK}`,
      );
      if (rows.length === 0) break;
      const entries = rows.flatMap((row) => row.json ?? []);
      if (entries.length > 0) {
        chunks.push(toUtf8(separator + entries.join(',\n')));
        separator = ',\n';
      }
      after = rows.at(-1)?.key ?? after;
      onProgress?.((done += rows.length), total);
    }
    chunks.push(toUtf8('\n]'));
  }
  const [reminders, collections] = [await listed(db, REMINDERS), await listed(db, COLLECTIONS)];
  chunks.push(toUtf8(`,\n"reminders":[\n${reminders}\n],\n"collections":[\n${collections}\n]}\n`));
  return chunks;
}
