import { createContext, type ReactNode } from 'react';

interface Chrome {
  closeLabel: string;
  /** Sheets float above everything, so they must step aside while the app is locked. */
  covered: boolean;
  /** A sheet hides the toasts, and shows this under its title in their place. */
  sheetStatus: ReactNode;
}

export const ChromeContext = createContext<Chrome>({
  closeLabel: '',
  covered: false,
  sheetStatus: null,
});
