import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';
import { openApp } from '@/core/services/open-app';
import { SCENARIOS } from '@test/acceptance/scenarios';
import { expectInbox, findNothing, onboard, remind, startWith } from '@test/acceptance/steps';
import { IOS, phone, takePicture } from '@test/fakes/phone/state';
import { driver as app, newSpot, tapAt } from './driver';

jest.mock('@/core/services/open-app', () => ({
  openApp: jest.fn(jest.requireActual('@/core/services/open-app').openApp),
}));

const moveApp = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

test.each(Object.keys(SCENARIOS))('%s', (name) => SCENARIOS[name](app));

test.each([
  ['opens its screenshot', false, '42.50 USD'],
  ['copes when the screenshot is gone', true, 'This is no longer here'],
])('a tap that starts the app %s', async (_, deleted, text) => {
  await startWith(app, 'Total $42.50');
  await remind(app, 'Total $42.50', 'Claim it back');
  await screen.unmount();
  await app.wait(2);
  if (deleted) phone.pictures.clear();
  await app.tapNotification();
  await app.start();
  await app.seeText(text);
});

test('limited access reads the selection, and can be widened', async () => {
  phone.access = 'limited';
  takePicture('Chosen', { selected: true });
  takePicture('Left out');
  await onboard(app);
  await expectInbox(app, 1);
  await app.press('Library', 'tab');
  await app.press('Choose more');
  await expectInbox(app, 2);
});

test('a return to the foreground catches up', async () => {
  await startWith(app, 'First');
  phone.libraryChanges.send = () => {};
  takePicture('Taken while the app slept');
  await moveApp('active');
  await expectInbox(app, 2);
});

test.each([[{ success: true }], [{ success: false, error: 'passcode_not_set' }]])(
  'a locked app shows nothing until the system answers %j',
  async (answer) => {
    phone.preferences.set('settings', JSON.stringify({ onboarded: true, appLock: true }));
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
    await app.start();
    await app.seeText('Screenshot Search is locked');
    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(IOS ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
    authenticateAsync.mockResolvedValue(answer);
    await app.press('Unlock');
    await app.seeControl('Settings');
  },
);

test('the second half of a double tap does nothing, and a later tap on the spot does', async () => {
  await startWith(app, 'First', 'Second', 'Third');
  await app.press('Inbox', 'tab');
  const spot = newSpot();
  await tapAt(spot, 'Archive');
  await app.seeText('2 to review');
  await tapAt({ ...spot, pageX: spot.pageX + 8, timestamp: spot.timestamp + 200 }, 'Archive');
  await app.wait(0.1);
  await app.seeText('2 to review');
  await tapAt({ ...spot, timestamp: spot.timestamp + 600 }, 'Archive');
  await app.seeText('1 to review');
});

test('Delete from Photos asks first where it would erase a reminder', async () => {
  await startWith(app, 'Plum cake recipe');
  await remind(app, 'Plum cake recipe', 'Buy plums');
  await app.press('Plum cake recipe');
  await app.press('Delete from Photos');
  await app.seeText('1 reminder');
  await app.expectPhotos(1);
  await app.press('Delete from Photos');
  await app.seeText('1 screenshot deleted');
  await app.expectPhotos(0);
});

test('an address that is none can be copied', async () => {
  await startWith(app, 'Router setup\nhttp://192.168.x.1');
  await app.press('Router setup');
  await app.seeControl('Copy');
});

test('with limited access, an empty list says so and offers more', async () => {
  phone.access = 'limited';
  takePicture('Left out');
  await onboard(app);
  await findNothing(app, 'left', 'None of the pictures you selected is a screenshot.');
  await app.press('Choose more');
  await app.seeHighlight('Left');
});

test('Clean up deletes the copies that were not chosen, once the system’s question is answered', async () => {
  await startWith(app, ...Array(3).fill('Corner Bakery\nTotal $12.50'));
  await app.press('Collections', 'tab');
  await app.press('Clean up');
  await app.seeText('3 copies. Choose the one to keep.');
  const [name] = screen
    .getAllByRole('radio', { checked: false })
    .at(-1)
    .props.accessibilityLabel.split(',');
  await app.press(name, 'radio');
  phone.agrees = false;
  await app.press('Delete the other copies');
  await app.wait(0.1);
  await app.expectPhotos(3);
  phone.agrees = true;
  await app.press('Delete the other copies');
  await app.seeText('Nothing to clean up');
  expect([...phone.pictures.values()]).toMatchObject([{ filename: name }]);
});

test('a note is saved when the app goes to the background, where timers stop', async () => {
  await startWith(app, 'Plum cake recipe');
  await app.press('Plum cake recipe');
  await app.seeControl('Add reminder');
  const { library } = await openApp.mock.results.at(-1).value;
  const [{ id }] = (await library.list('library', {}, { limit: 1 })).items;
  const stoppedTimers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  await fireEvent.changeText(screen.getByLabelText('Note'), 'For Sunday');
  stoppedTimers.mockRestore();
  await moveApp('background');
  await app.wait(0.1);
  expect(await library.get(id)).toMatchObject({ note: 'For Sunday' });
});
