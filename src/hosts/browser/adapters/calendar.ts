import type { DateArray } from 'ics';
import type { CalendarEvent } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { toUtf8 } from '@/core/rules/text/bytes';
import { saveFile } from './files';

function dayOf(time: Instant): DateArray {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

/** Hands the event over as an .ics file. */
export async function offerEvent({ title, start, end, allDay }: CalendarEvent): Promise<void> {
  const { createEvent } = await import('ics');
  const times = allDay ? { start: dayOf(start), end: dayOf(end) } : { start, end };
  const { error, value } = createEvent({ title, productId: 'screenshot-search', ...times });
  if (!value) throw error;
  await saveFile({
    name: 'event.ics',
    mimeType: 'text/calendar',
    fill: (write) => write(toUtf8(value)),
  });
}
