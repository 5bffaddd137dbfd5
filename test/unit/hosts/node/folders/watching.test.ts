import { appendFileSync, mkdirSync, readFileSync, renameSync, rmSync, watch } from 'node:fs';
import { lstat, readdir, statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { RecognitionFailure } from '@/core/api/faults';
import { recognitionOf } from '@test/fakes/ports/recognizer';
import { eventually, named, openRealFolders, withModes } from '@test/support/real-folders';
import { DAY, MINUTE, openWorld } from '@test/support/world';

jest.mock('node:fs', () => {
  const real = jest.requireActual('node:fs');
  return { ...real, watch: jest.fn(real.watch) };
});
jest.mock('node:fs/promises', () => {
  const real = jest.requireActual('node:fs/promises');
  const spies = ['lstat', 'readdir', 'statfs'].map((name) => [name, jest.fn(real[name])]);
  return { ...real, ...Object.fromEntries(spies) };
});

afterEach(() => jest.useRealTimers());

/** The core on real folders. A file's bytes are the text that it shows, and one that ends in "…" is cut short. */
async function openWatched(files, watched) {
  const folders = openRealFolders(files, watched);
  const { photos } = folders;
  const list = jest.spyOn(photos, 'list');
  async function recognize({ id }) {
    const text = await photos
      .fileOf(id)
      .then((file) => readFileSync(file, 'utf8'))
      .catch(() => '…');
    if (text.endsWith('…')) throw new RecognitionFailure('unreadable');
    return recognitionOf(text);
  }
  const prepare = (ports) =>
    Object.assign(ports, { photos, recognizer: { ...ports.recognizer, recognize } });
  const world = await openWorld({}, { prepare });
  return {
    ...folders,
    world,
    wholeListings: () => list.mock.calls.length,
    rename: (from, to) => renameSync(folders.at(from), folders.at(to)),
    shows: (...ids) =>
      eventually(async () => expect((await world.shelf()).sort()).toEqual(ids)).then(world.settle),
  };
}

test('new, moved and deleted files and folders are followed without listing the rest', async () => {
  const { world, write, rename, at, shows, wholeListings } = await openWatched(
    named('shots/a.png', 'shots/trip/day/b.png', 'shots/trips.png'),
  );
  await world.app.library.setNote('trip/day/b.png', 'Mine');
  write('shots/new/deep/c.png');
  rename('shots/trip', 'shots/new/tour');
  rmSync(at('shots/a.png'));
  await shows('new/deep/c.png', 'new/tour/day/b.png', 'trips.png');
  expect(await world.shotAt('new/tour/day/b.png')).toMatchObject({ note: 'Mine' });

  rmSync(at('shots/new/deep'), { recursive: true });
  mkdirSync(at('shots/new/deep'));
  await shows('new/tour/day/b.png', 'trips.png');
  for (const path of ['deep/d.png', 'tour/day/e.png']) write(`shots/new/${path}`);
  await shows('new/deep/d.png', 'new/tour/day/b.png', 'new/tour/day/e.png', 'trips.png');
  expect(wholeListings()).toBe(1);
});

test('notes follow a renumbering, and stay through a save by rename', async () => {
  const { world, write, rename, shows } = await openWatched({
    'shots/1.png': 'First',
    'shots/a.png': 'Plain',
  });
  for (const id of ['1.png', 'a.png']) await world.app.library.setNote(id, `Was ${id}`);
  rename('shots/1.png', 'shots/2.png');
  write('shots/1.png', 'Fresh');
  write('shots/a.png.tmp', 'Marked');
  rename('shots/a.png.tmp', 'shots/a.png');
  await shows('1.png', '2.png', 'a.png');
  expect(await Promise.all(['1.png', '2.png', 'a.png'].map(world.shotAt))).toMatchObject([
    { text: 'Fresh', note: '' },
    { text: 'First', note: 'Was 1.png' },
    { text: 'Marked', note: 'Was a.png' },
  ]);
});

test('a picture that is written without rest holds up no other, and is read when it is done', async () => {
  const { world, write, at, shows } = await openWatched({ 'shots/live.png': 'Start' });
  const writer = setInterval(() => appendFileSync(at('shots/live.png'), ' more'), 20);
  write('shots/b.png');
  await shows('b.png', 'live.png').finally(() => clearInterval(writer));
  await eventually(async () => expect(await world.find('more')).toEqual(['live.png']));
});

test('a note follows its picture while another is still being written under the old name', async () => {
  const { world, rename, at, shows } = await openWatched({ 'shots/1.png': 'First' });
  await world.app.library.setNote('1.png', 'Mine');
  rename('shots/1.png', 'shots/2.png');
  const writer = setInterval(() => appendFileSync(at('shots/1.png'), 'Fresh '), 20);
  await shows('1.png', '2.png').finally(() => clearInterval(writer));
  expect(await world.shotAt('2.png')).toMatchObject({ note: 'Mine' });
});

test('a picture whose writing stalls is read once it is whole', async () => {
  const { world, write, at } = await openWatched(named('shots/a.png'));
  write('shots/b.png', 'Half…');
  await eventually(async () => expect(await world.shelf('failed')).toEqual(['b.png']));
  appendFileSync(at('shots/b.png'), ' and whole');
  await eventually(async () => expect(await world.find('whole')).toEqual(['b.png']));
});

test('writes to other files cost no look at the disk, and the core is not told', async () => {
  const others = ['shots/log.txt', 'shots/.hidden.png', 'shots/node_modules/a.png', 'shots/b.bmp'];
  const { photos, at } = await openWatched(named(...others));
  const told = jest.fn();
  photos.onChange(told);
  jest.clearAllMocks();
  for (const path of others) appendFileSync(at(path), 'more');
  await sleep(500);
  for (const spy of [told, lstat, readdir]) expect(spy).not.toHaveBeenCalled();
});

test('the counts follow what comes and goes, and documents raise no banner', async () => {
  const { world, write, at } = await openWatched(named('shots/a.png', 'shots/old.pdf'));
  for (const name of ['b.jxl', 'new.pdf']) write(`shots/${name}`);
  rmSync(at('shots/old.pdf'));
  await eventually(async () =>
    expect(await world.app.indexing.passedOver()).toEqual([
      { reason: 'format', count: 1, examples: ['b.jxl'] },
      { reason: 'not_a_picture', count: 1, examples: ['new.pdf'] },
    ]),
  );
  expect(await world.status()).toMatchObject({ passedOver: 1, watchLimited: false });
});

test('a folder that leaves and returns is watched again', async () => {
  const { world, write, rename, shows } = await openWatched(named('shots/a.png'));
  rename('shots', 'away');
  await eventually(async () =>
    expect(await world.status()).toMatchObject({ fault: 'library_unavailable' }),
  );
  write('away/b.png');
  rename('away', 'shots');
  await shows('a.png', 'b.png');
  write('shots/c.png');
  await shows('a.png', 'b.png', 'c.png');
});

describe('screenshots out of reach are hidden, and neither purged nor called missing', () => {
  async function expectKept({ world, write, shows }, id, whileAway) {
    await world.app.library.setNote(id, 'Mine');
    // A later copy would take over from a picture that is lost.
    await world.pass(MINUTE).then(() => write('shots/copy.png', 'Ferry ticket'));
    await shows(id, 'copy.png', 'z.png');
    await whileAway(async () => {
      await shows('copy.png', 'z.png');
      for (const wait of [MINUTE, 40 * DAY]) await world.pass(wait);
      expect(await world.status()).toMatchObject({ fault: null, vanished: 0, passedOver: 1 });
    });
    await shows(id, 'copy.png', 'z.png');
    expect(await world.shot(id)).toMatchObject({ note: 'Mine', text: 'Ferry ticket' });
  }

  test('on an unplugged drive', async () => {
    const watched = await openWatched(
      { 'shots/z.png': 'Soup', 'mnt/drive/b.png': 'Ferry ticket' },
      ['shots', 'mnt/drive'],
    );
    await expectKept(watched, '/2/b.png', async (check) => {
      watched.rename('mnt', 'away');
      await check().then(() => watched.rename('away', 'mnt'));
    });
  });

  test('in a folder that was closed', async () => {
    const watched = await openWatched({ 'shots/z.png': 'Soup', 'shots/a/b.png': 'Ferry ticket' });
    await expectKept(watched, 'a/b.png', (check) =>
      withModes({ [watched.at('shots/a')]: 0 }, check),
    );
  });
});

describe('without events', () => {
  const useFakeTimeouts = () =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date'],
    });
  const deafWatcher = { on: () => deafWatcher, close() {} };

  test("past the system's limit on watches, it is said once, and a rescan finds changes", async () => {
    useFakeTimeouts();
    const warn = jest.spyOn(console, 'error').mockImplementation(() => {});
    watch.mockImplementation(() => {
      throw Object.assign(new Error('System limit reached'), { code: 'ENOSPC' });
    });
    try {
      const { world, write, shows } = await openWatched(named('shots/1/a.png', 'shots/2/b.png'));
      expect(await world.status()).toMatchObject({ watchLimited: true, fault: null });
      write('shots/2/c.png');
      jest.advanceTimersByTime(2 * MINUTE);
      await shows('1/a.png', '2/b.png', '2/c.png');
      expect(warn).toHaveBeenCalledTimes(1);
    } finally {
      watch.mockImplementation(jest.requireActual('node:fs').watch);
      warn.mockRestore();
    }
  });

  test('a network share is rescanned', async () => {
    useFakeTimeouts();
    watch.mockReturnValueOnce(deafWatcher);
    statfs.mockResolvedValueOnce({ type: 0x6969 });
    const { write, shows } = await openWatched(named('shots/a.png'));
    write('shots/b.png');
    jest.advanceTimersByTime(2 * MINUTE);
    await shows('a.png', 'b.png');
  });

  test("what a full queue of the system's has dropped is found", async () => {
    watch.mockReturnValueOnce(deafWatcher);
    const { write, shows } = await openWatched(named('shots/a.png'));
    write('shots/b.png');
    const [, , hear] = watch.mock.lastCall;
    for (let n = 0; n < 16_384; n++) hear('change', Buffer.from(`${n}.log`));
    await shows('a.png', 'b.png');
  });
});
