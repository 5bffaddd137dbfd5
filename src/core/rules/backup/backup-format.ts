import { z } from 'zod';
import { CATEGORIES, CLEANUP_MARKS, REVIEW_STATES } from '@/core/api/model';
import { NUMBERS_A_LINE } from '../layout/packed-page';

export const FORMAT = 'screenshot-search-backup';
export const VERSION = 2;

const instant = z.iso.datetime({ offset: true }).transform(Date.parse);
const whole = z.int().nonnegative();
const category = z.enum(CATEGORIES);
const note = z.string();
const hash = z.string().nullable().default(null);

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
      text: z.string(),
      lines: packedLines,
      codes: z.array(z.object({ start: whole, end: whole, value: z.string() })),
      visualHash: z.string().nullable(),
    })
    .nullable(),
  // Version 1 has none of the rest.
  assetId: z.string().optional(),
  hash,
  origin: hash,
  digest: hash,
  sketch: hash,
  cleanup: z.enum(CLEANUP_MARKS).nullable().default(null),
  expiresAt: instant.nullable().default(null),
  dates: z.record(z.string(), z.int()).optional(),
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

export const reminderSchema = z.object({
  id: z.string(),
  screenshotId: z.string(),
  fireAt: instant,
  note,
});

export const collectionSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  search: savedSearch.nullable(),
  screenshotIds: z.array(z.string()),
  changedAt: instant.default(0),
});

const list = z.array(z.unknown());

/** The file without its lists' entries. `details` is for other readers: the app computes them again. */
export const outlineSchema = z.object({
  exportedAt: instant,
  screenshots: list,
  reminders: list,
  collections: list,
});

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
  sealed: z.unknown().optional(),
});

export type SavedScreenshot = z.output<typeof screenshotSchema>;
export type SavedReminder = z.output<typeof reminderSchema>;
export type SavedCollection = z.output<typeof collectionSchema>;
