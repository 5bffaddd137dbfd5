/** Has the browser ask before it closes or reloads the page, for as long as the write is under way. */
export function holdPageUntil(write: Promise<void>): Promise<void> {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return write.finally(() => window.removeEventListener('beforeunload', ask));
}
