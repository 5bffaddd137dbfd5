import { sumBy } from 'es-toolkit/math/sumBy';

/** What stands between two spaces. */
export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** What one model made of one line. */
export type Reading = readonly Word[];

export const textOf = (reading: Reading): string => reading.map((word) => word.text).join(' ');

/** Each word counts by its length, so that a misread icon costs a long line little. */
export function confidenceOf(reading: Reading): number {
  return (
    sumBy(reading, (word) => word.confidence * word.text.length) /
    (sumBy(reading, (word) => word.text.length) || 1)
  );
}

export const countEastAsian = (text: string): number => text.match(/[\u3041-\ud7a3]/g)?.length ?? 0;
