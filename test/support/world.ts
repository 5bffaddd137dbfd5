import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openApp } from '@/core/services/open-app';
import { notificationTexts } from '@/i18n/notification-texts';
import { createFakePorts, written } from '@test/fakes/ports';
import { createFolder } from './folder';

export const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
/** A Wednesday, at noon local time. */
export const START = new Date(2027, 0, 13, 12).getTime();

/** Stands still until it is moved. A wait of no time only yields. */
export function createClock(time = START) {
  const timers = new Set();
  return {
    now: () => time,
    after(milliseconds, callback) {
      const timer = { due: time + milliseconds, fire: () => timers.delete(timer) && callback() };
      timers.add(timer);
      if (milliseconds <= 0) setImmediate(timer.fire);
      return () => void timers.delete(timer);
    },
    move(milliseconds) {
      time += milliseconds;
      for (const timer of [...timers]) if (timer.due <= time) timer.fire();
    },
  };
}

export async function until(condition) {
  while (!(await condition())) await new Promise(setImmediate);
}

/** The whole core on real SQLite, on a device in memory that holds these screenshots, oldest first. */
export async function createWorld(
  scenes = {},
  { premium = false, inFolder = false, prepare = () => {} } = {},
) {
  const directory = mkdtempSync(join(tmpdir(), 'screenshot-search-test-'));
  const ports = Object.assign(createFakePorts(directory), { clock: createClock() });
  const errors = [];
  ports.system.reportError = (error) => errors.push(error);
  if (premium) ports.purchases.subscription = { plan: 'yearly', expiresAt: null };
  const folder = inFolder ? createFolder(ports) : undefined;
  for (const [id, scene] of Object.entries(scenes)) (folder?.write ?? ports.put)(id, scene);
  // Lists are told by where the pictures are now.
  const ids = ({ items }) => items.map((item) => (item.shot ?? item).picture.id);
  const world = {
    ports,
    folder,
    directory,
    app: undefined,
    /** Takes the unexpected errors so far. Any that no test takes fails it at the world's end. */
    takeErrors: () => errors.splice(0),
    settle: () => world.app.indexing.settled(),
    async launch() {
      await world.app?.close();
      world.app = await openApp(ports, { notificationTexts });
      await world.settle();
    },
    sync() {
      ports.photos.announce();
      return world.settle();
    },
    pass(milliseconds) {
      ports.clock.move(milliseconds);
      ports.notifications.deliver(ports.clock.now());
      return new Promise(setImmediate).then(world.settle);
    },
    find: (query, filter = {}) => world.app.search.find(query, filter, { limit: 1000 }).then(ids),
    shelf: (name = 'library') => world.app.library.list(name, {}, { limit: 1000 }).then(ids),
    collection: (id) => world.app.collections.shots(id, { limit: 1000 }).then(ids),
    shot: (id) => world.app.library.get(id),
    /** The screenshot of the picture that has this place in the library. */
    async shotAt(place) {
      for (const shelf of ['library', 'archived']) {
        const { items } = await world.app.library.list(shelf, {}, { limit: 1000 });
        const shot = items.find(({ picture }) => picture.id === place);
        if (shot) return world.shot(shot.id);
      }
      return null;
    },
    status: () => world.app.indexing.status(),
    remind: (screenshotId, ahead = HOUR, note = '') =>
      world.app.reminders.save({ screenshotId, fireAt: ports.clock.now() + ahead, note }),
    scheduled: () => [...ports.notifications.scheduled.values()],
    exported: (options = {}) => written((write) => world.app.backup.export(write, options)),
    csv: (headings = {}) =>
      written((write) => world.app.spending.exportCsv(write, headings)).then(textOfFile),
    bytesOnDisk: () =>
      Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name)))),
    async end() {
      await world.app?.close();
      rmSync(directory, { recursive: true, force: true });
      if (errors.length > 0) throw errors[0];
    },
  };
  await prepare(ports, directory);
  await world.launch();
  return world;
}

const open = [];
afterEach(() => Promise.all(open.splice(0).map((world) => world.end())));

/** A world that ends with the test. */
export async function openWorld(scenes, options) {
  open.push(await createWorld(scenes, options));
  return open.at(-1);
}

export const many = (count, textOf = (n) => `Picture number ${n}`) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`p${n}`, textOf(n)]));

export const textOfFile = async (file) => Buffer.from(await file.read(0, file.size)).toString();
