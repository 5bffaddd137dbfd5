/** A phone gives a write that has begun the time to end, so only the browser has anything to hold. */
export function holdPageUntil(write: Promise<void>): Promise<void> {
  return write;
}
