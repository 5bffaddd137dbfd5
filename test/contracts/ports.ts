import { stampOf } from '@/core/rules/identity/fingerprint';

// What the core relies on from each port. A device gives its `ports`, and ways to `take` and `discard`
// a screenshot.
const DAY = 86_400_000;
const options = () => ({ locale: 'en-US', signal: new AbortController().signal, onProgress() {} });
const byId = (a, b) => (a.id < b.id ? -1 : 1);

export const CONTRACTS = {
  async 'photo library'({ ports: { photos }, take, discard }, same) {
    same(await photos.getAccess(), 'undetermined');
    same(
      [await photos.requestAccess(), await photos.getAccess(), await photos.list([])],
      ['all', 'all', []],
    );
    const changed = new Promise((resolve) => photos.onChange(resolve));
    const id = await take('Hello');
    await changed;
    const [asset] = await photos.list([]);
    same(
      [asset.id, Math.abs(asset.createdAt - Date.now()) < DAY, await photos.isGone(id)],
      [id, true, false],
    );
    same(await photos.list([]), [asset]);
    await discard(id);
    same([await photos.list([]), await photos.isGone(id)], [[], true]);
  },

  async "photo library's pixels"({ ports: { photos }, take, discard }, same) {
    await photos.requestAccess();
    const id = await take('Dark words on white');
    const picture = { id, stamp: stampOf((await photos.list([]))[0]) };
    const size = { width: 300, height: 200 };
    const pixelsIn = (region) => photos.greyPixels(picture, { ...size, region });
    const whole = await pixelsIn({ x: 0, y: 0, ...size });
    same([whole.length, whole[0] > 245], [300 * 200, true]);

    const region = { x: 20, y: 10, width: 100, height: 120 };
    const part = await pixelsIn(region);
    const inWhole = (at) => whole[(10 + Math.floor(at / 100)) * 300 + 20 + (at % 100)];
    same(
      [
        part.length,
        part.some((pixel) => pixel < 100),
        part.every((pixel, at) => Math.abs(pixel - inWhole(at)) < 20),
      ],
      [100 * 120, true, true],
    );
    await discard(id);
    same(await pixelsIn(region), null);
  },

  async recognizer({ ports: { photos, recognizer }, take, discard }, same) {
    await photos.requestAccess();
    await take('Upper line\nLower line');
    const [asset] = await photos.list([]);
    const { lines, width, height } = await recognizer.recognize(asset, options());
    same(
      lines.sort((a, b) => a.frame.y - b.frame.y).map(({ text }) => text),
      ['Upper line', 'Lower line'],
    );
    same(
      lines.map(
        ({ frame }) =>
          frame.height > 20 && frame.x + frame.width < width && frame.y + frame.height < height,
      ),
      [true, true],
    );
    await recognizer.release();
    await discard(asset.id);
    same(await recognizer.recognize(asset, options()).catch(({ name, code }) => [name, code]), [
      'RecognitionFailure',
      'unreadable',
    ]);
  },

  async database({ ports: { database } }, same) {
    const session = async (...statements) => {
      const connection = await database.open();
      let result;
      for (const [sql, ...parameters] of statements)
        result = await connection
          .execute(sql, parameters)
          .catch((error) => /no such table/.exec(error.message)?.[0]);
      await connection.close();
      return result;
    };
    const text = "l'été 東京";
    for (const clear of ['setAside', 'destroy']) {
      await session(
        ['create virtual table t using fts5(text, big, blank)'],
        ['insert into t values (?, ?, ?)', text, 2 ** 42, null],
      );
      same(await session(['select * from t where t match ?', '東京']), [
        { text, big: 2 ** 42, blank: null },
      ]);
      await database[clear]();
      same(await session(['select * from t']), 'no such table');
    }
  },

  async preferences({ ports: { preferences } }, same) {
    same(await preferences.get('key'), null);
    for (const value of ['first', '{"東京":1}']) await preferences.set('key', value);
    same(await preferences.get('key'), '{"東京":1}');
  },

  async notifications({ ports: { notifications } }, same) {
    same(
      [await notifications.requestPermission(), await notifications.getPermission()],
      ['granted', 'granted'],
    );
    await notifications.setLabels({
      reminderChannel: 'Reminders',
      reviewChannel: 'Review',
      snooze: 'Snooze',
      done: 'Done',
    });
    const once = {
      id: 'a',
      title: 'Title',
      body: 'Body',
      trigger: { at: Date.now() + 90 * DAY },
      target: { kind: 'reminder', reminderId: 'r', screenshotId: 's' },
    };
    const weekly = {
      ...once,
      id: 'b',
      trigger: { weekday: 1, hour: 9, minute: 0 },
      target: { kind: 'review' },
    };
    for (const planned of [{ ...once, body: 'Replaced' }, weekly, once])
      await notifications.schedule(planned);
    same((await notifications.listScheduled()).sort(byId), [once, weekly]);
    for (const id of ['a', 'unknown']) await notifications.cancel(id);
    same([await notifications.listScheduled(), await notifications.listShown()], [[weekly], []]);
  },

  async purchases({ ports: { purchases } }, same) {
    same(
      (await purchases.products()).map(({ plan, displayPrice }) => [plan, /\d/.test(displayPrice)]),
      [
        ['monthly', true],
        ['yearly', true],
      ],
    );
    same(
      [await purchases.current(), await purchases.restore(), await purchases.purchase('yearly')],
      [null, null, 'purchased'],
    );
    same(
      [(await purchases.current()).plan, (await purchases.restore()).plan],
      ['yearly', 'yearly'],
    );
  },

  async files({ device }, same) {
    await device.saveFile({
      name: 'two.bin',
      mimeType: 'application/octet-stream',
      fill: (write) => write(Uint8Array.of(0, 1)).then(() => write(Uint8Array.of(255))),
    });
    const picked = await device.pickFile();
    same(
      [picked.size, [...(await picked.read(0, 2))], [...(await picked.read(1, 9))]],
      [3, [0, 1], [1, 255]],
    );
  },
};

/** Those of the core's ports. Files belong to the device that shows the screens. */
export const PORT_CONTRACTS = Object.keys(CONTRACTS).filter((name) => name !== 'files');

/** Runs a contract, and answers with what it found and what it expected, as plain data. */
export async function runContract(name, device) {
  const outcome = { found: [], expected: [] };
  await CONTRACTS[name](device, (found, expected) => {
    outcome.found.push(found);
    outcome.expected.push(expected);
  });
  return JSON.parse(JSON.stringify(outcome));
}
