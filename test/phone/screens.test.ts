import { act, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';
import { SCENARIOS } from '../../acceptance/scenarios';
import { expectInbox, onboard, remind, startWith } from '../../acceptance/steps';
import { IOS, phone, takePicture } from '../../tools/fake-phone/state';
import { driver as app } from './driver';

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
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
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
