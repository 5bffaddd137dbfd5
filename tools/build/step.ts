import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

const STAMPS = '.cache/build';

/** Makes an output, unless it is there and none of its inputs has changed. */
export async function step(
  output: string,
  inputs: string[],
  make: () => Promise<unknown>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of globSync(inputs, { exclude: ['**/*.test.*'] }).sort())
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  const stamp = `${STAMPS}/${basename(output)}`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building ${output}`);
  for (const path of [stamp, output]) rmSync(path, { recursive: true, force: true });
  await make();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, digest);
}
