import { sql } from 'kysely';
import type { Money, Period } from '@/core/api/model';
import { parseMoney } from '@/core/rules/details/money';
import type { Receipt } from '@/core/rules/spending/csv';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import { SECRETS_COLUMN } from '../screenshots/pages';
import { matching, TOTAL } from '../screenshots/shots';
import { VISIBLE } from '../states';

/** A copy that Clean up cleared away is no second purchase. */
const COUNTED = sql`${VISIBLE} and not (s.cleanup is 'copy' and s.review_state = 'archived')`;

/** One for each receipt of the period: null where it has no total. */
export async function receiptTotals(db: Db, period: Period): Promise<(Money | null)[]> {
  const receipts = await rowsOf<{ total: string | null }>(
    db,
    sql`
      select ${TOTAL} as total from screenshots as s
      where ${COUNTED} and ${matching({ category: 'receipt', period })}`,
  );
  return receipts.map(({ total }) => (total ? parseMoney(total) : null));
}

/** Newest first. */
export function allReceipts(db: Db): Promise<Receipt[]> {
  return rowsOf(
    db,
    sql`
      select created_at as createdAt, title, ${TOTAL} as total, note, name, ${SECRETS_COLUMN}
      from screenshots as s
      where ${COUNTED} and ${matching({ category: 'receipt' })} order by s.key desc`,
  );
}
