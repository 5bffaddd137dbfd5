import { readdirSync } from 'node:fs';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { composePage } from '@/core/rules/layout/compose-page';
import { phoneDevice as device } from '@/hosts/phone/adapters/device';
import { createPorts } from '@/hosts/phone/ports';
import { tap } from '@test/fakes/phone/notifications';
import { IOS, phone, takePicture } from '@test/fakes/phone/state';
import { CONTRACTS, runContract } from '../contracts/ports';

const [onIos, onAndroid] = IOS ? [test, () => {}] : [() => {}, test];
const setVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
const cachedFiles = () =>
  readdirSync(`${phone.home}/cache`, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
let ports;
beforeEach(() => void (ports = createPorts()));

async function list(extraFolders = []) {
  await ports.photos.requestAccess();
  return ports.photos.list(extraFolders);
}

async function read(text, more) {
  takePicture(text, more);
  const options = { locale: 'en-US', signal: new AbortController().signal, onProgress() {} };
  return composePage(await ports.recognizer.recognize((await list())[0], options), 0);
}

test.each(Object.keys(CONTRACTS))('keeps the contract of the %s', async (name) => {
  const { found, expected } = await runContract(name, {
    ports,
    device,
    take: takePicture,
    discard: (id) => phone.pictures.delete(id),
  });
  expect(found).toEqual(expected);
});

describe('photos', () => {
  test("lists screenshots once each, from any vendor's folder, and opens no picture to do so", async () => {
    const ids = [
      'Pictures/Screenshots',
      'Pictures/Screenshots',
      'DCIM/Screenshots',
      'screenshots',
      'DCIM/截屏',
      'Pictures/Capturas de pantalla',
    ].map((path) => takePicture('', { path }));
    takePicture('', { path: 'DCIM/Camera', isScreenshot: false });
    expect((await list()).map(({ id }) => id)).toEqual(ids);
    expect(phone.opened.size).toBe(0);
  });

  test.each([null, 0])(
    'a capture time of %s falls back to the time of the file',
    async (creationTime) => {
      takePicture('', { creationTime, modificationTime: 1.7e12 });
      expect(await list()).toMatchObject([{ createdAt: 1.7e12 }]);
    },
  );

  test.each([true, false])('deletes only if the user agrees: %s', async (agrees) => {
    phone.agrees = agrees;
    expect([await ports.photos.deleteAssets([takePicture('')]), phone.pictures.size === 0]).toEqual(
      [agrees, agrees],
    );
  });

  test('copies made for sharing go with the caches', async () => {
    await device.sharePictures([{ id: takePicture('') }]);
    await device.saveFile({
      name: 'a.txt',
      mimeType: 'text/plain',
      fill: (write) => write(Uint8Array.of(1)),
    });
    await device.pickFile();
    await ports.system.clearCaches();
    expect(cachedFiles()).toHaveLength(0);
  });

  const VIEW = { width: 108, height: 240, region: { x: 0, y: 0, width: 108, height: 240 } };
  const pixelsOf = (more) => ports.photos.greyPixels({ id: takePicture('Hello', more) }, VIEW);

  test('pixels are shrunk by at most half a step, and leave no copy', async () => {
    await ports.photos.requestAccess();
    expect(await pixelsOf()).toHaveLength(108 * 240);
    expect(phone.shrinkings).toEqual([1.25, 2, 2, 2]);
    expect(cachedFiles()).toHaveLength(0);
  });

  test('a picture of too many pixels is not opened for them', async () => {
    await ports.photos.requestAccess();
    expect([await pixelsOf({ height: 100_000 }), phone.opened.size]).toEqual([null, 0]);
  });

  onIos('an original in iCloud is not downloaded for its pixels', async () => {
    await ports.photos.requestAccess();
    expect([await pixelsOf({ inCloud: true }), phone.opened.size]).toEqual([null, 0]);
  });

  onAndroid('the user can add a folder', async () => {
    takePicture('', { path: 'Pictures/Grabs' });
    expect([await list(), await ports.photos.otherFolders()]).toEqual([[], ['Grabs']]);
    expect(await list(['Grabs'])).toHaveLength(1);
  });

  onAndroid('offers no deletion where the system would not ask first', async () => {
    setVersion(29);
    expect((await createPorts()).photos.deleteAssets).toBeUndefined();
  });
});

describe('recognition', () => {
  test.each(['Größe für Café', 'ご注文を確認 OK', '订单已发货 OK', '주문 확인 OK'])(
    'reads "%s" on an English phone',
    async (text) => {
      expect(await read(text)).toMatchObject({
        text,
        lines: [{ frame: { x: 40, y: 200, height: 40 } }],
      });
    },
  );

  test('reads each line of a very tall capture once, and leaves no copy', async () => {
    const text = Array.from({ length: 320 }, (_, n) => `Line ${n}`).join('\n');
    expect((await read(text, { height: 20_000 })).text).toBe(text);
    expect(cachedFiles()).toHaveLength(0);
  });

  test('reads barcodes, and passes over those that hold no text', async () => {
    expect((await read('Menu', { barcodes: [null, 'https://example.com'] })).text).toBe(
      'Menu\nhttps://example.com',
    );
  });

  onIos('an original in iCloud is named as such', () =>
    expect(read('Far away', { inCloud: true })).rejects.toMatchObject({ code: 'in_cloud' }),
  );
});

describe('notifications', () => {
  const target = { kind: 'reminder', reminderId: 'r', screenshotId: 's' };
  const schedule = (trigger) =>
    ports.notifications
      .schedule({ id: 'a', title: '', body: '', trigger, target })
      .then(() => phone.scheduled.get('a').request);

  test("Monday is the system's second weekday", async () => {
    expect((await schedule({ weekday: 1, hour: 9, minute: 0 })).trigger).toMatchObject({
      type: 'weekly',
      weekday: 2,
      hour: 9,
    });
  });

  test('a time that passed a moment ago still arrives', async () => {
    expect((await schedule({ at: Date.now() - 1 })).trigger.type).toBe('date');
  });

  test('the tap that started the app arrives once, though the system reports it twice', async () => {
    const response = tap(await schedule({ at: Date.now() + 9000 }), 'snooze');
    const heard = jest.fn();
    ports.notifications.onResponse(heard);
    phone.responses.send(response);
    expect([heard.mock.calls, phone.lastResponse]).toEqual([
      [[{ action: 'snooze', target }]],
      null,
    ]);
  });

  onAndroid('allowing exact alarms withdraws the inexact ones, to be set again', async () => {
    await schedule({ at: Date.now() + 9000 });
    await ports.notifications.exactAlarms.request();
    expect([await ports.notifications.exactAlarms.isAllowed(), phone.scheduled.size]).toEqual([
      true,
      0,
    ]);
  });
});

describe('purchases', () => {
  test.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['user-cancelled', 'cancelled'],
    ['service-timeout', 'offline'],
    ['item-unavailable', 'failed'],
  ])(
    '"%s" from the store is %s, and only a purchase is acknowledged',
    async (checkout, outcome) => {
      phone.checkout = checkout;
      expect(await ports.purchases.purchase('monthly')).toBe(outcome);
      await ports.purchases.current().then(ports.purchases.acknowledge);
      expect(phone.finished.size).toBe(outcome === 'purchased' ? 1 : 0);
    },
  );

  test('a store out of reach is no answer, and is connected to again', async () => {
    await ports.purchases.purchase('monthly');
    phone.storeConnected = false;
    await expect(ports.purchases.current()).rejects.toThrow();
    expect(await ports.purchases.current()).toMatchObject({ plan: 'monthly' });
    phone.online = false;
    expect(await ports.purchases.purchase('yearly')).toBe('offline');
  });

  test.each([
    [{ isSuspendedAndroid: true }, null],
    [{ revocationDateIOS: 1 }, null],
    [
      { expirationDateIOS: 1, renewalInfoIOS: { gracePeriodExpirationDate: 2 } },
      { plan: 'yearly', expiresAt: 2 },
    ],
  ])('a purchase with %j gives %j', async (fields, subscription) => {
    await ports.purchases.purchase('yearly');
    Object.assign(phone.purchases[0], fields);
    expect(await ports.purchases.current()).toEqual(subscription);
  });
});

test("the calendar's form opens without asking for access, except on iOS 16", async () => {
  const event = { title: 'Concert', start: 1e12, end: 2e12, allDay: false };
  await device.offerEvent(event);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Concert',
    allDay: false,
    startDate: new Date(1e12),
    endDate: new Date(2e12),
  });
  setVersion(IOS ? '16.4' : 26);
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  await device.offerEvent(event);
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(IOS ? 1 : 0);
});

test('an address stays text in the link to the map', async () => {
  await device.openMaps('1 Main St #2 & 3');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/\?q=1%20Main%20St%20%232%20%26%203$/),
  );
});

onIos("the database's directory is kept out of backups", async () => {
  await (await ports.database.open()).close();
  expect(phone.events).toEqual([{ excludedFromBackup: `file://${phone.home}/document/library` }]);
});
