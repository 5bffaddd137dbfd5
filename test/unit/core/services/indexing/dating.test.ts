import { readFileSync } from 'node:fs';
import { fileOf } from '@test/fakes/ports';
import { openVersion1Library, TAKEN } from '@test/fixtures/version-1';
import { createFolder } from '@test/support/folder';
import { DAY, openWorld, START } from '@test/support/world';

const takenAt = new Date(2024, 4, 6, 7, 8, 9).getTime();
const openFolder = () => openWorld({ 'other.png': 'Soup' }, { inFolder: true, premium: true });

test('a copy is dated, sorted and understood by the time that it states', async () => {
  const world = await openFolder();
  await world.pass(DAY);
  world.folder.write('a.png', 'Dentist tomorrow at 3 pm', { takenAt });
  await world.sync();
  expect(await world.shelf()).toEqual(['other.png', 'a.png']);
  const { createdAt, details } = await world.shot('a.png');
  expect([createdAt, JSON.stringify(details)]).toEqual([
    takenAt,
    expect.stringContaining('2024-05-07'),
  ]);
});

test('only a new picture is asked for its time', async () => {
  const world = await openFolder();
  world.folder.write('other.png', 'Stew', { takenAt });
  await world.sync();
  world.folder.rename('other.png', 'moved.png');
  await world.launch();
  expect([world.folder.dated, (await world.shot('other.png')).createdAt]).toEqual([
    ['other.png'],
    START,
  ]);
});

test('a download that starts as an empty file gets its time when it is whole', async () => {
  const world = await openFolder();
  await world.app.indexing.pause();
  world.folder.write('a.png', '');
  await world.sync().then(() => world.pass(5000));
  world.folder.write('a.png', 'Whole', { takenAt });
  await world.sync();
  expect(await world.shot('a.png')).toMatchObject({ createdAt: takenAt });
});

describe("version 1 went by the file's time, and its pictures are still known", () => {
  test('in its database, where they keep their dates', async () => {
    const putPictures = (ports) =>
      createFolder(ports).write('receipt', 'Bytes', { modifiedAt: TAKEN, takenAt });
    const world = await openVersion1Library({ putPictures });
    expect(await world.find('lunch')).toEqual(['receipt']);
    expect(await world.shot('receipt')).toMatchObject({ createdAt: TAKEN });
  });

  test('in its backup', async () => {
    const world = await openFolder();
    await world.app.indexing.pause();
    world.folder.write('moved/receipt.png', 'Bytes', { modifiedAt: TAKEN, takenAt });
    await world.app.backup.restore(fileOf(readFileSync('test/fixtures/version-1.json')), {});
    expect(await world.find('lunch')).toEqual(['moved/receipt.png']);
  });
});
