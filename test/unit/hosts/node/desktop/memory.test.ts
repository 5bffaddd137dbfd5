import { readFileSync } from 'node:fs';
import { performance } from 'node:perf_hooks';
import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { trimMemoryWhenIdle } from '@/hosts/node/desktop/memory';
import { temporaryHome } from '@test/support/desktop';
import { eventually } from '@test/support/real-folders';

afterEach(() => jest.useRealTimers().restoreAllMocks());

// Other systems do not show what a process has mapped.
(process.platform === 'linux' ? test : test.skip)(
  'each time that it has grown and is idle, the process lets go of the database and its garbage',
  async () => {
    jest.useFakeTimers({ doNotFake: ['performance', 'setImmediate', 'setTimeout', 'nextTick'] });
    jest.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization: 0 });
    let size = 0;
    jest.spyOn(process.memoryUsage, 'rss').mockImplementation(() => (size += 1e8));
    const home = temporaryHome();
    const isMapped = () => readFileSync('/proc/self/maps', 'utf8').includes(`${home}/library.db\n`);
    const { database, stop } = trimMemoryWhenIdle(createNodeDatabase(home));
    const { execute, close } = await database.open();
    await execute('pragma mmap_size = 268435456', []);
    await execute('create table pages as select randomblob(100000) as page', []);

    for (let round = 0; round < 2; round++) {
      const garbage = new WeakRef(await execute('select * from pages', []).then(() => ({})));
      expect(isMapped()).toBe(true);
      jest.advanceTimersByTime(10_000);
      await eventually(() =>
        expect([isMapped(), Boolean(garbage.deref())]).toEqual([false, false]),
      );
    }
    await close().finally(stop);
  },
);
