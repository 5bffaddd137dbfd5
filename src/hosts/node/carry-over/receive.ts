import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import type { OnProgress } from '@/core/api';
import { checksumOf, type Offer, type OfferedFile } from '@/hosts/shared/carry-over';
import { createFilePreferences } from '../adapters/preferences';
import { Unverified } from './merge-library';

/** Well under the limit of a socket's message, also as base64. */
const PIECE_BYTES = 2 * 2 ** 20;

async function receiveFile(
  { name, size, read }: OfferedFile,
  directory: string,
  onPiece: (length: number) => void,
): Promise<void> {
  const file = await open(join(directory, name), 'wx+', 0o600);
  try {
    for (let offset = 0; offset < size; offset += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, size - offset);
      const { bytes, checksum } = await read(offset, length).catch((cause: unknown) => {
        throw new Unverified(`The page stopped sending ${name}.`, { cause });
      });
      await file.appendFile(bytes);
      // Read back, so that one check covers the connection and the write.
      const { buffer } = await file.read(new Uint8Array(length), 0, length, offset);
      if ((await checksumOf(buffer)) !== checksum)
        throw new Unverified(`${name} did not arrive whole.`);
      onPiece(length);
    }
  } finally {
    await file.close();
  }
}

/** Fetches what a page offers, a piece at a time, and lays it out as a library's directory. */
export async function receive(
  { files, preferences }: Offer,
  directory: string,
  onProgress: OnProgress,
): Promise<void> {
  const index = join(directory, 'index');
  await mkdir(index, { recursive: true, mode: 0o700 });
  const stored = createFilePreferences(join(directory, 'preferences'));
  for (const [key, value] of Object.entries(preferences)) await stored.set(key, value);

  const total = sumBy(files, ({ size }) => size);
  let done = 0;
  for (const file of files)
    await receiveFile(file, index, (length) => onProgress((done += length), total));
}
