import { TOPICS, type AppOptions, type OpenApp } from '@/core/api';
import type { Ports, Unsubscribe } from '@/core/api/ports';
import { periodAround } from '@/core/rules/calendar';
import { createBackup } from './backup/backup';
import { createCleanup } from './cleanup/cleanup';
import { createCollections } from './collections/collections';
import { createSpending } from './collections/spending';
import { createIndexer } from './indexing/indexer';
import { createLibrary } from './library/library';
import { adoptDrafts } from './library/notes';
import { createNotifier } from './reminders/notifier';
import { createReminders } from './reminders/reminders';
import { createReview } from './review/review';
import { createSearch } from './search/search';
import { openCore, type Core } from './shared/core';
import { finishErasing } from './shared/steps';

function announceMidnights({ ports: { clock }, changes }: Core): Unsubscribe {
  let cancel: Unsubscribe | undefined;
  const wait = (): void => {
    cancel?.();
    const now = clock.now();
    cancel = clock.after(periodAround(now, 'day').to - now, () => changes.send(['day']));
  };
  wait();
  const unsubscribe = changes.listen((topics) => topics.includes('day') && wait());
  return () => {
    unsubscribe();
    cancel?.();
  };
}

/** Opens the product on a host's ports. Listing and reading start in the background. */
export async function openApp(ports: Ports, options: AppOptions): Promise<OpenApp> {
  const core = await openCore(ports);
  const { changes, settings, premium, log } = core;
  const indexer = await createIndexer(core);
  const notifier = createNotifier(core, options);
  const reminders = createReminders(core, notifier);
  const search = createSearch(core);

  function catchUp(): void {
    core.detach(premium.refresh());
    core.detach(notifier.reconcile());
    indexer.catchUp();
  }

  const subscriptions = [
    announceMidnights(core),
    ports.notifications.onResponse((response) => core.detach(reminders.respond(response))),
    ports.photos.onChange(indexer.rescan),
    ports.system.onForegroundChange((inForeground) => {
      if (!inForeground) return indexer.leave();
      // The day, the zone, the system's language and the permissions may all have changed.
      changes.send(['day', 'settings', 'reminders']);
      catchUp();
    }),
    changes.listen((topics) => {
      indexer.notice(topics);
      if (topics.includes('reminders') || topics.includes('settings'))
        core.detach(notifier.reconcile());
      if (topics.includes('settings') && !settings.current().diagnostics) core.detach(log.clear());
    }),
  ];
  await adoptDrafts(core);
  catchUp();
  core.detach(core.alone(() => core.breathe().then(() => finishErasing(core, { erasures: 0 }))));

  return {
    library: createLibrary(core),
    indexing: indexer,
    search,
    reminders,
    review: createReview(core, reminders),
    collections: createCollections(core),
    spending: createSpending(core),
    cleanup: createCleanup(core),
    backup: createBackup(core, indexer),
    premium,
    settings,
    diagnostics: log,
    traits: () => ({
      folderNames: ports.photos.folderNames(),
      choosesFolders: Boolean(ports.photos.otherFolders),
      deletesPictures: Boolean(ports.photos.deleteAssets),
      remindsWhenClosed: ports.notifications.arriveWhenClosed,
      charges: ports.purchases.charges,
    }),
    onChange: changes.listen,
    async deleteAll() {
      await core.alone(() => indexer.stop().then(core.database.replace));
      changes.send(TOPICS);
      await notifier.reconcile();
      await Promise.all([
        ports.notifications.dismissAll(),
        ports.system.clearCaches(),
        log.clear(),
      ]);
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      premium.close();
      notifier.close();
      await indexer.close();
      await core.alone(core.database.close);
    },
  };
}
