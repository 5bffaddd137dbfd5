import type { OnProgress, RestoreRefusal } from '../api';
import type { Core } from '../core';
import type { Result } from '../faults';
import { MAX_BACKUP_SIZE } from '../limits';
import { chunksOf } from '../lists';
import type { PickedFile } from '../ports';
import { toText } from '../text/bytes';
import {
  contentsSchema,
  FORMAT,
  headerSchema,
  screenshotSchema,
  VERSION,
  type Contents,
  type SavedScreenshot,
} from './format';
import { unseal } from './seal';

const CHECKED_A_STEP = 200;

interface Options {
  passphrase?: string;
  onProgress?: OnProgress;
}

/** Tells a backup that was cut off or garbled from some other file, in UTF-8 or UTF-16. */
function namesTheFormat(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1000).filter(Boolean)).includes(FORMAT);
}

async function validate(core: Core, json: unknown, onProgress?: OnProgress): Promise<Contents> {
  const contents = contentsSchema.parse(json);
  const screenshots: SavedScreenshot[] = [];
  for (const step of chunksOf(contents.screenshots, CHECKED_A_STEP)) {
    for (const entry of step) screenshots.push(screenshotSchema.parse(entry));
    onProgress?.(screenshots.length, contents.screenshots.length);
    await core.breathe();
  }
  return { ...contents, screenshots };
}

/** Reads and checks the whole file, and touches nothing. */
export async function readBackup(
  core: Core,
  file: PickedFile,
  { passphrase, onProgress }: Options,
): Promise<Result<Contents, RestoreRefusal>> {
  const refuse = (error: RestoreRefusal): Result<never, RestoreRefusal> => ({ ok: false, error });
  if (file.size > MAX_BACKUP_SIZE) return refuse('too_large');
  const bytes = await file.bytes();
  let json: unknown;
  try {
    json = JSON.parse(toText(bytes));
  } catch {
    return refuse(namesTheFormat(bytes) ? 'damaged' : 'not_a_backup');
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return refuse('not_a_backup');
  if (header.version !== VERSION)
    return refuse(Number(header.version) > VERSION ? 'newer_version' : 'damaged');
  try {
    if (header.sealed) {
      if (!passphrase) return refuse('needs_passphrase');
      const opened = await unseal(core, header.sealed, { passphrase, onProgress });
      if (opened === null) return refuse('wrong_passphrase');
      json = JSON.parse(opened);
    }
    return { ok: true, value: await validate(core, json, onProgress) };
  } catch {
    return refuse('damaged');
  }
}
