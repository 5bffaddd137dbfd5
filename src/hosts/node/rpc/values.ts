import { withTimeout } from 'es-toolkit';
import { z } from 'zod';
import type { OnProgress, Settings } from '@/core/api';
import { Fault } from '@/core/api/faults';
import { CATEGORIES, LANGUAGES } from '@/core/api/model';

// The values that calls are made of.

/** A call may hold the database while it waits for the page, and a frozen tab never answers. */
const PAGE_PATIENCE_MS = 30_000;
const LONGEST_SLICE = 1000;
/** What a JavaScript date can hold. */
const LAST_INSTANT = 8.64e15;

type Callback = (...args: unknown[]) => unknown;
const callback = z.custom<Callback>((value) => typeof value === 'function');

/** A tab may close at any time, and that is no bug to print. */
function unanswered(cause: unknown): never {
  throw new Fault('unexpected', { cause });
}

/** A function of the page's, whose answer is checked too. */
export function question<Answer>(
  answer: z.ZodType<Answer>,
): z.ZodType<(...args: unknown[]) => Promise<Answer>> {
  return callback.transform(
    (ask) =>
      async (...args: unknown[]) =>
        answer.parse(
          await withTimeout(async () => ask(...args), PAGE_PATIENCE_MS).catch(unanswered),
        ),
  );
}

/** Work goes on when the page that asked for it has closed. */
export const onProgress = callback
  .transform(
    (report): OnProgress =>
      (done, total) =>
        void Promise.allSettled([report(done, total)]),
  )
  .optional();

export const text = z.string();
export const id = z.string();
export const ids = z.array(id);
export const instant = z.number().min(-LAST_INSTANT).max(LAST_INSTANT);
export const category = z.enum(CATEGORIES);

export const slice = z.object({
  cursor: text.optional(),
  limit: z.int().min(1).max(LONGEST_SLICE),
});

export const filter = z
  .object({
    category,
    period: z.object({ from: instant, to: instant }),
    hasReminder: z.boolean(),
    amount: z.object({ min: z.number(), max: z.number(), currency: text }).partial(),
  })
  .partial();

export const settingsChange = z
  .object({
    language: z.enum([...LANGUAGES, 'system']),
    autoIndex: z.boolean(),
    weeklyReview: z.boolean(),
    diagnostics: z.boolean(),
    appLock: z.boolean(),
    hideInSwitcher: z.boolean(),
    extraFolders: z.array(text),
    onboarded: z.boolean(),
    passedOverSeen: z.int(),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial()
  .refine((change) => Object.values(change).every((value) => value !== undefined));

export const pickedFile = z.object({
  name: text,
  size: z.int().min(0),
  read: question(z.instanceof(Uint8Array)),
});

export const notificationResponse = z.object({
  action: z.enum(['open', 'snooze', 'done']),
  target: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('reminder'), reminderId: id, screenshotId: id }),
    z.object({ kind: z.literal('review') }),
  ]),
});
