import { RecognitionFailure } from '@/core/api/faults';
import type { Recognition } from '@/core/api/model';
import type { Recognizer } from '@/core/api/ports';
import { recognitionOf } from '@tools/samples/recognition';

/** What a picture shows: its text, or what reading it comes to. */
export type Scene = string | (() => Promise<Recognition>);

export interface FakeRecognizer extends Recognizer {
  scenes: Map<string, Scene>;
  /** The ids that it was asked for, in order. */
  asked: string[];
}

export { recognitionOf };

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
