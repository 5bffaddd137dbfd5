import { sql } from 'kysely';
import { Fault } from '@/core/api/faults';
import type { Choices, Instant } from '@/core/api/model';
import type { Breathe } from '@/core/rules/breathe';
import type { Shown } from '@/core/rules/identity/fingerprint';
import type { Sought } from '@/core/rules/identity/match';
import { rowsOf } from '../bulk';
import type { Db, Schema } from '../schema';
import { FINGERPRINT_COLUMNS } from '../screenshots/fingerprints';
import { keysWhere } from '../screenshots/shots';
import { INDEXED, VANISHED } from '../states';

/** What waits on a library's shelf. */
export interface ShelvedPicture extends Sought {
  choices: Choices;
  expiresAt: Instant | null;
}

/** The search index is made anew here, so damage to it does no harm. */
const ABSORBED_TABLES: (keyof Schema)[] = [
  'screenshots',
  'fingerprints',
  'pages',
  'details',
  'reminders',
  'collections',
  'collection_items',
  'former_collections',
  'choice_dates',
  'note_drafts',
  'unclaimed',
  'recent_searches',
];

/** A damaged table may still answer a query, with rows missing. */
export async function requireSound(other: Db, breathe: Breathe): Promise<void> {
  for (const table of ABSORBED_TABLES) {
    const [first] = await rowsOf<{ integrity_check: string }>(
      other,
      sql`pragma integrity_check(${sql.table(table)})`,
    );
    if (first?.integrity_check !== 'ok') throw new Fault('database_damaged', { cause: first });
    await breathe();
  }
}

export async function shelvedPictures(other: Db): Promise<ShelvedPicture[]> {
  const rows = await rowsOf<Omit<ShelvedPicture, 'choices'> & { choices: string }>(
    other,
    sql`
      select ${FINGERPRINT_COLUMNS}, choices ->> 'removed' as removed, choices, expires_at as expiresAt
      from unclaimed`,
  );
  return rows.map((row) => ({ ...row, choices: JSON.parse(row.choices) }));
}

export async function keysByState(other: Db): Promise<Record<'indexed' | 'vanished', Set<number>>> {
  return {
    indexed: new Set(await keysWhere(other, INDEXED)),
    vanished: new Set(await keysWhere(other, VANISHED)),
  };
}

export function shownBy(other: Db, key: number): Promise<Shown | undefined> {
  return other
    .selectFrom('screenshots')
    .innerJoin('pages', 'pages.key', 'screenshots.key')
    .select(['width', 'height', 'text', 'visual_hash as visualHash'])
    .where('pages.key', '=', key)
    .executeTakeFirst();
}
