import { inkWithin } from './cut-out';
import type { Attempt, PageReader } from './page-reader';
import { cropOf, pad, type Gray } from './gray';
import type { Models } from './models';
import type { Opinion } from './paddle';
import { confidenceOf, countEastAsian, textOf, type Reading, type Word } from './reading';

/** Kana, Hangul, most accents and most currency signs. */
const UNKNOWN_TO_PADDLE = /[ぁ-ヿ가-힣À-ÿœ€£₩]/;
/** Tesseract's confidence under which a word is in doubt. A wrong digit costs more than a wrong letter. */
const DOUBT = { word: 0.65, number: 0.8, han: 0.8 };
const PADDLE_IS_SURE = 0.88;

const inDoubt = ({ text, confidence }: Word): boolean =>
  confidence < (/\d/.test(text) ? DOUBT.number : DOUBT.word);

/** Joins neighbouring words that are in doubt, since a misread often splits a word. */
function doubtfulRuns(reading: Reading): Word[][] {
  const runs: Word[][] = [];
  reading.forEach((word, at) => {
    if (!inDoubt(word)) return;
    const run = runs.at(-1);
    if (run && run.at(-1) === reading[at - 1]) run.push(word);
    else runs.push([word]);
  });
  // Tesseract places East Asian words too loosely to cut one out.
  return runs.filter((run) => countEastAsian(textOf(run)) === 0 || confidenceOf(run) <= 0.5);
}

function overrules({ text, confidence }: Opinion, first: Reading): boolean {
  const wouldLose = UNKNOWN_TO_PADDLE.test(textOf(first)) && confidenceOf(first) > 0.4;
  return (
    confidence >= Math.min(PADDLE_IS_SURE, 0.7 + confidenceOf(first) / 2) &&
    text.length >= 2 &&
    !wouldLose
  );
}

/** Has PP-OCR read the words that Tesseract is unsure of, and takes its word where it is sure. */
export async function withSecondOpinion(
  { reading, by }: Attempt,
  ink: Gray,
  models: Models,
): Promise<Reading> {
  const han = by.startsWith('chi') || (by === 'jpn' && !UNKNOWN_TO_PADDLE.test(textOf(reading)));
  const wholeLine = han && reading.some((word) => word.confidence < DOUBT.han);
  const words = [...reading];
  for (const run of wholeLine ? [reading] : doubtfulRuns(reading)) {
    const [first, last] = [run[0]!, run.at(-1)!];
    const from = words.indexOf(first);
    const [before, after] = [words[from - 1], words[from + run.length]];
    const left = before ? (before.right + first.left) / 2 : 0;
    const right = after ? (after.left + last.right) / 2 : ink.width;
    if (Math.min(right, ink.width) - left < 1.6 * ink.height) continue;
    const margin = Math.round(ink.height / 6);
    const opinion = await (
      await models.paddle()
    )(pad(cropOf(ink, { left, right, top: 0, bottom: ink.height }), margin, margin));
    // It takes Hangul and icons for Chinese.
    const strays =
      countEastAsian(opinion.text) > 0 && !/chi|jpn/.test(by) && opinion.confidence < 0.97;
    const spills =
      !wholeLine &&
      opinion.text !== textOf(run) &&
      ` ${opinion.text} `.includes(` ${textOf(run)} `);
    if (overrules(opinion, run) && !strays && !spills)
      words.splice(from, run.length, { ...opinion, left, right, spaceBefore: first.spaceBefore });
  }
  return words;
}

/** Reads a line that the detector found. PP-OCR gets it as it is, since it copes with any ground. */
export async function readScene(
  scene: Gray,
  clear: boolean,
  read: PageReader,
  models: Models,
): Promise<Opinion> {
  const ink = inkWithin(scene);
  let first = await read(ink, false);
  if (first.reading.length === 0 || first.reading.some((word) => word.confidence < DOUBT.number)) {
    const second = await (await models.paddle())(scene);
    const foreign = countEastAsian(second.text) >= 2;
    if (foreign || (clear && second.confidence < PADDLE_IS_SURE)) first = await read(ink, true);
    if (overrules(second, first.reading)) return second;
  }
  return { text: textOf(first.reading), confidence: first.confidence };
}
