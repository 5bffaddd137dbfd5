import { isCjk } from '../text/words';
import { allOf, occurs, startsWords } from './index-terms';
import type { Term } from './query';
import { literal, pattern, type Variant } from './variants';

/** A word of the library that may have been meant. One that is not `whole` is the start of longer words. */
export interface SimilarWord {
  word: string;
  whole: boolean;
}

const SHORTEST_WITH_A_SLIP = 4;
const LONGEST_RUN = 12;
const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
/** Pairs that are drawn alike. The voiced kana are not among them: they make different words. */
const LOOK_ALIKES =
  'ー一 ロ口 カ力 エ工 タ夕 ニ二 ト卜 ハ八 ヘへ リり ッツ っつ ャヤ ュユ ョヨ ソン シツ 日曰 己已 未末 土士 人入';

function shift(run: string, script: RegExp, distance: number): string {
  return run.replace(script, (kana) => String.fromCharCode(kana.charCodeAt(0) + distance));
}

/** The run in the other kana, and with one character misread. */
function respellings(run: string): string[] {
  const spellings = new Set([
    shift(run, /[ぁ-ゖ]/g, KANA_DISTANCE),
    shift(run, /[ァ-ヶ]/g, -KANA_DISTANCE),
  ]);
  for (const [one = '', other = ''] of LOOK_ALIKES.split(' ')) {
    spellings.add(run.replaceAll(one, other)).add(run.replaceAll(other, one));
  }
  spellings.delete(run);
  return [...spellings];
}

/** Any one character may be wrong, or the run may be two words that were typed without a space. */
function slips(characters: string[]): Variant[] {
  const variants: Variant[] = [];
  for (let at = 0; at < characters.length; at++) {
    const head = characters.slice(0, at).join('');
    const tail = characters.slice(at + 1).join('');
    const condition = allOf([head, tail].filter(Boolean).map(occurs));
    variants.push({ condition, find: pattern(`${head}[^ |\n]${tail}`) });
    if (at < 2 || at > characters.length - 2) continue;
    const rest = characters.slice(at).join('');
    const [findHead, findRest] = [literal(head), literal(rest)];
    variants.push({
      condition: allOf([occurs(head), occurs(rest)]),
      find: (words) =>
        words.includes(head) && words.includes(rest)
          ? [...findHead(words), ...findRest(words)]
          : [],
    });
  }
  return variants;
}

function nearRun(run: string): Variant[] {
  const characters = [...run];
  if (characters.length < 2 || characters.length > LONGEST_RUN) return [];
  return [
    ...respellings(run).map((other) => ({ condition: occurs(other), find: literal(other) })),
    ...(characters.length >= SHORTEST_WITH_A_SLIP ? slips(characters) : []),
  ];
}

/** The third tier: typos and misread letters. */
export async function nearVariants(
  { words }: Term,
  findSimilarWords: (word: string) => Promise<SimilarWord[]>,
): Promise<Variant[]> {
  const [word] = words;
  if (word === undefined || words.length > 1) return [];
  if (isCjk(word)) return nearRun(word);
  return (await findSimilarWords(word)).map((similar) => ({
    condition: startsWords(similar.word),
    find: literal(similar.whole ? ` ${similar.word} ` : ` ${similar.word}`),
  }));
}
