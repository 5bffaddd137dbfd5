import { DAY, openWorld, START } from '@test/support/world';

test.each(['pending', 'cancelled', 'failed'])('a %s purchase grants nothing', async (outcome) => {
  const { app, ports } = await openWorld();
  ports.purchases.outcome = outcome;
  expect([await app.premium.purchase('monthly'), app.premium.current().isPremium]).toEqual([
    outcome,
    false,
  ]);
});

test('an approval and a refund arrive from the store', async () => {
  const world = await openWorld();
  for (const subscription of [{ plan: 'monthly', expiresAt: null }, null]) {
    world.ports.purchases.subscription = subscription;
    world.ports.purchases.announce();
    await world.pass(0);
    expect(world.app.premium.current().isPremium).toBe(subscription !== null);
  }
});

test('restoring tells no store from no purchase', async () => {
  const { app, ports } = await openWorld();
  expect(await app.premium.restore()).toBe('nothing');
  Object.assign(ports.purchases, {
    online: false,
    subscription: { plan: 'yearly', expiresAt: null },
  });
  expect(await app.premium.restore()).toBe('offline');
  ports.purchases.online = true;
  expect(await app.premium.restore()).toBe('restored');
});

test.each([
  ['its expiry', START + 30 * DAY, 30],
  ['14 days, where the store names no expiry', null, 14],
])('offline, premium lasts until %s', async (_, expiresAt, days) => {
  const world = await openWorld(
    {},
    { prepare: (ports) => (ports.purchases.subscription = { plan: 'monthly', expiresAt }) },
  );
  world.ports.purchases.online = false;
  await world.pass(days * DAY - 1).then(world.launch);
  expect(world.app.premium.current().isPremium).toBe(true);
  await world.pass(1);
  expect(world.app.premium.current().isPremium).toBe(false);
});

test('the core itself refuses a free user what is premium', async () => {
  const text =
    'The concert is on March 3, 2027 at 12 Main Street, Springfield, IL 62701. Doors open early, so please bring this message and some patience with you.';
  const { app, shot, csv, exported } = await openWorld({ a: text });
  expect((await shot('a')).summary).toBe('locked');
  const attempts = await Promise.allSettled([
    app.collections.shots('savedLinks', { limit: 1 }),
    app.collections.create('Saved', { query: 'concert', filter: {} }),
    app.spending.months(1),
    csv(),
    exported(),
    app.backup.restore(null, {}),
  ]);
  expect(attempts.map(({ reason }) => reason?.code)).toEqual(Array(6).fill('premium_required'));
});
