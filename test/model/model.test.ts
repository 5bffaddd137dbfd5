import fc from 'fast-check';
import { FREE_LIMIT } from '@/core/api';
import { indexTerms } from '@/core/search/index-terms';
import { foldWords } from '@/core/text/words';
import { createWorld } from '../support/world';
import { BLANK, perform, steps } from './commands';

// A small limit, so that short sequences reach it.
jest.mock('@/core/api/account', () => ({ FREE_LIMIT: 4 }));

const SEQUENCES = Number(process.env.SEQUENCES ?? 100);

/** Cuts the connection at a chosen write, without a rollback or a goodbye, as a killed process does. */
function crashable(database) {
  const { open } = database;
  const power = {
    writesLeft: Infinity,
    connection: undefined,
    rows: (sql) => power.connection.execute(sql, []),
  };
  database.open = async () => {
    const connection = (power.connection = await open());
    return {
      close: connection.close,
      async execute(sql, parameters) {
        if (!/^\s*(select|pragma)/.test(sql) && --power.writesLeft < 0) await connection.close();
        return connection.execute(sql, parameters);
      },
    };
  };
  return power;
}

async function expectNothingLost({ rows }, model) {
  const stored = await rows(`
    select id, note, manual_category as category, review_state as review, index_state = 'removed' as removed,
      key in (select key from reminders) as reminded from screenshots`);
  for (const [id, allowed] of model.pictures) {
    const row = stored.find((candidate) => candidate.id === id) ?? BLANK;
    const actual = { ...row, removed: Boolean(row.removed), reminded: Boolean(row.reminded) };
    expect(
      Object.keys(allowed)
        .filter((field) => !allowed[field].includes(actual[field]))
        .map((field) => `${id} ${field}`),
    ).toEqual([]);
  }
}

async function expectIndexEqualsRows({ rows }) {
  const texts = await rows(
    `select key, coalesce(text, '') as text, note from screenshots left join pages using (key)`,
  );
  const wanted = texts.flatMap(({ key, text, note }) =>
    indexTerms(`${foldWords(text)}\n${foldWords(note)}`)
      .split(' ')
      .filter(Boolean)
      .map((term) => `${key} ${term}`),
  );
  await rows(
    'create virtual table if not exists temp.held using fts5vocab(main, search_terms, instance)',
  );
  const held = await rows('select doc, term from temp.held');
  expect([...held].map(({ doc, term }) => `${doc} ${term}`).sort()).toEqual(
    [...new Set(wanted)].sort(),
  );
}

async function expectNotificationsEqualReminders({ rows }, { ports, scheduled }) {
  const stored = [
    ...(await rows(
      'select r.id, fire_at from reminders as r join screenshots using (key) where absence is null',
    )),
  ].map(({ id, fire_at }) => ({
    id: `reminder-${id}`,
    trigger: { at: fire_at },
  }));
  const ahead = (list) =>
    list
      .filter(({ trigger }) => trigger.at > ports.clock.now())
      .map(({ id, trigger }) => `${id} ${trigger.at}`)
      .sort();
  expect(ahead(scheduled())).toEqual(ahead(stored));
}

async function run(sequence) {
  let power;
  const prepare = (ports) => {
    ports.notifications.permission = 'granted';
    power = crashable(ports.database);
  };
  const world = await createWorld({}, { prepare });
  const model = { pictures: new Map(), added: 0, backup: null, zone: 0 };
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(() => model.zone);
  const countIndexed = async () =>
    (await power.rows("select 1 from screenshots where index_state = 'indexed'")).length;
  try {
    await world.app.settings.update({ weeklyReview: true });
    for (const step of sequence) {
      const ceiling = world.app.premium.current().isPremium
        ? Infinity
        : Math.max(FREE_LIMIT, await countIndexed());
      power.writesLeft = step.crashAt;
      await perform(step, world, model).catch(
        (error) => power.writesLeft < 0 || Promise.reject(error),
      );
      await world.pass(0).then(world.sync);
      const crashed = power.writesLeft < 0;
      power.writesLeft = Infinity;
      if (crashed) await world.launch();

      await expectNothingLost(power, model);
      await expectIndexEqualsRows(power);
      await expectNotificationsEqualReminders(power, world);
      expect(world.scheduled().filter(({ target }) => target.kind === 'review')).toHaveLength(1);
      if (!world.app.premium.current().isPremium)
        expect(await countIndexed()).toBeLessThanOrEqual(ceiling);
    }
  } finally {
    zone.mockRestore();
    await world.end();
  }
}

test(
  'whatever happens, and wherever it crashes, nothing is lost and everything agrees',
  () =>
    fc.assert(fc.asyncProperty(steps, run), {
      seed: 7,
      numRuns: SEQUENCES,
      includeErrorInReport: true,
    }),
  3000 * SEQUENCES,
);
