import { fromBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { RestoreRefusal } from '@/core/api';
import { asFault, type Result } from '@/core/api/faults';
import { toTexts } from '../text/bytes';
import {
  FORMAT,
  headerSchema,
  screenshotSchema,
  VERSION,
  type SavedScreenshot,
} from './backup-format';
import { gather, noContents, type BackupContents } from './contents';
import { readLists, type ListEntry } from './json-lists';
import { keyFrom, opens, unseal } from './seal';

/** A backup that has been checked from end to end. */
export interface CheckedBackup extends BackupContents {
  /** Goes through the file again. */
  screenshots(): AsyncIterable<SavedScreenshot>;
}

export type CheckOutcome = Result<CheckedBackup, RestoreRefusal>;
/** Each call reads from the start. */
type Pass = () => AsyncIterable<ListEntry[]>;

const refuse = (error: RestoreRefusal): CheckOutcome => ({ ok: false, error });

/** Tells a backup that was cut off or garbled from some other file, in UTF-8 or UTF-16. */
export function namesTheFormat(start: Uint8Array): boolean {
  return String.fromCharCode(...start.filter(Boolean)).includes(FORMAT);
}

async function* entriesOf<Value>(
  pass: Pass,
  name: string,
  schema: z.ZodType<Value>,
): AsyncGenerator<Value> {
  for await (const entries of pass())
    for (const { list, value } of entries) if (list === name) yield schema.parse(value);
}

/** A bad entry does not end the pass: the header, which may come last, could explain it. */
async function survey(
  pass: Pass,
): Promise<{ outline: unknown; firstChunk: unknown; outcome: CheckOutcome }> {
  const contents = noContents();
  let outline: unknown, firstChunk: unknown;
  let sound = true;
  for await (const entries of pass()) {
    for (const entry of entries) {
      if (entry.list === null) outline = entry.value;
      if (entry.list === 'chunks') firstChunk ??= entry.value;
      try {
        if (sound) gather(contents, entry);
      } catch (error) {
        if (!(error instanceof z.ZodError)) throw asFault(error);
        sound = false;
      }
    }
  }
  const value = {
    ...contents,
    screenshots: () => entriesOf(pass, 'screenshots', screenshotSchema),
  };
  return { outline, firstChunk, outcome: sound ? { ok: true, value } : refuse('damaged') };
}

/**
 * Goes through a whole file, whose bytes `pieces` gives from the start at each call. Rejects with a
 * `Fault` where the bytes are not to blame, and with another error where they cannot be decoded.
 */
export async function checkBackup(
  pieces: () => AsyncIterable<Uint8Array>,
  passphrase: string | undefined,
): Promise<CheckOutcome> {
  const pass: Pass = () => readLists(toTexts(pieces()));
  const { outline, firstChunk, outcome } = await survey(pass);
  const header = headerSchema.safeParse(outline).data;
  if (!header) return refuse('not_a_backup');
  if (z.int().min(1).parse(header.version) > VERSION) return refuse('newer_version');
  if (!header.sealed) return outcome;

  if (!passphrase) return refuse('needs_passphrase');
  const { salt } = z.object({ salt: z.string() }).parse(header.sealed);
  const key = await keyFrom(passphrase, fromBase64(salt)).catch((error: unknown) => {
    throw asFault(error);
  });
  if (!opens(key, z.string().parse(firstChunk))) return refuse('wrong_passphrase');
  const inner: Pass = () => readLists(toTexts(unseal(entriesOf(pass, 'chunks', z.string()), key)));
  return (await survey(inner)).outcome;
}
