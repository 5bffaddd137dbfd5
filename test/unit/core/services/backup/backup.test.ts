import { readFileSync } from 'node:fs';
import { fileOf } from '@test/fakes/ports';
import { expectVersion1Contents, putVersion1Pictures } from '@test/fixtures/version-1';
import { DAY, HOUR, openWorld, START, textOfFile } from '@test/support/world';

const [plain, sealed] = ['version-1', 'version-1-sealed'].map((name) =>
  readFileSync(`test/fixtures/${name}.json`, 'utf8'),
);
const reversed = (_, value) =>
  value?.constructor.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

async function emptied() {
  const world = await openWorld({}, { premium: true });
  await world.app.deleteAll();
  putVersion1Pictures(world.ports);
  return world;
}

test.each([
  ['as it was written', plain],
  ['with a byte-order mark', `\ufeff${plain}`],
  ['with other line ends', plain.replaceAll('\n', '\r\n')],
  ['indented, with its keys in another order', JSON.stringify(JSON.parse(plain), reversed, '\t')],
  ['in UTF-16', Buffer.from(`\ufeff${plain}`, 'utf16le')],
  ['sealed', sealed],
])('a version 1 backup restores whole %s', async (_, contents) => {
  const world = await emptied();
  const result = await world.app.backup.restore(fileOf(Buffer.from(contents)), {
    passphrase: 'open sesame',
  });
  expect(result).toEqual({ ok: true, value: { matched: 3, total: 3, unread: 0, reminders: 1 } });
  await world.settle();
  await expectVersion1Contents(world);
});

test.each([
  ['an empty file', '', 'not_a_backup'],
  ['other JSON', '{"version":1}', 'not_a_backup'],
  ['a picture', readFileSync('assets/favicon.png'), 'not_a_backup'],
  ['a cut-off backup', plain.slice(0, -40), 'damaged'],
  ['an unknown category', plain.replace('"work"', '"play"'), 'damaged'],
  ['a newer backup', plain.replace('"version":1', '"version":3'), 'newer_version'],
  ['a sealed backup with no passphrase', sealed, 'needs_passphrase'],
])('%s is refused, and changes nothing', async (_, contents, error) => {
  const world = await emptied();
  await world.settle();
  const before = world.bytesOnDisk();
  expect(await world.app.backup.restore(fileOf(Buffer.from(contents)), {})).toEqual({
    ok: false,
    error,
  });
  expect(world.bytesOnDisk().equals(before)).toBe(true);
});

test('a file that cannot be read is not called damaged', async () => {
  const [file, cause] = [fileOf(Buffer.from(plain)), new Error('The card was pulled out.')];
  jest.spyOn(file, 'read').mockRejectedValueOnce(cause);
  const fault = await (await emptied()).app.backup.restore(file, {}).catch((error) => error);
  expect([fault.code, fault.cause]).toEqual(['unexpected', cause]);
});

test('a huge foreign file is refused from its first piece', async () => {
  const read = jest.fn(async (_, length) => new Uint8Array(length).fill(65));
  const file = { name: 'film.mov', size: 5e9, read };
  expect(await (await emptied()).app.backup.restore(file, {})).toMatchObject({
    error: 'not_a_backup',
  });
  expect(read.mock.calls.map(([offset]) => offset)).toEqual([0, 0]);
});

test('a sealed backup shows no text, and tells a wrong passphrase from tampering', async () => {
  const { app, exported } = await openWorld({ a: 'Marzipan' }, { premium: true });
  const file = await exported({ passphrase: 'right' });
  expect(await textOfFile(file)).not.toMatch('Marzipan');
  expect(await app.backup.restore(file, { passphrase: 'wrong' })).toMatchObject({
    error: 'wrong_passphrase',
  });
  expect(await app.backup.restore(file, { passphrase: 'right' })).toMatchObject({
    value: { matched: 1 },
  });
  const tampered = JSON.parse(await textOfFile(file));
  tampered.sealed.chunks.splice(3, 1);
  expect(
    await app.backup.restore(fileOf(Buffer.from(JSON.stringify(tampered))), {
      passphrase: 'right',
    }),
  ).toMatchObject({ error: 'damaged' });
});

test('on a new phone, data follows the picture and not its id, and nothing past fires', async () => {
  const old = await openWorld({ 1: 'Marzipan', 2: 'Left behind' }, { premium: true });
  await Promise.all([
    old.remind('1', HOUR, 'Past'),
    old.remind('1', 3 * DAY, 'Ahead'),
    old.app.library.setNote('2', 'Precious'),
  ]);
  const world = await openWorld({}, { premium: true });
  world.ports.put('77', 'Marzipan', { ...old.ports.photos.assets.get('1'), id: '77' });
  world.ports.put('2', 'A stranger', { createdAt: START - DAY });
  await world.pass(DAY);
  for (let time = 0; time < 2; time++)
    expect(await world.app.backup.restore(await old.exported(), {})).toMatchObject({
      value: { matched: 1, total: 2 },
    });
  await world.settle();
  expect(await world.app.reminders.list('77')).toMatchObject([
    { note: 'Past', overdue: true },
    { note: 'Ahead' },
  ]);
  expect([world.scheduled().map(({ body }) => body), await world.find('precious')]).toEqual([
    ['Ahead'],
    [],
  ]);
});

test('a restore overwrites nothing that the user set since', async () => {
  const { app, exported, shot } = await openWorld({ a: 'Hello' }, { premium: true });
  await Promise.all([app.library.setNote('a', 'Earlier'), app.library.setCategory(['a'], 'work')]);
  const file = await exported();
  await Promise.all([app.library.setNote('a', 'Later'), app.library.setCategory(['a'], 'travel')]);
  await app.backup.restore(file, {});
  expect(await shot('a')).toMatchObject({ note: 'Later', category: 'travel' });
});
