import { sql } from 'kysely';
import { analyze } from '../analysis/analyze';
import type { Core } from '../core';
import { Fault, RecognitionFailure, type FailureCode } from '../faults';
import { composePage } from '../layout/compose-page';
import { MAX_PIXELS, MAX_TEXT_LENGTH } from '../limits';
import { sumOf } from '../lists';
import type { Recognition } from '../model';
import { updateSearchIndex } from '../search/search-index';
import { packPage, saveAnalysis, wipe } from '../store/pages';
import type { Db } from '../store/schema';
import { sharedWords, wordSet } from '../text/similarity';
import { foldWords } from '../text/words';
import { freeSlots, type Job } from './queue';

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
    const options = { locale: ports.device.locales()[0], signal: controller.signal, onProgress };
    ports.recognizer.recognize(job, options).then(resolve, reject);
  }).finally(() => {
    settled = true;
    cancelTimer();
    stop.removeEventListener('abort', giveUp);
  });
}

/** A crop or a mark-up keeps most of the words that it shows. Too few words prove nothing. */
async function isAnotherPicture(tx: Db, key: number, text: string): Promise<boolean> {
  const before = await tx
    .selectFrom('pages')
    .select('text')
    .where('key', '=', key)
    .executeTakeFirst();
  const [old, fresh] = [wordSet(foldWords(before?.text ?? '')), wordSet(foldWords(text))];
  const fewer = Math.min(old.size, fresh.size);
  return fewer >= 3 && sharedWords(old, fresh) < fewer / 3;
}

async function save(core: Core, job: Job, recognition: Recognition): Promise<void> {
  const { device, clock } = core.ports;
  const page = composePage(recognition, job.createdAt);
  const analysis = analyze(page, { locale: device.locales()[0], takenAt: job.createdAt });
  const { text, lines, codes } = packPage(page);
  const { key } = job;
  await (job.reread ? core.erase : core.write)(
    job.reread ? ['screenshots', 'reminders'] : ['indexed'],
    async (tx) => {
      // It may have been removed or edited again, or premium may have lapsed, while it was read.
      const { rows } = await sql`
        update screenshots set attempts = 0
        where key = ${key} and modified_at = ${job.modifiedAt} and index_state != 'removed'
          and (index_state = 'indexed' or ${Number((await freeSlots(core, tx)) > 0)})
        returning key`.execute(tx);
      if (rows.length === 0) return;
      if (job.reread === 'replaced' && (await isAnotherPicture(tx, key, text)))
        await wipe(tx, [key], 'pending');
      await sql`
        update screenshots set index_state = 'indexed', reread = null, indexed_at = ${clock.now()},
          width = ${recognition.width}, height = ${recognition.height}
        where key = ${key}`.execute(tx);
      await sql`
        replace into pages (key, text, lines, codes, visual_hash)
        values (${key}, ${text}, ${lines}, ${codes}, ${recognition.visualHash})`.execute(tx);
      await saveAnalysis(tx, key, analysis);
      await updateSearchIndex(tx, [key]);
    },
  );
}

async function fail(core: Core, job: Job, code: FailureCode): Promise<void> {
  core.log.add({ event: 'failure', code });
  // An indexed screenshot that waits for iCloud keeps one attempt, so that each launch retries it.
  const attempts = code === 'in_cloud' ? sql`iif(reread is null, attempts - 1, 1)` : sql`attempts`;
  await core.write(['indexed'], (tx) =>
    sql`
      update screenshots set failure = ${code}, attempts = ${attempts},
        index_state = iif(index_state = 'indexed', 'indexed', 'failed')
      where key = ${job.key} and modified_at = ${job.modifiedAt} and index_state != 'removed'
    `.execute(tx),
  );
}

/** Reads and saves one screenshot. Rejects only with what would stop every other one too. */
export async function readOne(core: Core, job: Job, stop: AbortSignal): Promise<void> {
  // Counted first, so that a picture that takes the app down cannot do so for ever.
  const { rows } = await sql`
    update screenshots set attempts = attempts + 1
    where key = ${job.key} and absence is null and (index_state = 'pending' or reread is not null)
    returning key`.execute(core.db);
  if (rows.length === 0) return;
  try {
    const recognition = await recognize(core, job, stop);
    if (sumOf(recognition.lines, (line) => line.text.length) > MAX_TEXT_LENGTH)
      throw new RecognitionFailure('too_large');
    await save(core, job, recognition);
  } catch (error) {
    if (!stop.aborted && !(error instanceof Fault))
      return fail(core, job, error instanceof RecognitionFailure ? error.code : 'unreadable');
    await sql`update screenshots set attempts = max(0, attempts - 1) where key = ${job.key}`.execute(
      core.db,
    );
    if (!stop.aborted) throw error;
  }
}
