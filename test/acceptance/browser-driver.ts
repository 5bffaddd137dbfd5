import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect as baseExpect, type Locator } from '@playwright/test';
import { DateTime } from 'luxon';
import { NOTIFICATIONS_LOCK } from '@/hosts/browser/adapters/tray';
import type { Desk } from '@test/desk/desk';
import { drawText } from '@tools/samples/text-picture';
import { namePattern, type Driver, type Role } from './driver';

const expect = baseExpect.configure({ timeout: 60_000 });

/** Runs in the service worker. A made-up event may not be kept alive, so that one call is let pass. */
const CLICK_NOTIFICATION = `registration.getNotifications().then(([notification]) => {
  dispatchEvent(Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil: (work) => work.catch(() => {}) }));
})`;

/** The tabs behind the open one are still laid out. */
export function onScreen(locator: Locator): Locator {
  return locator.and(locator.page().locator(':not([inert] *)')).filter({ visible: true });
}

export function createBrowserDriver({ page, context, folder, address, passTime }: Desk): Driver {
  let taken = 0;
  let saved = Buffer.alloc(0);
  const drop = (picture: Buffer): Promise<void> =>
    writeFile(join(folder, `shot-${1000 + ++taken}.png`), picture);
  const shown = (locator: Locator): Locator => onScreen(locator).last();
  const control = (name: string, role: Role = 'button'): Locator =>
    shown(page.getByRole(role, { name: namePattern(name) }));
  const field = (label: string): Locator => shown(page.getByLabel(label, { exact: true }));
  const notifications = (): Promise<string[]> =>
    page.evaluate(
      (lock) =>
        navigator.locks.request(lock, async () =>
          (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
        ),
      NOTIFICATIONS_LOCK,
    );

  return {
    start: async () => void (await page.goto(address.href)),
    answerAccess: (answer) => control(answer === 'allow' ? 'Allow access' : 'Not now').click(),
    async press(name, role) {
      await control(name, role).click();
      // Until then the next step could find a control of the same name on the tab that is leaving.
      if (role === 'tab')
        await expect(control(name, role)).toHaveAttribute('aria-selected', 'true');
    },
    type: (label, text) => field(label).fill(text),
    async pickTime(minutes) {
      const time = DateTime.fromMillis(await page.evaluate(() => Date.now())).plus({ minutes });
      await field('Date').fill(time.toFormat('yyyy-MM-dd'));
      await field('Time').fill(time.toFormat('HH:mm'));
    },
    seeText: (text) => expect(shown(page.getByText(text, { exact: true }))).toBeVisible(),
    seeControl: (name) => expect(control(name)).toBeVisible(),
    seeHighlight: (text) => expect(shown(page.getByTestId('match'))).toHaveText(text),
    takeScreenshot: async (text) => drop(await drawText(text)),
    async takeBlankScreenshots(count) {
      const blank = await drawText(' ', { size: 4 });
      await Promise.all(Array.from({ length: count }, () => drop(blank)));
    },
    expectPhotos: async (count) => expect(await readdir(folder)).toHaveLength(count),
    async goOffline() {
      // As in airplane mode, the machine's own address still answers.
      await context.route(
        (url) => url.origin !== address.origin,
        (route) => route.abort('internetdisconnected'),
      );
      await context.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })");
    },
    wait: (minutes) => passTime(minutes * 60_000),
    expectNotifications: (bodies) => expect.poll(notifications).toEqual(bodies),
    tapNotification: () => context.serviceWorkers()[0]!.evaluate(CLICK_NOTIFICATION),
    async saveFile(steps) {
      const [download] = await Promise.all([page.waitForEvent('download'), steps()]);
      saved = await readFile(await download.path());
    },
    async pickFile(steps) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), steps()]);
      await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: saved });
    },
  };
}
