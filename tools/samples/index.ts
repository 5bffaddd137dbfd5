import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DateTime } from 'luxon';
import { scenesFor } from './scenes';
import { drawScreen } from './screen';

export async function drawSamples(folder: string): Promise<void> {
  const now = DateTime.now();
  await mkdir(folder, { recursive: true });
  for (const [age, scene] of scenesFor(now).entries()) {
    const taken = now.minus({ minutes: 5 + 55 * age * age });
    const file = join(folder, `Screenshot_${taken.toFormat('yyyyMMdd-HHmmss')}.png`);
    await writeFile(file, await drawScreen(scene));
    await utimes(file, taken.toJSDate(), taken.toJSDate());
  }
}
