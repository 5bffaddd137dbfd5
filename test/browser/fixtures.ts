import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createBrowserDriver, onScreen } from '@test/acceptance/browser-driver';
import { openDesk } from '@test/desk/desk';
import { tapSockets } from './hasty-input';

export { expect };

/** Every test also checks that the page threw nothing, and asked no host but the launcher. */
export const test = base.extend({
  desk: async ({ viewport, locale, colorScheme }, provide) => {
    const desk = await openDesk({ viewport, locale, colorScheme });
    await desk.context.addInitScript(tapSockets);
    const problems = [];
    desk.context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== desk.address.origin && protocol !== 'data:') problems.push(request.url());
    });
    desk.context.on('weberror', (error) =>
      problems.push(error.error().stack || String(error.error())),
    );
    desk.context.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && problems.push(message.text()),
    );
    await provide(desk);
    await desk.close();
    expect(problems).toEqual([]);
  },
  page: ({ desk }, provide) => provide(desk.page),
  app: ({ desk }, provide) => provide(createBrowserDriver(desk)),
  drop: ({ desk }, provide) =>
    provide(async (name, bytes) => writeFile(join(desk.folder, name), await bytes)),
  shots: ({ page }, provide) => provide(onScreen(page.getByTestId('shot'))),
});

export async function downloadOf(page, steps) {
  const [download] = await Promise.all([page.waitForEvent('download'), steps()]);
  return readFile(await download.path(), 'utf8');
}

export const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
