/** A phone's screen reader and fonts follow the system; only a web page must name its language. */
export function declareLanguage(_locale: string): void {}
