import { Fault, type FaultCode } from '@/core/api/faults';
import { en } from '@/i18n/strings/en';
import { Refusal } from '../libraries/refusal';

/** Where the app's own hint points at a button. */
const HINTS: Partial<Record<FaultCode, string>> = {
  database_damaged: `Open the app and choose "${en['fault.newIndex']}". The damaged file is kept aside.`,
};

/** The system's words, and SQLite's, for a place that cannot be written. */
const UNWRITABLE =
  /\b(EACCES|EPERM|EROFS|ENOSPC|EDQUOT|ENOTDIR|EEXIST)\b|unable to open database|readonly database/;

/** The lines that tell the user what went wrong. An error that nobody expected keeps its stack. */
export function explain(error: unknown, dataFolder: string): string[] {
  if (!(error instanceof Error)) return [String(error)];
  const causes = error.cause ? explain(error.cause, dataFolder) : [];
  if (error instanceof Refusal) return [error.message, ...causes];
  if (error instanceof Fault) {
    const { code } = error;
    if (code === 'unexpected' && causes.length > 0) return causes;
    return [`${en[`fault.${code}`]}. ${HINTS[code] ?? en[`fault.${code}.hint`]}`];
  }
  if (UNWRITABLE.test(error.message))
    return [`The library cannot be kept in ${dataFolder}.`, error.message];
  return (error.stack ?? error.message).split('\n');
}
