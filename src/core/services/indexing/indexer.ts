import { z } from 'zod';
import type { Indexing, IndexStatus, OnProgress } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { PhotoAccess, Preferences } from '@/core/api/ports';
import { coalesce } from '@/core/rules/coalesce';
import { gapsIn } from '@/core/rules/listing/gaps';
import { countOutdated, isAnyUnfinished } from '@/core/store/reading/outdated';
import { keysOf } from '@/core/store/screenshots/shots';
import { countStates, requeueAtLaunch, requeueByHand, requeueInCloud } from '@/core/store/states';
import type { Background } from '../shared/background';
import type { FollowUps } from '../shared/follow-ups';
import { loadValue } from '../shared/stored-value';
import { passToCopies } from './copies';
import { hashTheRest } from './hashing';
import { createLister, type ListerDeps } from './lister';
import { createPostponed } from './postponed';
import { forget } from './purge';
import { readQueue, type ReadQueueDeps } from './read-queue';
import { reanalyze } from './reanalyze';
import { loadRemovals } from './removals';

export interface Indexer extends Indexing {
  /** At the start, and on each return to the foreground. */
  catchUp(): void;
  /** The app leaves the foreground. If it ends there, no picture is to blame. */
  leave(): void;
  /** Lists the whole library. */
  rescan(): void;
  /** The library has announced a change. */
  followChanges(): void;
  /** Reads what waits, unless something holds it back. */
  readSoon(): void;
  /** Follows the choice of folders, and of automatic indexing. */
  applySettings(): void;
  /** Resolves when every file that can be reached has its hash. */
  hashed(onProgress?: OnProgress): Promise<void>;
  /** Lists the library, and reads nothing until the work is done. Null where there is no access. */
  withFreshListing<Value>(work: () => Promise<Value>): Promise<Value | null>;
  /** Before "Delete all": drops the work in flight, and does no more until `resume`. */
  stop(): Promise<void>;
  close(): Promise<void>;
}

interface IndexerDeps extends ListerDeps, ReadQueueDeps {
  preferences: Preferences;
  background: Background;
  followUps: FollowUps;
}

const holdSchema = z.enum(['paused', 'stopped']).nullable().catch(null);

