import { readFile } from 'node:fs/promises';
import { RecognitionFailure } from '@/core/api/faults';
import { onDisk } from '../folders/raw-names';

/** One of a file's pictures, upright, as RGBA. It holds up its process for seconds. */
export async function decodeHeic(
  file: string,
  page: number,
): Promise<{ width: number; height: number; data: Uint8ClampedArray }> {
  // Most libraries hold no such file, and need not pay for loading the decoder.
  const { default: decode } = await import('heic-decode');
  try {
    const pages = await decode.all({ buffer: await readFile(onDisk(file)) });
    return await pages[page]!.decode().finally(pages.dispose);
  } catch (cause) {
    throw new RecognitionFailure('unreadable', { cause });
  }
}
