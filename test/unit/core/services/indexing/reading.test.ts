import { Fault, RecognitionFailure } from '@/core/api/faults';
import { MAX_TEXT_LENGTH } from '@/core/api/limits';
import { openApp } from '@/core/services/open-app';
import { connectTo } from '@/hosts/node/adapters/database';
import { notificationTexts } from '@/i18n/notification-texts';
import { many, openWorld, START, until } from '@test/support/world';

const failing = (code) => () => Promise.reject(new RecognitionFailure(code));
const endless = () => new Promise(() => {});

async function stuckOn(world, id) {
  world.ports.photos.announce();
  await until(() => world.ports.recognizer.asked.includes(id));
}

test('reads the newest first, and each once', async () => {
  const world = await openWorld(many(45));
  await world.launch();
  expect(world.ports.recognizer.asked).toEqual(Object.keys(many(45)).reverse());
});

test('a pause lasts across launches, until resumed', async () => {
  const world = await openWorld();
  await world.app.indexing.pause();
  world.ports.put('a', 'Hello');
  await world.launch();
  expect(await world.status()).toMatchObject({ phase: 'paused', indexed: 0, total: 1 });
  await world.app.indexing.resume().then(world.settle);
  expect(await world.status()).toMatchObject({ phase: 'idle', indexed: 1 });
});

test('with automatic indexing off, it waits to be asked', async () => {
  const world = await openWorld();
  await world.app.settings.update({ autoIndex: false });
  world.ports.put('a', 'Hello');
  await world.sync();
  expect(await world.status()).toMatchObject({ phase: 'waiting', pending: 1 });
  await world.app.indexing.resume().then(world.settle);
  expect(await world.find('hello')).toEqual(['a']);
});

test('a bad picture fails alone, gets two more tries, and can be retried by hand', async () => {
  const world = await openWorld({ good: 'Hello', blank: '', bad: failing('unreadable') });
  for (let launch = 0; launch < 4; launch++) await world.launch();
  expect(world.ports.recognizer.asked.filter((id) => id === 'bad')).toHaveLength(3);
  expect(await world.status()).toMatchObject({ indexed: 2, failed: 1 });
  world.ports.recognizer.scenes.set('bad', 'Mended');
  await world.app.indexing.readAgain(['bad']).then(world.settle);
  expect(await world.find('mended')).toEqual(['bad']);
});

test('waiting for iCloud uses no try', async () => {
  const world = await openWorld({ a: failing('in_cloud') });
  for (let launch = 0; launch < 5; launch++) await world.launch();
  world.ports.recognizer.scenes.set('a', 'Downloaded');
  world.ports.toForeground();
  await world.settle();
  expect(await world.find('downloaded')).toEqual(['a']);
});

test('gives up on a picture after 15 seconds', async () => {
  const world = await openWorld();
  world.ports.put('slow', endless);
  await stuckOn(world, 'slow');
  world.ports.clock.move(14_999);
  expect(await world.shot('slow')).toMatchObject({ indexState: 'pending' });
  await world.pass(1);
  expect(await world.shot('slow')).toMatchObject({ indexState: 'failed', failure: 'timeout' });
});

test('an end in the middle of a batch loses only the picture in hand', async () => {
  const world = await openWorld();
  for (const [id, scene] of Object.entries({ ...many(5), stuck: endless }))
    world.ports.put(id, scene);
  await stuckOn(world, 'stuck');
  await until(async () => (await world.status()).indexed === 5);
  world.ports.recognizer.scenes.set('stuck', 'Free');
  world.ports.recognizer.asked.length = 0;
  await world.launch();
  expect(world.ports.recognizer.asked).toEqual(['stuck']);
});

test('refuses too many pixels without decoding, and too much text', async () => {
  const world = await openWorld({ wordy: 'a'.repeat(MAX_TEXT_LENGTH + 1) });
  world.ports.put('huge', 'Hello', { width: 20_000, height: 20_000 });
  await world.sync();
  expect(world.ports.recognizer.asked).toEqual(['wordy']);
  for (const id of ['huge', 'wordy'])
    expect(await world.shot(id)).toMatchObject({ failure: 'too_large' });
});

test('a recogniser that cannot work blames no picture', async () => {
  const world = await openWorld({ a: () => Promise.reject(new Fault('launcher_stopped')) });
  for (let launch = 0; launch < 4; launch++) await world.launch();
  expect(await world.status()).toMatchObject({
    phase: 'blocked',
    fault: 'launcher_stopped',
    pending: 1,
  });
});

