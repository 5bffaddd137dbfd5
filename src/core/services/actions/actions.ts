import type { Action, Actions } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { Detail, DetailKind } from '@/core/api/model';
import { momentOf, shifted } from '@/core/rules/calendar';
import type { Core } from '../shared/core';

const ACTIONS: Record<DetailKind, readonly Action[]> = {
  price: ['copy'],
  date: ['reminder', 'calendar', 'copy'],
  address: ['maps', 'copy'],
  order_number: ['copy'],
  link: ['open', 'copy'],
  phone: ['call', 'copy'],
  wifi: ['copy'],
  flight: ['copy'],
};
const PREMIUM: readonly Action[] = ['calendar', 'maps'];

function actionsOf({ kind, normalized }: Detail): Action[] {
  return ACTIONS[kind].filter((action) => action !== 'open' || /^https?:\/\//i.test(normalized));
}

export function createActions(core: Core): Actions {
  const { device, calendar } = core.ports;
  const perform: Record<
    Exclude<Action, 'reminder'>,
    (detail: Detail, title: string) => Promise<void>
  > = {
    // A price or a date is pasted as people write it, anything else as machines need it.
    copy: ({ kind, raw, normalized }) =>
      device.copy(kind === 'price' || (kind === 'date' && raw.length < 60) ? raw : normalized),
    call: ({ normalized }) => device.openUrl(`tel:${normalized}`),
    open: ({ normalized }) => device.openUrl(normalized),
    maps: ({ normalized }) => device.openMaps(normalized),
    calendar({ normalized }, title) {
      const { time: start, hasTime } = momentOf(normalized);
      const end = shifted(start, hasTime ? { hours: 1 } : { days: 1 });
      return calendar.offer({ title, start, end, allDay: !hasTime });
    },
  };
  return {
    of: (detail) =>
      actionsOf(detail).map((action) => ({
        action,
        locked: PREMIUM.includes(action) && !core.premium.current().isPremium,
      })),
    async run(action, detail, title) {
      if (!actionsOf(detail).includes(action)) throw new Fault('not_found');
      if (PREMIUM.includes(action)) core.requirePremium();
      await perform[action](detail, title);
      device.haptic('success');
    },
  };
}
