import { fileOf } from '@test/fakes/ports';
import { cherish, expectCherished } from '@test/support/belongings';
import { DAY, HOUR, many, MINUTE, openWorld, START, textOfFile } from '@test/support/world';

const DATED = 'Screenshot 2026-11-03 at 10.15.42.png';
const FILES = {
  'pass.png': 'Boarding pass to Boston',
  [DATED]: 'Soup with red lentils',
  'private.png': 'Nobody may read this',
};
const options = { premium: true, inFolder: true };

/** Leaves what version 1 wrote. The fixtures show that its own files are read the same way. */
async function asVersion1(file) {
  const added = [
    'assetId',
    'hash',
    'origin',
    'digest',
    'sketch',
    'cleanup',
    'dates',
    'changedAt',
    'expiresAt',
  ];
  const contents = JSON.parse(await textOfFile(file), (name, value) =>
    added.includes(name) ? undefined : value,
  );
  return fileOf(Buffer.from(JSON.stringify({ ...contents, version: 1 })));
}

async function backupOfFolder() {
  const world = await openWorld(FILES, options);
  await cherish(world, 'pass.png');
  await world.app.library.setNote(DATED, 'Tasty');
  await world.app.library.remove(['private.png']);
  return world.exported();
}

/** Another computer, some weeks later. */
async function elsewhere({ pathOf = (path) => path, modifiedAt } = {}) {
  const world = await openWorld({}, options);
  await world.app.indexing.pause().then(() => world.pass(40 * DAY + 7 * MINUTE));
  for (const [path, text] of Object.entries(FILES))
    world.folder.write(pathOf(path), text, { modifiedAt });
  return world;
}

const readAll = (world) => world.app.indexing.resume().then(world.settle);

describe.each([
  ['a backup', (file) => file],
  ['a version 1 backup', asVersion1],
])('%s', (_, written) => {
  describe.each([
    ['a copied folder', {}],
    ['a folder zipped in another zone', { modifiedAt: START - 9 * HOUR + 2000 }],
  ])('restores whole in %s', (_, how) => {
    test.each(['before', 'after'])('%s its pictures are read', async (when) => {
      const world = await elsewhere(how);
      if (when === 'after') await readAll(world);
      const { value } = await world.app.backup.restore(await backupOfFolder().then(written), {});
      expect(value.matched + value.unread).toBe(3);
      await readAll(world);
      await expectCherished(world, 'pass.png');
      expect([await world.find('tasty lentils'), await world.shelf('removed')]).toEqual([
        [DATED],
        ['private.png'],
      ]);
      expect((await world.shotAt('pass.png')).createdAt).toBeLessThanOrEqual(START);
      expect(world.bytesOnDisk().includes('Nobody')).toBe(false);
    });
  });

  test('finds pictures that were renamed', async () => {
    const world = await elsewhere({ pathOf: (path) => `sorted/${path.length}.png` });
    await world.app.backup.restore(await backupOfFolder().then(written), {});
    await readAll(world);
    await expectCherished(world, 'sorted/8.png');
  });

  test('gives nothing to other pictures of the same names, and waits for its own', async () => {
    const world = await openWorld({}, options);
    await world.pass(7 * MINUTE);
    world.folder.write('pass.png', 'Tickets for the opera');
    const file = await backupOfFolder().then(written);
    for (let time = 0; time < 2; time++)
      await world.app.backup.restore(file, {}).then(world.settle);
    expect([await world.find('precious'), world.bytesOnDisk().includes('Boston')]).toEqual([
      [],
      false,
    ]);
    await world.pass(200 * DAY).then(world.sync);
    world.folder.write('late.png', FILES['pass.png']);
    await world.sync();
    await expectCherished(world, 'late.png');
  });
});

test('a backup matches copied files by their bytes, and spares reading them', async () => {
  const world = await elsewhere({ pathOf: (path) => `${path.length}.png` });
  const { value } = await world.app.backup.restore(await backupOfFolder(), {});
  await readAll(world);
  expect([value.matched, world.ports.recognizer.asked, await world.find('boston')]).toEqual([
    3,
    [],
    ['8.png'],
  ]);
});

test('a version 1 backup from another zone knows a picture by the time in its name', async () => {
  const contents = JSON.parse(await backupOfFolder().then(asVersion1).then(textOfFile));
  for (const saved of contents.screenshots)
    saved.createdAt = new Date(Date.parse(saved.createdAt) + 5.5 * HOUR + 6000);
  const world = await elsewhere();
  await world.app.backup.restore(fileOf(Buffer.from(JSON.stringify(contents))), {});
  expect(await world.find('tasty')).toEqual([DATED]);
});

