import { FIELD_LABELS } from './field-labels';
import { areLevel, placesOf, shareAColumn, type ScaledLine } from './places';
import { tokensOf, type ShortKind, type Token } from './tokens';
import { mentionOfAny, wordingOf } from './wording';

/** What one picture shows at a place. */
interface Shown {
  /** Surely text, so a copy must show it too. */
  sure: Token[];
  /** Perhaps icons, which one reading has and the next has not. */
  doubtful: Token[];
  /** Every token, without spaces, which readings seldom agree on. */
  spelling: string;
}

const VALUES: readonly (ShortKind | null)[] = ['code', 'name', 'cjk'];
const MEANINGFUL: readonly ShortKind[] = ['code', 'name', 'cjk', 'word'];
/** More short tokens than this in one line are a code, as "4 8 2 9" is. */
const MOST_ICONS = 2;
/** How far above its value a label may end, in heights of the value. */
const LABEL_REACH = 1.5;

const namesAField = mentionOfAny(Object.values(FIELD_LABELS));
const isLong = (token: Token): boolean => token.short === null;
const textOf = (lines: readonly ScaledLine[]): string => lines.map(({ text }) => text).join(' ');

function followsALabel(line: ScaledLine, page: readonly ScaledLine[]): boolean {
  const reach = LABEL_REACH * (line.bottom - line.top);
  return page.some((label) => {
    const isBefore = areLevel(label, line)
      ? label.left < line.left
      : shareAColumn(label, line) && label.top < line.top && line.top - label.bottom < reach;
    return isBefore && namesAField(wordingOf(label.text));
  });
}

/** A recogniser may read a word twice: in its line, and again as a line of its own. */
function withoutEchoes(lines: readonly ScaledLine[]): ScaledLine[] {
  const echoes = (part: ScaledLine, whole: ScaledLine): boolean =>
    part.text !== whole.text && shareAColumn(part, whole) && whole.text.includes(part.text);
  return lines.filter((line) => !lines.some((whole) => echoes(line, whole)));
}

/** An icon comes before its label, and a value after it: in "8 Gate 3" only the 8 is in doubt. */
function shownIn(lines: readonly ScaledLine[], page: readonly ScaledLine[]): Shown {
  const shown: Shown = { sure: [], doubtful: [], spelling: '' };
  for (const line of withoutEchoes(lines)) {
    const tokens = tokensOf(line.text);
    const isSpacedCode = tokens.filter(({ short }) => short === 'code').length > MOST_ICONS;
    tokens.forEach((token, at) => {
      const followsText = tokens.slice(0, at).some(isLong);
      const isSure =
        isLong(token) ||
        isSpacedCode ||
        (followsText && tokens.slice(at + 1).some(isLong)) ||
        (VALUES.includes(token.short) && (followsText || followsALabel(line, page)));
      (isSure ? shown.sure : shown.doubtful).push(token);
      shown.spelling += token.spelling;
    });
  }
  return shown;
}

function holdsInOrder({ spelling }: Shown, tokens: readonly Token[]): boolean {
  let from = 0;
  return tokens.every((token) => {
    const at = spelling.indexOf(token.spelling, from);
    from = at + token.spelling.length;
    return at >= 0;
  });
}

function doubtfulOfKind({ doubtful }: Shown, kind: ShortKind): string {
  return doubtful.map(({ short, spelling }) => (short === kind ? spelling : '')).join('');
}

/** "2 Lattes" against "3 Lattes": short tokens of one kind may be two values of one field. */
function contradict(one: Shown, other: Shown): boolean {
  return MEANINGFUL.some((kind) => {
    const [oneValue, otherValue] = [doubtfulOfKind(one, kind), doubtfulOfKind(other, kind)];
    return oneValue !== '' && otherValue !== '' && oneValue !== otherValue;
  });
}

/**
 * Whether two pages differ only as two readings of one picture do. No letter or digit may stand for
 * another: nothing tells a misread "Anna" from a real "Anne".
 */
export function sayTheSame(
  onePage: readonly ScaledLine[],
  otherPage: readonly ScaledLine[],
): boolean {
  return placesOf(onePage, otherPage).every((place) => {
    if (textOf(place.one) === textOf(place.other)) return true;
    const [one, other] = [shownIn(place.one, onePage), shownIn(place.other, otherPage)];
    return (
      holdsInOrder(one, other.sure) && holdsInOrder(other, one.sure) && !contradict(one, other)
    );
  });
}
