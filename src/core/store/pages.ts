import { sql } from 'kysely';
import { RULES_VERSION } from '../analysis/version';
import { chunksOf } from '../lists';
import type { Analysis, Page, PlacedLine } from '../model';
import { updateSearchIndex } from '../search/search-index';
import { insertRows, listOf } from './bulk';
import type { Db, PageRow } from './schema';

export type PackedPage = Pick<PageRow, 'text' | 'lines' | 'codes'>;

/** A line is six numbers: start, end, x, y, width and height. */
export const NUMBERS_A_LINE = 6;

export function packPage({ text, lines, codes }: Page): PackedPage {
  const numbers = lines.flatMap(({ start, end, frame: { x, y, width, height } }) =>
    [start, end, x, y, width, height].map(Math.round),
  );
  return { text, lines: JSON.stringify(numbers), codes: JSON.stringify(codes) };
}

export function unpackPage({ text, lines, codes }: PackedPage): Page {
  const placed = chunksOf<number>(JSON.parse(lines), NUMBERS_A_LINE).map(
    ([start = 0, end = 0, x = 0, y = 0, width = 0, height = 0]): PlacedLine => ({
      start,
      end,
      frame: { x, y, width, height },
    }),
  );
  return { text, lines: placed, codes: JSON.parse(codes) };
}

/** Replaces all that the rules computed of a stored page, and nothing that the user set. */
export async function saveAnalysis(tx: Db, key: number, analysis: Analysis): Promise<void> {
  const { language, category, title, summary, secrets, details } = analysis;
  const total = details.find((detail) => detail.isTotal)?.normalized ?? null;
  await sql`
    update screenshots set rules_version = ${RULES_VERSION}, language = ${language},
      auto_category = ${category}, title = ${title}, total = ${total},
      sensitive = ${Number(secrets.length > 0)}
    where key = ${key}`.execute(tx);
  await sql`
    update pages set secrets = ${JSON.stringify(secrets)}, summary = ${summary}
    where key = ${key}`.execute(tx);
  await sql`delete from details where key = ${key}`.execute(tx);
  await insertRows(
    tx,
    'details',
    details.map(({ start, end, kind, normalized, isTotal }, position) => ({
      key,
      position,
      start,
      end,
      kind,
      normalized,
      is_total: isTotal ? 1 : 0,
    })),
  );
}

export const OWNED_TABLES = ['pages', 'details', 'reminders', 'collection_items'] as const;

/** Leaves only what the library itself says of these screenshots, in the given state. */
export async function wipe(
  tx: Db,
  keys: readonly number[],
  state: 'removed' | 'pending',
): Promise<void> {
  for (const table of OWNED_TABLES)
    await tx.deleteFrom(table).where('key', 'in', listOf(keys)).execute();
  await tx
    .updateTable('screenshots')
    .set({
      index_state: state,
      reread: null,
      attempts: 0,
      failure: null,
      indexed_at: null,
      rules_version: 0,
      language: null,
      auto_category: 'other',
      title: null,
      sensitive: 0,
      total: null,
      manual_category: null,
      review_state: 'unreviewed',
      note: '',
      manual_total: null,
    })
    .where('key', 'in', listOf(keys))
    .execute();
  await updateSearchIndex(tx, keys);
}
