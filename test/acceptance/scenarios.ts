import type { Driver } from './driver';
import {
  deleteAll,
  exceedFreeLimit,
  expectInbox,
  findNothing,
  onboard,
  remind,
  search,
  setCategory,
  startWith,
  upgrade,
} from './steps';

const RECEIPT = 'Corner Bakery\nTotal $42.50';
const TEN = [
  'Apple',
  'Cherry',
  'Lemon',
  'Mango',
  'Orange',
  'Peach',
  'Pear',
  'Plum',
  'Walnut',
  'Carrot',
].map((kind) => `${kind} cake recipe`);

/** The twelve acceptance checks. Chromium, the simulated phones and Detox each run them through a driver. */
export const SCENARIOS: Record<string, (app: Driver) => Promise<void>> = {
  async '1. Empty library'(app) {
    await onboard(app);
    await app.seeText('No screenshots yet — take one and it appears here.');
  },

  async '2. Text search'(app) {
    await startWith(app, 'Flight BA117 Gate 22');
    await search(app, 'gate 2');
    await app.seeHighlight('Gate 22');
  },

  async '3. Receipt detection'(app) {
    await startWith(app, 'Total $42.50');
    await app.press('Total $42.50');
    await app.seeControl('Category, Receipts');
    await app.seeText('42.50 USD');
  },

  async '4. Reminder round trip'(app) {
    await startWith(app, RECEIPT, 'Plum cake recipe');
    await remind(app, 'Corner Bakery', 'Claim it back');
    await app.expectNotifications([]);
    await app.wait(2);
    await app.expectNotifications(['Claim it back']);
    await app.tapNotification();
    await app.seeText('42.50 USD');
  },

  async '5. Free cap'(app) {
    await exceedFreeLimit(app, RECEIPT);
    await findNothing(app, 'bakery', '“bakery” is not in the screenshots that were searched.');
  },

  async '6. Upgrade'(app) {
    await exceedFreeLimit(app, RECEIPT);
    await app.press('Collections', 'tab');
    await app.press('Receipts this month, Premium');
    await app.press('Subscribe');
    await app.seeControl('Receipts this month, 1 screenshot');
    await search(app, 'bakery');
    await app.seeHighlight('Bakery');
  },

  async '7. Manual category'(app) {
    await startWith(app, RECEIPT);
    await app.press('Corner Bakery');
    await setCategory(app, 'Work');
    await app.press('Read again');
    await app.press('Back');
    // This one is queued later, so its arrival shows that the indexer has run.
    await app.takeScreenshot('Plum cake recipe');
    await expectInbox(app, 2);
    await app.press('Corner Bakery');
    await app.seeControl('Category, Work');
  },

  async '8. Offline'(app) {
    await app.goOffline();
    await onboard(app);
    await app.takeScreenshot('Locker number seven');
    await search(app, 'locker');
    await app.seeHighlight('Locker');
  },

  async '9. Delete all'(app) {
    await startWith(app, ...TEN);
    await remind(app, 'Carrot cake recipe', 'Buy carrots');
    await remind(app, 'Walnut cake recipe', 'Buy walnuts');
    await app.press('Settings');
    await deleteAll(app);
    await app.press('Back');
    await app.wait(3);
    await findNothing(app, 'cake', 'Indexing is stopped');
    await app.expectNotifications([]);
    await app.expectPhotos(10);
  },

  async '10. Weekly review'(app) {
    await startWith(app, ...TEN.slice(0, 5));
    await app.press('Inbox', 'tab');
    await app.press('Weekly review');
    await app.press('Clear backlog');
    for (const left of [5, 4, 3, 2, 1]) {
      await app.seeText(`${left} to review`);
      await app.seeControl(TEN[left - 1]!);
      await app.press('Archive');
    }
    await app.press('Done');
    await app.press('Back');
    await expectInbox(app, 0);
  },

  async '11. Backup round trip'(app) {
    await startWith(app, RECEIPT);
    await remind(app, 'Corner Bakery', 'Claim it back');
    await app.press('Corner Bakery');
    await setCategory(app, 'Work');
    await app.press('Back');
    await upgrade(app);
    await app.press('Export backup');
    await app.seeText('Passphrase (optional)');
    await app.saveFile(() => app.press('Export backup'));
    await deleteAll(app);
    await app.pickFile(() => app.press('Restore backup'));
    await app.seeText('Screenshots restored: 1 of 1');
    await app.press('Close');
    await app.press('Back');
    await app.press('Corner Bakery');
    await app.seeControl('Category, Work');
    await app.seeText('Claim it back');
  },

  async '12. Denied permission'(app) {
    await onboard(app, 'deny');
    await app.seeText('Permission needed');
    await app.seeControl('Open settings');
  },
};
