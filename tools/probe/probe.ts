import { z } from 'zod';
import type { App } from '@/core/api';
import { openApp } from '@/core/app';
import type { Recognition } from '@/core/model';
import { takeTurns } from '@/core/turns';
import { notificationTexts } from '@/i18n/notification-texts';
import { createFileReader } from '../recognizer/file-reader';
import { createStandIns } from '../stand-ins';
import { recognitionOf } from '../stand-ins/recognizer';

const addition = z.object({
  add: z.string(),
  locale: z.string().default('en-US'),
  takenAt: z.coerce.date().default(() => new Date()),
});
const requestSchema = z.union([
  addition.extend({ text: z.string() }),
  addition.extend({ image: z.string() }),
  z.object({ search: z.string() }),
]);

export interface Probe {
  /** Resolves when the next request may be given. Pictures are read side by side meanwhile. */
  accept(line: string): Promise<{ reply: Promise<object> }>;
  close(): Promise<void>;
}

async function search(app: App, query: string): Promise<object> {
  const hits = [];
  for (const { shot, tier } of (await app.search.find(query, {}, { limit: 1e6 })).items) {
    const text = (await app.library.get(shot.id))?.text ?? '';
    const spans = await app.search.highlights(shot.id, query);
    hits.push({
      id: shot.id,
      near: tier === 'near',
      highlights: spans.map(({ start, end }) => text.slice(start, end)),
    });
  }
  return { hits };
}

/** The app's own core on an empty premium library, with the web target's recogniser. */
export async function openProbe(directory: string): Promise<Probe> {
  const ports = createStandIns(directory);
  const reader = createFileReader();
  const app = await openApp(ports, { notificationTexts });
  await app.premium.purchase('yearly');
  const inTurn = takeTurns();
  const reading = new Set<Promise<unknown>>();
  let edits = 0;

  async function add(
    request: z.output<typeof addition>,
    recognition: Recognition,
  ): Promise<object> {
    ports.locale = request.locale;
    ports.put(request.add, async () => recognition, {
      createdAt: request.takenAt.getTime(),
      modifiedAt: 1000 * ++edits,
    });
    ports.photos.announce();
    await app.indexing.settled();
    const shot = await app.library.get(request.add);
    if (shot?.indexState !== 'indexed') throw new Error(shot?.failure ?? 'not indexed');
    const { text, category, summary, details } = shot;
    return {
      text,
      category,
      summary: typeof summary === 'object' ? (summary?.text ?? null) : null,
      details,
    };
  }

  async function answer(line: string): Promise<object> {
    const request = requestSchema.safeParse(JSON.parse(line)).data;
    if (!request) throw new Error('A request has "search", or "add" with "text" or "image".');
    if ('search' in request) return inTurn(() => search(app, request.search));
    if ('text' in request) return inTurn(() => add(request, recognitionOf(request.text)));
    const recognition = reader.read(request.image, request.locale);
    const ended: Promise<unknown> = recognition
      .catch(() => undefined)
      .then(() => reading.delete(ended));
    reading.add(ended);
    return inTurn(async () => add(request, await recognition));
  }

  return {
    async accept(line) {
      const reply = answer(line).catch((error: Error) => ({ error: error.message }));
      while (reading.size >= reader.concurrency) await Promise.race(reading);
      return { reply };
    },
    close: async () => void (await Promise.all([app.close(), reader.close()])),
  };
}
