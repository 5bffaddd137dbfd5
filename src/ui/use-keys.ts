/** What to do for each `KeyboardEvent.key`. */
export type KeyHandlers = Readonly<Record<string, () => void>>;

export interface KeyOptions {
  /** A held key acts again and again. Without this it acts once. */
  repeatable?: boolean;
}

/** Keyboard shortcuts are for the browser: a phone has no keys outside its text fields. */
export function useKeys(_handlers: KeyHandlers | null, _options?: KeyOptions): void {}
