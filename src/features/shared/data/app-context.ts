import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { App, Entitlement, Settings } from '@/core/api';

export const AppContext = createContext<App | null>(null);

/** Sets a damaged index aside and opens a new one. */
export const StartAfreshContext = createContext<() => void>(() => undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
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

export function useEntitlement(): Entitlement {
  return useLive((app) => app.premium.current());
}
