import { useCallback, useEffect, useRef, useState } from 'react';
import { useCommand } from '@/features/shared/commands/use-command';
import { useDevice, useSettings } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';

/** Locks at the start and whenever the app leaves the foreground, if the user asked for that. */
export function useAppLock(): { locked: boolean; unlock(): void } {
  const { t } = useI18n();
  const { run } = useCommand({ repeatable: true, label: null });
  const device = useDevice();
  const { appLock, hideInSwitcher } = useSettings();
  const [locked, setLocked] = useState(appLock);
  const owed = useRef(appLock);
  const asking = useRef(false);

  const unlock = useCallback(() => {
    if (asking.current) return;
    asking.current = true;
    owed.current = false;
    void run(async () => {
      if ((await device.lock?.authenticate(t('lock.unlock'))) !== 'refused') setLocked(false);
    }).then(() => (asking.current = false));
  }, [device, run, t]);

  useEffect(() => {
    if (!appLock) return;
    if (owed.current) unlock();
    return device.onForegroundChange((inForeground) => {
      // The system's own prompt takes the app out of the foreground too.
      if (asking.current) return;
      if (!inForeground) {
        owed.current = true;
        setLocked(true);
      } else if (owed.current) unlock();
    });
  }, [appLock, device, unlock]);

  useEffect(() => {
    void run(async () => device.lock?.hideInSwitcher(hideInSwitcher || appLock));
  }, [appLock, hideInSwitcher, device, run]);

  return { locked, unlock };
}
