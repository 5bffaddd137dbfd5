import { openLauncherIn, openPausedLauncher } from '@test/support/desktop';
import { until } from '@test/support/world';

const VISITOR = {
  locales: ['de-DE'],
  zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
};
const { now } = Date;
afterEach(() => (Date.now = now));

const remind = (calls) =>
  calls.reminders.save({
    screenshotId: 'a.png',
    fireAt: Date.now() + 3_600_000,
    note: 'Buy plums',
  });

/** As after the computer's sleep, the clock has moved on and no timer has. */
const sleepHours = (hours) => (Date.now = () => now() + hours * 3_600_000);

async function remindWithNoPage() {
  const launcher = await openPausedLauncher();
  await launcher.calls.launcher.describe(VISITOR);
  await remind(launcher.calls);
  launcher.close();
  await until(() => launcher.desktop.pages.size === 0);
  sleepHours(1);
  await until(() => launcher.tray.shown.size > 0);
  return {
    ...launcher,
    shown: [...launcher.tray.shown.values()][0],
    app: await launcher.desktop.app(),
  };
}

test("with no page open the system shows a reminder, in the last browser's language", async () => {
  const { shown, opened, app } = await remindWithNoPage();
  expect([shown.body, shown.buttons[1]]).toEqual([
    'Buy plums',
    { action: 'done', title: 'Fertig' },
  ]);
  shown.press('open');
  expect(opened).toMatchObject([{ screenshotId: 'a.png' }]);
  shown.press('done');
  await app.indexing.settled();
  expect(await app.reminders.list()).toEqual([]);
});

test("the system's notification goes with its screenshot", async () => {
  const { tray, app } = await remindWithNoPage();
  await app.library.remove(['a.png']).then(app.indexing.settled);
  expect(tray.shown.size).toBe(0);
});

test.each([
  ['shows it', async () => true, 0],
  ['may not show it', async () => false, 1],
  ['is frozen', () => new Promise(() => {}), 1],
])(
  'where an open page %s, the system makes up for it or keeps quiet',
  async (_, show, bySystem) => {
    const asked = [];
    const { calls, tray } = await openPausedLauncher({
      show: (due) => asked.push(due.body) && show(),
    });
    await remind(calls);
    sleepHours(1);
    await until(() => asked.length > 0 && tray.shown.size >= bySystem);
    await calls.indexing.settled();
    expect([asked, tray.shown.size]).toEqual([['Buy plums'], bySystem]);
  },
);

test('a reminder that is set while the notification service is away comes all the same', async () => {
  const { calls, tray } = await openPausedLauncher({ show: () => false });
  tray.available = false;
  await remind(calls);
  expect(await calls.launcher.systemCanNotify()).toBe(false);
  tray.available = true;
  sleepHours(1);
  await until(() => tray.shown.size > 0);
  expect([...tray.shown.values()]).toMatchObject([{ body: 'Buy plums' }]);
});

test('a reminder that nobody could show is tried again', async () => {
  const { calls, tray } = await openPausedLauncher({ show: () => false });
  const printed = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(tray, 'show').mockRejectedValueOnce(new Error('No service.'));
  await remind(calls);
  sleepHours(1);
  await until(() => printed.mock.calls.length > 0);
  sleepHours(2);
  await until(() => tray.shown.size > 0);
  expect(printed.mock.calls).toEqual([[expect.stringContaining('No service.')]]);
});

test('a reminder that came due while the launcher was stopped is shown at its start, once', async () => {
  let launcher = await openPausedLauncher();
  await remind(launcher.calls);
  const shownAtStart = async () => {
    await launcher.desktop.close();
    sleepHours(2);
    launcher = await openLauncherIn(launcher.home);
    await (await launcher.desktop.app()).indexing.settled();
    await until(async () => (await launcher.desktop.notifications.listScheduled()).length === 0);
    return [...launcher.tray.shown.values()].map(({ body }) => body);
  };
  expect([await shownAtStart(), await shownAtStart()]).toEqual([['Buy plums'], []]);
});
