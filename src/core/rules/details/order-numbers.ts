import { wordsFor, type Finding, type Scan } from '../languages/scan';
import { lineBefore, matchAt, skipOn } from '../text/spans';

const CODE = /[A-Za-z\d]{1,30}(?:-[A-Za-z\d]{1,30}){0,5}(?![A-Za-z\d@%]|[.,:/]\d| ?[€円元원])/y;
const SHORTEST = 5;
const DATE = /^(?:\d{4}-\d\d?-\d\d?|\d\d?-(?:\d\d?|[a-z]{3})-(?:\d\d){1,2})$/i;
const COLOUR = /^(?=.*[a-f])(?:[\da-f]{6}|[\da-f]{8})$|^(\d\d)\1\1$/i;
const COLOUR_WORDS = /colou?r|couleur|farbe|\bcor\b|hex|background|fill|色|색/;
/** A hashtag is a word, often with a year: #summer2027, #100daysofcode, #CES2027. */
const HASHTAG = /[a-z]{2}|[A-Z]{5}|^[A-Z]{2,}(?:19|20)\d\d$/;
/** After these, "#12345" numbers something else. */
const OTHER_THINGS =
  /(?:ticket|issue|bug|request|\bpr|build|case|incident|task|run|error|fixes|closes|rank|invoice|receipt) ?$/;

const labels = wordsFor((words) => words.labels.order);
const numberWords = wordsFor((words) => words.labels.number);

function codeAt({ plain }: Scan, start: number): Finding | undefined {
  const code = matchAt(CODE, plain, start)?.[0];
  if (!code || !/\d/.test(code) || code.replaceAll('-', '').length < SHORTEST) return undefined;
  if (DATE.test(code) || /^\d+-?[a-z]{3,}$/.test(code)) return undefined;
  return { kind: 'order_number', start, end: start + code.length, normalized: code };
}

function afterLabel(scan: Scan, labelEnd: number): Finding | undefined {
  let at = skipOn(scan.lower, labelEnd, ' .:#-');
  for (let words = 0; words < 3; words++) {
    const word = numberWords().at(scan.lower, at);
    // The N of "N12345" is the code's own.
    if (!word || matchAt(/[A-Z]+-?\d/y, scan.plain, at)) break;
    at = skipOn(scan.lower, word.end, ' .:#°');
  }
  return codeAt(scan, skipOn(scan.lower, at, '\n #[(【'));
}

export function findOrderNumbers(scan: Scan): Finding[] {
  const labelled = labels()
    .all(scan.lower)
    .flatMap((label) => afterLabel(scan, label.end) ?? []);
  const marked = [...scan.lower.matchAll(/(?<![\w&/])# ?/g)].flatMap((mark) => {
    const code = codeAt(scan, mark.index + mark[0].length);
    if (!code || COLOUR.test(code.normalized) || HASHTAG.test(code.normalized)) return [];
    const before = lineBefore(scan.lower, mark.index, 30);
    return OTHER_THINGS.test(before) || COLOUR_WORDS.test(before) ? [] : [code];
  });
  return [...labelled, ...marked];
}
