import { deepStrictEqual, strictEqual } from 'node:assert';
import { by, device, element, waitFor } from 'detox';
import { DateTime } from 'luxon';
import { namePattern, type Driver } from '../driver';
import {
  addScreenshot,
  countScreenshots,
  notificationBodies,
  shell,
  tapSystemText,
} from './emulator';

const PATIENCE = 180_000;

async function shown(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  const found = element(matcher).atIndex(0);
  await waitFor(found).toExist().withTimeout(PATIENCE);
  return found;
}

/** Scrolls to it, where it lies below the edge of the screen. */
async function reach(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  const found = await shown(matcher);
  const { visible } = (await found.getAttributes()) as Detox.ElementAttributes;
  if (!visible) await waitFor(found).toBeVisible().whileElement(by.id('body')).scroll(300, 'down');
  return found;
}

/** The release build on an Android emulator. An iOS simulator cannot be given a picture that counts as a screenshot. */
export const deviceDriver: Driver = {
  start: () => device.launchApp({ newInstance: true }),
  async answerAccess(answer) {
    await deviceDriver.press('Allow access');
    await tapSystemText(answer === 'allow' ? /^Allow( all)?$/ : /^Don.t allow$/);
  },
  press: async (name) => (await reach(by.label(namePattern(name)))).tap(),
  type: async (label, text) =>
    (await reach(by.label(label).and(by.type('android.widget.EditText')))).replaceText(text),
  async pickTime(minutes) {
    const time = DateTime.now().plus({ minutes });
    await element(by.id('pick-date')).tap();
    await element(by.type('android.widget.DatePicker')).setDatePickerDate(time.toISO(), 'ISO8601');
    await tapSystemText(/^OK$/);
    await element(by.id('pick-time')).tap();
    await tapSystemText(/text input mode/);
    for (const [at, part] of ['HH', 'mm'].entries())
      await element(by.type('android.widget.EditText'))
        .atIndex(at)
        .replaceText(time.toFormat(part));
    await tapSystemText(/^OK$/);
  },
  seeText: async (text) => void (await shown(by.text(text))),
  seeControl: async (name) => void (await shown(by.label(namePattern(name)))),
  // Android draws nested text as one view, so this finds the snippet and cannot see its colour.
  seeHighlight: async (text) =>
    void (await shown(by.text(new RegExp(`.*${text}.*`)).withAncestor(by.id('shot')))),
  takeScreenshot: addScreenshot,
  async takeBlankScreenshots(count) {
    for (let taken = 0; taken < count; taken++) await addScreenshot(' ');
  },
  async expectPhotos(count) {
    strictEqual(countScreenshots(), count);
  },
  goOffline: async () => void shell('cmd connectivity airplane-mode enable'),
  wait: (minutes) => new Promise((resolve) => setTimeout(resolve, minutes * 60_000)),
  async expectNotifications(bodies) {
    deepStrictEqual(notificationBodies(), bodies);
  },
  async tapNotification() {
    shell('cmd statusbar expand-notifications');
    await tapSystemText(/^Screenshot reminder$/);
  },
  async saveFile(steps) {
    await steps();
    await tapSystemText(/^(Files by Google|Download)$/);
  },
  async pickFile(steps) {
    await steps();
    await tapSystemText(/^screenshot-search-.*\.json$/);
  },
};
