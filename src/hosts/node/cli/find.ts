import { existsSync } from 'node:fs';
import type { Hit } from '@/core/api';
import type { Category } from '@/core/api/model';
import { isSearchable } from '@/core/rules/search/query';
import { createSearch } from '@/core/services/search/search';
import type { Db } from '@/core/store/schema';
import { countStates } from '@/core/store/states';
import { createStore } from '@/core/store/store';
import { pathOf } from '../folders/places';
import { legible, onDisk } from '../folders/raw-names';
import type { LibraryRecord } from '../libraries/catalog';
import { hasNewPictures } from '../libraries/new-pictures';
import { readLibrary } from '../libraries/read-library';
import { overTheCap } from './free-cap';
import { EXIT, type Options } from './options';
import { counted, harmless, printResults, warn } from './terminal';

/** One entry of `--json`. */
interface Match {
  path: string;
  title: string | null;
  snippet: string;
  category: Category;
  takenAt: string;
}

/** Each slice is a short read, so an erasure in the app never waits long for this process. */
const HITS_A_SLICE = 2_000;

async function allHits(db: Db, query: string): Promise<Hit[]> {
  const search = createSearch(createStore(db, () => undefined));
  // A screenshot that is read meanwhile can push a hit into the next slice as well.
  const hits = new Map<string, Hit>();
  let cursor: string | undefined;
  do {
    const { items, next } = await search.find(query, {}, { cursor, limit: HITS_A_SLICE });
    for (const hit of items) hits.set(hit.shot.id, hit);
    cursor = next ?? undefined;
  } while (cursor);
  return [...hits.values()];
}

/** Says on stderr what the search could not cover. */
async function matchesIn(library: LibraryRecord | null, query: string): Promise<Match[]> {
  if (!isSearchable(query)) {
    warn('A query needs two characters, or one of Chinese, Japanese or Korean.');
    return [];
  }
  const read = async (db: Db) => ({ hits: await allHits(db, query), ...(await countStates(db)) });
  const found = library && (await readLibrary(library.directory, read));
  if (!library || !found?.total) {
    warn('No screenshot here has been read yet. Add --index to read them.');
    return [];
  }

  const matches = found.hits.flatMap(({ shot, snippet }): Match[] => {
    const path = pathOf(library.folders, shot.picture.id);
    if (!path || !existsSync(onDisk(path))) return [];
    const { title, category, createdAt } = shot;
    const takenAt = new Date(createdAt).toISOString();
    return [{ path: legible(path), title, snippet: snippet?.text ?? '', category, takenAt }];
  });

  const gone = found.hits.length - matches.length;
  if (gone > 0)
    warn(`Left out: ${counted(gone)} no longer in place. Add --index to follow what has moved.`);
  if (found.pending > 0)
    warn(`Not searched: ${counted(found.pending)} still unread. Add --index to read on.`);
  else if (await hasNewPictures(library))
    warn('Not searched: new screenshots that are still unread. Add --index to read them.');
  if (found.overLimit > 0) warn(overTheCap(found.overLimit));
  return matches;
}

/** Prints every match, in the app's order. Answers with the exit code. */
export async function find(
  library: LibraryRecord | null,
  query: string,
  { json }: Options,
): Promise<number> {
  const matches = await matchesIn(library, query);
  const lines = json
    ? [harmless(JSON.stringify(matches))]
    : matches.map(({ path, snippet }) => `${harmless(path)}\t${harmless(snippet)}`);
  await printResults(lines.map((line) => `${line}\n`).join(''));
  return matches.length > 0 ? EXIT.done : EXIT.noMatch;
}
