/** A piece of the core that protects the user's work, what switches it off, and the test that must then fail. */
export interface Safeguard {
  name: string;
  /** Under `src/core` and `test/unit/core`, without their endings. */
  file: string;
  test: string;
  on: string;
  off: string;
}

type Row = [name: string, on: string, off: string, test: string];

const [FOLDER, PURGE, LATER, FOLLOW_UPS, BUGS] = [
  'services/indexing/in-a-folder',
  'services/indexing/purge',
  'services/backup/later-choice',
  'services/follow-ups',
  'services/indexing/bugs',
];
const RECONCILE = 'followUps.reconcileNotifications()';

// prettier-ignore
const BY_FILE: Record<string, Row[]> = {
  'rules/identity/criteria': [
    ['A renamed file is known by its bytes', '...SAME_BYTES,', '', FOLDER],
    ['An edited and renamed file is known by its origin', "keyOf: by('origin')", 'keyOf: () => null', FOLDER],
    ['A picture is known by its look', '...SAME_LOOK,', '', PURGE],
    ['A file saved over keeps its screenshot', 'known.present === 1', 'false', FOLDER],
    ["A deleted file's name proves nothing", 'known.present === 1', 'true', FOLDER],
    ["A new picture in a removed one's place is read", 'known.removed &&', 'false &&', FOLDER],
    ['A namesake of one template is another picture', 'seemsEditOf(known, found)', 'likenessOf(known, found) > 0.5', FOLDER],
    ['Hints count for nothing against the content', '(likenessOf(known, found) ?? 1) > UNLIKE', 'true', 'services/backup/elsewhere'],
  ],
  'rules/identity/match': [['An ambiguous match is refused', 'a !== b &&', 'false &&', PURGE]],
  'rules/identity/fingerprint': [
    ['Another name is no edit', 'shared === Math.min(words.size, otherWords.size)', 'true', FOLDER],
  ],
  'rules/identity/merge-choices': [
    ['The later choice wins', 'isLater(other, own, subject)', 'subject in other.dates', LATER],
    ['The later note wins', 'otherNews.length === 0', 'false', LATER],
    ['Notes written apart are both kept', 'return joinNotes(own.note, other.note)', 'return other.note', LATER],
    ['A restore removes nothing that holds work', '&& !holdsWork(own)', '', LATER],
  ],
  'services/indexing/lister': [
    ['A failed sync is followed by a whole one', 'inStepUnder === access &&', '', 'services/indexing/partial-listings'],
    ['Only full access may purge', "access === 'all'", 'true', PURGE],
    ['Access is checked again after a listing', '(await photos.getAccess()) !== access', 'false', PURGE],
  ],
  'services/indexing/purge': [
    ['The platform must say that it is gone', 'await photos.isGone(assetId)', 'true', PURGE],
    ['A skipped picture waits without a limit', "target.kind === 'skipped' ? null :", '', 'services/indexing/partial-listings'],
    ['A missing folder waits for the user', '!folders.has(folder)', 'false', PURGE],
    ['A large share waits for the user', 'many ||', '', PURGE],
    ['The second sync comes a minute later', 'now - since >= GRACE', 'true', 'services/indexing/sync'],
    ['What the user made outlives a purge', '+ SHELF_LIFE', '', PURGE],
    ['Nothing expires while pictures are unread', '(await countPending(store.db)) > 0', 'false', PURGE],
  ],
  'store/listing/purge': [
    ['A purge waits for what may be an edit', '${AWAITS_A_READING} is not true', 'true', FOLDER],
  ],
  'store/listing/copies': [
    ['A copy with work of its own takes nothing over', 'and not ${CARED_FOR}', '', FOLDER],
  ],
  'rules/identity/succession': [
    ['Putting one copy away spares the other', '(putAwayAt ?? 0) < copy.seenAt', 'true', FOLDER],
    ['Only a later copy takes over', 'copy.seenAt <= original.seenAt', 'false', FOLDER],
  ],
  'services/indexing/indexer': [
    ['Removals outlive Delete all', 'await removals.putBack();', '', PURGE],
    ['A reload blames no picture', "away.get() ? 'left' : 'crashed'", "'crashed'", 'services/indexing/reading'],
    ['A failed restore leaves indexing stopped', 'merging = true;', 'await hold.change(() => null);', LATER],
  ],
  'services/indexing/reading-loop': [
    ['Read again reads one picture', '[...askedFor] :', '(askedFor.size ? undefined : []) :', 'services/indexing/reading'],
  ],
  'store/backup/write': [['Hidden text is not exported', '${VISIBLE} and', '', 'services/backup/elsewhere']],
  'store/choices/reminders': [
    ['A hidden screenshot does not remind', 'where ${VISIBLE}', 'where true', PURGE],
  ],
  'services/reminders/notifier': [
    ['A notification goes with its reminder', 'await notifications.listShown()', '[]', 'services/reminders/reminders'],
  ],
  'services/library/library': [['Bring back starts the reader', 'followUps.startReading()', '', FOLLOW_UPS]],
  'services/reminders/reminders': [
    ['Notifications follow a reminder that is put back', '.finally(followUps.reconcileNotifications)', '', FOLLOW_UPS],
    ['Notifications follow a new permission', RECONCILE, '', FOLLOW_UPS],
    ['An old notification cannot end a moved reminder', 'stored.fireAt > clock.now() + EARLY', 'false', 'services/reminders/reminders'],
  ],
  'services/cleanup/keep-copy': [
    ['No copy is cleared without the kept one', 'await withKeptCopyOnShow(tx, some)', 'some', 'services/cleanup/keep-copy'],
  ],
  'store/search-index/search-index': [
    ['Restored text is searched only once its secrets are known', 'and screenshots.rules_version > 0', '', 'services/backup/elsewhere'],
  ],
  'store/search-index/sweep': [
    ['The sweep merges into the top level', 'beginMerge(tx))', "tell(tx, 'merge', -1))", 'services/library/remove'],
  ],
  'services/indexing/sync': [['Notifications follow a picture that leaves or returns', RECONCILE, '', FOLLOW_UPS]],
  'services/indexing/arrivals': [['Notifications follow a picture that returns after its purge', RECONCILE, '', FOLLOW_UPS]],
  'services/indexing/read-one': [
    ['Notifications follow a picture that is known by its text', RECONCILE, '', FOLLOW_UPS],
    ['A bug blames no picture', 'error instanceof RecognitionFailure && ', '', BUGS],
  ],
  'services/indexing/reanalyze': [['A bug on one stored text holds up no other', 'postponed.add([page], error)', 'throw error', BUGS]],
  'services/shared/steps': [
    ['Notifications follow a removal, a restore and a clean-up', RECONCILE, '', FOLLOW_UPS],
    ['A long removal sweeps the index', 'await sweep(store, breathe, onSweep);', '', 'services/library/remove'],
    ['A removal writes the file anew', 'compact(store.db, erasures)', 'compact(store.db, 0)', 'services/library/remove'],
  ],
};

export const SAFEGUARDS: Safeguard[] = Object.entries(BY_FILE).flatMap(([file, rows]) =>
  rows.map(([name, on, off, test]) => ({ name, file, on, off, test })),
);
