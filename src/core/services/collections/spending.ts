import type { MonthSpending, Spending } from '@/core/api';
import type { Period } from '@/core/api/model';
import type { Clock } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { periodAround } from '@/core/rules/calendar';
import { formatMoney, isCurrency, parseAmount } from '@/core/rules/details/money';
import { csvFileOf, csvRowOf } from '@/core/rules/spending/csv';
import { sumsByCurrency } from '@/core/rules/spending/sums';
import { saveCorrectedTotal } from '@/core/store/choices/fields';
import { allReceipts, receiptTotals } from '@/core/store/collections/receipts';
import type { Store } from '@/core/store/store';
import type { PremiumGate } from '../premium/entitlement';

interface SpendingDeps {
  store: Store;
  clock: Clock;
  gate: PremiumGate;
  breathe: Breathe;
}

const ROWS_A_BREATH = 500;

export function createSpending({ store, clock, gate, breathe }: SpendingDeps): Spending {
  async function monthOf(period: Period): Promise<MonthSpending> {
    const totals = await receiptTotals(store.db, period);
    const sums = sumsByCurrency(totals.filter((total) => total !== null));
    return { start: period.from, receipts: totals.length, sums };
  }

  return {
    async months(count) {
      gate.requirePremium();
      const now = clock.now();
      return Promise.all(
        Array.from({ length: count }, (_, at) =>
          monthOf(periodAround(now, 'month', at + 1 - count)),
        ),
      );
    },
    async correctTotal(screenshotId, total) {
      gate.requirePremium();
      let corrected: string | null = null;
      if (total) {
        const currency = total.currency.trim().toUpperCase();
        if (!isCurrency(currency)) return { ok: false, error: 'bad_currency' };
        const minor = parseAmount(total.amount, currency);
        if (minor === null) return { ok: false, error: 'bad_amount' };
        corrected = formatMoney({ minor, currency });
      }
      await store.write(['screenshots'], (tx) =>
        saveCorrectedTotal(tx, screenshotId, corrected, clock.now()),
      );
      return { ok: true, value: undefined };
    },
    async exportCsv(write, { date, title, amount, currency, note, file }) {
      gate.requirePremium();
      const rows = [[date, title, amount, currency, note, file]];
      for (const receipt of await allReceipts(store.db)) {
        rows.push(csvRowOf(receipt));
        if (rows.length % ROWS_A_BREATH === 0) await breathe();
      }
      await write(csvFileOf(rows));
    },
  };
}
