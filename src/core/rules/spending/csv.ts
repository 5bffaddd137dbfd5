import Papa from 'papaparse';
import type { Instant } from '@/core/api/model';
import { isoDay } from '../calendar';
import { maskNote } from '../secrets';
import { toUtf8 } from '../text/bytes';

export interface Receipt {
  createdAt: Instant;
  title: string | null;
  /** As `42.50 USD`. */
  total: string | null;
  note: string;
  name: string;
  /** What `maskNote` needs to know of the screenshot, as JSON. */
  secrets: string;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** Date, title, amount, currency, note and file. */
export function csvRowOf({ createdAt, title, total, note, name, secrets }: Receipt): string[] {
  const [amount = '', currency = ''] = total?.split(' ') ?? [];
  const maskedNote = note && maskNote(note, JSON.parse(secrets));
  return [isoDay(createdAt), title ?? '', amount, currency, maskedNote, name];
}

export function csvFileOf(rows: string[][]): Uint8Array {
  return toUtf8(BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA }));
}
