import { sumBy } from 'es-toolkit/math/sumBy';
import { sql } from 'kysely';
import { Fault, RecognitionFailure, type FailureCode } from '@/core/api/faults';
import { MAX_PIXELS, MAX_TEXT_LENGTH } from '@/core/api/limits';
import type { Recognition } from '@/core/api/model';
import { analyze } from '@/core/rules/analysis/analyze';
import { lookOf } from '@/core/rules/identity/fingerprint';
import { composePage } from '@/core/rules/layout/compose-page';
import { saveLook } from '@/core/store/fingerprints';
import { dropPages, packPage, saveAnalysis } from '@/core/store/pages';
import { updateSearchIndex } from '@/core/store/search-index/search-index';
import { beginAttempt, markFailed, markRead, refundAttempt, type Job } from '@/core/store/states';
import type { Core } from '../shared/core';
import { freeSlots } from './queue';
import { reuniteByLook } from './reunite';

const TIMEOUT = 15_000;

/** Rejects on the timeout or the signal, even where the engine itself cannot be stopped. */
function recognize({ ports }: Core, job: Job, stop: AbortSignal): Promise<Recognition> {
  if (job.width * job.height > MAX_PIXELS) throw new RecognitionFailure('too_large');
  const controller = new AbortController();
  let cancelTimer = (): void => undefined;
  let settled = false;
  let giveUp = (): void => undefined;
  return new Promise<Recognition>((resolve, reject) => {
    giveUp = () => {
      reject(new RecognitionFailure('timeout'));
      controller.abort();
    };
    if (stop.aborted) return giveUp();
    stop.addEventListener('abort', giveUp);
    const onProgress = (): void => {
      cancelTimer();
      if (settled) return;
      const due = ports.clock.now() + TIMEOUT;
      // A timer that fires long overdue slept with the app, and so did the engine.
      cancelTimer = ports.clock.after(TIMEOUT, () =>
        ports.clock.now() - due > TIMEOUT ? onProgress() : giveUp(),
      );
    };
    onProgress();
    const options = { locale: ports.system.locales()[0], signal: controller.signal, onProgress };
    ports.recognizer.recognize(job, options).then(resolve, reject);
  }).finally(() => {
    settled = true;
    cancelTimer();
    stop.removeEventListener('abort', giveUp);
  });
}

async function save(core: Core, job: Job, recognition: Recognition): Promise<void> {
  const { system, clock } = core.ports;
  const { width, height, visualHash } = recognition;
  const page = composePage(recognition, job.createdAt);
  const analysis = analyze(page, { locale: system.locales()[0], takenAt: job.createdAt });
  const { text, lines, codes } = packPage(page);
  const { key } = job;
  const reunited = await core.write(['indexed'], async (tx) => {
    // Premium may have lapsed while it was read.
    const hasSlot = (await freeSlots(core, tx)) > 0;
    if (!(await markRead(tx, job, { now: clock.now(), hasSlot }))) return false;
    await sql`update screenshots set width = ${width}, height = ${height} where key = ${key}`.execute(
      tx,
    );
    await sql`
      replace into pages (key, text, lines, codes, visual_hash)
      values (${key}, ${text}, ${lines}, ${codes}, ${visualHash})`.execute(tx);
    await saveAnalysis(tx, key, analysis);
    await saveLook(tx, key, lookOf({ width, height, text, visualHash }));
    await updateSearchIndex(tx, [key]);
    return !job.again && reuniteByLook(tx, key, text);
  });
  if (reunited) core.changes.send(['reminders']);
  // The old text has gone, or the picture has turned out to be a removed one.
  if (job.again || reunited) await core.checkpoint();
}

async function fail(core: Core, job: Job, code: FailureCode): Promise<void> {
  core.log.add({ event: 'failure', code });
  await (job.again ? core.erase : core.write)(['indexed'], async (tx) => {
    if (!(await markFailed(tx, job, code))) return;
    await dropPages(tx, [job.key]);
    await updateSearchIndex(tx, [job.key]);
  });
}

/** Reads and saves one screenshot. Rejects only with what would stop every other one too. */
export async function readOne(
  core: Core,
  job: Job,
  stop: AbortSignal,
): Promise<'read' | 'failed' | 'dropped'> {
  if (!(await beginAttempt(core.db, job))) return 'dropped';
  try {
    const recognition = await recognize(core, job, stop);
    if (sumBy(recognition.lines, (line) => line.text.length) > MAX_TEXT_LENGTH)
      throw new RecognitionFailure('too_large');
    await save(core, job, recognition);
    return 'read';
  } catch (error) {
    if (!stop.aborted && !(error instanceof Fault)) {
      await fail(core, job, error instanceof RecognitionFailure ? error.code : 'crashed');
      return 'failed';
    }
    await refundAttempt(core.db, job);
    if (!stop.aborted) throw error;
    return 'dropped';
  }
}
