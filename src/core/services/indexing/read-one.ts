import { sumBy } from 'es-toolkit/math/sumBy';
import { Fault, RecognitionFailure, type FailureCode } from '@/core/api/faults';
import { MAX_PIXELS, MAX_TEXT_LENGTH } from '@/core/api/limits';
import type { Recognition } from '@/core/api/model';
import type { Clock, Recognizer, System } from '@/core/api/ports';
import { analyze } from '@/core/rules/analysis/analyze';
import { composePage } from '@/core/rules/layout/compose-page';
import { saveFailure, saveReading } from '@/core/store/reading/results';
import { reuniteByLook } from '@/core/store/reading/reunite';
import { beginAttempt, markRead, refundAttempt, type Job } from '@/core/store/states';
import type { Announce, Store } from '@/core/store/store';
import type { PremiumGate } from '../premium/entitlement';
import type { DiagnosticLog } from '../settings/diagnostics';
import type { FollowUps } from '../shared/follow-ups';
import { countFreeSlots } from './free-limit';
import type { Postponed } from './postponed';

export interface ReadOneDeps {
  store: Store;
  recognizer: Recognizer;
  clock: Clock;
  system: Pick<System, 'locales'>;
  gate: PremiumGate;
  log: Pick<DiagnosticLog, 'add'>;
  followUps: Pick<FollowUps, 'reconcileNotifications'>;
  announce: Announce;
}

const TIMEOUT = 15_000;

/** Rejects on the timeout or the signal, even where the engine itself cannot be stopped. */
function recognize(
  { recognizer, clock, system }: ReadOneDeps,
  job: Job,
  stop: AbortSignal,
): Promise<Recognition> {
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
      const due = clock.now() + TIMEOUT;
      // A timer that fires long overdue slept with the app, and so did the engine.
      cancelTimer = clock.after(TIMEOUT, () =>
        clock.now() - due > TIMEOUT ? onProgress() : giveUp(),
      );
    };
    onProgress();
    const options = { locale: system.locales()[0], signal: controller.signal, onProgress };
    recognizer.recognize(job, options).then(resolve, reject);
  }).finally(() => {
    settled = true;
    cancelTimer();
    stop.removeEventListener('abort', giveUp);
  });
}

async function save(deps: ReadOneDeps, job: Job, recognition: Recognition): Promise<void> {
  const { store, system, clock, gate, followUps, announce } = deps;
  const page = composePage(recognition, job.createdAt);
  const analysis = analyze(page, { locale: system.locales()[0], takenAt: job.createdAt });
  const reunited = await store.write(['indexed'], async (tx) => {
    // Premium may have lapsed while it was read.
    const hasSlot = (await countFreeSlots(tx, gate)) > 0;
    if (!(await markRead(tx, job, { now: clock.now(), hasSlot }))) return false;
    await saveReading(tx, job.key, { recognition, page, analysis });
    return !job.again && reuniteByLook(tx, job.key, page.text);
  });
  if (reunited) {
    followUps.reconcileNotifications();
    announce(['reminders']);
  }
  // The old text has gone, or the picture has turned out to be a removed one.
  if (job.again || reunited) await store.checkpoint();
}

async function fail({ store, log }: ReadOneDeps, job: Job, code: FailureCode): Promise<void> {
  log.add({ event: 'failure', code });
  await (job.again ? store.erase : store.write)(['indexed'], (tx) => saveFailure(tx, job, code));
}

/**
 * Reads and saves one screenshot. Only a `RecognitionFailure` counts against the picture.
 * Rejects only with what would stop every other one too.
 */
export async function readOne(
  deps: ReadOneDeps,
  job: Job,
  { stop, postponed }: { stop: AbortSignal; postponed: Postponed },
): Promise<'read' | 'failed' | 'dropped'> {
  if (!(await beginAttempt(deps.store.db, job))) return 'dropped';
  try {
    const recognition = await recognize(deps, job, stop);
    if (sumBy(recognition.lines, (line) => line.text.length) > MAX_TEXT_LENGTH)
      throw new RecognitionFailure('too_large');
    await save(deps, job, recognition);
    return 'read';
  } catch (error) {
    if (error instanceof RecognitionFailure && !stop.aborted) {
      await fail(deps, job, error.code);
      return 'failed';
    }
    await refundAttempt(deps.store.db, job);
    const comesOfStopping =
      stop.aborted && (error instanceof RecognitionFailure || error instanceof Fault);
    if (!comesOfStopping) postponed.add([job], error);
    return 'dropped';
  }
}
