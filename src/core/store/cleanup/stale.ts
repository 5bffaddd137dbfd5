import { sql } from 'kysely';
import type { Shot } from '@/core/api';
import type { Evidence } from '@/core/rules/cleanup/stale-rules';
import { rowsOf } from '../bulk';
import type { Db, Flag } from '../schema';
import { onShelf } from '../screenshots/shelves';
import { CARED_FOR, CATEGORY, SHOT_COLUMNS, toShot, type ShotRow } from '../screenshots/shots';

interface MaybeStale {
  key: number;
  shot: Shot;
  evidence: Evidence;
}

interface Row extends ShotRow, Pick<Evidence, 'text' | 'language'> {
  detailsJson: string;
  secretsJson: string;
  hasBarcode: Flag;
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

/** Screenshots that are about travel or hold a secret, and carry no work of the user's. Newest first. */
export async function loadMaybeStale(
  db: Db,
  limit: number,
  beforeKey: number,
): Promise<MaybeStale[]> {
  const rows = await rowsOf<Row>(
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
      order by s.key desc limit ${limit}`,
  );
  return rows.map((row) => ({ key: row.key, shot: toShot(row), evidence: evidenceOf(row) }));
}
