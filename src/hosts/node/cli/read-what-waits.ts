import { setTimeout } from 'node:timers/promises';
import type { IndexStatus } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { PassedOverReason } from '@/core/api/model';
import type { Calls } from '@/hosts/shared/protocol';
import { en } from '@/i18n/strings/en';
import { pathOf } from '../folders/places';
import { legible } from '../folders/raw-names';
import type { LibraryRecord } from '../libraries/catalog';
import { Refusal } from '../libraries/refusal';
import { overTheCap } from './free-cap';
import { createProgress } from './progress';
import { counted, warn, type Tell } from './terminal';

const LOOK_EVERY_MS = 250;
const MOST_FAILURES_NAMED = 20;

const WHY_PASSED_OVER: Record<PassedOverReason, string> = {
  format: 'in a format that is not read',
  not_permitted: 'without permission to read',
  link: 'behind a symbolic link',
  unreachable: 'out of reach',
  not_a_picture: 'other than pictures',
};

async function untilSettled({ indexing }: Calls): Promise<IndexStatus> {
  const progress = createProgress();
  const settled = indexing.settled().then(() => true);
  let anyWaited = false;
  try {
    for (;;) {
      const isSettled = await Promise.race([settled, setTimeout(LOOK_EVERY_MS, false)]);
      const status = await indexing.status();
      const toRead = status.total - status.overLimit;
      anyWaited ||= status.pending > 0;
      if (anyWaited) progress.show(toRead - status.pending, toRead);
      if (isSettled) return status;
    }
  } finally {
    progress.stop();
  }
}

async function nameFailures(
  calls: Calls,
  { folders }: LibraryRecord,
  count: number,
): Promise<void> {
  const { items } = await calls.library.list('failed', {}, { limit: MOST_FAILURES_NAMED });
  warn(`${counted(count, 'picture')} could not be read:`);
  for (const { picture, name, failure } of items)
    warn(
      `  ${legible(pathOf(folders, picture.id) ?? name)}: ${en[`failure.${failure ?? 'crashed'}`]}`,
    );
  if (count > items.length) warn(`  The app lists the other ${count - items.length}.`);
}

/** `--index`: reads whatever waits, whatever held it, and says what is left unread. */
export async function readWhatWaits(
  calls: Calls,
  library: LibraryRecord,
  tell: Tell,
): Promise<void> {
  await calls.indexing.requestAccess();
  await calls.indexing.resume();
  const { fault, phase, indexed, failed, overLimit } = await untilSettled(calls);
  if (fault) throw new Fault(fault);
  if (phase === 'paused' || phase === 'stopped')
    throw new Refusal(`Indexing was ${phase} in the app before it was done.`);

  tell(`${counted(indexed)} indexed.`);
  if (failed > 0) await nameFailures(calls, library, failed);
  for (const { reason, count, examples } of await calls.indexing.passedOver()) {
    const names = [...examples, ...(count > examples.length ? ['…'] : [])].join(', ');
    warn(`Passed over: ${counted(count, 'item')} ${WHY_PASSED_OVER[reason]} (${names}).`);
  }
  if (overLimit > 0) warn(overTheCap(overLimit));
}
