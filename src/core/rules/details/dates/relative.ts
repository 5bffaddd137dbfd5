import { LANGUAGES, type Language } from '@/core/api/model';
import { entriesOf, lazy, placesIn, VOCABULARIES } from '@/core/rules/languages';
import { wordsFor, type Scan } from '@/core/rules/languages/scan';
import { lexiconOf, type Found } from '@/core/rules/text/lexicon';
import { skipBack, skipOn } from '@/core/rules/text/spans';
import { dayOf, weekdayOf, type WrittenDate } from './day';
import { timeBeside, weekdays } from './surroundings';

const PLACE_OF_TODAY = 3;

const relativeDays = lazy(() =>
  lexiconOf<{ offset: number; language: Language } | null>(
    LANGUAGES.flatMap((language) => {
      const { relativeDays: days, notDays } = VOCABULARIES[language].dates;
      return [
        ...placesIn(days).map(
          ([word, place]) => [word, { offset: place - PLACE_OF_TODAY, language }] as const,
        ),
        ...entriesOf(notDays).map((phrase) => [phrase, null] as const),
      ];
    }),
  ),
);
const coming = wordsFor((words) => words.dates.coming);
const nextWeek = wordsFor((words) => words.dates.nextWeek);
const PAST =
  /(?:last|every|letzten|jeden|cada|chaque|ogni|toda|先周の?|每周|上个?|每|지난 ?주?|매주) ?$/;

function daysUntil(scan: Scan, weekday: Found<number>): number | undefined {
  const { lower } = scan;
  // Short forms are too often other words.
  if (/^[a-z]{1,4}$/.test(lower.slice(weekday.start, weekday.end))) return undefined;
  if (PAST.test(lower.slice(Math.max(0, weekday.start - 9), weekday.start))) return undefined;
  const ahead = weekday.value - weekdayOf(dayOf(scan.takenAt));
  const before = skipBack(lower, weekday.start, ' ');
  if (nextWeek().before(lower, before)) return ahead + 7;
  const lead = coming().before(lower, before);
  const trail = coming().at(lower, skipOn(lower, weekday.end, ' '));
  const word = lead?.value ?? (trail && /^(pro|que)/.test(trail.value) ? trail.value : undefined);
  if (!word && !timeBeside(scan, weekday)?.spoken) return undefined;
  return (ahead + 7) % 7 || (/^(next|pro|nach|que|komm|次)/.test(word ?? '') ? 7 : 0);
}

/**
 * Days named from the capture. "Today", "Yesterday" and bare weekdays head every chat and list, so
 * they count only with a time that somebody planned.
 */
export function relativeDates(scan: Scan): WrittenDate[] {
  const dates: WrittenDate[] = [];
  for (const { value, ...span } of relativeDays().all(scan.lower)) {
    if (!value || (value.offset < 0 && value.language !== scan.language)) continue;
    if (value.offset > 0 || timeBeside(scan, span)?.spoken)
      dates.push({ ...span, ...dayOf(scan.takenAt, value.offset) });
  }
  for (const weekday of weekdays().all(scan.lower)) {
    const days = daysUntil(scan, weekday);
    if (days !== undefined)
      dates.push({ start: weekday.start, end: weekday.end, ...dayOf(scan.takenAt, days) });
  }
  return dates;
}
