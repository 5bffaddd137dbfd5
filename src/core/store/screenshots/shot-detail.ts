import { sql } from 'kysely';
import type { ShotDetail } from '@/core/api';
import { unpackPage } from '@/core/rules/layout/packed-page';
import { rowsOf } from '../bulk';
import type { Db, ScreenshotRow } from '../schema';
import { VISIBLE } from '../states';
import { SHOT_COLUMNS, toShot, type ShotRow } from './shots';

type Row = ShotRow &
  Pick<ScreenshotRow, 'language' | 'auto_category' | 'manual_category' | 'manual_total' | 'note'>;

export async function loadShotDetail(db: Db, id: string): Promise<ShotDetail | null> {
  // One loan of the connection, so that the details belong to the text.
  return db.connection().execute(async (held) => {
    const [row] = await rowsOf<Row>(
      held,
      sql`
        select ${SHOT_COLUMNS}, language, auto_category, manual_category, manual_total, note
        from screenshots as s where s.id = ${id} and ${VISIBLE}`,
    );
    if (!row) return null;
    const page = await held
      .selectFrom('pages')
      .selectAll()
      .where('key', '=', row.key)
      .executeTakeFirst();
    const details = await held
      .selectFrom('details')
      .selectAll()
      .where('key', '=', row.key)
      .orderBy('position')
      .execute();
    const { text, lines } = page ? unpackPage(page) : { text: '', lines: [] };
    return {
      ...toShot(row),
      text,
      lines,
      language: row.language,
      details: details.map(({ kind, start, end, normalized, is_total }) => ({
        kind,
        raw: text.slice(start, end),
        normalized,
        start,
        end,
        ...(is_total === 1 && { isTotal: true }),
      })),
      summary: page?.summary ? { text: page.summary } : null,
      autoCategory: row.auto_category,
      categoryManual: row.manual_category !== null,
      totalManual: row.manual_total !== null,
      note: row.note,
    };
  });
}
