import type { PickedFile, RestoreOptions } from '@/core/api';
import { asFault, Fault } from '@/core/api/faults';
import { checkBackup, namesTheFormat, type CheckOutcome } from '@/core/rules/backup/check';
import type { Breathe } from '@/core/rules/breathe';

const BYTES_A_STEP = 262_144;
const BYTES_OF_A_HEADER = 1_000;

/**
 * Reads and checks the whole file, a piece at a time, and touches nothing.
 * A file that cannot be read may well be sound, so that is a fault and no refusal.
 */
export async function readBackup(
  file: PickedFile,
  { passphrase, onProgress, isStopped }: RestoreOptions,
  breathe: Breathe,
): Promise<CheckOutcome> {
  let checking = true;

  async function* pieces(): AsyncGenerator<Uint8Array> {
    try {
      for (let offset = 0; offset < file.size; offset += BYTES_A_STEP) {
        if (checking && (await isStopped?.())) return;
        if (checking) onProgress?.(offset, file.size);
        yield await file.read(offset, BYTES_A_STEP);
        await breathe();
      }
    } catch (error) {
      throw asFault(error);
    }
  }

  async function explain(error: unknown): Promise<CheckOutcome> {
    if (error instanceof Fault) throw error;
    const isBackup = namesTheFormat(await file.read(0, BYTES_OF_A_HEADER));
    return { ok: false, error: isBackup ? 'damaged' : 'not_a_backup' };
  }

  const outcome = await checkBackup(pieces, passphrase).catch(explain);
  checking = false;
  return (await isStopped?.()) ? { ok: false, error: 'stopped' } : outcome;
}
