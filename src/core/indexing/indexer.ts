import { z } from 'zod';
import type { Indexing, IndexStatus, Topic } from '../api';
import type { Core } from '../core';
import { Fault, faultCodeOf, type FaultCode } from '../faults';
import type { PhotoAccess } from '../ports';
import { loadValue } from '../stored-value';
import { coalesce } from '../turns';
import { judgeAbsent, purge } from './purge';
import { countStates, requeueAtLaunch, requeueByHand, requeueInCloud } from './queue';
import { readQueue } from './read-queue';
import { countOutdated, reanalyze } from './reanalyze';
import { applyListing } from './sync';

export interface Indexer extends Indexing {
  /** At the start, and on each return to the foreground. */
  catchUp(): void;
  rescan(): void;
  notice(topics: readonly Topic[]): void;
  /** Lists the library, and reads nothing until the work is done. Null where there is no access. */
  withFreshListing<Value>(work: () => Promise<Value>): Promise<Value | null>;
  /** Drops the work in flight, and does no more until `resume`, in later launches too. */
  stop(): Promise<void>;
  close(): Promise<void>;
}

const holdSchema = z.enum(['paused', 'stopped']).nullable().catch(null);

/** Two loops: one keeps the rows in step with the library, the other reads what they queue. */
export async function createIndexer(core: Core): Promise<Indexer> {
  const { photos, recognizer, preferences, clock } = core.ports;
  const hold = await loadValue(preferences, 'indexing', holdSchema);
  const faults: Record<'listing' | 'reading', FaultCode | null> = { listing: null, reading: null };
  let access: PhotoAccess = await photos.getAccess();
  let folders = core.settings.current().extraFolders;
  let [listedOnce, launched, closed, reanalyzing, askedByHand] = [
    false,
    false,
    false,
    false,
    false,
  ];
  let suspensions = 0;
  let reading = new AbortController();
  let onQueued = (): void => undefined;

  const granted = (): boolean => access === 'all' || access === 'limited';
  const wanted = (): boolean => core.settings.current().autoIndex || askedByHand;

  function loop(name: keyof typeof faults, job: () => Promise<void>): () => Promise<void> {
    return coalesce(async () => {
      if (closed) return;
      try {
        await job();
        faults[name] = null;
      } catch (error) {
        faults[name] = faultCodeOf(error);
        core.log.add({ event: 'fault', code: faultCodeOf(error) });
      }
      if (name === 'listing') listedOnce = true;
      core.changes.send(['status']);
    });
  }

  const read = loop('reading', async () => {
    if (suspensions > 0 || !launched) return;
    reading = new AbortController();
    const stop = reading.signal;
    await reanalyze(core, stop, () => (reanalyzing = true)).finally(() => (reanalyzing = false));
    if (hold.get() || !granted() || !wanted() || faults.listing) return;
    await readQueue(core, {
      stop,
      moreQueued: () => new Promise((resolve) => (onQueued = resolve)),
    });
  });

  function readSoon(): void {
    onQueued();
    core.detach(read());
  }

  const list = loop('listing', async () => {
    access = await photos.getAccess();
    if (!granted() || hold.get() === 'stopped') return;
    const began = clock.now();
    const assets = await photos.list(folders).catch((cause: unknown) => {
      throw cause instanceof Fault ? cause : new Fault('library_unavailable', { cause });
    });
    // Access that changed during the listing may have cut it short.
    const before = access;
    access = await photos.getAccess();
    if (access !== before) return core.detach(list());
    faults.listing = null;
    if (!launched) await requeueAtLaunch(core);
    launched = true;
    await applyListing(core, assets, readSoon);
    if (access === 'all') await judgeAbsent(core);
    core.log.add({ event: 'listed', count: assets.length, ms: clock.now() - began });
    readSoon();
  });

  async function interrupt(): Promise<void> {
    suspensions++;
    reading.abort();
    await read();
  }

  async function resume(): Promise<void> {
    await hold.change(() => null);
    askedByHand = true;
    core.changes.send(['screenshots']);
    core.detach(
      list()
        .then(read)
        .finally(() => (askedByHand = false)),
    );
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
      const fault = faults.listing ?? faults.reading;
      return { ...counts, outdated, access, fault, phase: phaseOf(counts.pending) };
    },
    async requestAccess() {
      access = await photos.requestAccess();
      listedOnce = false;
      core.changes.send(['screenshots']);
      core.detach(list());
      return access;
    },
    async pause() {
      await hold.change((held) => held ?? 'paused');
      reading.abort();
      core.changes.send(['screenshots']);
    },
    resume,
    async readAgain(ids) {
      await requeueByHand(core, ids);
      await resume();
    },
    async forgetVanished() {
      const vanished = core.db.selectFrom('screenshots').where('absence', '=', 'vanished');
      await purge(
        core,
        (await vanished.select('key').execute()).map((row) => row.key),
      );
    },
    settled: core.quiet,
    // The first screen's own queries go before the listing.
    catchUp: () =>
      core.detach(
        core
          .breathe()
          .then(() => requeueInCloud(core))
          .finally(list),
      ),
    rescan: () => core.detach(list()),
    notice(topics) {
      if (folders !== core.settings.current().extraFolders) {
        folders = core.settings.current().extraFolders;
        core.detach(list());
      }
      if (!wanted() && topics.includes('settings')) reading.abort();
      const mayFreeWork: Topic[] = ['screenshots', 'entitlement', 'settings'];
      if (topics.some((topic) => mayFreeWork.includes(topic))) readSoon();
    },
    async withFreshListing(work) {
      access = await photos.getAccess();
      if (!granted()) return null;
      await interrupt();
      try {
        await hold.change((held) => (held === 'stopped' ? null : held));
        await list();
        if (faults.listing) throw new Fault(faults.listing);
        return await work();
      } finally {
        suspensions--;
        readSoon();
      }
    },
    async stop() {
      await hold.change(() => 'stopped');
      await Promise.all([interrupt(), list()]);
      suspensions--;
      await recognizer.release();
    },
    async close() {
      closed = true;
      await Promise.all([interrupt(), list()]);
      await recognizer.release();
    },
  };
}
