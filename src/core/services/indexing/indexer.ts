import { z } from 'zod';
import type { Indexing, IndexStatus, OnProgress } from '@/core/api';
import type { Fault } from '@/core/api/faults';
import type { PhotoAccess, Preferences } from '@/core/api/ports';
import { gapsIn } from '@/core/rules/listing/gaps';
import { countOutdated } from '@/core/store/reading/outdated';
import { keysOf } from '@/core/store/screenshots/shots';
import { countStates, requeueAtLaunch, requeueByHand, requeueInCloud } from '@/core/store/states';
import type { Background } from '../shared/background';
import type { FollowUps } from '../shared/follow-ups';
import { loadValue } from '../shared/stored-value';
import { passToCopies } from './copies';
import { hashTheRest } from './hashing';
import { loadHold } from './hold';
import { createLister, type ListerDeps } from './lister';
import { createLoop, type Loop } from './loop';
import { forget } from './purge';
import type { ReadQueueDeps } from './read-queue';
import { createReadingLoop } from './reading-loop';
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
  /**
   * Lists the library, even during a stop, and reads nothing until the work is done. Its success ends
   * the stop. Null where there is no access.
   */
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

/** Steers three loops: one keeps the rows in step with the library, one hashes files, and one reads them. */
export async function createIndexer(deps: IndexerDeps): Promise<Indexer> {
  const { store, photos, recognizer, preferences, settings, announce, background, breathe } = deps;
  const { db } = store;
  const { detach } = background;
  const hold = await loadHold(preferences);
  const away = await loadValue(preferences, 'away', z.boolean().catch(false));
  const lastRun = away.get() ? 'left' : 'crashed';
  const removals = await loadRemovals(store, preferences);
  let access: PhotoAccess = await photos.getAccess();
  let folders = settings.current().extraFolders;
  let listedOnce = false;
  let launched = false;
  let inStep = false;
  let closed = false;
  let resumedByHand = false;
  /** A backup or another library is coming in. */
  let merging = false;
  let onHashing: OnProgress | undefined;

  const granted = (): boolean => access === 'all' || access === 'limited';
  const wanted = (): boolean => settings.current().autoIndex || resumedByHand;
  const stopped = (): boolean => closed || (hold.get() === 'stopped' && !merging);
  const blocker = (): Fault | undefined => listing.fault ?? reading.loop.fault;
  const rescan = (): void => detach(listWhole());
  const followChanges = (): void => detach(listing.run());

  function loopOf(job: () => Promise<void>): Loop {
    return createLoop(job, {
      background,
      isClosed: () => closed,
      onEnd: () => announce(['status']),
    });
  }

  const reading = createReadingLoop(deps, {
    loopOf,
    canRead: () => inStep && granted() && !listing.fault,
    isHeld: () => hold.get() !== null || !wanted(),
  });

  const hashing = loopOf(async () => {
    const count = await hashTheRest(
      { db, photos },
      () => !stopped(),
      (done, total) => onHashing?.(done, total),
    );
    // One of them may be the copy of a picture that was lost meanwhile.
    if (count > 0 && !stopped()) await passToCopies(deps);
  });

  const listing: Loop = loopOf(() => list().finally(() => (listedOnce = true)));

  const lister = createLister(deps, {
    onDue: followChanges,
    onUnhashed: () => detach(hashing.run()),
    onQueued() {
      listing.fault = undefined;
      inStep = true;
      reading.wake();
    },
  });

  async function list(): Promise<void> {
    access = await photos.getAccess();
    if (!launched) await store.write(['indexed'], (tx) => requeueAtLaunch(tx, lastRun));
    launched = true;
    // Newer rules find more secrets, and apply to stored text even where nothing can be listed.
    detach(reading.loop.run());
    if (stopped()) return;
    await removals.putBack();
    await lister.sync(access);
  }

  function listWhole(): Promise<void> {
    lister.startOver();
    return listing.run();
  }

  function announceAndRead(): void {
    reading.wake();
    announce(['screenshots']);
  }

  const untilAllRest = (): Promise<unknown> =>
    Promise.all([reading.suspend(), listing.run(), hashing.run()]);

  async function requestAccess(): Promise<PhotoAccess> {
    access = await photos.requestAccess();
    listedOnce = false;
    announceAndRead();
    rescan();
    return access;
  }

  function phaseOf(pending: number): IndexStatus['phase'] {
    if (hold.get() === 'stopped') return 'stopped';
    if (blocker()) return 'blocked';
    if (reading.isReanalyzing()) return 'reanalyzing';
    if (pending === 0) return listedOnce ? 'idle' : 'starting';
    return hold.get() ?? (wanted() ? 'indexing' : 'waiting');
  }

  return {
    async status() {
      const counts = await countStates(db);
      const outdated = reading.isReanalyzing() ? await countOutdated(db) : 0;
      const fault = blocker()?.code ?? null;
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
      reading.tryAgain();
      announceAndRead();
      detach(
        listWhole()
          .then(reading.loop.run)
          .finally(() => (resumedByHand = false)),
      );
    },
    async readAgain(ids) {
      reading.readByHand(
        await store.write([], async (tx) => requeueByHand(tx, await keysOf(tx, ids))),
      );
      announce(['screenshots']);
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
    readSoon: reading.wake,
    applySettings() {
      if (folders !== settings.current().extraFolders) {
        folders = settings.current().extraFolders;
        rescan();
      }
      if (!wanted()) reading.abort();
      reading.wake();
    },
    hashed(onProgress) {
      onHashing = onProgress;
      return hashing.run().finally(() => (onHashing = undefined));
    },
    async withFreshListing(work) {
      access = await photos.getAccess();
      if (!granted()) return null;
      await reading.suspend();
      merging = true;
      try {
        await listWhole();
        if (listing.fault) throw listing.fault;
        const value = await work();
        await hold.change((held) => (held === 'stopped' ? null : held));
        return value;
      } finally {
        merging = false;
        reading.release();
        announceAndRead();
      }
    },
    async stop() {
      await hold.change(() => 'stopped');
      await untilAllRest();
      reading.release();
      await Promise.all([recognizer.release(), removals.setAside()]);
    },
    async close() {
      closed = true;
      await untilAllRest();
      lister.close();
      await recognizer.release();
    },
  };
}
