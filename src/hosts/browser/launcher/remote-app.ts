import { TOPICS, type App, type Topic } from '@/core/api';
import type { NotificationTarget } from '@/core/api/ports';
import { createMailbox, createSignal } from '@/core/rules/signal';
import { expoDevice } from '@/hosts/shared/expo-device';
import type { Calls, Snapshot } from '@/hosts/shared/protocol';
import type { Tray } from '../adapters/tray';
import { createConnection } from './connection';
import { createNoteOutbox } from './note-outbox';
import { createReminderDelivery } from './reminder-delivery';

/** The core in the launcher's process, as if it were in this page. */
export interface RemoteApp {
  /** Usable once `attach` has resolved. */
  app: App;
  calls: Calls;
  attach(): Promise<void>;
  isLost(): boolean;
  pictureToken(): string;
}

/** A remote service, with some of its methods answered here. */
function alongside<Remote extends object, Local extends object>(
  remote: Remote,
  local: Local,
): Remote & Local {
  return Object.setPrototypeOf(local, remote);
}

export function createRemoteApp(tray: Tray): RemoteApp {
  const changes = createSignal<readonly Topic[]>();
  const opened = createMailbox<NotificationTarget>();
  let snapshot: Snapshot;
  let pictureToken = '';

  const connection = createConnection({
    async onChange(topics, next) {
      snapshot = next;
      changes.send(topics);
    },
    show: tray.show,
    withdraw: tray.withdraw,
  });

  const { calls, isLost, onChange } = connection;

  const describe = (): Promise<void> =>
    calls.launcher.describe({
      locales: expoDevice.locales(),
      zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });

  async function attach(): Promise<void> {
    await describe();
    ({ snapshot, pictureToken } = await calls.launcher.attach(await tray.listShown()));
  }

  onChange(async (lost) => {
    if (lost) return changes.send([]);
    // If attaching fails, the screens' own queries will say why.
    await Promise.allSettled([attach()]);
    changes.send(TOPICS);
  });

  // Without a launcher these two fail. The next `attach` describes again, and the reminder stays listed.
  expoDevice.onForegroundChange((inForeground) => inForeground && Promise.allSettled([describe()]));
  tray.onResponse((response) =>
    response.action === 'open'
      ? opened.send(response.target)
      : Promise.allSettled([calls.launcher.respond(response)]),
  );

  const { indexing, search, review, collections, spending, cleanup, backup, diagnostics } = calls;
  const app: App = {
    ...{ indexing, search, review, collections, spending, cleanup, backup, diagnostics },
    library: alongside(calls.library, createNoteOutbox(connection)),
    settings: alongside(calls.settings, { current: () => snapshot.settings }),
    premium: alongside(calls.premium, { current: () => snapshot.entitlement }),
    reminders: alongside(calls.reminders, {
      ...createReminderDelivery(calls, tray),
      onOpen: opened.listen,
    }),
    traits: () => snapshot.traits,
    onChange: changes.listen,
    deleteAll: calls.launcher.deleteAll,
  };
  return { app, calls, attach, isLost, pictureToken: () => pictureToken };
}
