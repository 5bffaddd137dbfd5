import { TimeoutError, withTimeout } from 'es-toolkit';
import { faultCodeOf } from '@/core/api/faults';
import type { CommandLineCalls } from '@/hosts/shared/protocol';
import { NO_ANSWER } from '../libraries/lock';
import { Refusal } from '../libraries/refusal';
import { readOrigin } from '../libraries/writer-origin';
import { connectToLauncher, type LauncherClient } from '../rpc/client';

/** A process that was suspended with Ctrl+Z keeps its lock and its port, and never answers. */
const PATIENCE_MS = 20_000;

/** For `catch`: null in place of a writer that has just closed, whose lock is then worth another try. */
export function unlessStopped(error: unknown): null {
  if (faultCodeOf(error) === 'launcher_stopped') return null;
  throw error;
}

/** Null while the library's writer is starting or closing. */
export async function callWriter(directory: string, key: string): Promise<LauncherClient | null> {
  const origin = await readOrigin(directory);
  if (!origin) return null;
  return withTimeout(() => connectToLauncher(origin, key), PATIENCE_MS).catch((error: unknown) => {
    if (error instanceof TimeoutError) throw new Refusal(NO_ANSWER);
    // The address may be a dead writer's, whose port another library has by now.
    return faultCodeOf(error) === 'not_admitted' ? null : unlessStopped(error);
  });
}

export async function handOverFolders(writer: CommandLineCalls): Promise<void> {
  const problems = await writer.followRecord();
  if (problems.length > 0) throw new Refusal(problems.join(' '));
}