test('newer rules analyse the stored text again, and keep what the user set', async () => {
  const world = await openWorld({ a: 'Total $5.00', b: 'Total $6.00' });
  await world.app.library.setCategory(['b'], 'work');
  const database = connectTo(`${world.directory}/library.db`);
  await database.execute("update screenshots set rules_version = 0, auto_category = 'other'", []);
  await database.close();
  await world.launch();
  expect(await world.shot('a')).toMatchObject({ category: 'receipt' });
  expect(await world.shot('b')).toMatchObject({ category: 'work', autoCategory: 'receipt' });
  expect(world.ports.recognizer.asked).toHaveLength(2);
});

describe('a run that ends in the middle of a reading', () => {
  /** Leaves the database as it stands during a reading, as a killed app or a closed page does. */
  async function endThrice(world, beforeTheEnd) {
    const { asked } = world.ports.recognizer;
    for (let run = 0; run < 3; run++) {
      await stuckOn(world, 'heavy');
      await beforeTheEnd();
      const database = connectTo(`${world.directory}/library.db`);
      const rows = await database.execute('select id, attempts from screenshots', []);
      await world.app.close();
      for (const { id, attempts } of rows)
        await database.execute('update screenshots set attempts = ? where id = ?', [attempts, id]);
      await database.close();
      asked.length = 0;
      if (run === 2)
        for (const id of ['heavy', 'beside']) world.ports.recognizer.scenes.set(id, 'Hello');
      world.app = await openApp(world.ports, { notificationTexts });
    }
    await world.settle();
  }

  test.each([
    ['by a reload blames no picture', (ports) => ports.toBackground(), []],
    ['by a crash blames that picture, and not one read beside it', () => {}, ['heavy']],
  ])('%s', async (_, leave, failed) => {
    const world = await openWorld();
    for (const id of ['beside', 'heavy']) world.ports.put(id, endless);
    await endThrice(world, () => new Promise(setImmediate).then(() => leave(world.ports)));
    expect(await world.shelf('failed')).toEqual(failed);
  });
});

test('a failed second reading is shown, and the text stays while the picture is the same', async () => {
  const world = await openWorld({ a: 'Marzipan' });
  world.ports.recognizer.scenes.set('a', failing('timeout'));
  await world.app.indexing.readAgain(['a']).then(world.settle);
  expect(await world.shot('a')).toMatchObject({ failure: 'timeout', text: 'Marzipan' });
  expect([await world.shelf('failed'), await world.status()]).toMatchObject([
    ['a'],
    { failed: 1, total: 1 },
  ]);
});

test('an edited picture that cannot be read loses its old text, and keeps its note', async () => {
  const world = await openWorld({ a: 'Marzipan' });
  await world.app.library.setNote('a', 'Precious');
  world.ports.put('a', failing('unreadable'), {
    ...world.ports.photos.assets.get('a'),
    modifiedAt: START,
  });
  await world.sync();
  expect(await world.shot('a')).toMatchObject({ indexState: 'failed', text: '', note: 'Precious' });
  expect(world.bytesOnDisk().includes('arzipan')).toBe(false);
});

test.each([
  ['paused', (app) => app.indexing.pause()],
  ['waiting', (app) => app.settings.update({ autoIndex: false })],
])('Read again reads only that picture, and indexing stays %s', async (phase, hold) => {
  const world = await openWorld({ a: 'Hello' });
  await hold(world.app);
  world.ports.put('b', 'Hello');
  await world.sync();
  await world.app.indexing.readAgain(['a']).then(world.settle);
  expect([world.ports.recognizer.asked, await world.status()]).toMatchObject([
    ['a', 'a'],
    { phase },
  ]);
});

test('what stopped the reading is no longer shown once it goes on', async () => {
  const world = await openWorld({ a: () => Promise.reject(new Fault('launcher_stopped')) });
  world.ports.recognizer.scenes.set('a', endless);
  world.ports.recognizer.asked.length = 0;
  await stuckOn(world, 'a');
  expect(await world.status()).toMatchObject({ phase: 'indexing', fault: null });
});

describe('the free limit', () => {
  test('takes the newest 200, and a removal frees a slot', async () => {
    const world = await openWorld(many(203));
    expect(await world.status()).toMatchObject({ indexed: 200, overLimit: 3 });
    expect(world.ports.recognizer.asked).toHaveLength(200);
    await world.app.library.remove(['p100']).then(world.settle);
    expect(await world.status()).toMatchObject({ indexed: 200, overLimit: 2 });
    expect(await world.shot('p2')).toMatchObject({ indexState: 'indexed' });
  });

  test('goes with an upgrade, and a lapse hides nothing', async () => {
    const world = await openWorld(many(203));
    await world.app.premium.purchase('monthly').then(world.settle);
    world.ports.purchases.subscription = null;
    await world.launch();
    world.ports.put('late', 'Picture too many');
    await world.sync();
    expect(await world.find('picture')).toHaveLength(203);
    expect(await world.shot('late')).toMatchObject({ indexState: 'skipped_limit' });
  });
});