test.each([
  ['is hidden by narrowed access', ({ photos }) => (photos.access = 'limited')],
  ['is hidden by revoked access', ({ photos }) => (photos.access = 'denied')],
  ['was purged', ({ photos }) => photos.assets.delete('a')],
])('for a picture that %s, a backup has what the user made, and no text', async (_, hide) => {
  const scenes = { a: 'Marzipan at https://almond.example.com', b: 'Hello' };
  const old = await openWorld(scenes, { premium: true });
  await cherish(old, 'a');
  hide(old.ports);
  await old.sync().then(() => old.pass(MINUTE));
  const file = await old.exported();
  expect(await textOfFile(file)).not.toMatch(/marzipan|almond/i);
  const world = await openWorld(scenes, { premium: true });
  await world.app.backup.restore(file, {}).then(world.settle);
  await expectCherished(world, 'a');
});

test.each([undefined, 'open sesame'])(
  'a long backup is read in pieces, with the passphrase %s',
  async (passphrase) => {
    const texts = many(150, (n) => `Page ${n}: "quoted\\" [東京], {😀}\n`.repeat(80).trim());
    const world = await openWorld(texts, { premium: true });
    const before = await world.shot('p77');
    const file = await world.exported({ passphrase });
    const read = jest.spyOn(file, 'read');
    await world.app.deleteAll();
    await world.app.backup.restore(file, { passphrase }).then(world.settle);
    expect([await world.shot('p77'), world.ports.recognizer.asked.length]).toEqual([before, 150]);
    expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(file.size / 2);
  },
);

test('a reminder with a mistyped year does not spoil the backup', async () => {
  const world = await openWorld({ a: 'Hello' }, { premium: true });
  await world.remind('a', 18_000 * 365 * DAY);
  expect(await world.app.backup.restore(await world.exported(), {})).toMatchObject({ ok: true });
});

test('a picture of the same name and time that shows something else gets nothing', async () => {
  const world = await openWorld({ 'pass.png': 'Tickets for the opera' }, options);
  await world.app.backup.restore(await backupOfFolder().then(asVersion1), {});
  expect(await world.find('precious')).toEqual([]);
});

test('a restored text shows no secret in the time before it is analysed', async () => {
  const world = await openWorld({ a: 'Router\nPassword: tulip-9-Garden' }, { premium: true });
  await world.app.library.setNote('a', 'Home');
  const file = await world.exported();
  await world.app.deleteAll();
  const searches = [];
  const onProgress = () => searches.push(world.app.search.find('router', {}, { limit: 1 }));
  await world.app.backup.restore(file, { onProgress }).then(world.settle).then(onProgress);
  const seen = JSON.stringify(await Promise.all(searches));
  expect([seen.includes('Password'), seen.includes('tulip')]).toEqual([true, false]);
});

test('two backups that are restored before their picture comes do not block each other', async () => {
  const old = await openWorld({ a: 'Boarding pass to Boston' }, { premium: true });
  const file = await cherish(old, 'a').then(old.exported);
  const world = await openWorld({}, { premium: true });
  for (const backup of [await asVersion1(file), file]) await world.app.backup.restore(backup, {});
  world.ports.put('z', 'Boarding pass to Boston', { ...old.ports.photos.assets.get('a'), id: 'z' });
  await world.sync();
  await expectCherished(world, 'z');
});

test('a version 1 removal does not wait for any file of that name', async () => {
  const world = await openWorld({}, options);
  await world.app.backup.restore(await backupOfFolder().then(asVersion1), {});
  await world.pass(40 * DAY);
  world.folder.write('private.png', 'Tickets for the opera');
  await world.sync();
  expect(await world.find('opera')).toEqual(['private.png']);
});

test('of two version 1 backups the later wins, in either order', async () => {
  const old = await openWorld({ a: 'Hello' }, { premium: true });
  const files = [];
  for (const [note, category] of [
    ['Call', 'work'],
    ['Call before noon', 'travel'],
  ]) {
    await old.app.library.setNote('a', note);
    await old.app.library.setCategory(['a'], category).then(() => old.pass(DAY));
    files.push(await old.exported().then(asVersion1));
  }
  for (const order of [files, files.toReversed()]) {
    const world = await openWorld({ a: 'Hello' }, { premium: true });
    for (const file of order) await world.app.backup.restore(file, {});
    expect(await world.shot('a')).toMatchObject({ note: 'Call before noon', category: 'travel' });
  }
});

test('what was blacked out since the backup is not searchable on the new phone', async () => {
  const old = await openWorld({ a: 'Payslip\nSalary ninety' }, { premium: true });
  const world = await openWorld({}, { premium: true });
  world.ports.put('z', 'Payslip', {
    ...old.ports.photos.assets.get('a'),
    id: 'z',
    modifiedAt: START,
  });
  await world.app.backup.restore(await old.exported(), {}).then(world.settle);
  expect([await world.find('payslip'), await world.find('ninety')]).toEqual([['z'], []]);
});
