import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { inAllLanguages, lazy } from '../languages';
import type { Finding, Scan } from '../languages/scan';
import { homeRegion } from '../locale';
import { lexiconOf } from '../text/lexicon';
import { lineAfter, lineBefore } from '../text/spans';

type Label = 'phone' | 'other' | undefined;

const CANDIDATE =
  /(?:(?<![\w#$€£¥₩*•/+=]|\w-|\d[.,:])(?:\(?\+ ?|\( ?)?|(?<=[a-z]{2})\+)\d(?:[ ()./-]{0,3}\d){6,24}(?![\w@%])/g;
const NORTH_AMERICAN = /^(?:1[ .-]?)?(?:\(\d{3}\) ?-?|\d{3}[.-])\d{3}[ .-]\d{4}$/;
const OTHER_SHAPES = [
  /^\d{1,3}(?:\.\d{1,3}){3}$/, // an IP address
  /^[1-9]\d{0,2}(?:\.\d{3})+$|^\d+\.\d+$/, // a quantity
  /^(?:\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-](?:\d\d){1,2})(?: |$)/, // a date
  /^(?:19|20)\d\d ?[/-] ?(?:19|20)\d\d$/, // years
  /^\d{3}-\d\d-\d{4,5}$|^\d{3}\.\d{3}\.\d{3}-\d\d$/, // personal and tax numbers
  /^97[89]-/, // a book
  /^(?:\d ){3}|^[1-9]\d?(?: \d\d?){4,}$/, // a calendar's row or a chart's axis
];
const REACH = 36;

const labels = lazy(() =>
  lexiconOf<Label>([
    ...inAllLanguages((words) => words.labels.otherNumber).map((word) => [word, 'other'] as const),
    ...inAllLanguages((words) => words.labels.phone).map((word) => [word, 'phone'] as const),
  ]),
);

/** The nearest label before a number, on its line or alone on the line above. */
function labelOf({ lower }: Scan, start: number): Label {
  const before = lineBefore(lower, start, REACH);
  const above = before.trim() ? '' : lineBefore(lower, start - before.length - 1, REACH);
  return labels()
    .all(above && !/\d/.test(above) ? above : before)
    .at(-1)?.value;
}

/** A national number belongs to the phone's region, or to the country of the text's language. */
function nationalReadings({ language, foreign, region }: Scan, written: string): PhoneNumber[] {
  const home = homeRegion(language);
  const regions = foreign && language !== 'en' ? [home, region] : [region, home];
  return [...new Set(regions)]
    .filter((country) => isSupportedCountry(country))
    .flatMap(
      (country) =>
        parsePhoneNumberFromString(written, { defaultCountry: country, extract: false }) ?? [],
    );
}

function parse(scan: Scan, written: string, label: Label): string | undefined {
  const digits = written.replace(/\D/g, '');
  if (digits.length < 7 || digits.length > 17) return undefined;
  if (/^\(?(?:\+|00[1-9])/.test(written)) {
    const number = parsePhoneNumberFromString(`+${digits.replace(/^00/, '')}`);
    const trusted =
      label === 'phone' ||
      (written.includes('+') ? number?.isPossible() : !label && number?.isValid());
    return trusted && !/^\+\d+\.\d+$|^\+\d{1,3}(?:\.\d{3})+$/.test(written)
      ? number?.number
      : undefined;
  }
  if (label === 'other' || OTHER_SHAPES.some((shape) => shape.test(written))) return undefined;

  const readings = nationalReadings(scan, written);
  const valid = readings.find((number) => number.isValid());
  const possible = readings.find((number) => number.isPossible());
  if (NORTH_AMERICAN.test(written) && !digits.startsWith('0') && (!valid || scan.language === 'en'))
    return `+1${digits.slice(-10)}`;
  // A labelled number of no known country is kept as it is dialled there. A guess could call a stranger.
  if (label === 'phone') return (valid ?? possible)?.number ?? digits;
  // Unlabelled, it must be written as its country writes it: the trunk prefix, and grouped digits.
  const grouped = written !== digits && !/^\d{5}-\d{3,4}$|^[1-9]\d?(?: \d{3})+$/.test(written);
  const number =
    valid ?? (grouped && /^\(?0[1-9]/.test(written) && digits.length >= 10 ? possible : undefined);
  const whole = number?.formatNational().replace(/\D/g, '') === digits;
  const mobile = number?.getType() === 'MOBILE' && digits.length >= 10;
  return whole && (grouped || mobile) ? number?.number : undefined;
}

/** A run of digits may hold two numbers, or a number and the start of something else. */
function numbersIn(scan: Scan, start: number, run: string, label: Label): Finding[] {
  // The groups of a card number are no phone, however many of them would make one.
  if (/^\d{4}([ -])\d{4}\1\d{4}\1\d{2}/.test(run)) return [];
  const cuts = [...run.matchAll(/ [ /-]*|$/g)].reverse();
  for (const { index: length, 0: gap } of cuts) {
    const rest = run.slice(length + gap.length);
    const following = lineAfter(scan.lower, start + run.length, 2);
    const stands =
      rest === '' ? !/^[:,]\d/.test(following) : rest.length >= 9 || /^[:,]\d/.test(following);
    const normalized = stands && parse(scan, run.slice(0, length), label);
    if (!normalized || normalized.length > 16) continue;
    const others = rest ? numbersIn(scan, start + length + gap.length, rest, label) : [];
    return [{ kind: 'phone', start, end: start + length, normalized }, ...others];
  }
  return [];
}

export function findPhones(scan: Scan): Finding[] {
  return [...scan.plain.matchAll(CANDIDATE)].flatMap(({ index, 0: run }) => {
    // A bracket around the whole number is the sentence's.
    const skipped = run.startsWith('(') && !run.includes(')') ? 1 : 0;
    return numbersIn(scan, index + skipped, run.slice(skipped), labelOf(scan, index));
  });
}
