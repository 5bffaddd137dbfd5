import type { Recognition } from '@/core/api/model';

/** A text as a recogniser would see it: one line under another, clear of any status bar. */
export function recognitionOf(text: string): Recognition {
  const lines = text.split('\n').map((line, row) => ({
    text: line,
    frame: { x: 40, y: 200 + 60 * row, width: Math.min(1000, 20 * line.length), height: 40 },
  }));
  return { width: 1080, height: 2400, lines, barcodes: [], visualHash: null };
}
