import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { CATEGORIES, REVIEW_STATES } from '../model';
import { NUMBERS_A_LINE } from '../store/pages';

export const FORMAT = 'screenshot-search-backup';
export const VERSION = 1;

const instant = z.iso.datetime({ offset: true }).transform(Date.parse);
const whole = z.int().nonnegative();
const category = z.enum(CATEGORIES);
const note = z.string().max(MAX_NOTE_LENGTH);

// A library has millions of these numbers, so they are checked in one pass.
const packedLines = z.custom<number[]>(
  (lines) =>
    Array.isArray(lines) && lines.length % NUMBERS_A_LINE === 0 && lines.every(Number.isInteger),
);

export const screenshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instant,
  modifiedAt: instant,
  width: whole,
  height: whole,
  removed: z.boolean(),
  category,
  categoryManual: z.boolean(),
  reviewState: z.enum(REVIEW_STATES),
  note,
  correctedTotal: z
    .string()
    .regex(/^\d+(\.\d+)? [A-Z]{3}$/)
    .nullable(),
  page: z
    .object({
      text: z.string().max(2 * MAX_TEXT_LENGTH),
      lines: packedLines,
      codes: z.array(z.object({ start: whole, end: whole, value: z.string() })),
      visualHash: z.string().nullable(),
    })
    .nullable(),
});

const savedSearch = z.object({
  query: z.string(),
  filter: z.object({
    category: category.optional(),
    period: z.object({ from: z.number(), to: z.number() }).optional(),
    hasReminder: z.boolean().optional(),
    amount: z
      .object({ min: z.number(), max: z.number(), currency: z.string() })
      .partial()
      .optional(),
  }),
});

/** `details` is for other readers: the app computes them again from the text. */
export const contentsSchema = z.object({
  exportedAt: instant,
  screenshots: z.array(z.unknown()),
  reminders: z.array(z.object({ id: z.string(), screenshotId: z.string(), fireAt: instant, note })),
  collections: z.array(
    z.object({
      id: z.string(),
      name: z.string().min(1),
      search: savedSearch.nullable(),
      screenshotIds: z.array(z.string()),
    }),
  ),
});

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
  sealed: z.unknown().optional(),
});

export type SavedScreenshot = z.output<typeof screenshotSchema>;
export type Contents = Omit<z.output<typeof contentsSchema>, 'screenshots'> & {
  screenshots: SavedScreenshot[];
};
