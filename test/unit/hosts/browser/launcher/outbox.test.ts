import { createSignal } from '@/core/rules/signal';
import { createOutbox } from '@/hosts/browser/launcher/outbox';

function openOutbox() {
  const { listen, send } = createSignal();
  const line = { lost: true, arrived: [], restore: () => send((line.lost = false)) };
  const post = createOutbox({ isLost: () => line.lost, onChange: listen });
  line.type = (id, text) =>
    post(id, async () => {
      if (line.lost || text === 'refused') throw new Error('Not saved');
      line.arrived.push(text);
    });
  return line;
}

test('the last text of each note arrives when the launcher is back', async () => {
  const line = openOutbox();
  const sent = [line.type('a', 'For'), line.type('b', 'Other'), line.type('a', 'For Sunday')];
  await new Promise(setImmediate);
  line.restore();
  await Promise.all(sent);
  expect(line.arrived).toEqual(['Other', 'For Sunday']);
});

test('a text that waited never lands on a newer one', async () => {
  const line = openOutbox();
  const waiting = line.type('a', 'For');
  await new Promise(setImmediate);
  line.restore();
  await Promise.all([line.type('a', 'For Sunday'), waiting]);
  expect(line.arrived).toEqual(['For Sunday']);
});

test("the launcher's own refusal is not waited out", async () => {
  const line = openOutbox();
  line.restore();
  await expect(line.type('a', 'refused')).rejects.toThrow('Not saved');
});
