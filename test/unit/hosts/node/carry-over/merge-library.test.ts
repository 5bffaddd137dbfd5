import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { mergeLibrary } from '@/hosts/node/carry-over/merge-library';
import { openVisit } from '@test/support/carry-over';

/** Makes the folder of `joining` the second of a new library, and merges its library into that. */
async function joinedBy(joining) {
  const visit = await openVisit(2);
  await visit.app.indexing.pause();
  await visit.desktop.photos.setFolders([
    { path: visit.folder, prefix: '' },
    { path: joining.folder, prefix: '/2/' },
  ]);
  const { directory } = joining.desktop;
  await mergeLibrary(visit.desktop, { directory, prefixes: new Map([['', '/2/']]) });
  return visit;
}

test("a joining folder's library goes to its own pictures, beside identical ones", async () => {
  const joining = await openVisit(2);
  await joining.carry();
  const visit = await joinedBy(joining);
  expect(await visit.find('corner birthday')).toEqual(['/2/bakery.png']);
  expect(await visit.shelf('removed')).toEqual(['/2/diary.png']);
  expect(visit.app.premium.current().isPremium).toBe(true);
  expect(existsSync(join(joining.desktop.directory, 'index/library.db'))).toBe(true);
});

test("a joining folder's Delete all still makes its browser ask", async () => {
  const joining = await openVisit(2);
  await joining.calls.launcher.deleteAll();
  const visit = await joinedBy(joining);
  expect(await visit.carry({ path: joining.folder })).toEqual({
    ok: false,
    error: 'deleted_since',
  });
});
