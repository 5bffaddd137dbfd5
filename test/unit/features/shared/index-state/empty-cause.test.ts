import { emptyCauseOf } from '@/features/shared/index-state/empty-cause';

const NOTHING = {
  access: 'all',
  phase: 'idle',
  total: 0,
  indexed: 0,
  pending: 0,
  failed: 0,
  removed: 0,
  vanished: 0,
};
const ALL_READ = { total: 5, indexed: 5 };
const PARTLY_READ = { total: 5, indexed: 2, pending: 3 };

test.each([
  [{}, null, null],
  [{ phase: 'starting' }, 'starting', 'starting'],
  [{ phase: 'stopped' }, 'stopped', 'stopped'],
  [{ phase: 'blocked' }, 'blocked', 'blocked'],
  [{ access: 'limited' }, 'noneChosen', 'noneChosen'],
  [{ removed: 2 }, 'allRemoved', 'allRemoved'],
  [{ removed: 2, vanished: 30 }, 'allVanished', 'allVanished'],
  [{ total: 2, failed: 2 }, null, 'allFailed'],
  [{ ...ALL_READ, access: 'denied' }, 'noAccess', 'noAccess'],
  [{ ...ALL_READ, phase: 'blocked' }, null, null],
  [{ ...ALL_READ, removed: 1, failed: 1 }, null, null],
  [{ ...PARTLY_READ, phase: 'indexing' }, null, 'unfinished'],
  [{ ...PARTLY_READ, phase: 'paused' }, null, 'paused'],
  [{ ...PARTLY_READ, phase: 'waiting' }, null, 'waiting'],
  [{ ...PARTLY_READ, phase: 'blocked' }, null, 'blocked'],
])('with %j a list of pictures blames %s, and one of text %s', (part, pictures, text) => {
  const status = { ...NOTHING, ...part };
  expect([emptyCauseOf(status, 'pictures'), emptyCauseOf(status, 'text')]).toEqual([
    pictures,
    text,
  ]);
});
