import { sumBy } from 'es-toolkit/math/sumBy';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { MonthSpending, Spending } from '@/core/api';
import type { Period } from '@/core/api/model';
import { isoDay, periodAround } from '@/core/rules/calendar';
import { formatMoney, isCurrency, parseAmount, parseMoney } from '@/core/rules/details/money';
import { groupBy } from '@/core/rules/lists';
import { maskNote } from '@/core/rules/secrets';
import { toUtf8 } from '@/core/rules/text/bytes';
import { rowsOf } from '@/core/store/bulk';
import { dateChoice } from '@/core/store/choices';
import { SECRETS_COLUMN } from '@/core/store/pages';
import type { Db, ScreenshotRow } from '@/core/store/schema';
import { keyOf, matching, TOTAL } from '@/core/store/shots';
import { VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** A copy that Clean up cleared away is no second purchase. */
const COUNTED = sql`${VISIBLE} and not (s.cleanup is 'copy' and s.review_state = 'archived')`;

async function monthOf(db: Db, period: Period): Promise<MonthSpending> {
  const receipts = await rowsOf<{ total: string | null }>(
    db,
    sql`
      select ${TOTAL} as total from screenshots as s
      where ${COUNTED} and ${matching({ category: 'receipt', period })}`,
  );
  const totals = receipts.flatMap(({ total }) => (total ? [parseMoney(total)] : []));
  const sums = [...groupBy(totals, (money) => money.currency)]
    .sort(([, some], [, others]) => others.length - some.length)
    .map(([currency, amounts]) => ({ currency, minor: sumBy(amounts, (money) => money.minor) }));
  return { start: period.from, receipts: receipts.length, sums };
}

export function createSpending(core: Core): Spending {
  const { db, ports } = core;
  return {
    async months(count) {
      core.requirePremium();
      const now = ports.clock.now();
      return Promise.all(
        Array.from({ length: count }, (_, at) =>
          monthOf(db, periodAround(now, 'month', at + 1 - count)),
        ),
      );
    },
    async correctTotal(screenshotId, total) {
      core.requirePremium();
      let corrected: string | null = null;
      if (total) {
        const currency = total.currency.trim().toUpperCase();
        if (!isCurrency(currency)) return { ok: false, error: 'bad_currency' };
        const minor = parseAmount(total.amount, currency);
        if (minor === null) return { ok: false, error: 'bad_amount' };
        corrected = formatMoney({ minor, currency });
      }
      await core.write(['screenshots'], async (tx) => {
        const key = await keyOf(tx, screenshotId);
        await tx
          .updateTable('screenshots')
          .set({ manual_total: corrected })
          .where('key', '=', key)
          .execute();
        await dateChoice(tx, [key], 'total', ports.clock.now());
      });
      return { ok: true, value: undefined };
    },
    async exportCsv(write, { date, title, amount, currency, note, file }) {
      core.requirePremium();
      const receipts = await rowsOf<
        Pick<ScreenshotRow, 'created_at' | 'title' | 'total' | 'note' | 'name'> & {
          secrets: string;
        }
      >(
        db,
        sql`
          select created_at, title, ${TOTAL} as total, note, name, ${SECRETS_COLUMN}
          from screenshots as s
          where ${COUNTED} and ${matching({ category: 'receipt' })} order by s.key desc`,
      );
      const rows = [[date, title, amount, currency, note, file]];
      for (const receipt of receipts) {
        const [units = '', code = ''] = receipt.total?.split(' ') ?? [];
        rows.push([
          isoDay(receipt.created_at),
          receipt.title ?? '',
          units,
          code,
          receipt.note && maskNote(receipt.note, JSON.parse(receipt.secrets)),
          receipt.name,
        ]);
        if (rows.length % 500 === 0) await core.breathe();
      }
      const csv = BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA });
      await write(toUtf8(csv));
    },
  };
}
