import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openProbe, type Probe } from '@tools/probe/probe';

let directory: string;
let probe: Probe;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'probe-test-'));
  probe = await openProbe(directory);
});

afterEach(async () => {
  await probe.close();
  rmSync(directory, { recursive: true, force: true });
});

async function ask(request: object): Promise<object> {
  return (await probe.accept(JSON.stringify(request))).reply;
}

test.each([
  [
    'Harbour Bakery\nTotal $42.50',
    { kind: null, title: 'Harbour Bakery', total: '42.50 USD', masked: null },
  ],
  ['Wool socks $12.00\nAdd to cart', { category: 'shopping', total: null }],
  ['Your verification code is 482913', { masked: 'Your verification code is ••••••' }],
])('the answer to %j', async (text, expected) => {
  expect(await ask({ add: 'a', text })).toMatchObject({ text, ...expected });
});

test('each answer and each hit is of the screenshot that was named', async () => {
  const shared = { name: 'IMG_1.PNG', takenAt: '2027-01-06T12:00:00Z' };
  await ask({ add: 'a', text: 'Gate 22', ...shared });
  expect(await ask({ add: 'b', text: 'Seat 4', ...shared })).toMatchObject({ text: 'Seat 4' });
  expect(await ask({ search: 'gate 2', language: 'de' })).toMatchObject({
    hits: [{ id: 'a', near: false }],
  });
});

test('a language that the app lacks is refused', async () => {
  expect(await ask({ search: 'gate', language: 'tlh' })).toHaveProperty('error');
});
