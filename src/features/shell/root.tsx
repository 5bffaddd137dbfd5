import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Host } from '@/core/api';
import { interfaceLanguage } from '@/core/rules/locale';
import { DeviceContext, StartAfreshContext, useDevice } from '@/features/shared/data/app-context';
import { FaultState } from '@/features/shared/frame/fault-state';
import { I18nProvider } from '@/i18n';
import { Boundary } from '@/ui/boundary';
import { layout } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { TapShield } from '@/ui/tap-shield';
import { SchemeProvider } from '@/ui/theme';
import { Shell } from './shell';
import { useOpenApp } from './use-open-app';

void preventAutoHideAsync();

/** For an app that did not open, or broke as a whole. The user's settings may be out of reach. */
function BrokenApp({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  const locales = useDevice().locales();
  return (
    <I18nProvider language={interfaceLanguage('system', locales)} deviceLocales={locales}>
      <SchemeProvider>
        <Screen>
          <Body centered>
            <FaultState error={error} onRetry={retry} />
          </Body>
        </Screen>
      </SchemeProvider>
    </I18nProvider>
  );
}

/** The whole interface, on a phone's or a browser's host. */
export function Root({ host }: { host: Host }): ReactElement {
  const { outcome, open, startAfresh } = useOpenApp(host);
  useEffect(() => {
    if (outcome) hide();
  }, [outcome]);
  return (
    <GestureHandlerRootView style={layout.grow}>
      <StatusBar style="auto" />
      <SchemeProvider>
        <DeviceContext value={host.device}>
          <StartAfreshContext value={startAfresh}>
            {!outcome && <Screen>{null}</Screen>}
            {outcome &&
              ('app' in outcome ? (
                // Inside the layout, so that the open app and its hold on the database outlive a crash.
                <Boundary fallback={(error, retry) => <BrokenApp error={error} retry={retry} />}>
                  <Shell
                    app={outcome.app}
                    launcher={host.launcher}
                    earlierLibraries={host.earlierLibraries}
                  />
                </Boundary>
              ) : (
                <BrokenApp error={outcome.error} retry={open} />
              ))}
          </StartAfreshContext>
        </DeviceContext>
      </SchemeProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
