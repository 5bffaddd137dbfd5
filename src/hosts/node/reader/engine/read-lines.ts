import { sumBy } from 'es-toolkit/math/sumBy';
import type { RecognizedLine } from '@/core/api/model';
import { upperMedian } from '@/core/rules/lists';
import { busyAreas, isClear, isIconLike, isLegible, isWordLike, type Candidate } from './clutter';
import { cutOut, lengthOf } from './cut-out';
import { boxOf, detectLines, straighten, type Slanted } from './detector';
import { findLines } from './find-lines';
import { areaOf, gapBetween, heightOf, sharedArea, widthOf, type Box, type Gray } from './gray';
import type { Models } from './models';
import { createPageReader, type Attempt, type PageReader } from './page-reader';
import { confidenceOf, textOf } from './reading';
import { readScene, withSecondOpinion } from './second-opinion';

interface Line {
  box: Box;
  text: string;
  confidence: number;
  /** Set where it was found on plain ground, and has had no second opinion yet. */
  first?: { strip: Candidate; attempt: Attempt };
}

interface Job {
  gray: Gray;
  models: Models;
  read: PageReader;
  /** Status bars and barcodes, which are worth no second look. */
  isMinor(box: Box): boolean;
}

/** The confidence that a line needs to be kept, and to be spared the detector. */
const [KEPT, SETTLED] = [0.4, 0.7];

async function readPlainGround(strips: Candidate[], { read, isMinor }: Job): Promise<Line[]> {
  const lines: Line[] = [];
  const usualHeight = upperMedian(strips.filter(isClear).map((strip) => strip.ink.height));
  // Long lines first: they tell the language best.
  for (const strip of strips.filter(isLegible).sort((a, b) => lengthOf(b) - lengthOf(a))) {
    if (
      !isWordLike(strip) &&
      (strip.ink.height < 0.5 * usualHeight || isIconLike(strip) || isMinor(strip.box))
    )
      continue;
    if (isPartOfAnother(strip.box, lines)) continue;
    const attempt = await read(
      strip.ink,
      isClear(strip) && lengthOf(strip) > 4 && lines.length < 3 && !isMinor(strip.box),
    );
    lines.push({
      box: strip.box,
      text: textOf(attempt.reading),
      confidence: attempt.confidence,
      first: { strip, attempt },
    });
  }
  return lines;
}

/** Sure of itself, and with enough letters to fill its box. */
function isSettled({ box, text, confidence }: Line): boolean {
  return confidence >= SETTLED && text.length * heightOf(box) >= 0.8 * widthOf(box);
}

/** The strokes and holes of a line's characters can line up by themselves. */
function isPartOfAnother(box: Box, lines: readonly Line[]): boolean {
  return lines.some(
    (line) =>
      line.first &&
      heightOf(box) < 0.7 * heightOf(line.box) &&
      sharedArea(line.box, box) > 0.6 * areaOf(box) &&
      line.text.length > 1 &&
      isSettled(line) &&
      isClear(line.first.strip),
  );
}

/** Adds a line that the detector found, unless the lines in its place read as well. */
async function withDetected(
  lines: Line[],
  slanted: Slanted,
  { gray, read, models }: Job,
): Promise<Line[]> {
  const box = boxOf(slanted);
  const rivals = lines.filter(
    (line) =>
      line.first && sharedArea(line.box, box) > 0.4 * Math.min(areaOf(line.box), areaOf(box)),
  );
  const settled = rivals.filter(
    (line) => isSettled(line) && heightOf(line.box) < 1.5 * heightOf(box),
  );
  const unread = slanted.length - sumBy(settled, (line) => -gapBetween(line.box, box));
  if (unread < 1.3 * slanted.thickness) return lines;
  const clear = rivals.some(({ first }) => first && isClear(first.strip));
  const line = { ...(await readScene(straighten(gray, slanted), clear, read, models)), box };
  const worth = ({ confidence, text }: Line): number => confidence * text.length;
  const within = rivals.filter(
    (rival) => widthOf(rival.box) + gapBetween(rival.box, box) < 2 * heightOf(rival.box),
  );
  const wins =
    line.confidence >= 0.5 && worth(line) > sumBy([...new Set([...within, ...settled])], worth);
  return wins ? [...lines.filter((other) => !within.includes(other)), line] : lines;
}

async function checked(line: Line, { models, read, isMinor }: Job): Promise<Line> {
  if (!line.first || isMinor(line.box) || !(isSettled(line) || isClear(line.first.strip)))
    return line;
  const { attempt, strip } = line.first;
  // The first lines were read before the language was known. If it is English after all, this costs nothing.
  const latest = attempt.by === 'eng' ? await read(strip.ink, false) : attempt;
  const reading = await withSecondOpinion(
    latest.confidence > attempt.confidence - 0.05 ? latest : attempt,
    strip.ink,
    models,
  );
  return { ...line, text: textOf(reading), confidence: confidenceOf(reading) };
}

/** Text on plain ground is found without a model. The detector looks only where something went unread. */
export async function readLines(
  gray: Gray,
  minor: readonly Box[],
  models: Models,
  locale: string,
  onStep: () => void,
): Promise<RecognizedLine[]> {
  const read = createPageReader(locale, models);
  const job: Job = {
    gray,
    models,
    read: (ink, clear) => read(ink, clear).finally(onStep),
    isMinor: (box) => minor.some((area) => sharedArea(area, box) > 0.7 * areaOf(box)),
  };
  const strips = findLines(gray, onStep).map((strip) => {
    onStep();
    return { ...cutOut(gray, strip), marks: strip.marks };
  });
  let lines = await readPlainGround(strips, job);

  const settled = new Set(lines.filter(isSettled).map((line) => line.first?.strip));
  const unread = strips.filter(
    (strip) =>
      !settled.has(strip) &&
      isWordLike(strip) &&
      !isPartOfAnother(strip.box, lines) &&
      !job.isMinor(strip.box),
  );
  for (const area of busyAreas(unread, gray)) {
    const detector = await models.detector();
    for (const slanted of await detectLines((band) => detector(band).finally(onStep), gray, area))
      lines = await withDetected(lines, slanted, job);
  }

  const recognized: RecognizedLine[] = [];
  for (const line of lines.filter((one) => !isPartOfAnother(one.box, lines))) {
    const { box, text, confidence } = await checked(line, job).finally(onStep);
    if (confidence >= KEPT)
      recognized.push({
        text,
        confidence,
        frame: { x: box.left, y: box.top, width: widthOf(box), height: heightOf(box) },
      });
  }
  return recognized;
}
