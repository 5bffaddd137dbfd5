import { deleteAll, startWith, upgrade } from '@test/acceptance/steps';
import { test } from './fixtures';

test('closing the sheet stops a restore that changed nothing yet, and lets a begun one report', async ({
  app,
  page,
  desk,
}) => {
  await startWith(app, 'Plum cake recipe');
  await upgrade(app);
  await app.press('Export backup');
  await app.seeText('Passphrase (optional)');
  await app.saveFile(() => app.press('Export backup'));
  await deleteAll(app);

  // A file that is slow to read.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const ready = new Promise((resolve) => (window.finishReading = resolve));
    Blob.prototype.arrayBuffer = function () {
      return ready.then(() => arrayBuffer.call(this));
    };
  });
  await app.pickFile(() => app.press('Restore backup'));
  await app.seeText('Restoring the backup…');
  await app.press('Close');
  await page.evaluate('finishReading()');
  await app.seeText('Restoring “backup.json” was stopped.');
  await app.press('Back');
  await app.seeText('Indexing is stopped');

  // Merging begins with a listing of the folder.
  await app.press('Settings');
  const listing = Promise.withResolvers();
  await desk.context.route('**/api/files*', listing.resolve, { times: 1 });
  await app.pickFile(() => app.press('Restore backup'));
  const request = await listing.promise;
  await app.press('Close');
  await app.seeText('Restoring the backup…');
  await request.continue();
  await app.seeText('Screenshots restored: 1 of 1');
  await app.press('Back');
  await app.seeControl('Plum cake recipe');
});
