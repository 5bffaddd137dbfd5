import sharp from 'sharp';
import { expectInbox, onboard, search } from '@test/acceptance/steps';
import { code, drawScreen } from '@tools/samples/screen';
import { drawText } from '@tools/samples/text-picture';
import { clipboardOf, expect, test } from './fixtures';

const picture = async (text, style) => sharp(await drawText(text, style));

test('an ordinary picture works however it was saved', async ({ app, drop }) => {
  const files = {
    'Transparent.png': drawText('Transparent', { ground: '#0000' }),
    'Glowing.png': drawText('Glowing', { ground: '#0000', color: '#fff' }),
    'Sixteen.png': (await picture('Sixteen')).toColourspace('rgb16').toBuffer(),
    'Rotated.JPG': (await picture('Rotated'))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    'Modern.webp': (await picture('Modern')).webp().toBuffer(),
    'Renamed.png': (await picture('Renamed')).jpeg().toBuffer(),
    'Cropped.png': (await picture('Cropped')).trim().toBuffer(),
  };
  for (const [name, bytes] of Object.entries(files)) await drop(name, bytes);
  await drop('tiny.png', (await picture(' ')).resize(1, 1).toBuffer());
  await onboard(app);
  await expectInbox(app, 8);
  for (const [word] of Object.keys(files).map((name) => name.split('.'))) {
    await search(app, word);
    await app.seeHighlight(word);
  }
});

test('a bad file fails alone and by name, and is read once it is whole', async ({
  app,
  drop,
  shots,
}) => {
  const whole = await drawText('Finally complete');
  await drop('empty.png', '');
  await drop('half.png', whole.subarray(0, whole.length / 2));
  await drop('letter.png', 'Dear reader');
  await drop(
    'huge.png',
    sharp({ create: { width: 10_001, height: 10_001, channels: 3, background: 'white' } })
      .png({ compressionLevel: 1 })
      .toBuffer(),
  );
  await app.takeScreenshot('Unharmed');
  await onboard(app);
  await app.seeControl('Unharmed');
  await app.seeText('4 screenshots could not be read');
  await app.press('Show');
  for (const [name, reason] of Object.entries({
    empty: 'is empty',
    half: 'is damaged',
    letter: 'not a picture',
    huge: 'too large',
  }))
    await expect(shots.filter({ hasText: `${name}.png` })).toContainText(reason);
  await drop('half.png', whole);
  await app.press('Back');
  await app.seeControl('Finally complete');
});

test('every line of a capture 20,000 pixels tall is read once', async ({
  app,
  drop,
  page,
  shots,
}) => {
  const text = Array.from({ length: 101 }, (_, n) => `Row ${n + 200}`).join('\n');
  await drop('tall.png', drawText(text, { pitch: 5 }));
  await onboard(app);
  await shots.click();
  await app.press('Copy text');
  expect(await clipboardOf(page)).toBe(text);
});

test('barcodes give their link and their flight', async ({ app, drop, shots }) => {
  const pass = (flight) => `M1SAMPLE/PASSENGER    EQX7K2P FRALISLH ${flight} 040Y014A0042 100`;
  await drop('link.png', drawScreen({ blocks: [code('https://example.com/menu')], theme: 'dark' }));
  await drop('aztec.png', drawScreen({ blocks: [code(pass(1166), 'Aztec')] }));
  await drop('stacked.png', drawScreen({ blocks: [code(pass(1172), 'PDF417')] }));
  await onboard(app);
  await expectInbox(app, 3);
  for (const [query, control] of Object.entries({
    menu: 'Open link, example.com',
    LH1166: 'Copy, LH1166',
    LH1172: 'Copy, LH1172',
  })) {
    await search(app, query);
    await app.seeHighlight(query);
    await shots.first().click();
    await app.seeControl(control);
    await app.press('Back');
  }
});
