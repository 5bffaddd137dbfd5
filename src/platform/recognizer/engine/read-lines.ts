import type { RecognizedLine } from '@/core/model';
import { busyAreas, isClear, isLegible, isPlain } from './clutter';
import { cutOut, inkWithin, lengthOf } from './cut-out';
import { boxOf, detectLines, straighten } from './detector';
import { findLines } from './find-lines';
import { areaOf, heightOf, sharedArea, widthOf, type Box, type Gray } from './gray';
import type { Models } from './models';
import { createPageReader, type PageReader } from './page-reader';
import type { Opinion } from './paddle';
import { confidenceOf, textOf } from './reading';
import { overrules, withSecondOpinion } from './second-opinion';
import { sumOf } from '@/core/lists';

type Line = Opinion & { box: Box };

/** The confidence that a line needs to be kept, and to need no second look. */
const [KEPT, SETTLED] = [0.35, 0.8];
/** The detector sees the picture's shorter side at this size, and a desktop's text at no less than 0.6. */
const DETECTOR_SIDE = 448;

/** Reads a line that the detector found. PP-OCR gets it as it is, since it copes with any ground. */
async function readScene(scene: Gray, read: PageReader, models: Models): Promise<Opinion> {
  const { reading, confidence } = await read(inkWithin(scene), false);
  const first = { text: textOf(reading), confidence };
  if (reading.length > 0 && reading.every((word) => word.confidence >= SETTLED)) return first;
  const second = await (await models.paddle())(scene);
  return overrules(second, reading) ? second : first;
}

/** Text on plain ground is found without a model. The detector looks only where the picture is busy. */
export async function readLines(
  gray: Gray,
  locale: string,
  models: Models,
  onProgress: () => void,
): Promise<RecognizedLine[]> {
  const log = (globalThis as any).LOG ?? (() => {});
  const read = createPageReader(locale, models);
  const strips = findLines(gray).map((strip) => ({ ...cutOut(gray, strip), marks: strip.marks }));
  let lines: Line[] = [];
  const unread = new Set(strips);

  // Long lines first: they tell the language best.
  for (const strip of strips
    .filter(isLegible)
    .filter(isPlain)
    .sort((a, b) => lengthOf(b) - lengthOf(a))) {
    const first = await read(strip.ink, isClear(strip));
    const reading = await withSecondOpinion(first.reading, strip.ink, first.by, models);
    const confidence = confidenceOf(reading);
    log(
      `${first.by} ${textOf(first.reading)} c${first.confidence.toFixed(2)} ${confidence !== confidenceOf(first.reading) ? '=> ' + textOf(reading) : ''} | p${strip.plainness.toFixed(2)} l${lengthOf(strip).toFixed(1)} h${strip.ink.height} m${strip.marks.length}`,
    );
    if (confidence >= KEPT) lines.push({ text: textOf(reading), confidence, box: strip.box });
    if (confidence >= 0.6) unread.delete(strip);
    onProgress();
  }

  const scale = Math.min(
    1,
    Math.max(gray.width > gray.height ? 0.6 : 0, DETECTOR_SIDE / Math.min(gray.width, gray.height)),
  );
  for (const area of busyAreas([...unread], gray)) {
    log('area ' + JSON.stringify(area));
    for (const slanted of await detectLines(await models.detector(), gray, area, scale)) {
      const box = boxOf(slanted);
      const rivals = lines.filter(
        (line) => sharedArea(line.box, box) > 0.4 * Math.min(areaOf(line.box), areaOf(box)),
      );
      const known = sumOf(rivals, (line) => line.confidence * widthOf(line.box));
      if (
        slanted.length < 1.3 * slanted.thickness ||
        known >= 0.7 * (slanted.length - slanted.thickness)
      )
        continue;
      const line = { ...(await readScene(straighten(gray, slanted), read, models)), box };
      log(
        `  det ${line.text} c${line.confidence.toFixed(2)} a${slanted.angle.toFixed(2)} vs ${rivals.map((r) => r.text).join('|')}`,
      );
      const worth = (opinion: Opinion): number => opinion.confidence * opinion.text.length;
      if (line.confidence >= 0.5 && worth(line) > sumOf(rivals, worth))
        lines = [...lines.filter((other) => !rivals.includes(other)), line];
      onProgress();
    }
  }
  return lines.map(({ box, ...line }) => ({
    ...line,
    frame: { x: box.left, y: box.top, width: widthOf(box), height: heightOf(box) },
  }));
}
