import type { Reminders, Review, Week } from '@/core/api';
import { CATEGORIES, type Category, type Instant, type Period } from '@/core/api/model';
import type { Clock } from '@/core/api/ports';
import { periodAround, shifted } from '@/core/rules/calendar';
import { groupBy } from '@/core/rules/lists';
import type { Db } from '@/core/store/schema';
import { indexedIn, listMatching } from '@/core/store/screenshots/shelves';

interface ReviewDeps {
  db: Db;
  clock: Clock;
  reminders: Pick<Reminders, 'list'>;
}

const SHOWN_A_GROUP = 8;

const within = (time: Instant, { from, to }: Period): boolean => time >= from && time < to;

export function createReview({ db, clock, reminders }: ReviewDeps): Review {
  return {
    async week(time) {
      const now = clock.now();
      // Yesterday is in this week, except on a Monday.
      const usual = periodAround(shifted(now, { days: -1 }), 'week');
      const period = time === undefined ? usual : periodAround(time, 'week');
      const rows = await indexedIn(db, period);

      const days = Array.from({ length: 7 }, (_, offset) => {
        const day = periodAround(period.from, 'day', offset);
        const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<
          Category,
          number
        >;
        for (const row of rows) if (within(row.createdAt, day)) counts[row.category]++;
        return { start: day.from, counts };
      });

      const groups: Week['groups'] = [];
      for (const [category, { length }] of groupBy(rows, (row) => row.category)) {
        const { items } = await listMatching(db, { period, category }, { limit: SHOWN_A_GROUP });
        groups.push({ category, count: length, shots: items });
      }

      const due = period.from === usual.from ? { from: 0, to: shifted(now, { days: 7 }) } : period;
      return {
        period,
        hasNext: period.to <= now,
        total: rows.length,
        unreviewed: rows.filter((row) => row.reviewState === 'unreviewed').length,
        days,
        groups: groups.sort((a, b) => b.count - a.count),
        reminders: (await reminders.list()).filter((reminder) => within(reminder.fireAt, due)),
      };
    },
  };
}
