import type { StaleShot } from '@/core/api';
import type {
  Category,
  Detail,
  DetailKind,
  Instant,
  Language,
  Secret,
  Span,
} from '@/core/api/model';
import { isoDay, shifted } from '../calendar';
import { isoOf } from '../details/dates/day';
import { countWords } from '../text/words';
import { mentionOf, mentionsMonth, wordingOf, type Wording } from './wording';

type StoredDetail = Pick<Detail, 'kind' | 'normalized' | 'start' | 'end'>;

/** What is known of a screenshot that may have served its purpose. */
export interface Evidence {
  text: string;
  language: Language;
  category: Category;
  takenAt: Instant;
  details: StoredDetail[];
  secrets: Secret[];
  hasBarcode: boolean;
}

/** How many days must have passed since the capture, and since every date that it shows. */
const DAYS_OF_GRACE: Record<StaleShot['reason'], number> = { old_code: 1, past_trip: 7 };

/** With more words than one message has, the code only arrived while something else was captured. */
const MOST_WORDS_A_CODE = 50;
/** A bank's message names the purchase and a number to call. An address or an order is more. */
const DETAILS_OF_A_CODE_MESSAGE: readonly DetailKind[] = ['date', 'price', 'phone', 'link'];
const SENTENCE_END = /[.!?]\s|[。！？]/;

const mentionsSignIn = mentionOf('signIn');
const mentionsJourney = mentionOf('journey');
const mentionsLastingCode = mentionOf('lastingCode');
const mentionsLastingWorth = mentionOf('lastingWorth');
const mentionsValidity = mentionOf('validity');
const mentionsMinutes = mentionOf('minutes');
const mentionsHours = mentionOf('hours');
const mentionsDaysOrLonger = mentionOf('daysOrLonger');

function datesOf({ details }: Evidence): StoredDetail[] {
  return details.filter(({ kind }) => kind === 'date');
}

function numbersIn(text: string): number[] {
  return (text.replace(/\d+:\d+/g, '').match(/\d+/g) ?? []).map(Number);
}

function blankOut(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
}

/** A detail holds the likeliest meaning of a date. This is the latest one that it can have. */
function latestMeaning(date: StoredDetail, { text, takenAt }: Evidence): string {
  const written = text.slice(date.start, date.end);
  const [year = 0, month = 0, day = 0] = numbersIn(date.normalized);
  const meanings = [{ year, month, day }];
  // 02/11 is in February or in November.
  if (day <= 12 && /(?<![\d./-])\d\d?[./-]\d/.test(written))
    meanings.push({ year, month: day, day: month });
  // "20 November", captured in January, may be the coming one.
  const namesYear = /\d{4}|\d[./-]\d\d?[./-]\d\d/.test(written);
  const days = meanings.map((meaning) =>
    namesYear || isoOf(meaning) >= isoDay(takenAt)
      ? isoOf(meaning)
      : isoOf({ ...meaning, year: year + 1 }),
  );
  return days.reduce((latest, next) => (next > latest ? next : latest));
}

function isOverSince(evidence: Evidence, time: Instant): boolean {
  return (
    evidence.takenAt < time &&
    datesOf(evidence).every((date) => latestMeaning(date, evidence) < isoDay(time))
  );
}

/** "For a year", "in August" and "12/2028" are no dates, and may well lie ahead. */
function speaksOfAnotherTime(evidence: Evidence, now: Instant): boolean {
  const rest = blankOut(evidence.text, [...datesOf(evidence), ...evidence.secrets]);
  const wording = wordingOf(rest);
  const thisYear = new Date(now).getFullYear();
  return (
    mentionsDaysOrLonger(wording) ||
    mentionsMonth(wording, evidence.language) ||
    numbersIn(rest).some((number) => number >= thisYear && number <= thisYear + 10)
  );
}

/** The sentences that say how long something holds. */
function validitiesIn(text: string): Wording[] {
  return text.split(SENTENCE_END).map(wordingOf).filter(mentionsValidity);
}

function showsOnlySignInCodes(evidence: Evidence, wording: Wording): boolean {
  const { text, secrets, details, hasBarcode } = evidence;
  if (secrets.length === 0 || secrets.some(({ kind }) => kind !== 'code')) return false;
  if (mentionsLastingCode(wording) || mentionsHours(wording)) return false;
  if (hasBarcode || countWords(text) > MOST_WORDS_A_CODE * secrets.length) return false;
  if (details.some(({ kind }) => !DETAILS_OF_A_CODE_MESSAGE.includes(kind))) return false;
  const validities = validitiesIn(text);
  return validities.length > 0 ? validities.every(mentionsMinutes) : mentionsSignIn(wording);
}

function showsOnlyADatedJourney(evidence: Evidence, wording: Wording): boolean {
  const { text, category, secrets, details } = evidence;
  if (category !== 'travel' || !mentionsJourney(wording)) return false;
  if (secrets.length > 0 || mentionsValidity(wording)) return false;
  // An amount may be credit, or the proof that an expense claim needs.
  if (details.some(({ kind }) => kind === 'price')) return false;
  // "Tomorrow" in a message dates the talk, and not the journey. So the day must be written out.
  return datesOf(evidence).some(({ start, end, normalized }) =>
    numbersIn(text.slice(start, end)).includes(Number(normalized.slice(8, 10))),
  );
}

function reasonToAsk(evidence: Evidence, wording: Wording): StaleShot['reason'] | null {
  if (showsOnlySignInCodes(evidence, wording)) return 'old_code';
  return showsOnlyADatedJourney(evidence, wording) ? 'past_trip' : null;
}

/** A screenshot must show that it was short-lived, and nothing that may last. Doubt keeps it. */
export function whyStale(evidence: Evidence, now: Instant): StaleShot['reason'] | null {
  const wording = wordingOf(evidence.text);
  const reason = reasonToAsk(evidence, wording);
  if (!reason || mentionsLastingWorth(wording) || speaksOfAnotherTime(evidence, now)) return null;
  return isOverSince(evidence, shifted(now, { days: -DAYS_OF_GRACE[reason] })) ? reason : null;
}
