import { wordsFor, type Scan } from '../details/scan';
import type { Detail, Secret, Span } from '../model';
import { matchAt, overlap, spanOf, withoutOverlaps } from '../text/spans';

const CARD =
  /(?<!\d[ -]?|[a-z])(?:[2-6]\d{3}([ -]?)\d{4}\1\d{4}\1\d{4}|3\d{3}([ -]?)\d{6}\2\d{4,5})(?!\d|[ -]\d{4})/g;
/** What stands between "password" and the password: "for the Wi-Fi is", a colon, or only space. */
const TO_THE_VALUE =
  /(?:[a-z' -]{0,24}?(?: ?[:=]| (?:is|ist|lautet|es|est|e):?(?= ))| ?[は是为는은]:?)\s{0,2}|(\s{1,2})/y;
const VALUE = /["'“「]?([!-~À-ÿ]{3,128})/y;
const CODE =
  /(?<![\w#$€£¥₩+]|\d[ .,:/-])(?:[A-Z]-)?(\d{3}[ -]\d{3}|\d{4,8}|(?=[A-Z]{0,7}\d)[A-Z\d]{6,8})(?![\w%年년円元원]|[ .,:/-]\d{3})/g;
const CODE_REACH = { before: 50, after: 70 };

const passwordLabels = wordsFor((words) => words.labels.password);
const codeLabels = wordsFor((words) => words.labels.oneTimeCode);

function passesLuhn(written: string): boolean {
  const digits = [...written.replace(/\D/g, '')].reverse().map(Number);
  const sum = digits.reduce(
    (total, digit, at) => total + (at % 2 ? ((digit * 2) % 10) + Number(digit > 4) : digit),
    0,
  );
  return sum % 10 === 0;
}

function passwordAfter({ plain, lower }: Scan, label: Span): Span[] {
  const [gap, onlySpace] = matchAt(TO_THE_VALUE, lower, label.end) ?? ['', ' '];
  const match = matchAt(VALUE, plain, label.end + gap.length);
  if (!match?.[1] || /^[*.]+$/.test(match[1])) return [];
  const value = match[1].replace(/[.,?]$/, '');
  // "Password reset" and "your password is incorrect" give nothing away.
  const unlikeAWord =
    /[\d_@#$%&*+]|[a-z][A-Z]/.test(value) && value.length >= (/^\d+$/.test(value) ? 3 : 5);
  const stated =
    !onlySpace && /[:=は是为는은] *$/.test(gap) && !matchAt(/ [a-z]/y, plain, spanOf(match).end);
  return unlikeAWord || stated ? [spanOf(match)] : [];
}

function codeNear({ plain }: Scan, label: Span, details: readonly Detail[]): Span[] {
  const from = Math.max(0, label.start - CODE_REACH.before);
  return [...plain.slice(from, label.end + CODE_REACH.after).matchAll(CODE)]
    .map((match) => ({ start: from + match.index, end: from + spanOf(match).end }))
    .filter(
      (span) => !details.some((detail) => detail.kind !== 'order_number' && overlap(detail, span)),
    );
}

/** Card numbers, passwords and one-time codes. */
export function findSecrets(scan: Scan, details: readonly Detail[]): Secret[] {
  const as =
    (kind: Secret['kind']) =>
    ({ start, end }: Span): Secret => ({ kind, start, end });
  const cards = [...scan.lower.matchAll(CARD)]
    .filter((match) => passesLuhn(match[0]))
    .map(spanOf)
    .filter(
      (span) => !details.some((detail) => detail.kind === 'order_number' && overlap(detail, span)),
    );
  const passwords = [
    ...details.filter((detail) => detail.kind === 'wifi'),
    ...[...scan.lower.matchAll(/otpauth\S+/g)].map(spanOf),
    ...passwordLabels()
      .all(scan.lower)
      .flatMap((label) => passwordAfter(scan, label)),
  ];
  const codes = codeLabels()
    .all(scan.lower)
    .flatMap((label) => codeNear(scan, label, details));
  return withoutOverlaps(
    [...cards.map(as('card')), ...codes.map(as('code')), ...passwords.map(as('password'))],
    scan.text.length,
  );
}

/** Every offset stays as it was. */
export function maskSecrets(text: string, secrets: readonly Span[]): string {
  let masked = '';
  for (const { start, end } of secrets)
    masked += text.slice(masked.length, start) + '•'.repeat(end - start);
  return masked + text.slice(masked.length);
}
