/** Picks the screen reader's voice, and the Japanese or Chinese shape of a shared character. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
