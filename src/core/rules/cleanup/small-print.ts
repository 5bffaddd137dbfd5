import { linesIn, type SteadyLine } from './steady-lines';

interface Print {
  height: number;
  lines: readonly SteadyLine[];
}

/** Heights of a line in pixels. Under `tiny`, a 5 and a 6 can come out the same. */
const HEIGHTS = { small: 8, tiny: 6 };
/** Its characters have more strokes, and so need more pixels. */
const CJK = { word: /[\u3041-\ud7a3]{2}/, factor: 1.35 };
/** A sign of a name, an amount, a seat or a code. A single letter may be an icon. */
const VALUE = /\d|\p{Lu}\p{L}/u;

function largerFirst(one: Print, other: Print): [Print, Print] {
  return one.height > other.height ? [one, other] : [other, one];
}

/** Goes by the larger picture's lines, since a recogniser frames blurred ones too generously. */
function valuesUnder(pixels: number, larger: Print, smaller: Print): SteadyLine[] {
  return larger.lines.filter(({ text, top, bottom }) => {
    const height = Math.round((bottom - top) * smaller.height);
    return CJK.word.test(text) ? height < CJK.factor * pixels : height < pixels && VALUE.test(text);
  });
}

/** The values that have become small in the smaller of two pictures. */
export function smallPrintOf(one: Print, other: Print): SteadyLine[] {
  return valuesUnder(HEIGHTS.small, ...largerFirst(one, other));
}

/** Pixels cannot vouch for a value that has become tiny, so both pictures must read the same there. */
export function disagreeInTinyPrint(one: Print, other: Print): boolean {
  const [larger, smaller] = largerFirst(one, other);
  const withoutSpaces = ({ text }: SteadyLine): string => text.replaceAll(' ', '');
  return valuesUnder(HEIGHTS.tiny, larger, smaller).some(
    (line) =>
      !linesIn(line, smaller.lines).map(withoutSpaces).join('').includes(withoutSpaces(line)),
  );
}
