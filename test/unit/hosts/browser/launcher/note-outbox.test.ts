import { createSignal } from '@/core/rules/signal';
import { createNoteOutbox } from '@/hosts/browser/launcher/note-outbox';

/** A page with a note on show, whose launcher has just gone. */
async function loseLauncher(note) {
  const { listen, send } = createSignal();
  const launcher = { note, lost: false, comeBack: () => send((launcher.lost = false)) };
  async function write(_id, text) {
    if (launcher.lost || text === 'refused') throw new Error('Not saved');
    launcher.note = text;
  }
  const library = { get: async () => ({ note: launcher.note }), setNote: write, draftNote: write };
  const notes = createNoteOutbox({
    calls: { library },
    isLost: () => launcher.lost,
    onChange: listen,
  });
  await notes.get('a');
  launcher.lost = true;
  async function type(...texts) {
    const saved = Promise.all(texts.map((text) => notes.setNote('a', text)));
    await new Promise(setImmediate);
    return { saved };
  }
  return { launcher, notes, type };
}

test('the last text arrives when the launcher is back, even a shorter one', async () => {
  const { launcher, type } = await loseLauncher('For Sunday');
  const { saved } = await type('For Sun', 'For');
  launcher.comeBack();
  await saved;
  expect(launcher.note).toBe('For');
});

test('a text that waited never lands on a newer one', async () => {
  const { launcher, notes, type } = await loseLauncher('');
  const { saved } = await type('For');
  launcher.comeBack();
  await Promise.all([notes.setNote('a', 'For Sunday'), saved]);
  expect(launcher.note).toBe('For Sunday');
});

test('a note that was written elsewhere meanwhile is kept too', async () => {
  const { launcher, type } = await loseLauncher('For Sunday');
  const { saved } = await type('For Monday');
  launcher.note = 'With cream';
  launcher.comeBack();
  await saved;
  expect(launcher.note).toBe('With cream\nFor Monday');
});

test("this page's own text, which arrived as the launcher went, is not taken for another's", async () => {
  const { launcher, type } = await loseLauncher('');
  const { saved } = await type('For Sundy ', 'For Sunday');
  launcher.note = 'For Sundy';
  launcher.comeBack();
  await saved;
  expect(launcher.note).toBe('For Sunday');
});

test("the launcher's own refusal is not waited out", async () => {
  const { launcher, notes } = await loseLauncher('');
  launcher.comeBack();
  await expect(notes.setNote('a', 'refused')).rejects.toThrow('Not saved');
});
