import { sql } from 'kysely';
import type { Reminders, Review, Week } from '@/core/api';
import {
  CATEGORIES,
  type Category,
  type Instant,
  type Period,
  type ReviewState,
} from '@/core/api/model';
import { periodAround, shifted } from '@/core/rules/calendar';
import { groupBy } from '@/core/rules/lists';
import { rowsOf } from '@/core/store/bulk';
import { CATEGORY, listShots, matching } from '@/core/store/shots';
import { SEARCHABLE, VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';

const SHOWN_A_GROUP = 8;

const within = (time: Instant, { from, to }: Period): boolean => time >= from && time < to;

export function createReview({ db, ports: { clock } }: Core, reminders: Reminders): Review {
  return {
    async week(time) {
      const now = clock.now();
      // Yesterday is in this week, except on a Monday.
      const usual = periodAround(shifted(now, { days: -1 }), 'week');
      const period = time === undefined ? usual : periodAround(time, 'week');
      const rows = await rowsOf<{ takenAt: Instant; category: Category; state: ReviewState }>(
        db,
        sql`
          select s.created_at as takenAt, ${CATEGORY} as category, s.review_state as state
          from screenshots as s
          where ${matching({ period })} and ${SEARCHABLE}`,
      );

      const days = Array.from({ length: 7 }, (_, offset) => {
        const day = periodAround(period.from, 'day', offset);
        const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<
          Category,
          number
        >;
        for (const row of rows) if (within(row.takenAt, day)) counts[row.category]++;
        return { start: day.from, counts };
      });

      const groups: Week['groups'] = [];
      for (const [category, { length }] of groupBy(rows, (row) => row.category)) {
        const where = sql`${VISIBLE} and ${matching({ period, category })}`;
        const { items } = await listShots(db, where, { limit: SHOWN_A_GROUP });
        groups.push({ category, count: length, shots: items });
      }

      const due = period.from === usual.from ? { from: 0, to: shifted(now, { days: 7 }) } : period;
      return {
        period,
        hasNext: period.to <= now,
        total: rows.length,
        unreviewed: rows.filter((row) => row.state === 'unreviewed').length,
        days,
        groups: groups.sort((a, b) => b.count - a.count),
        reminders: (await reminders.list()).filter((reminder) => within(reminder.fireAt, due)),
      };
    },
  };
}
