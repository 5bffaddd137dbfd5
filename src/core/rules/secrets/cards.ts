import type { Secret, Span } from '@/core/api/model';
import { lineBefore } from '../text/spans';
import { isQuantity, labelledValues, matchesIn, type Written } from './candidates';
import { detailAt, distanceTo, type Clues } from './clues';
import { endsItsRow, isLabelledAs } from './place';
import { asSecrets, isYear } from './shapes';
import { isSure } from './ties';

/** Digits in groups, which a card's picture may spread over rows. An expiry date is no group. */
const DIGIT_RUN = /(?<![\w.,/+])\d{3}(?:[ \n.-]{0,2}[\dOIl]){10,40}(?![\d/])/g;
const GROUP = /[\dOIl]+/g;
/** The first digits and the lengths that the card networks use. */
const ISSUED = /^(?:[2-6]\d{15}|3[47]\d{13}|3[068]\d{12}|62\d{17})$/;
const IN_FOURS = /^\d{4}(?:[ -]\d{4}){3}$/;
const CHECK_DIGITS =
  /(?<![\w$€£¥₩•*]|\d[.,:/-]|[•*] )(?=[OIl]?\d)[\dOIl]{3,4}(?![\w%]|[.,:/-]\d| \d{4})/g;
const AFTER_EXPIRY = /\d\d ?\/ ?\d{2,4}\W{1,3}(?:\w{2,4}\W{1,2})?$/;
const REACH = 100;
/** A card's four, and one that a stray space made. */
const MOST_GROUPS = 5;

function passesLuhn(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .map(Number)
    .reduce(
      (total, digit, at) => total + (at % 2 ? ((digit * 2) % 10) + Number(digit > 4) : digit),
      0,
    );
  return sum % 10 === 0;
}

const digitsOf = (written: string): string =>
  written.replaceAll('O', '0').replace(/[Il]/g, '1').replace(/\D/g, '');

/** The valid numbers in a run. Each starts a row of it, and ends one or is followed by a CVV at most. */
function validNumbersIn({ plain }: Clues, run: Span): Span[] {
  const groups = matchesIn(plain, GROUP, run);
  const starts = groups.filter(({ start }) => start === run.start || plain[start - 1] === '\n');
  const ends = groups.filter(({ end }) => run.end - end <= ' 123'.length || plain[end] === '\n');
  return starts.flatMap(({ start }) => {
    const last = ends.find(({ end }) => {
      const written = plain.slice(start, end);
      // Any row of a table passes the check one time in ten.
      if (written.split(/\W+/).length > MOST_GROUPS) return false;
      const digits = digitsOf(written);
      return ISSUED.test(digits) && passesLuhn(digits);
    });
    return last ? [{ start, end: last.end }] : [];
  });
}

function cardNumbersIn(clues: Clues, run: Written): Span[] {
  const isLabelled = isLabelledAs(clues, run, 'cardNumber', 'giftCard');
  const isOtherNumber =
    detailAt(clues, run)?.kind === 'order_number' ||
    isLabelledAs(clues, run, 'otherCode', 'otherValue');
  if (isOtherNumber && !isLabelled) return [];
  const isOnACard = distanceTo(clues, run, 'cardNumber', 'cardCheck', 'giftCard') <= REACH;
  // With no word of a card, four rows of digits are more likely a column of figures.
  const valid = validNumbersIn(clues, run).filter(
    ({ start, end }) => isOnACard || clues.plain.slice(start, end).split('\n').length <= 2,
  );
  if (valid.length > 0) return valid;
  // One misread digit fails the check, and leaves the other fifteen on show.
  const row = run.text.split('\n', 1)[0] ?? '';
  const isCard = isLabelled ? digitsOf(row).length >= 15 : isOnACard && IN_FOURS.test(row);
  return isCard ? [{ start: run.start, end: run.start + row.length }] : [];
}

/** After a card's number, three digits are its CVV whatever became of their label. */
function checkDigitsAfter(clues: Clues, card: Span): Span[] {
  return matchesIn(clues.plain, CHECK_DIGITS, { start: card.end, end: card.end + REACH })
    .filter(
      (digits) => !detailAt(clues, digits) && !isQuantity(clues, digits) && !isYear(digits.text),
    )
    .filter(
      (digits) =>
        AFTER_EXPIRY.test(lineBefore(clues.plain, digits.start, 20)) ||
        (digits.text.length === 3 && (endsItsRow(clues, digits) || digits.start === card.end + 1)),
    )
    .slice(0, 1);
}

/** The numbers of payment cards, and the digits on their backs. */
export function findCards(clues: Clues): Secret[] {
  const { plain } = clues;
  const numbers = matchesIn(plain, DIGIT_RUN).flatMap((run) => cardNumbersIn(clues, run));
  const labelled = labelledValues(
    clues,
    { role: 'cardCheck', shape: CHECK_DIGITS },
    ({ label, tie, text }) => {
      const isOnACard = numbers.length > 0 || distanceTo(clues, label, 'cardNumber') <= REACH;
      return isOnACard ? isSure(tie) || tie === 'column' : tie === 'beside' && text.length === 3;
    },
  );
  const unlabelled = numbers.flatMap((card) => checkDigitsAfter(clues, card));
  return asSecrets('card', [...numbers, ...labelled, ...unlabelled]);
}
