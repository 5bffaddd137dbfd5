import type { App, Shot } from '@/core/api';
import type { Secret } from '@/core/api/model';
import type { SqlConnection } from '@/core/api/ports';
import { formatMoney } from '@/core/rules/details/money';
import { maskSecrets } from '@/core/rules/secrets';

const EVERYTHING = { limit: 1e6 };

/** The app hands no screen its secrets' places, so they are read from its database. */
async function storedSecrets(database: SqlConnection, shot: Shot): Promise<Secret[]> {
  const [row] = await database.execute(
    'select secrets from pages join screenshots using (key) where id = ?',
    [shot.id],
  );
  return JSON.parse(String(row?.secrets));
}

/** Spending sums the totals of receipts, and of nothing else. */
function spendingOf({ category, total }: Shot): string | null {
  return category === 'receipt' && total ? formatMoney(total) : null;
}

/** What the app made of the picture that the photo library has under this id. */
export async function describePicture(
  app: App,
  database: SqlConnection,
  { id, createdAt }: { id: string; createdAt: number },
): Promise<object> {
  const period = { from: createdAt, to: createdAt + 1 };
  const { items } = await app.library.list('library', { period }, EVERYTHING);
  const listed = items.find(({ picture }) => picture.id === id);
  const shot = listed && (await app.library.get(listed.id));
  if (shot?.indexState !== 'indexed') throw new Error(shot?.failure ?? 'not indexed');
  const { text, category, title, summary, details } = shot;
  const secrets = await storedSecrets(database, shot);
  return {
    text,
    category,
    // The app knows no kinds beneath its categories.
    kind: null,
    title,
    summary: typeof summary === 'object' ? (summary?.text ?? null) : null,
    total: spendingOf(shot),
    masked: secrets.length > 0 ? maskSecrets(text, secrets) : null,
    details,
  };
}

export async function describeSearch(app: App, query: string): Promise<object> {
  const hits = [];
  for (const { shot, tier } of (await app.search.find(query, {}, EVERYTHING)).items) {
    const text = (await app.library.get(shot.id))?.text ?? '';
    const spans = await app.search.highlights(shot.id, query);
    hits.push({
      id: shot.picture.id,
      near: tier === 'near',
      highlights: spans.map(({ start, end }) => text.slice(start, end)),
    });
  }
  return { hits };
}
