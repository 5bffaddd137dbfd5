import { z } from 'zod';
import type { Indexing, IndexStatus, OnProgress, Topic } from '@/core/api';
import { Fault, faultCodeOf, type FaultCode } from '@/core/api/faults';
import type { PhotoAccess } from '@/core/api/ports';
import { coalesce } from '@/core/rules/coalesce';
import { keysOf } from '@/core/store/shots';
import {
  countStates,
  requeueAtLaunch,
  requeueByHand,
  requeueInCloud,
  VANISHED,
} from '@/core/store/states';
import type { Core } from '../shared/core';
import { loadValue } from '../shared/stored-value';
import { passToCopies } from './copies';
import { hashTheRest } from './hashing';
import { createLister } from './lister';
import { forget } from './purge';
import { readQueue } from './read-queue';
import { countOutdated, reanalyze } from './reanalyze';
import { loadRemovals } from './removals';

export interface Indexer extends Indexing {
  /** At the start, and on each return to the foreground. */
  catchUp(): void;
  /** The app leaves the foreground. If it ends there, no picture is to blame. */
  leave(): void;
  rescan(): void;
  notice(topics: readonly Topic[]): void;
  /** Resolves when every file that can be reached has its hash. */
  hashed(onProgress?: OnProgress): Promise<void>;
  /** Lists the library, and reads nothing until the work is done. Null where there is no access. */
  withFreshListing<Value>(work: () => Promise<Value>): Promise<Value | null>;
  /** Before "Delete all": drops the work in flight, and does no more until `resume`. */
  stop(): Promise<void>;
  close(): Promise<void>;
}

const holdSchema = z.enum(['paused', 'stopped']).nullable().catch(null);

/** Three loops: one keeps the rows in step with the library, one hashes files, and one reads them. */
export async function createIndexer(core: Core): Promise<Indexer> {
  const { photos, recognizer, preferences } = core.ports;
  const hold = await loadValue(preferences, 'indexing', holdSchema);
  const away = await loadValue(preferences, 'away', z.boolean().catch(false));
  const lastRun = away.get() ? 'left' : 'crashed';
  const removals = await loadRemovals(core);
  const faults: Partial<Record<'listing' | 'hashing' | 'reading', FaultCode>> = {};
  /** What the user asked to have read, which no hold keeps back. */
  const askedFor = new Set<number>();
  let access: PhotoAccess = await photos.getAccess();
  let folders = core.settings.current().extraFolders;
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
  const wanted = (): boolean => core.settings.current().autoIndex || resumedByHand;
  const stopped = (): boolean => closed || (hold.get() === 'stopped' && !restoring);
  const rescan = (): void => core.detach(list());

  function loop(name: keyof typeof faults, job: () => Promise<void>): () => Promise<void> {
    return coalesce(async () => {
      if (closed) return;
      try {
        await job();
        delete faults[name];
      } catch (error) {
        faults[name] = faultCodeOf(error);
        core.log.add({ event: 'fault', code: faultCodeOf(error) });
      }
      if (name === 'listing') listedOnce = true;
      core.changes.send(['status']);
    });
  }

  const read = loop('reading', async () => {
    if (suspensions > 0) return;
    reading = new AbortController();
    const stop = reading.signal;
    await reanalyze(core, stop, () => (reanalyzing = true)).finally(() => (reanalyzing = false));
    const only = (): number[] | undefined => (hold.get() || !wanted() ? [...askedFor] : undefined);
    if (!inStep || !granted() || faults.listing || only()?.length === 0) return;
    // This run may go on for an hour, and what stopped the last one must not be shown meanwhile.
    delete faults.reading;
    await readQueue(core, {
      stop,
      only,
      moreQueued: () => new Promise((resolve) => (onQueued = resolve)),
    });
  });

  function readSoon(): void {
    onQueued();
    core.detach(read());
  }

  const hash = loop('hashing', async () => {
    const count = await hashTheRest(
      core,
      () => !stopped(),
      (done, total) => onHashing?.(done, total),
    );
    // One of them may be the copy of a picture that was lost meanwhile.
    if (count > 0 && !stopped()) await passToCopies(core);
  });

  const lister = createLister(core, {
    onDue: rescan,
    onQueued() {
      delete faults.listing;
      inStep = true;
      readSoon();
    },
  });

  const list = loop('listing', async () => {
    access = await photos.getAccess();
    if (!launched) await core.write(['indexed'], (tx) => requeueAtLaunch(tx, lastRun));
    launched = true;
    // Newer rules find more secrets, and apply to stored text even where nothing can be listed.
    core.detach(read());
    if (stopped()) return;
    await removals.putBack();
    await lister.sync(access);
    core.detach(hash());
  });

  async function interrupt(): Promise<void> {
    suspensions++;
    reading.abort();
    await read();
  }

  async function requestAccess(): Promise<PhotoAccess> {
    access = await photos.requestAccess();
    listedOnce = false;
    core.changes.send(['screenshots']);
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
      const counts = await countStates(core.db);
      const outdated = reanalyzing ? await countOutdated(core.db) : 0;
      const fault = faults.listing ?? faults.reading ?? null;
      return { ...counts, outdated, access, fault, phase: phaseOf(counts.pending) };
    },
    requestAccess,
    async widenAccess() {
      await photos.widenAccess();
      await requestAccess();
    },
    otherFolders: async () => (await photos.otherFolders?.()) ?? [],
    async pause() {
      await hold.change((held) => held ?? 'paused');
      reading.abort();
      core.changes.send(['screenshots']);
    },
    async resume() {
      await hold.change(() => null);
      resumedByHand = true;
      core.changes.send(['screenshots']);
      core.detach(
        list()
          .then(read)
          .finally(() => (resumedByHand = false)),
      );
    },
    async readAgain(ids) {
      const keys = await core.write([], async (tx) => requeueByHand(tx, await keysOf(tx, ids)));
      for (const key of keys) askedFor.add(key);
      core.changes.send(['screenshots']);
      core.detach(read().finally(() => keys.forEach((key) => askedFor.delete(key))));
    },
    forgetVanished: () => core.alone(() => forget(core, VANISHED)),
    settled: core.quiet,
    catchUp() {
      // The first screen's own queries go before the listing.
      const requeued = core.breathe().then(() => requeueInCloud(core.db));
      core.detach(requeued.finally(list));
      core.detach(away.change(() => false));
    },
    leave: () => core.detach(away.change(() => true)),
    rescan,
    notice(topics) {
      if (folders !== core.settings.current().extraFolders) {
        folders = core.settings.current().extraFolders;
        rescan();
      }
      if (!wanted() && topics.includes('settings')) reading.abort();
      const mayFreeWork: Topic[] = ['screenshots', 'entitlement', 'settings'];
      if (topics.some((topic) => mayFreeWork.includes(topic))) readSoon();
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
        await list();
        if (faults.listing) throw new Fault(faults.listing);
        const value = await work();
        await hold.change((held) => (held === 'stopped' ? null : held));
        return value;
      } finally {
        restoring = false;
        suspensions--;
        core.changes.send(['screenshots']);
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
