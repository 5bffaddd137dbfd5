import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';

test('the build holds the licences of the page and of the launcher', async () => {
  for (const [file, name] of [
    ['web/licenses.txt', 'react-dom'],
    ['web/licenses.txt', 'ics'],
    ['launcher-licenses.txt', 'tesseract.js-core'],
    ['launcher-licenses.txt', 'hono'],
  ]) {
    const entries = (await readFile(`dist/${file}`, 'utf8')).split(/^==== /m);
    expect(entries.find((entry) => entry.startsWith(`${name} `)) ?? '', name).toMatch(/copyright/i);
  }
});
