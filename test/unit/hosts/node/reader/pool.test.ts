import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createPool } from '@/hosts/node/reader/pool';

const THREAD = `
  const acts = {
    work: () => 'done',
    exit: () => process.exit(0),
    hang() { for (;;); },
    trap() { throw new WebAssembly.RuntimeError('unreachable'); },
    mistake: function misspelled() { null.length; },
  };
  require('comlink').expose(
    { ready() {}, read: (act) => acts[act]() },
    require('comlink/dist/umd/node-adapter')(require('node:worker_threads').parentPort),
  );`;

let pool, threads;
afterEach(() => pool.release());

function open(code = THREAD) {
  threads = [];
  pool = createPool(() => threads[threads.push(new Worker(code, { eval: true })) - 1]);
  return (act, signal = new AbortController().signal) => pool.run((api) => api.read(act), signal);
}

test("a mistake in the reader keeps its stack, and is not the picture's failure", async () => {
  await expect(open()('mistake')).rejects.toMatchObject({
    name: 'TypeError',
    stack: expect.stringContaining('misspelled'),
  });
});

test.each(['exit', 'trap'])('after a thread dies by %s, another takes over', async (act) => {
  const run = open();
  await expect(run(act)).rejects.toMatchObject({ name: 'RecognitionFailure', code: 'crashed' });
  expect([await run('work'), await run('work'), threads.length]).toEqual(['done', 'done', 2]);
});

test('a thread that ended while it had no work is not used again', async () => {
  const run = open();
  await run('work').then(() => threads[0].terminate());
  expect(await run('work')).toBe('done');
});

test('a stuck thread is ended when the caller gives up', async () => {
  const run = open();
  await run('work');
  const ended = once(threads[0], 'exit');
  await expect(run('hang', AbortSignal.timeout(200))).rejects.toBeInstanceOf(Error);
  await ended;
});

test.each(['throw new Error()', 'process.exit(1)'])(
  'a thread that starts with %s blames no picture',
  async (code) => {
    await expect(open(code)('work')).rejects.toMatchObject({
      name: 'Fault',
      code: 'recognizer_unavailable',
    });
  },
);
