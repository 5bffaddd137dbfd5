import { readFile } from 'node:fs/promises';
import { RecognitionFailure } from '@/core/api/faults';
import { onDisk } from '../folders/raw-names';

/** Answers with one of a file's pictures, upright, as RGBA. */
export type DecodeHeic = (
  file: string,
  page: number,
) => Promise<{ width: number; height: number; data: Uint8ClampedArray }>;

/** Holds up its process for seconds, so it is for readers only. */
export const decodeHeicHere: DecodeHeic = async (file, page) => {
  // Most libraries hold no such file, and need not pay for loading the decoder.
  const { default: decode } = await import('heic-decode');
  try {
    const pages = await decode.all({ buffer: await readFile(onDisk(file)) });
    return await pages[page]!.decode().finally(pages.dispose);
  } catch (cause) {
    throw new RecognitionFailure('unreadable', { cause });
  }
};
