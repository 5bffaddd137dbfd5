import { realpath, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Named } from '../libraries/choose-library';
import { identityOf } from '../libraries/directories';
import type { Place } from '../libraries/match-folder';
import { Refusal } from '../libraries/refusal';

function absolute(typed: string): string {
  // npm runs a script in the package's directory, and not where the user typed the path.
  const here = (process.env.npm_lifecycle_event === 'start' && process.env.INIT_CWD) || '.';
  return resolve(here, typed);
}

async function findFolder(typed: string): Promise<Place> {
  // An unset variable in a script must not stand for the current directory.
  if (typed === '') throw new Refusal("A folder's name is empty.");
  const path = absolute(typed);
  await stat(path).catch((error: NodeJS.ErrnoException) => {
    const problem = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new Refusal(`The folder ${path} ${problem}.`);
  });
  const identity = await identityOf(path);
  if (!identity)
    throw new Refusal(`${path} is a file. Name the folder that holds your screenshots.`);
  return { path: await realpath(path), identity };
}

export async function findFolders(
  first: string,
  further: readonly string[],
  leaving?: string,
): Promise<Named> {
  return {
    first: await findFolder(first),
    further: await Promise.all(further.map(findFolder)),
    leaving: leaving && (await realpath(absolute(leaving)).catch(() => absolute(leaving))),
  };
}
