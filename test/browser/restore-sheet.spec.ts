import { deleteAll, startWith, upgrade } from '@test/acceptance/steps';
import { test } from './fixtures';

/** The nth reading of a file from now waits for `finishReading`. */
const stallReading = (page, nth) =>
  page.evaluate((left) => {
    const { arrayBuffer } = Blob.prototype;
    delete window.finishReading;
    Blob.prototype.arrayBuffer = async function () {
      if (--left === 0) await new Promise((resolve) => (window.finishReading = resolve));
      return arrayBuffer.call(this);
    };
  }, nth);

test('closing the sheet stops a restore that changed nothing yet, and lets a begun one report', async ({
  app,
  page,
}) => {
  await startWith(app, 'Plum cake recipe');
  await upgrade(app);
  await app.press('Export backup');
  await app.seeText('Passphrase (optional)');
  await app.saveFile(() => app.press('Export backup'));
  await deleteAll(app);

  await stallReading(page, 1);
  await app.pickFile(() => app.press('Restore backup'));
  await app.seeText('Restoring the backup…');
  await page.waitForFunction(() => window.finishReading);
  await app.press('Close');
  await page.evaluate('finishReading()');
  await app.seeText('Restoring “backup.json” was stopped.');
  await app.press('Back');
  await app.seeText('Indexing is stopped');

  // The file is read once to be checked, and again to be merged.
  await app.press('Settings');
  await stallReading(page, 2);
  await app.pickFile(() => app.press('Restore backup'));
  await page.waitForFunction(() => window.finishReading);
  await app.press('Close');
  await app.seeText('Restoring the backup…');
  await page.evaluate('finishReading()');
  await app.seeText('Screenshots restored: 1 of 1');
  await app.press('Back');
  await app.seeControl('Plum cake recipe');
});
