import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openCarryOver } from '@/hosts/node/carry-over/carry-over';
import { databaseFilesAfter, openVisit } from '@test/support/carry-over';

const uploadsOf = (visit) => visit.filesOfLibrary().filter((path) => path.startsWith('upload'));
const damagedOf = (visit) => visit.filesOfLibrary().filter((path) => path.includes('damaged'));

/** Every piece goes through `change` on its way. */
function carryThrough(visit, change) {
  const offer = visit.offer();
  const files = offer.files.map((file) => ({
    ...file,
    read: async (...range) => change(await file.read(...range), file.name),
  }));
  return visit.calls.carryOver.take({ ...offer, files }, 'bring');
}

/** It opens and answers every query, but the page with the reminders counts no rows. */
async function quietlyDamaged() {
  const files = await databaseFilesAfter(1);
  const bytes = files['library.db'];
  const [at, pageSize] = [bytes.indexOf('Pick it up'), bytes.readUInt16BE(16)];
  bytes.writeUInt16BE(0, at - (at % pageSize) + 3);
  return files;
}

test.each([
  ['changed', ({ bytes, checksum }) => ({ bytes: bytes.with(-1, bytes.at(-1) ^ 1), checksum })],
  ['cut short', ({ bytes, checksum }) => ({ bytes: bytes.slice(0, 100), checksum })],
])('a piece that was %s on its way is refused', async (_, change) => {
  const visit = await openVisit(1);
  expect(await carryThrough(visit, change)).toEqual({ ok: false, error: 'unverified' });
  expect([await visit.shelf('library'), uploadsOf(visit)]).toEqual([[], []]);
  expect(await visit.carry()).toMatchObject({ ok: true });
});

test('a tab that closes midway holds up no other, and leaves nothing behind', async () => {
  const visit = await openVisit(1);
  const tab = await visit.connect();
  const printed = jest.spyOn(console, 'error').mockImplementation();
  await expect(carryThrough({ ...visit, ...tab }, () => new Promise(tab.close))).rejects.toThrow();
  expect(await visit.carry()).toMatchObject({ ok: true });
  expect([uploadsOf(visit), printed.mock.calls]).toEqual([[], []]);
  printed.mockRestore();
});

test('the upload is for the user alone, and is gone afterwards', async () => {
  const visit = await openVisit(1);
  const modes = new Set();
  await carryThrough(visit, (piece, name) => {
    for (const path of ['upload', `upload/index/${name}`])
      modes.add(statSync(join(visit.desktop.directory, path)).mode & 0o777);
    return piece;
  });
  expect([[...modes], uploadsOf(visit)]).toEqual([[0o700, 0o600], []]);
});

test('an upload that a crash left behind goes at the next start', async () => {
  const visit = await openVisit(1);
  mkdirSync(join(visit.desktop.directory, 'upload'));
  writeFileSync(join(visit.desktop.directory, 'upload/library.db'), 'Half of it');
  await openCarryOver(visit.desktop, visit.desktop.photos.folders);
  expect(uploadsOf(visit)).toEqual([]);
});

test.each([
  ['database_newer', () => databaseFilesAfter(2, 'pragma user_version = 99')],
  ['database_damaged', () => ({ 'library.db': Buffer.alloc(8192, 'rubbish') })],
  ['database_damaged', quietlyDamaged],
])('%s is named, and the settings and the purchase still come', async (code, filesOf) => {
  const visit = await openVisit(1);
  await expect(visit.carry({ files: await filesOf() })).rejects.toMatchObject({ code });
  expect(uploadsOf(visit)).toEqual([]);
  expect(visit.app.settings.current().onboarded).toBe(true);
  expect(visit.app.premium.current().isPremium).toBe(true);
});

test('a file that finds no room is named as a full disk', async () => {
  const visit = await openVisit(1);
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  jest.spyOn(visit.desktop.ports.preferences, 'set').mockRejectedValueOnce(full);
  await expect(visit.carry()).rejects.toMatchObject({ code: 'disk_full' });
  expect(uploadsOf(visit)).toEqual([]);
  expect(await visit.carry()).toMatchObject({ ok: true });
});

test('damaged databases are kept as files, once, until Delete all', async () => {
  const visit = await openVisit(1);
  const files = {
    'library.db': Buffer.from('Broken now'),
    'damaged-1799000000000-library.db': Buffer.from('Broken before'),
  };
  for (let run = 0; run < 2; run++)
    expect(await visit.carry({ files, way: 'set_aside' })).toEqual({
      ok: true,
      value: { damagedIn: join(visit.desktop.directory, 'index') },
    });
  const contentOf = (path) => readFileSync(join(visit.desktop.directory, path), 'utf8');
  expect(damagedOf(visit).map(contentOf).sort()).toEqual(['Broken before', 'Broken now']);
  await visit.calls.launcher.deleteAll();
  expect(damagedOf(visit)).toEqual([]);
});

test('after Delete all nothing comes unless the user says so', async () => {
  const visit = await openVisit(1);
  await visit.calls.launcher.deleteAll();
  expect(await visit.carry()).toEqual({ ok: false, error: 'deleted_since' });
  expect(await visit.find('birthday')).toEqual([]);
  expect(visit.app.premium.current().isPremium).toBe(false);
  await visit.carry({ way: 'bring_despite_deletion' });
  expect(await visit.find('birthday')).toEqual(['bakery.png']);
});

test('a Delete all during the upload deletes what it brings', async () => {
  const visit = await openVisit(1);
  let deletion;
  await carryThrough(visit, (piece) => {
    deletion ??= visit.calls.launcher.deleteAll();
    return piece;
  });
  await deletion;
  expect([await visit.find('birthday'), uploadsOf(visit)]).toEqual([[], []]);
});

test("another folder's library, and names that lead elsewhere, are refused", async () => {
  const visit = await openVisit(1);
  await expect(visit.carry({ path: visit.home })).rejects.toMatchObject({ code: 'not_found' });
  for (const wrong of [
    visit.offer({ files: { '../../escaped': Buffer.from('x') } }),
    { ...visit.offer(), preferences: { '../../escaped': 'x' } },
  ])
    await expect(visit.calls.carryOver.take(wrong, 'bring')).rejects.toMatchObject({
      code: 'unexpected',
    });
  expect(visit.filesOfLibrary()).not.toContain('escaped');
});
