import fc from 'fast-check';
import { FREE_LIMIT } from '@/core/api';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { indexTerms } from '@/core/rules/search/index-terms';
import { foldWords } from '@/core/rules/text/words';
import { createWorld } from '../support/world';
import { perform, steps } from './commands';
import { widen } from './library-commands';
import { createModel } from './model';

// A small limit, so that short sequences reach it.
jest.mock('@/core/api/account', () => ({ FREE_LIMIT: 4 }));

const SEQUENCES = Number(process.env.SEQUENCES ?? 60);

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

/** Checks each picture that the app sees, and notes what a crash had left open. Answers with their number. */
async function expectNothingLost({ rows }, world, model) {
  const stored = await rows(`
    select asset_id as id, stamp, note, manual_category as category, review_state as review,
      index_state = 'removed' as removed, key in (select key from reminders) as reminded
    from screenshots where absence is null`);
  const seen = [...stored].filter(world.isCurrent);
  for (const row of seen) {
    const picture = model.pictures.get(row.id);
    const actual = { ...row, removed: Boolean(row.removed), reminded: Boolean(row.reminded) };
    for (const [field, values] of Object.entries(picture.may)) {
      expect({ [`${row.id} ${field}`]: values }).toEqual({
        [`${row.id} ${field}`]: expect.arrayContaining([actual[field]]),
      });
      picture.may[field] = [actual[field]];
    }
    picture.everRemoved ||= actual.removed;
  }
  return seen.length;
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

async function run(sequence, inFolder) {
  let power;
  const prepare = (ports) => {
    ports.notifications.permission = 'granted';
    power = crashable(ports.database);
    const { reportError } = ports.system;
    // A process that was killed reports nothing.
    ports.system.reportError = (error) => power.writesLeft < 0 || reportError(error);
  };
  const world = await createWorld({}, { prepare, inFolder });
  const model = createModel();
  const { launch } = world;
  Object.assign(world, {
    launch: () => ((model.undos = []), launch()),
    isCurrent({ id, stamp }) {
      const asset = world.ports.photos.assets.get(id);
      return asset !== undefined && stampOf(asset) === stamp;
    },
    /** Syncs, and starts the app again if it has crashed. */
    async syncWhole() {
      await world.pass(0).then(world.sync);
      if (power.writesLeft >= 0) return;
      power.writesLeft = Infinity;
      await world.launch();
    },
  });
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
      await world.syncWhole();
      power.writesLeft = Infinity;
      model.latest = Math.max(model.latest, world.ports.clock.now() + 500);
      await world.pass(1000);

      await expectNothingLost(power, world, model);
      await expectIndexEqualsRows(power);
      await expectNotificationsEqualReminders(power, world);
      expect(world.scheduled().filter(({ target }) => target.kind === 'review')).toHaveLength(1);
      // Undo gives back what a lapsed plan had left indexed.
      if (!world.app.premium.current().isPremium && step.name !== 'undo')
        expect(await countIndexed()).toBeLessThanOrEqual(ceiling);
    }
    await widen(world).then(world.app.indexing.resume).then(world.settle);
    expect(await expectNothingLost(power, world, model)).toBe(model.pictures.size);
  } finally {
    zone.mockRestore();
    await world.end();
  }
}

test.each([
  ['on a phone', false],
  ['in a folder', true],
])(
  'whatever happens %s, and wherever it crashes, nothing is lost and everything agrees',
  (_, inFolder) =>
    fc.assert(
      fc.asyncProperty(steps, (sequence) => run(sequence, inFolder)),
      {
        seed: 7,
        numRuns: SEQUENCES,
        includeErrorInReport: true,
      },
    ),
  3000 * SEQUENCES,
);
