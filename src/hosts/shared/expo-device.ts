import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '@/core/api';

/** What Expo does alike on a phone and in a browser. */
export const expoDevice: Pick<Device, 'appVersion' | 'locales' | 'copy' | 'onForegroundChange'> = {
  appVersion: Constants.expoConfig?.version ?? '',
  locales() {
    const [first, ...others] = getLocales();
    // iOS keeps the region apart from the language, and the region decides how dates are written.
    const own = [first.languageCode, first.languageScriptCode, first.regionCode]
      .filter(Boolean)
      .join('-');
    return [own, ...others.map((locale) => locale.languageTag)];
  },
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  },
  onForegroundChange(listener) {
    // iOS is "inactive" under its own prompts and the control centre. The app has not left then.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
