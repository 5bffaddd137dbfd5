import { sql } from 'kysely';
import type { Analysis } from '@/core/api/model';
import { RULES_VERSION } from '@/core/rules/analysis/version';
import { insertRows, listOf, updateRows } from '../bulk';
import type { Db } from '../schema';

/** What `maskNote` needs to know of the screenshot `s`, as JSON. */
export const SECRETS_COLUMN = sql.raw(`coalesce(
  (select json_object('text', text, 'secrets', json(secrets)) from pages where pages.key = s.key and s.sensitive),
  '{"text":"","secrets":[]}') as secrets`);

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

/** Deletes the text of these screenshots, and all that the rules made of it. */
export async function dropPages(tx: Db, keys: readonly number[]): Promise<void> {
  for (const table of ['pages', 'details'] as const)
    await tx.deleteFrom(table).where('key', 'in', listOf(keys)).execute();
  // `sensitive` stays, since the picture may still show its secret.
  await tx
    .updateTable('screenshots')
    .set({ rules_version: 0, language: null, auto_category: 'other', title: null, total: null })
    .where('key', 'in', listOf(keys))
    .execute();
}

export type PutTextsBack = (tx: Db, keys: readonly number[]) => Promise<void>;

/** Reads into memory all that `dropPages` deletes. */
export async function copyTexts(db: Db, keys: readonly number[]): Promise<PutTextsBack> {
  const computed = await db
    .selectFrom('screenshots')
    .select(['key', 'rules_version', 'language', 'auto_category', 'title', 'total'])
    .where('key', 'in', listOf(keys))
    .execute();
  const pages = await db.selectFrom('pages').selectAll().where('key', 'in', listOf(keys)).execute();
  const details = await db
    .selectFrom('details')
    .selectAll()
    .where('key', 'in', listOf(keys))
    .execute();
  return async (tx, wanted) => {
    const isWanted = ({ key }: { key: number }): boolean => wanted.includes(key);
    await updateRows(tx, 'screenshots', computed.filter(isWanted));
    await insertRows(tx, 'pages', pages.filter(isWanted));
    await insertRows(tx, 'details', details.filter(isWanted));
  };
}
