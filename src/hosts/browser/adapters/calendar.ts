import type { DateArray } from 'ics';
import type { Instant } from '@/core/api/model';
import type { Calendar, Files } from '@/core/api/ports';
import { toUtf8 } from '@/core/rules/text/bytes';

function dayOf(time: Instant): DateArray {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

/** Hands the event over as an .ics file. */
export function createWebCalendar(files: Pick<Files, 'save'>): Calendar {
  return {
    async offer({ title, start, end, allDay }) {
      const { createEvent } = await import('ics');
      const times = allDay ? { start: dayOf(start), end: dayOf(end) } : { start, end };
      const { error, value } = createEvent({ title, productId: 'screenshot-search', ...times });
      if (!value) throw error;
      await files.save('event.ics', 'text/calendar', [toUtf8(value)]);
    },
  };
}
