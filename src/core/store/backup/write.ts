import { sql } from 'kysely';
import type { OnProgress } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { FORMAT, VERSION } from '@/core/rules/backup/backup-format';
import type { Breathe } from '@/core/rules/breathe';
import { toUtf8 } from '@/core/rules/text/bytes';
import { rowsOf, type Where } from '../bulk';
import { CHOICES } from '../choices/choices';
import type { Db } from '../schema';
import { countAllShots } from '../screenshots/shots';
import { EDITED, VISIBLE } from '../states';

const ROWS_A_CHUNK = 100;
const END_OF_9999 = 253_402_300_799_000;

/** A mistyped year or a broken file time must not make the backup unreadable. */
const iso = (time: string): Where =>
  sql.raw(
    `strftime('%Y-%m-%dT%H:%M:%fZ', max(0, min(${time}, ${END_OF_9999})) / 1000.0, 'unixepoch')`,
  );

/** The text of a hidden screenshot does not leave the device. */
const TEXT_MAY_GO = sql`${VISIBLE} and not ${EDITED}`;

// SQLite writes the JSON, so that no row is taken apart and put together again in JavaScript.
// Each query gives a `place` to page by, and that row's entries as `json`.
const entry = (automaticCategory: Where, page: Where, expiry = 'null'): Where => sql`json_object(
  'id', id, 'assetId', asset_id, 'name', name, 'createdAt', ${iso('created_at')},
  'modifiedAt', ${iso('modified_at')}, 'width', width, 'height', height,
  'hash', hash, 'origin', origin, 'digest', digest, 'sketch', sketch,
  'removed', json(choices -> 'removed'),
  'category', coalesce(choices ->> 'category', ${automaticCategory}),
  'categoryManual', json(iif(choices ->> 'category' is null, 'false', 'true')),
  'reviewState', choices ->> 'reviewState', 'note', json(choices -> 'note'),
  'correctedTotal', choices ->> 'total', 'cleanup', choices ->> 'cleanup',
  'dates', json(choices -> 'dates'), 'expiresAt', ${iso(expiry)}, 'page', ${page})`;

const PAGE = sql`json((
  select json_object('text', text, 'lines', json(lines), 'codes', json(codes), 'visualHash', visual_hash)
  from pages where pages.key = s.key and ${TEXT_MAY_GO}))`;

const LISTS: Record<string, Where[]> = {
  screenshots: [
    sql`
      select key as place, ${entry(sql`auto_category`, PAGE)} as json
      from (select s.*, ${CHOICES} as choices from screenshots as s) as s
      cross join fingerprints using (key)`,
    sql`select rowid as place, ${entry(sql`'other'`, sql`null`, 'expires_at')} as json from unclaimed`,
  ],
  details: [
    sql`
      select key as place, (
        select group_concat(json_object(
          'screenshotId', s.id, 'kind', kind, 'normalized', normalized, 'start', start, 'end', "end"
        ), ',' || char(10)) from details where details.key = s.key and ${TEXT_MAY_GO}
      ) as json from screenshots as s`,
  ],
  reminders: [
    sql`
      select r.rowid as place,
        json_object('id', r.id, 'screenshotId', s.id, 'fireAt', ${iso('r.fire_at')}, 'note', r.note) as json
      from reminders as r cross join screenshots as s using (key)`,
    sql`
      select rowid as place, (
        select group_concat(
          json_set(value, '$.screenshotId', u.id, '$.fireAt', ${iso(`value ->> 'fireAt'`)}), ',' || char(10)
        ) from json_each(u.choices, '$.reminders')
      ) as json from unclaimed as u`,
  ],
  collections: [
    sql`
      select rowid as place, json_object(
        'id', c.id, 'name', c.name, 'search', json(c.search), 'changedAt', ${iso('c.changed_at')},
        'screenshotIds', json((select json_group_array(id) from (
          select s.id from collection_items as i cross join screenshots as s using (key)
          where i.collection_id = c.id
          union all
          select u.id from unclaimed as u, json_each(u.choices, '$.collectionIds') where value = c.id)))
      ) as json from collections as c`,
  ],
};

async function* pagesOf(db: Db, query: Where): AsyncGenerator<(string | null)[]> {
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const rows = await rowsOf<{ place: number; json: string | null }>(
      db,
      sql`select * from (${query}) where place > ${after} order by place limit ${ROWS_A_CHUNK}`,
    );
    if (rows.length === 0) return;
    after = rows.at(-1)?.place ?? after;
    yield rows.map(({ json }) => json);
  }
}

/** The backup's JSON, one entry a line, in chunks of UTF-8. */
export async function* writeBackup(
  db: Db,
  { now, breathe, onProgress }: { now: Instant; breathe: Breathe; onProgress?: OnProgress },
): AsyncGenerator<Uint8Array> {
  // One transaction, so that nothing moves from a part still to come into one already written.
  const tx = await db.startTransaction().execute();
  try {
    const total = 2 * (await countAllShots(tx));
    const exportedAt = new Date(now).toISOString();
    let done = 0;
    yield toUtf8(`{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}"`);
    for (const [name, queries] of Object.entries(LISTS)) {
      yield toUtf8(`,\n"${name}":[`);
      let separator = '\n';
      for (const query of queries) {
        for await (const rows of pagesOf(tx, query)) {
          onProgress?.(Math.min((done += rows.length), total), total);
          await breathe();
          const entries = rows.filter(Boolean);
          if (entries.length === 0) continue;
          yield toUtf8(separator + entries.join(',\n'));
          separator = ',\n';
        }
      }
      yield toUtf8('\n]');
    }
    yield toUtf8('}\n');
  } finally {
    await tx.rollback().execute();
  }
}
