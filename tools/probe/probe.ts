import pLimit from 'p-limit';
import { z } from 'zod';
import { LANGUAGES, type Recognition } from '@/core/api/model';
import { openApp } from '@/core/services/open-app';
import { notificationTexts } from '@/i18n/notification-texts';
import { createFileReader } from '@tools/reader/from-source';
import { recognitionOf } from '@tools/samples/recognition';
import { describePicture, describeSearch } from './answers';
import { createProbePorts } from './ports';

/** The interface's language. */
const language = z.enum(LANGUAGES).default('en');
const addition = z.object({
  add: z.string(),
  name: z.string().default(''),
  language,
  locale: z.string().default('en-US'),
  takenAt: z.coerce.date().default(() => new Date()),
});
const query = z.object({ search: z.string(), language });
const requestSchema = z.union([
  addition.extend({ text: z.string() }),
  addition.extend({ image: z.string() }),
  query,
]);

export interface Probe {
  /** Resolves when the next request may be given. Pictures are read side by side meanwhile. */
  accept(line: string): Promise<{ reply: Promise<object> }>;
  close(): Promise<void>;
}

/** The app's own core on an empty premium library, with the desktop's recogniser. */
export async function openProbe(directory: string): Promise<Probe> {
  const ports = createProbePorts(directory);
  const reader = createFileReader();
  const app = await openApp(ports, { notificationTexts });
  await app.premium.purchase('yearly');
  const database = await ports.database.open();
  const inTurn = pLimit(1);
  const reading = new Set<Promise<unknown>>();

  async function add(
    request: z.output<typeof addition>,
    recognition: Recognition,
  ): Promise<object> {
    const createdAt = request.takenAt.getTime();
    await app.settings.update({ language: request.language });
    const { add: id, name, locale } = request;
    ports.add({ id, name, createdAt, locale, recognition });
    await app.indexing.settled();
    return describePicture(app, database, { id, createdAt });
  }

  async function search(request: z.output<typeof query>): Promise<object> {
    await app.settings.update({ language: request.language });
    return describeSearch(app, request.search);
  }

  async function answer(line: string): Promise<object> {
    const request = requestSchema.safeParse(JSON.parse(line)).data;
    if (!request) throw new Error('A request has "search", or "add" with "text" or "image".');
    if ('search' in request) return inTurn(() => search(request));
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
    async close() {
      await database.close();
      await Promise.all([app.close(), reader.close()]);
    },
  };
}
