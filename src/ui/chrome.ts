import { createContext } from 'react';

interface Chrome {
  closeLabel: string;
  /** Sheets float above everything, so they must step aside while the app is locked. */
  covered: boolean;
}

export const ChromeContext = createContext<Chrome>({ closeLabel: '', covered: false });
