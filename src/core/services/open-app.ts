import { bytesToHex } from '@noble/hashes/utils.js';
import { TOPICS, type AppOptions, type OpenApp, type Topic } from '@/core/api';
import type { Ports } from '@/core/api/ports';
import { breathingBy } from '@/core/rules/breathe';
import { createSignal } from '@/core/rules/signal';
import { openDatabase } from '@/core/store/database';
import { createStore } from '@/core/store/store';
import { createAbsorb } from './absorb/absorb';
import { createBackup } from './backup/backup';
import { createCleanup } from './cleanup/cleanup';
import { createCollections } from './collections/collections';
import { createSpending } from './collections/spending';
import { createIndexer } from './indexing/indexer';
import { createLibrary } from './library/library';
import { adoptDrafts } from './library/notes';
import { loadEntitlement, type PremiumGate } from './premium/entitlement';
import { createPremium } from './premium/premium';
import { createNotifier } from './reminders/notifier';
import { createReminders } from './reminders/reminders';
import { createReview } from './review/review';
import { createSearch } from './search/search';
import { loadDiagnostics } from './settings/diagnostics';
import { loadSettings } from './settings/settings';
import { createBackground } from './shared/background';
import type { FollowUps } from './shared/follow-ups';
import { announceMidnights } from './shared/midnights';
import { createSteps } from './shared/steps';

/** Opens the product on a host's ports. Listing and reading start in the background. */
export async function openApp(ports: Ports, options: AppOptions): Promise<OpenApp> {
  const { photos, recognizer, preferences, notifications, purchases, system, clock } = ports;
  // Only the host is given the way to listen.
  const { send: announce, listen: onChange } = createSignal<readonly Topic[]>();
  const breathe = breathingBy(clock);
  const newId = (): string => bytesToHex(system.randomBytes(8));
  const followUps: FollowUps = {
    startReading: () => indexer.readSoon(),
    reconcileNotifications: () => background.detach(notifier.reconcile()),
  };

  const database = await openDatabase(ports.database, clock);
  const { db } = database;
  const store = createStore(db, announce);
  const settings = await loadSettings(preferences, applySettings);
  const entitlement = await loadEntitlement(preferences, clock);
  const gate: PremiumGate = entitlement;
  const log = await loadDiagnostics({ preferences, clock, settings });
  const background = createBackground({ system, log });
  const steps = createSteps({ store, announce, followUps, background, breathe });

  const indexer = await createIndexer({
    store,
    steps,
    photos,
    recognizer,
    preferences,
    system,
    clock,
    settings,
    gate,
    log,
    announce,
    followUps,
    background,
    breathe,
  });
  const premium = createPremium({ purchases, clock, entitlement, announce, followUps });
  const notifier = createNotifier(
    { db, notifications, clock, system, settings, announce, background },
    options,
  );
  const reminders = createReminders({
    store,
    notifications,
    clock,
    notifier,
    followUps,
    announce,
    newId,
  });
  const midnights = announceMidnights(clock, announce);

  function applySettings(): void {
    indexer.applySettings();
    followUps.reconcileNotifications();
    if (!settings.current().diagnostics) background.detach(log.clear());
    announce(['settings']);
  }

  function catchUp(): void {
    background.detach(premium.refresh());
    followUps.reconcileNotifications();
    indexer.catchUp();
  }

  const subscriptions = [
    notifications.onResponse((response) => background.detach(reminders.respond(response))),
    photos.onChange(indexer.followChanges),
    system.onForegroundChange((inForeground) => {
      if (!inForeground) return indexer.leave();
      // The day, the zone, the system's language and the permissions may all have changed.
      midnights.restart();
      applySettings();
      announce(['day', 'reminders']);
      catchUp();
    }),
  ];
  background.detach(adoptDrafts({ store, clock }));
  await background.quiet();
  catchUp();
  background.detach(steps.alone(() => breathe().then(() => steps.finishErasing({ erasures: 0 }))));

  return {
    library: createLibrary({ store, steps, photos, system, clock, gate, followUps }),
    indexing: indexer,
    search: createSearch(store),
    reminders,
    review: createReview({ db, clock, reminders }),
    collections: createCollections({ store, clock, gate, newId }),
    spending: createSpending({ store, clock, gate, breathe }),
    cleanup: createCleanup({ store, steps, photos, system, clock, breathe }),
    backup: createBackup({
      store,
      steps,
      system,
      clock,
      gate,
      indexer,
      reminders,
      background,
      breathe,
    }),
    premium,
    settings,
    diagnostics: log,
    traits: () => ({
      folderNames: photos.folderNames(),
      choosesFolders: Boolean(photos.otherFolders),
      deletesPictures: Boolean(photos.deleteAssets),
      remindsWhenClosed: notifications.arriveWhenClosed,
      charges: purchases.charges,
    }),
    onChange,
    adoptDrafts: () => background.detach(adoptDrafts({ store, clock })),
    absorb: createAbsorb({ store, steps, clock, breathe, photos, settings, indexer }),
    async deleteAll() {
      await steps.alone(() => indexer.stop().then(database.replace));
      // It finds nothing to read, and so forgets whatever blocked it in the old database.
      followUps.startReading();
      announce(TOPICS);
      await Promise.all([log.clear(), notifier.reconcile()]);
      await Promise.all([notifications.dismissAll(), system.clearCaches()]);
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      midnights.close();
      premium.close();
      notifier.close();
      await indexer.close();
      await steps.alone(() => {
        background.close();
        return database.close();
      });
    },
  };
}
