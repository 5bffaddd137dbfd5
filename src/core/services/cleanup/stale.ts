import { sql } from 'kysely';
import type { StaleShot } from '@/core/api';
import { whyStale, type Evidence } from '@/core/rules/cleanup/stale-rules';
import { rowsOf } from '@/core/store/bulk';
import type { Db, Flag } from '@/core/store/schema';
import { CARED_FOR, CATEGORY, SHOT_COLUMNS, toShot, type ShotRow } from '@/core/store/shots';
import { onShelf } from '../library/library';
import type { Core } from '../shared/core';

interface Row extends ShotRow, Pick<Evidence, 'text' | 'language'> {
  detailsJson: string;
  secretsJson: string;
  hasBarcode: Flag;
}

const ROWS_A_STEP = 100;

/** The next screenshots that are about travel or hold a secret, and carry no work of the user's. */
function loadCandidates(db: Db, beforeKey: number): Promise<Row[]> {
  return rowsOf<Row>(
    db,
    sql`
      select ${SHOT_COLUMNS}, coalesce(s.language, 'en') as language, p.text,
        p.secrets as secretsJson, json_array_length(p.codes) > 0 as hasBarcode,
        (select json_group_array(
            json_object('kind', kind, 'normalized', normalized, 'start', start, 'end', "end"))
          from details where details.key = s.key) as detailsJson
      from screenshots as s cross join pages as p using (key)
      where s.key < ${beforeKey} and ${onShelf('library')}
        and (s.sensitive or ${CATEGORY} = 'travel') and not ${CARED_FOR}
      order by s.key desc limit ${ROWS_A_STEP}`,
  );
}

function evidenceOf(row: Row): Evidence {
  return {
    text: row.text,
    language: row.language,
    category: row.category,
    takenAt: row.createdAt,
    details: JSON.parse(row.detailsJson),
    secrets: JSON.parse(row.secretsJson),
    hasBarcode: row.hasBarcode === 1,
  };
}

/** Every screenshot that has served its purpose: old codes, then past trips, each newest first. */
export async function findStale(core: Core): Promise<StaleShot[]> {
  const now = core.ports.clock.now();
  const found: Record<StaleShot['reason'], StaleShot[]> = { old_code: [], past_trip: [] };
  let beforeKey = Number.MAX_SAFE_INTEGER;
  for (;;) {
    const rows = await loadCandidates(core.db, beforeKey);
    for (const row of rows) {
      const reason = whyStale(evidenceOf(row), now);
      if (reason) found[reason].push({ shot: toShot(row), reason });
      beforeKey = row.key;
    }
    if (rows.length < ROWS_A_STEP) return [...found.old_code, ...found.past_trip];
    await core.breathe();
  }
}
