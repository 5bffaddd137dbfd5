import { RecognitionFailure } from '@/core/api/faults';
import type { Recognition } from '@/core/api/model';
import type { Recognizer } from '@/core/api/ports';

/** What a picture shows: its text, or what reading it comes to. */
export type Scene = string | (() => Promise<Recognition>);

export interface FakeRecognizer extends Recognizer {
  scenes: Map<string, Scene>;
  /** The ids that it was asked for, in order. */
  asked: string[];
}

/** A text as a recogniser would see it: one line under another, clear of any status bar. */
export function recognitionOf(text: string): Recognition {
  const lines = text.split('\n').map((line, row) => ({
    text: line,
    frame: { x: 40, y: 200 + 60 * row, width: Math.min(1000, 20 * line.length), height: 40 },
  }));
  return { width: 1080, height: 2400, lines, barcodes: [], visualHash: null };
}

export function createFakeRecognizer(concurrency = 2): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    scenes: new Map(),
    asked: [],
    concurrency,
    async recognize({ id }) {
      recognizer.asked.push(id);
      const scene = recognizer.scenes.get(id);
      if (scene === undefined) throw new RecognitionFailure('unreadable');
      return typeof scene === 'string' ? recognitionOf(scene) : scene();
    },
    release: async () => undefined,
  };
  return recognizer;
}
