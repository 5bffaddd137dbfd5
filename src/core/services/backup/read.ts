import { fromBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { PickedFile, RestoreOptions, RestoreRefusal } from '@/core/api';
import type { Result } from '@/core/api/faults';
import { gather, noContents, type Contents } from '@/core/rules/backup/contents';
import {
  FORMAT,
  headerSchema,
  screenshotSchema,
  VERSION,
  type SavedScreenshot,
} from '@/core/rules/backup/format';
import { readLists, type ListEntry } from '@/core/rules/backup/json-lists';
import { keyFrom, opens, unseal } from '@/core/rules/backup/seal';
import { toTexts } from '@/core/rules/text/bytes';
import type { Core } from '../shared/core';

/** A backup that has been checked from end to end. */
export interface CheckedBackup extends Contents {
  /** Goes through the file again. */
  screenshots(): AsyncIterable<SavedScreenshot>;
}

type Outcome = Result<CheckedBackup, RestoreRefusal>;
/** Each call reads from the start. */
type Pass = () => AsyncIterable<ListEntry[]>;

const BYTES_A_STEP = 262_144;

const refuse = (error: RestoreRefusal): Outcome => ({ ok: false, error });

/** Tells a backup that was cut off or garbled from some other file, in UTF-8 or UTF-16. */
async function namesTheFormat(file: PickedFile): Promise<boolean> {
  return String.fromCharCode(...(await file.read(0, 1000)).filter(Boolean)).includes(FORMAT);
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
): Promise<{ outline: unknown; firstChunk: unknown; outcome: Outcome }> {
  const contents = noContents();
  let outline: unknown, firstChunk: unknown;
  let sound = true;
  for await (const entries of pass()) {
    for (const entry of entries) {
      if (entry.list === null) outline = entry.value;
      if (entry.list === 'chunks') firstChunk ??= entry.value;
      try {
        if (sound) gather(contents, entry);
      } catch {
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

async function check(pass: Pass, passphrase: string | undefined): Promise<Outcome> {
  const { outline, firstChunk, outcome } = await survey(pass);
  const header = headerSchema.safeParse(outline).data;
  if (!header) return refuse('not_a_backup');
  if (z.int().min(1).parse(header.version) > VERSION) return refuse('newer_version');
  if (!header.sealed) return outcome;

  if (!passphrase) return refuse('needs_passphrase');
  const { salt } = z.object({ salt: z.string() }).parse(header.sealed);
  const key = await keyFrom(passphrase, fromBase64(salt));
  if (!opens(key, z.string().parse(firstChunk))) return refuse('wrong_passphrase');
  const inner: Pass = () => readLists(toTexts(unseal(entriesOf(pass, 'chunks', z.string()), key)));
  return (await survey(inner)).outcome;
}

/** Reads and checks the whole file, a piece at a time, and touches nothing. */
export async function readBackup(
  core: Core,
  file: PickedFile,
  { passphrase, onProgress, isStopped }: RestoreOptions,
): Promise<Outcome> {
  let checking = true;

  async function* pieces(): AsyncGenerator<Uint8Array> {
    for (let offset = 0; offset < file.size; offset += BYTES_A_STEP) {
      if (checking && (await isStopped?.())) return;
      if (checking) onProgress?.(offset, file.size);
      yield await file.read(offset, BYTES_A_STEP);
      await core.breathe();
    }
  }

  const outcome = await check(() => readLists(toTexts(pieces())), passphrase).catch(async () =>
    refuse((await namesTheFormat(file)) ? 'damaged' : 'not_a_backup'),
  );
  checking = false;
  return (await isStopped?.()) ? refuse('stopped') : outcome;
}
