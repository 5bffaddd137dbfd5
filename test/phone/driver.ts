import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { namePattern } from '@test/acceptance/driver';
import { delivered, tap } from '@test/fakes/phone/notifications';
import { IOS, phone, takePicture } from '@test/fakes/phone/state';

/** The router runs on fake timers, so this is time that passes at once. */
const eventually = (check) =>
  waitFor(check, {
    timeout: 20_000,
    interval: 200,
    onTimeout: (error) =>
      new Error(
        `${error.message.split('\n')[0]}\nOn screen: ${screen
          .queryAllByText(/./)
          .map(({ children }) => children)
          .join(' | ')}`,
      ),
  });
const control = (name, role = 'button') =>
  eventually(() => screen.getAllByRole(role, { name: namePattern(name), disabled: false }).at(-1));

/** Nothing is laid out here, so each tap is given a spot of its own, unless it names an earlier one. */
let spots = 0;
export const newSpot = () => ({ pageX: 0, pageY: 100 * ++spots, timestamp: Date.now() });
export const tapAt = (spot, name, role) =>
  control(name, role).then((element) => act(() => fireEvent.press(element, { nativeEvent: spot })));

/** The real screens and the phone adapters, on fakes of the native modules. */
export const driver = {
  start: async () => void (await renderRouter('src/app')),
  answerAccess(answer) {
    phone.agrees = answer === 'allow';
    return driver.press('Allow access');
  },
  press: (name, role) => tapAt(newSpot(), name, role),
  type: async (label, text) =>
    fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text),
  async pickTime(minutes) {
    const time = new Date(Date.now() + minutes * 60_000);
    if (IOS) return fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, time);
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, time));
    await fireEvent.press(screen.getByHintText('Time'));
  },
  seeText: (text) => eventually(() => screen.getAllByText(text)),
  seeControl: control,
  seeHighlight: (text) =>
    eventually(() => expect(screen.getByTestId('match')).toHaveTextContent(text)),
  takeScreenshot: async (text) => takePicture(text),
  takeBlankScreenshots: async (count) => Array.from({ length: count }, () => takePicture('')),
  expectPhotos: async (count) => expect(phone.pictures.size).toBe(count),
  goOffline: async () => (phone.online = false),
  wait: (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000)),
  expectNotifications: async (bodies) =>
    expect(delivered().map(({ content }) => content.body)).toEqual(bodies),
  tapNotification: () => act(async () => tap(delivered()[0])),
  saveFile: (steps) => steps().then(() => eventually(() => expect(phone.shared).toHaveLength(1))),
  pickFile: (steps) => steps(),
};
