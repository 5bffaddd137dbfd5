import { sql } from 'kysely';
import type { FailureCode } from '@/core/api/faults';
import type { Analysis, Page, Recognition } from '@/core/api/model';
import { lookOf } from '@/core/rules/identity/fingerprint';
import { packPage } from '@/core/rules/layout/packed-page';
import type { Db } from '../schema';
import { saveLook } from '../screenshots/fingerprints';
import { dropPages, saveAnalysis } from '../screenshots/pages';
import { updateSearchIndex } from '../search-index/search-index';
import { markFailed, type Job } from '../states';

interface ReadPicture {
  recognition: Recognition;
  page: Page;
  analysis: Analysis;
}

/** Stores what was read of a screenshot, in place of any earlier text, and makes it findable. */
export async function saveReading(
  tx: Db,
  key: number,
  { recognition, page, analysis }: ReadPicture,
): Promise<void> {
  const { width, height, visualHash } = recognition;
  const { text, lines, codes } = packPage(page);
  await sql`
    update screenshots set width = ${width}, height = ${height} where key = ${key}`.execute(tx);
  await sql`
    replace into pages (key, text, lines, codes, visual_hash)
    values (${key}, ${text}, ${lines}, ${codes}, ${visualHash})`.execute(tx);
  await saveAnalysis(tx, key, analysis);
  await saveLook(tx, key, lookOf({ width, height, text, visualHash }));
  await updateSearchIndex(tx, [key]);
}

/** A text that was read from an older version of the picture goes. */
export async function saveFailure(tx: Db, job: Job, code: FailureCode): Promise<void> {
  if (!(await markFailed(tx, job, code))) return;
  await dropPages(tx, [job.key]);
  await updateSearchIndex(tx, [job.key]);
}
