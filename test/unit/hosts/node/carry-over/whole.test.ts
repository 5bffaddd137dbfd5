import { mkdirSync, renameSync, rmSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { FREE_LIMIT } from '@/core/api';
import { libraryIdOf } from '@/hosts/node/libraries/keys';
import { databaseFiles, databaseFilesAfter, openVisit } from '@test/support/carry-over';
import { until } from '@test/support/world';

const CARRIED = { ok: true, value: { damagedIn: null } };
const noteOf = async ({ app }, id) => (await app.library.get(id))?.note;

async function expectWhole(visit, prefix = '') {
  const { app, earlier, find, shelf } = visit;
  const at = (...names) => names.map((name) => prefix + name);
  expect(await app.library.get(`${prefix}bakery.png`)).toMatchObject({
    text: 'Corner Bakery\nTotal $12.50',
    note: 'Birthday cake for Sunday',
    category: 'work',
    reviewState: 'kept',
    createdAt: earlier.takenAt('bakery.png'),
  });
  expect((await app.library.get(`${prefix}hardware.png`)).total).toMatchObject({ minor: 6000 });
  expect(await find('bakery birthday')).toEqual(at('bakery.png'));
  expect(await shelf('library')).toEqual(at('bakery.png', 'hardware.png'));
  expect(await shelf('archived')).toEqual(at('cake.png'));
  expect(await shelf('removed')).toEqual(at('diary.png'));
  expect(await app.reminders.list()).toMatchObject([{ note: 'Pick it up' }]);
  expect((await app.collections.list()).slice(3)).toMatchObject([
    { name: 'Large', count: 1, search: { filter: { amount: { min: 50 } } } },
    { name: 'Party', count: 1 },
  ]);
  expect(await app.search.recent()).toContain('bakery');
  expect(await app.indexing.status()).toMatchObject({ access: 'all', pending: 0, vanished: 1 });
  expect(app.settings.current()).toMatchObject({ onboarded: true, weeklyReview: true });
  expect(app.premium.current()).toMatchObject({ isPremium: true, plan: 'yearly' });
  expect(visit.read).toEqual([]);
}

test('a folder has the id that version 1.0.0 gave it', () => {
  expect(libraryIdOf('/home/user/Screenshots')).toBe('7df2e77ae39eb6f68f4d01e38a99a4bc');
});

describe.each([1, 2])('a browser with database %d', (version) => {
  test('comes along whole, and a second time doubles nothing', async () => {
    const visit = await openVisit(version);
    for (let run = 0; run < 2; run++) {
      expect(await visit.carry()).toEqual(CARRIED);
      await expectWhole(visit);
    }
  });

  test('keeps the text and the note of a picture that is away', async () => {
    const visit = await openVisit(version);
    await visit.carry();
    visit.earlier.putPicture(visit.home, 'card/ferry.png');
    renameSync(join(visit.home, 'card'), join(visit.folder, 'card'));
    await until(async () => (await visit.shelf('library')).includes('card/ferry.png'));
    expect(await visit.find('timetable early')).toEqual(['card/ferry.png']);
    expect(visit.read).toEqual([]);
  });

  test('does not undo what was chosen in the file since it first came', async () => {
    const { app, carry } = await openVisit(version);
    await carry();
    await app.library.setNote('bakery.png', 'Saturday after all');
    await app.library.setCategory(['bakery.png'], null);
    await app.reminders.cancel((await app.reminders.list())[0].id);
    await app.collections.delete((await app.collections.list()).at(-1).id);
    expect(await carry()).toEqual(CARRIED);
    expect(await app.library.get('bakery.png')).toMatchObject({
      note: 'Saturday after all',
      category: 'receipt',
    });
    expect(await app.reminders.list()).toEqual([]);
    expect((await app.collections.list()).slice(3)).toMatchObject([{ name: 'Large' }]);
  });

  test('follows a picture that was renamed since', async () => {
    const visit = await openVisit(version);
    renameSync(join(visit.folder, 'bakery.png'), join(visit.folder, 'renamed.png'));
    await visit.carry();
    expect([await visit.find('corner birthday'), visit.read]).toEqual([['renamed.png'], []]);
  });

  test('really has its last change only in the log', async () => {
    const visit = await openVisit(version);
    await visit.carry({ files: { 'library.db': databaseFiles(version)['library.db'] } });
    expect(await visit.shelf('library')).toContain('cake.png');
  });
});

test('version 1.1 brings its draft and its shelf', async () => {
  const visit = await openVisit(2);
  await visit.carry();
  expect(await noteOf(visit, 'hardware.png')).toBe('Half a thought');
  visit.earlier.putPicture(visit.home, 'marzipan.png');
  renameSync(join(visit.home, 'marzipan.png'), join(visit.folder, 'back.png'));
  await until(() => visit.app.library.get('back.png'));
  expect(await noteOf(visit, 'back.png')).toBe('On the shelf');
});

test("two browsers of version 1.0 keep each other's notes, also against a removal", async () => {
  const visit = await openVisit(1);
  await visit.carry();
  const files = await databaseFilesAfter(
    1,
    `update screenshots set note = 'From the other browser' where id = 'bakery.png'`,
    `update screenshots set note = 'Not removed there', index_state = 'pending' where id = 'diary.png'`,
  );
  expect(await visit.carry({ files })).toEqual(CARRIED);
  expect(await noteOf(visit, 'bakery.png')).toBe(
    'Birthday cake for Sunday\nFrom the other browser',
  );
  expect(await noteOf(visit, 'diary.png')).toBe('Not removed there');
});

test('choices made in the file beat the undated ones of version 1.0', async () => {
  const { app, carry } = await openVisit(1);
  await app.indexing.requestAccess().then(app.indexing.settled);
  await app.library.setCategory(['bakery.png'], 'travel');
  await app.library.setNote('bakery.png', 'Written here');
  await carry();
  expect(await app.library.get('bakery.png')).toMatchObject({
    category: 'travel',
    note: 'Written here\nBirthday cake for Sunday',
    reviewState: 'kept',
  });
});

test('version 1.0 is matched where capture times differ, and the earlier time stays', async () => {
  const visit = await openVisit(1);
  const files = await databaseFilesAfter(
    1,
    `update screenshots set created_at = created_at + iif(id = 'bakery.png', -1, 1) * 864123000`,
  );
  await visit.carry({ files });
  const shiftOf = async (id) =>
    (await visit.app.library.get(id)).createdAt - visit.earlier.takenAt(id);
  expect([await shiftOf('bakery.png'), await shiftOf('hardware.png')]).toEqual([-864123000, 0]);
  expect([await visit.find('corner birthday'), visit.read]).toEqual([['bakery.png'], []]);
});

test('a picture of version 1.0 that returns from a card is known, whatever its capture time', async () => {
  const visit = await openVisit(1);
  const files = await databaseFilesAfter(
    1,
    `update screenshots set modified_at = 1700000000000 where id = 'card/ferry.png'`,
  );
  await visit.carry({ files });
  visit.earlier.putPicture(visit.home, 'card/ferry.png');
  utimesSync(join(visit.home, 'card/ferry.png'), 1700000000, 1700000000);
  renameSync(join(visit.home, 'card'), join(visit.folder, 'card'));
  await until(async () => (await visit.shelf('library')).includes('card/ferry.png'));
  expect(await visit.find('timetable early')).toEqual(['card/ferry.png']);
});

test('what was searchable stays so past the free limit', async () => {
  const visit = await openVisit(1);
  for (let n = 1; n <= FREE_LIMIT; n++)
    visit.earlier.putPicture(visit.folder, 'cake.png', `${n}.png`);
  const numbers = `with recursive numbers (n) as (select 1 union select n + 1 from numbers limit ${FREE_LIMIT})`;
  const files = await databaseFilesAfter(
    1,
    `${numbers} insert into screenshots (key, id, name, folder, created_at, modified_at, width, height, index_state, rules_version)
      select n, n || '.png', n || '.png', '', created_at, modified_at, width, height, 'indexed', 1
      from numbers, screenshots where id = 'cake.png'`,
    `${numbers} insert into pages (key, text, lines, codes) select n, 'Damson', '[]', '[]' from numbers`,
  );
  await visit.carry({ files, preferences: { 'local-store': '' } });
  expect(visit.app.premium.current().isPremium).toBe(false);
  expect(await visit.find('damson')).toHaveLength(FREE_LIMIT);
  expect(await visit.find('total')).toHaveLength(2);
});

test('it comes along while its folder is unplugged', async () => {
  const visit = await openVisit(1);
  rmSync(visit.folder, { recursive: true });
  expect(await visit.carry()).toEqual(CARRIED);
  expect(await visit.find('corner birthday')).toEqual(['bakery.png']);
});

test('it comes to a second folder that has moved since', async () => {
  const visit = await openVisit(2);
  const [first, formerPath] = [join(visit.home, 'first'), join(visit.home, 'before')];
  mkdirSync(first);
  await visit.desktop.photos.setFolders([
    { path: first, prefix: '' },
    { path: visit.folder, prefix: '/2/', formerPaths: [formerPath] },
  ]);
  const ids = [formerPath, visit.home].map(libraryIdOf);
  expect(await visit.calls.carryOver.recognize(ids)).toEqual([ids[0]]);
  await visit.carry({ path: formerPath });
  await expectWhole(visit, '/2/');
});
