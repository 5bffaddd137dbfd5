import { act, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';
import { SCENARIOS } from '../../acceptance/scenarios';
import { expectInbox, onboard, remind, startWith } from '../../acceptance/steps';
import { IOS, phone, takePicture } from '../../tools/fake-phone/state';
import { driver as app, newSpot, tapAt } from './driver';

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
