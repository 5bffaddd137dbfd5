import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { openProbe } from './probe';

/** Answers each line of JSON on standard input with one line of JSON, in order. */
async function main(): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'screenshot-search-probe-'));
  const probe = await openProbe(directory);
  let printed = Promise.resolve();
  try {
    for await (const line of createInterface({ input: process.stdin })) {
      if (line.trim() === '') continue;
      const { reply } = await probe.accept(line);
      printed = printed.then(async () => console.log(JSON.stringify(await reply)));
    }
    await printed;
  } finally {
    await probe.close();
    rmSync(directory, { recursive: true, force: true });
  }
}

void main();
