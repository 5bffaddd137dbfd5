import type { Device } from '@/core/api';
import type { Detail, DetailKind } from '@/core/api/model';
import { momentOf, shifted } from '@/core/rules/calendar';
import { hostOf } from './describe-detail';

export type Action = 'copy' | 'call' | 'open' | 'reminder' | 'calendar' | 'maps';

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

const isWebAddress = (link: string): boolean => /^https?:\/\//i.test(link) && hostOf(link) !== null;

/** What can be done with a detail, the most useful first. */
export function actionsOf(
  { kind, normalized }: Detail,
  isPremium: boolean,
): { action: Action; locked: boolean }[] {
  return ACTIONS[kind]
    .filter((action) => action !== 'open' || isWebAddress(normalized))
    .map((action) => ({ action, locked: PREMIUM.includes(action) && !isPremium }));
}

type Perform = (device: Device, detail: Detail, eventTitle: string) => Promise<void>;

/** All but the reminder, which has a sheet of its own. */
export const PERFORM: Record<Exclude<Action, 'reminder'>, Perform> = {
  // A price or a date is pasted as people write it, anything else as machines need it.
  copy: (device, { kind, raw, normalized }) =>
    device.copy(kind === 'price' || (kind === 'date' && raw.length < 60) ? raw : normalized),
  call: (device, { normalized }) => device.openUrl(`tel:${normalized}`),
  open: (device, { normalized }) => device.openUrl(normalized),
  maps: (device, { normalized }) => device.openMaps(normalized),
  calendar(device, { normalized }, title) {
    const { time: start, hasTime } = momentOf(normalized);
    const end = shifted(start, hasTime ? { hours: 1 } : { days: 1 });
    return device.offerEvent({ title, start, end, allDay: !hasTime });
  },
};
