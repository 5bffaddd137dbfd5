import { once } from 'node:events';
import { join } from 'node:path';
import { forkReader, STEP } from '@/hosts/node/reader/channel';
import { createPool } from '@/hosts/node/reader/pool';
import { temporaryHome } from '@test/support/desktop';
import { startReaderFromSource } from '@tools/reader/from-source';

const ACTOR = `
  const acts = {
    work: () => (process.send('${STEP}'), 'done'),
    exit: () => process.exit(0),
    hang() { for (process.send('${STEP}');;); },
    trap() { throw new WebAssembly.RuntimeError('unreachable'); },
    mistake: function misspelled() { null.length; },
  };
  require(${JSON.stringify(require.resolve('comlink'))}).expose(
    { ready() {}, read: (act) => acts[act]() },
    {
      postMessage: (message) => process.send(message),
      addEventListener: (_, listener) => process.on('message', (data) => listener({ data })),
    },
  );`;
const NEVER = new AbortController().signal;

let pool, readers;
afterEach(() => pool.release());

function open(start) {
  readers = [];
  pool = createPool(() => readers[readers.push(start()) - 1]);
}

function openActors(code = ACTOR) {
  open(() => forkReader(join(temporaryHome({ 'actor.cjs': code }), 'actor.cjs')));
  return (act, signal = NEVER, onStep) => pool.run((api) => api.read(act), signal, onStep);
}

test("a mistake in the reader keeps its stack, and is not the picture's failure", async () => {
  await expect(openActors()('mistake')).rejects.toMatchObject({
    name: 'TypeError',
    stack: expect.stringContaining('misspelled'),
  });
});

test.each(['exit', 'trap'])('after a reader dies by %s, another takes over', async (act) => {
  const run = openActors();
  await expect(run(act)).rejects.toMatchObject({ name: 'RecognitionFailure', code: 'crashed' });
  expect([await run('work'), await run('work'), readers.length]).toEqual(['done', 'done', 2]);
});

test('a reader that ended while it had no work is not used again', async () => {
  const run = openActors();
  await run('work');
  readers[0].kill();
  await once(readers[0], 'exit');
  expect(await run('work')).toBe('done');
});

test('a busy reader is heard, and is ended when the caller gives up', async () => {
  const controller = new AbortController();
  const hanging = openActors()('hang', controller.signal, () => controller.abort());
  const ended = once(readers[0], 'exit');
  await expect(hanging).rejects.toBeInstanceOf(Error);
  expect(await ended).toEqual([null, 'SIGKILL']);
});

test('a reader that cannot start blames no picture', async () => {
  await expect(openActors('process.exit(1)')('work')).rejects.toMatchObject({
    name: 'Fault',
    code: 'recognizer_unavailable',
  });
});

test('the real reader outlasts Ctrl+C, and ends with its launcher', async () => {
  open(startReaderFromSource);
  await pool.run((api) => api.ready(), NEVER);
  readers[0].kill('SIGINT');
  await pool.run((api) => api.ready(), NEVER);
  readers[0].disconnect();
  expect(await once(readers[0], 'exit')).toEqual([0, null]);
});
