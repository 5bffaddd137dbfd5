import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { App, Device, Entitlement, Settings, Traits } from '@/core/api';

export const AppContext = createContext<App | null>(null);

export const DeviceContext = createContext<Device | null>(null);

/** Sets a damaged index aside and opens a new one. */
export const StartAfreshContext = createContext<() => void>(() => undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext above it.');
  return device;
}

/** A small value that the core holds in memory, compared by content. */
function useLive<Value>(read: (app: App) => Value): Value {
  const app = useApp();
  const subscribe = useCallback((notify: () => void) => app.onChange(notify), [app]);
  useSyncExternalStore(subscribe, () => JSON.stringify(read(app)));
  return read(app);
}

export function useSettings(): Settings {
  return useLive((app) => app.settings.current());
}

export function useTraits(): Traits {
  return useLive((app) => app.traits());
}

export function useEntitlement(): Entitlement {
  return useLive((app) => app.premium.current());
}
