import { z } from 'zod';
import { CARRY_WAYS } from '@/core/api';
import { REVIEW_STATES } from '@/core/api/model';
import type { Calls } from '@/hosts/shared/protocol';
import { visitorSchema } from '../adapters/visitor';
import { offer } from './offer';
import {
  category,
  filter,
  id,
  ids,
  instant,
  notificationResponse,
  onProgress,
  pickedFile,
  question,
  settingsChange,
  slice,
  text,
} from './values';

/** One schema for each parameter, the optional ones included. */
type SchemasOf<Method> = Method extends (...args: infer Args) => unknown
  ? { [At in keyof Args]-?: z.ZodType<Args[At]> }
  : never;

const MOST_MONTHS = 120;

const shelf = z.enum(['library', 'inbox', 'archived', 'removed', 'failed']);
const copies = z.object({ keep: id, others: ids });
const write = question(z.void());
const exportOptions = z.object({ passphrase: text.optional(), onProgress });

/** Nothing else can be called. The compiler refuses a method that is missing here, or that differs. */
export const SCHEMAS: {
  [Service in keyof Calls]: { [Method in keyof Calls[Service]]: SchemasOf<Calls[Service][Method]> };
} = {
  launcher: {
    attach: [ids],
    describe: [visitorSchema],
    systemCanNotify: [],
    respond: [notificationResponse],
    deleteAll: [],
    setDatabaseAside: [],
  },
  commandLine: { followRecord: [], welcomeLaunch: [] },
  library: {
    list: [shelf, filter, slice],
    count: [shelf, filter.optional()],
    get: [id],
    setReviewState: [ids, z.enum(REVIEW_STATES)],
    keepAllBefore: [z.number()],
    setCategory: [ids, category.nullable()],
    setNote: [id, text],
    draftNote: [id, text],
    holdings: [ids],
    remove: [ids, onProgress],
    bringBack: [ids],
    picturesOf: [ids],
    deleteFromPhotos: [ids],
  },
  indexing: {
    status: [],
    requestAccess: [],
    widenAccess: [],
    otherFolders: [],
    passedOver: [],
    refresh: [],
    pause: [],
    resume: [],
    readAgain: [ids],
    forgetVanished: [],
    settled: [],
  },
  search: {
    find: [text, filter, slice],
    highlights: [id, text],
    recent: [],
    remember: [text],
    forgetRecent: [],
  },
  reminders: {
    list: [id.optional()],
    save: [z.object({ id: id.optional(), screenshotId: id, fireAt: instant, note: text })],
    cancel: [id],
    complete: [id],
    snooze: [id, z.enum(['hour', 'tomorrow'])],
    delivery: [],
    improveDelivery: [],
  },
  review: { week: [instant.optional()] },
  collections: {
    list: [],
    shots: [id, slice],
    holding: [id],
    create: [text, z.object({ query: text, filter }).optional()],
    rename: [id, text],
    delete: [id],
    add: [id, ids],
    take: [id, ids],
  },
  spending: {
    months: [z.int().min(1).max(MOST_MONTHS)],
    correctTotal: [id, z.object({ amount: text, currency: text }).nullable()],
    exportCsv: [
      write,
      z.record(z.enum(['date', 'title', 'amount', 'currency', 'note', 'file']), text),
    ],
  },
  cleanup: {
    duplicates: [onProgress],
    stale: [],
    dismiss: [ids],
    archiveCopies: [z.array(copies)],
    deleteCopies: [copies],
  },
  premium: { products: [], purchase: [z.enum(['monthly', 'yearly'])], restore: [], manage: [] },
  settings: { update: [settingsChange] },
  backup: {
    export: [write, exportOptions],
    restore: [pickedFile, exportOptions.extend({ isStopped: question(z.boolean()).optional() })],
  },
  diagnostics: { read: [] },
  carryOver: { recognize: [ids], take: [offer, z.enum(CARRY_WAYS), onProgress] },
};
