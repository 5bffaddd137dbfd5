/*
 * A screenshot has two states, and this module makes every change to either. Lint keeps their
 * columns out of all other code.
 *
 * Reading (`index_state`):
 *
 *   pending ──► indexed        read, or given its text by a backup or an undo
 *   pending ◄─► failed         tried again at a launch, after a change to the picture, or by hand
 *   pending ◄─► skipped_limit  as the free plan's slots fill and empty
 *   indexed ──► failed         edited, and the new version cannot be read
 *   any     ──► removed        by the user; it returns as pending
 *
 * An indexed screenshot with `reread` waits for another reading, and stays findable meanwhile.
 *
 * Presence (`absence`, null while the library lists the picture):
 *
 *   present  ──► unlisted      a listing did not hold it, which proves nothing
 *   unlisted ◄─► gone          the platform says that it does not exist
 *   unlisted ──► vanished      it went with its folder or with many others, and waits for the user
 *   any      ──► present       listed again, under whatever name
 *
 * What stays gone is purged: its row is deleted.
 */
export * from './conditions';
export * from './presence';
export * from './reading';
