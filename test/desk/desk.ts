import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { chromiumOptions } from './chromium';
import { environmentIn, runLauncher, type RunningLauncher } from './launcher';

/** An empty folder, the launcher on it, and a browser that has never seen the app. */
export interface Desk {
  folder: string;
  /** The user's home, which holds the library. */
  home: string;
  /** The browser's files. */
  profile: string;
  address: URL;
  context: BrowserContext;
  page: Page;
  /** Moves the page's clock and the launcher's. */
  passTime(milliseconds: number): Promise<void>;
  control: RunningLauncher['control'];
  stopLauncher: RunningLauncher['stop'];
  launcherPid(): number;
  /** On the same port. Answers with the address to open. */
  startLauncher(folder?: string): Promise<URL>;
  close(): Promise<void>;
}

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

export async function openDesk(
  options: BrowserContextOptions = {},
  variables: Record<string, string> = {},
): Promise<Desk> {
  const home = await mkdtemp(join(tmpdir(), 'screenshot-search-'));
  const [folder, profile] = [join(home, 'Screenshots'), join(home, 'profile')];
  await mkdir(folder);
  const environment = { ...environmentIn(home), ...variables };
  let launcher = await runLauncher([folder, '--port', '0'], environment);
  const { address } = launcher;
  const context = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(),
    baseURL: address.origin,
    viewport: PHONE,
    locale: 'en-US',
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(45_000);
  return {
    folder,
    home,
    profile,
    address,
    context,
    page: context.pages()[0]!,
    async passTime(milliseconds) {
      await context.clock.fastForward(milliseconds);
      await launcher.control('passTime', milliseconds);
    },
    control: (name, value) => launcher.control(name, value),
    stopLauncher: (signal) => launcher.stop(signal),
    launcherPid: () => launcher.pid,
    startLauncher: async (other = folder) =>
      (launcher = await runLauncher([other, '--port', address.port], environment)).address,
    async close() {
      // The browser goes first, or a request still under way would fail in the page.
      await context.close().finally(() => launcher.stop());
      await rm(home, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
