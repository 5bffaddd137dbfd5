import { sumOf } from '@/core/lists';

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Pixels from the left edge of the line. */
  left: number;
  right: number;
  /** Chinese and Japanese words have none between them. */
  spaceBefore: boolean;
}

/** What one model made of one line. */
export type Reading = readonly Word[];

export function textOf(reading: Reading): string {
  return reading
    .map((word) => (word.spaceBefore ? ` ${word.text}` : word.text))
    .join('')
    .trim();
}

/** Each word counts by its width, so that a misread icon costs a long line little. */
export function confidenceOf(reading: Reading): number {
  const width = (word: Word): number => Math.max(1, word.right - word.left);
  return sumOf(reading, (word) => word.confidence * width(word)) / (sumOf(reading, width) || 1);
}

export const countEastAsian = (text: string): number => text.match(/[\u3041-\ud7a3]/g)?.length ?? 0;
