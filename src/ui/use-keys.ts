/** What to do for each `KeyboardEvent.key`. */
export type KeyHandlers = Readonly<Record<string, () => void>>;

/** Keyboard shortcuts are for the browser: a phone has no keys outside its text fields. */
export function useKeys(_handlers: KeyHandlers | null): void {}
