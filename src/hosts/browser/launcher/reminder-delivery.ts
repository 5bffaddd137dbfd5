import type { Delivery, Reminders } from '@/core/api';
import type { Calls } from '@/hosts/shared/protocol';
import type { Tray } from '../adapters/tray';

/** Only a page can ask for its browser's permission. A reminder arrives if that or the system allows it. */
export function createReminderDelivery(
  { launcher, reminders }: Calls,
  tray: Tray,
): Pick<Reminders, 'save' | 'delivery' | 'improveDelivery'> {
  async function delivery(): Promise<Delivery> {
    const permission = (await launcher.systemCanNotify()) ? 'granted' : tray.permission();
    return { permission, exact: true };
  }

  return {
    delivery,
    improveDelivery: tray.requestPermission,
    async save(draft) {
      // Browsers ask only during a click, and only once. The reminder is saved meanwhile.
      const answered = tray.requestPermission();
      const saved = await reminders.save(draft);
      if (!saved.ok) return saved;
      if (!(await launcher.systemCanNotify())) await answered;
      return { ok: true, value: await delivery() };
    },
  };
}
