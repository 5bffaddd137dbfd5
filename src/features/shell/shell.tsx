import { QueryClientProvider } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { App, Host } from '@/core/api';
import { interfaceLanguage } from '@/core/rules/locale';
import { CarryOverGate } from '@/features/carry-over/carry-over-gate';
import { BoardContext } from '@/features/shared/commands/board-context';
import { createCommandBoard } from '@/features/shared/commands/command-board';
import { CommandToasts } from '@/features/shared/commands/command-toasts';
import { SheetStatus } from '@/features/shared/commands/sheet-status';
import { AppContext, useDevice } from '@/features/shared/data/app-context';
import { createQueryClient, followChanges } from '@/features/shared/data/query-client';
import { I18nProvider, useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { ChromeContext } from '@/ui/chrome';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Navigator } from './navigator';
import { OutageBar } from './outage-bar';
import { useAppLock } from './use-app-lock';

function Lockable(): ReactElement {
  const { t } = useI18n();
  const { locked, unlock } = useAppLock();
  const chrome = useMemo(
    () => ({ closeLabel: t('common.close'), covered: locked, sheetStatus: <SheetStatus /> }),
    [t, locked],
  );
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  return (
    <ChromeContext value={chrome}>
      <View aria-hidden={locked} style={layout.grow}>
        <Navigator />
        <CommandToasts />
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            <Body centered>
              <EmptyState icon="lock" title={t('lock.title')}>
                <Button label={t('lock.unlock')} onPress={unlock} />
              </EmptyState>
            </Body>
          </Screen>
        </View>
      )}
    </ChromeContext>
  );
}

/** All that the screens of an open app stand on. */
export function Shell({
  app,
  launcher,
  earlierLibraries,
}: { app: App } & Pick<Host, 'launcher' | 'earlierLibraries'>): ReactElement {
  const [client] = useState(createQueryClient);
  const [board] = useState(createCommandBoard);
  useEffect(() => followChanges(app, client), [app, client]);
  useEffect(
    () => app.onChange((topics) => topics.includes('reset') && board.beginNewEra()),
    [app, board],
  );
  const subscribe = useCallback((notify: () => void) => app.onChange(notify), [app]);
  const device = useDevice();
  const language = useSyncExternalStore(subscribe, () =>
    interfaceLanguage(app.settings.current().language, device.locales()),
  );
  return (
    <AppContext value={app}>
      <QueryClientProvider client={client}>
        <I18nProvider language={language} deviceLocales={device.locales()}>
          <BoardContext value={board}>
            {launcher && <OutageBar launcher={launcher} />}
            <CarryOverGate find={earlierLibraries}>
              <Lockable />
            </CarryOverGate>
          </BoardContext>
        </I18nProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
