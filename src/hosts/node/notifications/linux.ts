import { sessionBus, type SessionBus } from '@homebridge/dbus-native';
import { escape as escapeMarkup, withTimeout } from 'es-toolkit';
import type { NotificationResponse } from '@/core/api/ports';
import type { SystemTray } from './system-tray';

// The freedesktop.org notification service, on the session's bus.

const SERVICE = 'org.freedesktop.Notifications';
const ADDRESS = {
  destination: SERVICE,
  interface: SERVICE,
  path: '/org/freedesktop/Notifications',
};
/** The action of a click on the notification itself. */
const CLICK = 'default';
const UNTIL_DISMISSED = 0;
const PATIENCE_MS = 3000;

interface Shown {
  /** The service's own number for it. */
  serial: number;
  onAction(action: NotificationResponse['action']): void;
}

export function createLinuxTray(icon: string): SystemTray {
  const shown = new Map<string, Shown>();
  let bus: SessionBus | undefined;

  function onMessage({ member, body = [] }: { member?: string; body?: unknown[] }): void {
    const [serial, action] = body;
    const notification = [...shown.values()].find((one) => one.serial === serial);
    if (member !== 'ActionInvoked' || !notification) return;
    notification.onAction(action === 'snooze' || action === 'done' ? action : 'open');
  }

  function connect(): SessionBus {
    const opened = sessionBus();
    opened.connection.on('message', onMessage);
    for (const event of ['error', 'end']) opened.connection.on(event, () => (bus = undefined));
    opened.addMatch(`type='signal',sender='${SERVICE}',member='ActionInvoked'`, () => undefined);
    return opened;
  }

  function call<Answer>(member: string, signature?: string, ...body: unknown[]): Promise<Answer> {
    const message = signature ? { ...ADDRESS, member, signature, body } : { ...ADDRESS, member };
    const send = (): Promise<Answer> =>
      new Promise((resolve, reject) =>
        (bus ??= connect()).invoke(message, (cause, answer) =>
          cause
            ? reject(new Error('The desktop has no notification service.', { cause }))
            : resolve(answer),
        ),
      );
    return withTimeout(send, PATIENCE_MS);
  }

  async function capabilities(): Promise<string[]> {
    if (!process.env.DBUS_SESSION_BUS_ADDRESS) throw new Error('This is no desktop session.');
    return call('GetCapabilities');
  }

  return {
    isAvailable: () =>
      capabilities().then(
        () => true,
        () => false,
      ),
    async show({ id, title, body, buttons }, onAction) {
      const text = (await capabilities()).includes('body-markup') ? escapeMarkup(body) : body;
      const actions = [CLICK, title, ...buttons.flatMap((button) => [button.action, button.title])];
      const replaces = shown.get(id)?.serial ?? 0;
      const content = [
        'Screenshot Search',
        replaces,
        icon,
        title,
        text,
        actions,
        [],
        UNTIL_DISMISSED,
      ];
      shown.set(id, { serial: await call('Notify', 'susssasa{sv}i', ...content), onAction });
    },
    async withdraw(id) {
      const notification = shown.get(id);
      shown.delete(id);
      if (notification) await call('CloseNotification', 'u', notification.serial);
    },
    close: () => bus?.connection.end(),
  };
}
