import { defaultReminderTime } from '@/core/rules/reminder-times';
import { DAY, HOUR, openWorld, START } from '@test/support/world';

test.each([
  ['No date at all', new Date(2027, 0, 14, 9)],
  ['Booked January 2, 2027 for March 3, 2027', new Date(2027, 2, 3, 9)],
  ['Departs March 3, 2027 at 6:30 AM', new Date(2027, 2, 3, 5, 30)],
])('the default for "%s"', async (text, time) => {
  const world = await openWorld({ a: text });
  expect(defaultReminderTime((await world.shot('a')).details, world.ports.clock.now())).toBe(
    time.getTime(),
  );
});

test('a time that is not ahead is refused', async () => {
  expect(await (await openWorld({ a: 'Hello' })).remind('a', 0)).toEqual({
    ok: false,
    error: 'in_the_past',
  });
});

test('a notification follows edits and cancelling, and shows no recognised text', async () => {
  const world = await openWorld({ a: 'Marzipan' });
  await world.remind('a');
  expect(JSON.stringify(world.scheduled())).not.toMatch('Marzipan');
  const [{ id }] = await world.app.reminders.list();
  await world.app.reminders.save({ id, screenshotId: 'a', fireAt: START + DAY, note: 'Later' });
  expect(world.scheduled()).toMatchObject([{ body: 'Later', trigger: { at: START + DAY } }]);
  await world.app.reminders.cancel(id).then(world.settle);
  expect(world.scheduled()).toEqual([]);
});

test('with notifications off a reminder is saved, and is scheduled once they are on', async () => {
  const world = await openWorld({ a: 'Hello' });
  world.ports.notifications.permission = 'denied';
  expect(await world.remind('a')).toMatchObject({ ok: true, value: { permission: 'denied' } });
  world.ports.notifications.permission = 'granted';
  world.ports.toForeground();
  await world.settle();
  expect(world.scheduled()).toHaveLength(1);
});

test('more reminders than the system holds are scheduled soonest first, and topped up', async () => {
  const world = await openWorld({ a: 'Hello' });
  for (let hours = 70; hours > 0; hours--) await world.remind('a', hours * HOUR);
  const latest = () => Math.max(...world.scheduled().map(({ trigger }) => trigger.at));
  expect([world.scheduled().length, latest()]).toEqual([60, START + 60 * HOUR]);
  await world.pass(5 * HOUR);
  expect(latest()).toBe(START + 65 * HOUR);
});

test('after a reboot only what is ahead is scheduled, and a second launch changes nothing', async () => {
  const world = await openWorld({ a: 'Hello' });
  await Promise.all([world.remind('a', HOUR, 'Past'), world.remind('a', 2 * DAY, 'Ahead')]);
  await world.pass(DAY);
  world.ports.notifications.scheduled.clear();
  const schedule = jest.spyOn(world.ports.notifications, 'schedule');
  await world.launch().then(world.launch);
  expect(schedule.mock.calls).toMatchObject([[{ body: 'Ahead' }]]);
  expect(await world.app.reminders.list()).toMatchObject([{ overdue: true }, { overdue: false }]);
});

test('Snooze and Done work from the notification', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.remind('a');
  const [{ target }] = world.scheduled();
  await world.pass(HOUR);
  world.ports.notifications.respond({ action: 'snooze', target });
  await world.settle();
  expect(world.scheduled()).toMatchObject([{ trigger: { at: START + 2 * HOUR } }]);
  await world.pass(HOUR);
  world.ports.notifications.respond({ action: 'done', target });
  await world.settle();
  expect([await world.app.reminders.list(), world.scheduled()]).toEqual([[], []]);
});

test('the weekly review stays on Monday at 09:00, and is set anew in another zone or language', async () => {
  const world = await openWorld(
    {},
    { prepare: (ports) => (ports.notifications.permission = 'granted') },
  );
  await world.app.settings.update({ weeklyReview: true }).then(world.settle);
  const schedule = jest.spyOn(world.ports.notifications, 'schedule');
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);
  await world.launch();
  await world.app.settings.update({ language: 'de' }).then(world.settle);
  zone.mockRestore();
  expect(schedule).toHaveBeenCalledTimes(2);
  expect(world.scheduled()).toMatchObject([
    { title: 'Deine Woche in Screenshots', trigger: { weekday: 1, hour: 9, minute: 0 } },
  ]);
});

test('on a Monday the review shows the week that just ended', async () => {
  const world = await openWorld({ a: 'Total $5.00', b: 'Total $6.00', c: 'Hotel' });
  await world.pass(5 * DAY);
  const week = await world.app.review.week();
  expect(week).toMatchObject({
    total: 3,
    unreviewed: 3,
    hasNext: true,
    groups: [{ category: 'receipt', count: 2 }, { category: 'travel' }],
  });
  expect(week.days.map(({ counts }) => counts.receipt)).toEqual([0, 0, 2, 0, 0, 0, 0]);
  await world.pass(DAY);
  expect(await world.app.review.week()).toMatchObject({ total: 0, hasNext: false });
});

describe('a notification on show', () => {
  async function withOneShown() {
    const world = await openWorld({ a: 'Hello' });
    await world.remind('a', HOUR, 'Private').then(() => world.pass(2 * HOUR));
    const [{ target }] = world.ports.notifications.shown.values();
    const move = () =>
      world.app.reminders.save({
        id: target.reminderId,
        screenshotId: 'a',
        fireAt: START + DAY,
        note: '',
      });
    return { ...world, target, move };
  }

  test.each([
    ['is moved', (world) => world.move()],
    ['is erased by Remove', ({ app }) => app.library.remove(['a'])],
    [
      'is hidden by narrowed access',
      (world) => ((world.ports.photos.access = 'limited'), world.sync()),
    ],
  ])('is withdrawn when its reminder %s', async (_, change) => {
    const world = await withOneShown();
    await change(world).then(world.settle);
    expect(await world.ports.notifications.listShown()).toEqual([]);
  });

  test('cannot end the reminder once that has been moved', async () => {
    const { move, ports, target, settle, scheduled } = await withOneShown();
    await move();
    ports.notifications.respond({ action: 'done', target });
    await settle();
    expect(scheduled()).toMatchObject([{ trigger: { at: START + DAY } }]);
  });
});

test('a secret in a note is masked in the notification, the list and the CSV', async () => {
  const world = await openWorld({ a: 'Total $5.00\nPassword: tulip-9-Garden' }, { premium: true });
  const [note, masked] = ['Try tulip-9-Garden, PIN 4821', 'Try ••••••••••••••, PIN ••••'];
  await world.remind('a', HOUR, note);
  await world.app.library.setNote('a', note);
  expect([world.scheduled(), await world.app.reminders.list()]).toMatchObject([
    [{ body: masked }],
    [{ note, maskedNote: masked }],
  ]);
  expect(await world.csv()).toContain(masked);
});
