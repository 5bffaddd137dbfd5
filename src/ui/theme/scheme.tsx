import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

type Scheme = 'light' | 'dark';

const SchemeContext = createContext<Scheme>('light');

/** Follows the system once, so that each text and icon need not listen for itself. */
export function SchemeProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}
