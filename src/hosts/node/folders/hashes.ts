import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { stampOf } from './files';
import { onDisk } from './raw-names';

/** Half of SHA-256's digits tell any two files apart. */
const DIGITS = 32;
const CHUNK_BYTES = 2 ** 18;

/** A new one for each file would cost more in garbage collection than the hashing does. */
const spareBuffers: Buffer[] = [];

async function digestOf(handle: FileHandle): Promise<string> {
  const [hash, buffer] = [createHash('sha256'), spareBuffers.pop() ?? Buffer.alloc(CHUNK_BYTES)];
  for (let length; (length = (await handle.read(buffer)).bytesRead) > 0;)
    hash.update(buffer.subarray(0, length));
  spareBuffers.push(buffer);
  return hash.digest('hex').slice(0, DIGITS);
}

/** A picture's size and hash. Null when it cannot be read, or is no longer the version asked for. */
export async function hashOf(file: string, stamp: string): Promise<string | null> {
  let handle: FileHandle | undefined;
  try {
    handle = await open(onDisk(file));
    const [digest, stats] = [await digestOf(handle), await handle.stat()];
    return stampOf(stats) === stamp ? `${stats.size}-${digest}` : null;
  } catch {
    return null;
  } finally {
    await handle?.close();
  }
}
