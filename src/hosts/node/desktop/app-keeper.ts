import { TOPICS, type App, type OpenApp, type Topic } from '@/core/api';
import type { NotificationTarget, Ports } from '@/core/api/ports';
import { openApp } from '@/core/services/open-app';
import type { Snapshot } from '@/hosts/shared/protocol';
import { notificationTexts } from '@/i18n/notification-texts';

/** The launcher serves even when the database does not open, so that a page can say why. */
export interface AppKeeper {
  /** Opens the app, or tries again to. */
  app(): Promise<OpenApp>;
  setDatabaseAside(): Promise<void>;
  close(): Promise<void>;
}

interface Listeners {
  onChange(topics: readonly Topic[], app: App): void;
  onOpen(target: NotificationTarget): void;
}

export function snapshotOf({ settings, premium, traits }: App): Snapshot {
  return { settings: settings.current(), entitlement: premium.current(), traits: traits() };
}

export function keepApp(ports: Ports, { onChange, onOpen }: Listeners): AppKeeper {
  let current: Promise<OpenApp> | undefined;

  function openAfter(preparation: Promise<void>): Promise<OpenApp> {
    const opening = preparation.then(async () => {
      const app = await openApp(ports, { notificationTexts });
      app.onChange((topics) => onChange(topics, app));
      app.reminders.onOpen(onOpen);
      return app;
    });
    opening.catch(() => current === opening && (current = undefined));
    return (current = opening);
  }

  async function close(): Promise<void> {
    const app = await current?.catch(() => undefined);
    await app?.close();
  }

  return {
    app: () => current ?? openAfter(Promise.resolve()),
    setDatabaseAside: async () =>
      onChange(TOPICS, await openAfter(close().then(ports.database.setAside))),
    close,
  };
}
