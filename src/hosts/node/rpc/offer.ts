import { z } from 'zod';
import { CARRIED_PREFERENCES, DAMAGED_FILE, DATABASE_FILE } from '@/hosts/shared/carry-over';
import { id, question, text } from './values';

/** A browser's earlier library. Its keys and names become the names of files, so only the known ones pass. */
export const offer = z.object({
  libraryId: id,
  preferences: z.partialRecord(z.enum(CARRIED_PREFERENCES), text),
  files: z.array(
    z.object({
      name: z.union([text.regex(DATABASE_FILE), text.regex(DAMAGED_FILE)]),
      size: z.int().min(0),
      read: question(z.object({ bytes: z.instanceof(Uint8Array), checksum: text })),
    }),
  ),
});
