import { sumBy } from 'es-toolkit/math/sumBy';
import { lengthOf, type Cutout } from './cut-out';
import { heightOf, widthOf, type Box, type Gray } from './gray';
import type { Mark } from './marks';

export type Candidate = Cutout & { marks: readonly Mark[] };

export const isWordLike = (candidate: Candidate): boolean =>
  lengthOf(candidate) >= 1.5 && candidate.marks.length >= 3;

/** One square mark. A lone digit is narrower. */
export const isIconLike = (candidate: Candidate): boolean =>
  candidate.marks.length === 1 && Math.abs(lengthOf(candidate) - 1.05) < 0.11;

/** Writing fills its line with marks of some height. Dashes, dots and the shreds of a photo do not. */
export function isLegible({ box, marks, plainness, ink }: Candidate): boolean {
  if (plainness < 0.55 || marks.length > 9 * lengthOf({ ink })) return false;
  const tall = marks.filter((mark) => heightOf(mark) >= 0.35 * heightOf(box));
  return sumBy(tall, widthOf) >= 0.4 * widthOf(box);
}

/** Surely text, whatever its script. */
export function isClear(candidate: Candidate): boolean {
  const { plainness, marks, ink } = candidate;
  return (
    isWordLike(candidate) &&
    isLegible(candidate) &&
    plainness >= 0.7 &&
    marks.length >= lengthOf(candidate) &&
    ink.height >= 11
  );
}

/** The bands of a picture in which something like a word went unread. */
export function busyAreas(unread: readonly Candidate[], { width, height }: Gray): Box[] {
  const margin = Math.max(16, Math.round(Math.min(width, height) / 24));
  const areas: Box[] = [];
  const wordLike = unread.filter(isWordLike);
  for (const { box } of wordLike.sort((a, b) => a.box.top - b.box.top)) {
    const [top, bottom] = [Math.max(0, box.top - margin), Math.min(height, box.bottom + margin)];
    const [left, right] = [
      Math.max(0, box.left - 4 * margin),
      Math.min(width, box.right + 4 * margin),
    ];
    const last = areas.at(-1);
    if (!last || top > last.bottom + margin) areas.push({ left, top, right, bottom });
    else
      Object.assign(last, {
        left: Math.min(last.left, left),
        right: Math.max(last.right, right),
        bottom: Math.max(last.bottom, bottom),
      });
  }
  return areas;
}