/** Three loops: one keeps the rows in step with the library, one hashes files, and one reads them. */
export async function createIndexer(deps: IndexerDeps): Promise<Indexer> {
  const { store, photos, recognizer, preferences, settings, announce, background, breathe } = deps;
  const { db } = store;
  const { detach } = background;
  const hold = await loadValue(preferences, 'indexing', holdSchema);
  const away = await loadValue(preferences, 'away', z.boolean().catch(false));
  const lastRun = away.get() ? 'left' : 'crashed';
  const removals = await loadRemovals(store, preferences);
  const postponed = createPostponed(background);
  const faults: Partial<Record<'listing' | 'hashing' | 'reading', Fault>> = {};
  /** What the user asked to have read, which no hold keeps back. */
  const askedFor = new Set<number>();
  let access: PhotoAccess = await photos.getAccess();
  let folders = settings.current().extraFolders;
  let listedOnce = false;
  let launched = false;
  let inStep = false;
  let closed = false;
  let reanalyzing = false;
  let resumedByHand = false;
  let restoring = false;
  let suspensions = 0;
  let reading = new AbortController();
  let onQueued = (): void => undefined;
  let onHashing: OnProgress | undefined;

  const granted = (): boolean => access === 'all' || access === 'limited';
  const wanted = (): boolean => settings.current().autoIndex || resumedByHand;
  const stopped = (): boolean => closed || (hold.get() === 'stopped' && !restoring);
  const rescan = (): void => detach(listWhole());
  const followChanges = (): void => detach(list());

  function loop(name: keyof typeof faults, job: () => Promise<void>): () => Promise<void> {
    return coalesce(async () => {
      if (closed) return;
      try {
        await job();
        delete faults[name];
      } catch (error) {
        faults[name] = background.report(error);
      }
      if (name === 'listing') listedOnce = true;
      announce(['status']);
    });
  }

  const read = loop('reading', async () => {
    if (suspensions > 0) return;
    reading = new AbortController();
    const stop = reading.signal;
    const onWork = (): void => void (reanalyzing = true);
    await reanalyze(deps, { stop, postponed, onWork }).finally(() => (reanalyzing = false));
    const only = (): number[] | undefined => (hold.get() || !wanted() ? [...askedFor] : undefined);
    if (!inStep || !granted() || faults.listing || only()?.length === 0) return;
    // This run may go on for an hour, and what stopped the last one must not be shown meanwhile.
    delete faults.reading;
    await readQueue(deps, {
      stop,
      postponed,
      only,
      moreQueued: () => new Promise((resolve) => (onQueued = resolve)),
    });
    // All else is read by now. Without a fault, the status would say "indexing" for ever.
    if (!stop.aborted && (await isAnyUnfinished(db, postponed.versions)))
      throw new Fault('unexpected');
  });

  function readSoon(): void {
    onQueued();
    detach(read());
  }

  function announceAndRead(): void {
    readSoon();
    announce(['screenshots']);
  }

  const hash = loop('hashing', async () => {
    const count = await hashTheRest(
      { db, photos },
      () => !stopped(),
      (done, total) => onHashing?.(done, total),
    );
    // One of them may be the copy of a picture that was lost meanwhile.
    if (count > 0 && !stopped()) await passToCopies(deps);
  });

  const lister = createLister(deps, {
    onDue: followChanges,
    onUnhashed: () => detach(hash()),
    onQueued() {
      delete faults.listing;
      inStep = true;
      readSoon();
    },
  });

  const list = loop('listing', async () => {
    access = await photos.getAccess();
    if (!launched) await store.write(['indexed'], (tx) => requeueAtLaunch(tx, lastRun));
    launched = true;
    // Newer rules find more secrets, and apply to stored text even where nothing can be listed.
    detach(read());
    if (stopped()) return;
    await removals.putBack();
    await lister.sync(access);
  });

  function listWhole(): Promise<void> {
    lister.startOver();
    return list();
  }

  async function interrupt(): Promise<void> {
    suspensions++;
    reading.abort();
    await read();
  }

  async function requestAccess(): Promise<PhotoAccess> {
    access = await photos.requestAccess();
    listedOnce = false;
    announceAndRead();
    rescan();
    return access;
  }

  function phaseOf(pending: number): IndexStatus['phase'] {
    if (hold.get() === 'stopped') return 'stopped';
    if (faults.listing ?? faults.reading) return 'blocked';
    if (reanalyzing) return 'reanalyzing';
    if (pending === 0) return listedOnce ? 'idle' : 'starting';
    return hold.get() ?? (wanted() ? 'indexing' : 'waiting');
  }

  return {
    async status() {
      const counts = await countStates(db);
      const outdated = reanalyzing ? await countOutdated(db) : 0;
      const fault = (faults.listing ?? faults.reading)?.code ?? null;
      const gaps = gapsIn(photos.coverage?.());
      return { ...counts, ...gaps, outdated, access, fault, phase: phaseOf(counts.pending) };
    },
    requestAccess,
    async widenAccess() {
      await photos.widenAccess();
      await requestAccess();
    },
    otherFolders: async () => (await photos.otherFolders?.()) ?? [],
    passedOver: async () => photos.coverage?.().passedOver ?? [],
    refresh: listWhole,
    async pause() {
      await hold.change((held) => held ?? 'paused');
      reading.abort();
      announceAndRead();
    },
    async resume() {
      await hold.change(() => null);
      resumedByHand = true;
      postponed.tryAgain();
      announceAndRead();
      detach(
        listWhole()
          .then(read)
          .finally(() => (resumedByHand = false)),
      );
    },
    async readAgain(ids) {
      const keys = await store.write([], async (tx) => requeueByHand(tx, await keysOf(tx, ids)));
      for (const key of keys) askedFor.add(key);
      postponed.tryAgain(keys);
      announceAndRead();
      detach(read().finally(() => keys.forEach((key) => askedFor.delete(key))));
    },
    forgetVanished: () => forget(deps, { kind: 'vanished' }),
    settled: background.quiet,
    catchUp() {
      // The first screen's own queries go before the listing.
      const requeued = breathe().then(() => requeueInCloud(db));
      detach(requeued.finally(listWhole));
      detach(away.change(() => false));
    },
    leave: () => detach(away.change(() => true)),
    rescan,
    followChanges,
    readSoon,
    applySettings() {
      if (folders !== settings.current().extraFolders) {
        folders = settings.current().extraFolders;
        rescan();
      }
      if (!wanted()) reading.abort();
      readSoon();
    },
    hashed(onProgress) {
      onHashing = onProgress;
      return hash().finally(() => (onHashing = undefined));
    },
    async withFreshListing(work) {
      access = await photos.getAccess();
      if (!granted()) return null;
      await interrupt();
      restoring = true;
      try {
        await listWhole();
        if (faults.listing) throw faults.listing;
        const value = await work();
        await hold.change((held) => (held === 'stopped' ? null : held));
        return value;
      } finally {
        restoring = false;
        suspensions--;
        announceAndRead();
      }
    },
    async stop() {
      await hold.change(() => 'stopped');
      await Promise.all([interrupt(), list(), hash()]);
      suspensions--;
      await Promise.all([recognizer.release(), removals.setAside()]);
    },
    async close() {
      closed = true;
      await Promise.all([interrupt(), list(), hash()]);
      lister.close();
      await recognizer.release();
    },
  };
}
