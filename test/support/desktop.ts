import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { openDesktop } from '@/hosts/node/desktop/desktop';
import { connectToLauncher } from '@/hosts/node/rpc/client';
import { startServer } from '@/hosts/node/server/server';
import { startReaderFromSource } from '@tools/reader/from-source';

export const KEY = 'thekey';

const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export const atTheEnd = (cleanup) => void cleanups.push(cleanup);

export function writeFiles(home, files) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(home, path)), { recursive: true });
    writeFileSync(join(home, path), content);
  }
}

/** A directory that goes with the test, and holds these files. */
export function temporaryHome(files = {}) {
  const home = realpathSync(mkdtempSync(join(tmpdir(), 'screenshot-search-')));
  cleanups.push(() => rmSync(home, { recursive: true, force: true }));
  writeFiles(home, files);
  return home;
}

export function createTrayFake() {
  const tray = {
    available: true,
    shown: new Map(),
    isAvailable: async () => tray.available,
    show: async (due, press) => void tray.shown.set(due.id, { ...due, press }),
    withdraw: async (id) => void tray.shown.delete(id),
    close() {},
  };
  return tray;
}

/** The desktop's host and its server in this process, on the folder `shots` of a new home. */
export const openLauncher = (files = {}) =>
  openLauncherIn(temporaryHome({ 'app/index.html': 'the app', ...files }));

export async function openLauncherIn(home) {
  const folder = join(home, 'shots');
  mkdirSync(folder, { recursive: true });
  const [tray, opened] = [createTrayFake(), []];
  const desktop = await openDesktop({
    directory: join(home, 'library'),
    folders: [{ path: folder, prefix: '' }],
    systemTray: tray,
    startReader: startReaderFromSource,
    openInBrowser: (target) => opened.push(target),
  });
  const server = await startServer({ desktop, key: KEY, port: 0, app: join(home, 'app') });
  cleanups.push(desktop.close, server.close);
  const { origin } = new URL(server.address);
  async function connect(page = {}) {
    const client = await connectToLauncher(origin, KEY, { onChange() {}, ...page });
    cleanups.push(client.close);
    return { ...client, ...(await client.calls.launcher.attach([])) };
  }
  return { home, folder, desktop, server, origin, tray, opened, connect };
}

/** A launcher with one screenshot, `a.png`, which it does not read, and a page's calls to it. */
export async function openPausedLauncher(page = {}) {
  const launcher = await openLauncher({ 'shots/a.png': 'a picture' });
  const client = await launcher.connect(page);
  for (const step of ['pause', 'requestAccess', 'settled']) await client.calls.indexing[step]();
  return { ...launcher, ...client };
}
