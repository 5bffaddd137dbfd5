import { Fault } from '@/core/api/faults';
import type { Instant } from '@/core/api/model';
import type { SqlConnection } from '@/core/api/ports';
import { secondOf } from '@/core/rules/calendar';

const OF_A_SCREENSHOT = 'references screenshots (key) on delete cascade on update cascade';

const VERSION_1 = [
  `create table screenshots (
    key integer primary key, id text not null unique, name text not null, folder text not null,
    created_at integer not null, modified_at integer not null,
    width integer not null, height integer not null,
    index_state text not null default 'pending', reread text,
    attempts integer not null default 0, failure text, indexed_at integer, absence text,
    rules_version integer not null default 0, language text,
    auto_category text not null default 'other', title text,
    sensitive integer not null default 0, total text,
    manual_category text, review_state text not null default 'unreviewed',
    note text not null default '', manual_total text
  ) strict`,
  `create index screenshots_by_state on screenshots (index_state, absence, review_state)`,
  `create index screenshots_absent on screenshots (absence) where absence is not null`,
  `create index screenshots_by_rules on screenshots (rules_version) where index_state = 'indexed'`,
  `create index screenshots_tried on screenshots (attempts) where attempts > 0`,
  `create index screenshots_queued on screenshots (key)
    where (index_state = 'pending' or reread is not null) and failure is null and absence is null`,
  // With `int`, rows lie in the order of writing. By key, which runs backwards, they leave pages half empty.
  `create table pages (
    key int primary key ${OF_A_SCREENSHOT}, secrets text not null default '[]',
    visual_hash text, text text not null, lines text not null, codes text not null, summary text
  ) strict`,
  `create table details (
    key integer not null ${OF_A_SCREENSHOT}, position integer not null,
    start integer not null, "end" integer not null,
    kind text not null, normalized text not null, is_total integer not null,
    primary key (key, position)
  ) strict, without rowid`,
  `create table reminders (
    id text primary key, key integer not null ${OF_A_SCREENSHOT},
    fire_at integer not null, note text not null
  ) strict`,
  `create index reminders_by_key on reminders (key)`,
  `create table collections (id text primary key, name text not null, search text) strict`,
  `create table collection_items (
    collection_id text not null references collections (id) on delete cascade,
    key integer not null ${OF_A_SCREENSHOT}, primary key (collection_id, key)
  ) strict, without rowid`,
  `create index collection_items_by_key on collection_items (key)`,
  `create table recent_searches (turn integer primary key, query text not null unique) strict`,
  // Nothing cascades into the search index: it stores no content, and can forget a screenshot only
  // while its words are still in search_words.
  `create table search_words (key int primary key, words text not null) strict`,
  `create virtual table search_terms using fts5(
    terms, content='', detail=none, columnsize=0, tokenize=ascii
  )`,
  `insert into search_terms (search_terms, rank) values ('secure-delete', 1)`,
  `create table search_vocabulary (
    shape text not null, word text not null, uses integer not null, primary key (shape, word)
  ) strict, without rowid`,
];

const version2 = (now: Instant): string[] => [
  `alter table screenshots add column asset_id text not null default ''`,
  `alter table screenshots add column stamp text not null default ''`,
  `alter table screenshots add column absent_at integer`,
  `alter table screenshots add column cleanup text`,
  // Version 1 kept no time with a verdict, and took a reload during a reading for a crash.
  `update screenshots set asset_id = id, stamp = created_at || ' ' || modified_at,
    reread = iif(reread is null, null, 'edited'),
    absence = iif(absence = 'gone', 'unlisted', absence),
    attempts = iif(failure = 'crashed', 1, attempts)`,
  `create index screenshots_failed on screenshots (key) where failure is not null`,
  `create index screenshots_absent_by_time on screenshots (absent_at) where absent_at is not null`,
  `create index screenshots_absent_by_place on screenshots (asset_id, absence) where absence is not null`,
  // The next listing fills in origins and hashes, and the next analysis digests and sketches.
  `create table fingerprints (
    key integer primary key ${OF_A_SCREENSHOT}, seen_at integer not null,
    hash text, origin text, digest text, sketch text
  ) strict`,
  `create index fingerprints_by_digest on fingerprints (digest)`,
  `insert into fingerprints (key, seen_at) select key, 0 from screenshots`,
  `create table choice_dates (
    key integer not null ${OF_A_SCREENSHOT}, subject text not null, at integer not null,
    primary key (key, subject)
  ) strict, without rowid`,
  // Dated in seconds, as `datedAsVersion1` explains.
  `insert into choice_dates select key, subject, ${secondOf(now)} from (
    select key, 'note:1' as subject from screenshots where note != ''
    union all select key, 'category' from screenshots where manual_category is not null
    union all select key, 'reviewState' from screenshots where review_state != 'unreviewed'
    union all select key, 'total' from screenshots where manual_total is not null
    union all select key, 'removed' from screenshots where index_state = 'removed'
    union all select key, 'reminder:' || id from reminders
    union all select key, 'collection:' || collection_id from collection_items)`,
  `create table note_drafts (key integer primary key ${OF_A_SCREENSHOT}, text text not null) strict`,
  `create table unclaimed (
    id text primary key, asset_id text not null, name text not null,
    created_at integer not null, modified_at integer not null,
    width integer not null, height integer not null,
    hash text, origin text, digest text, sketch text,
    expires_at integer, choices text not null
  ) strict`,
  `create index unclaimed_by_size on unclaimed (cast(hash as integer))`,
  ...['origin', 'digest', 'name', 'asset_id'].map(
    (column) => `create index unclaimed_by_${column} on unclaimed (${column})`,
  ),
  `alter table collections add column changed_at integer not null default 0`,
  `create table former_collections (id text primary key, at integer not null, merged_into text) strict`,
  `create table library (id text not null, unswept integer not null) strict`,
  `insert into library values (lower(hex(randomblob(4))), 0)`,
];

/** With these, one changed file costs the same in a library of any size. */
const VERSION_3 = [
  `drop index screenshots_absent_by_place`,
  `create index screenshots_by_place on screenshots (asset_id, absence)`,
  `create index screenshots_absent_by_name on screenshots (name) where absence is not null`,
  `create index screenshots_absent_by_change on screenshots (modified_at) where absence is not null`,
  `create index fingerprints_by_hash on fingerprints (hash)`,
  `create index fingerprints_by_origin on fingerprints (origin)`,
];

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly ((now: Instant) => string[])[] = [
  () => VERSION_1,
  version2,
  () => VERSION_3,
];

/** On a failure the caller closes the connection, which rolls the step back. */
export async function migrate(connection: SqlConnection, now: Instant): Promise<void> {
  const [row] = await connection.execute('pragma user_version', []);
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) throw new Fault('database_newer');
  for (const [from, statements] of MIGRATIONS.entries()) {
    if (from < version) continue;
    const step = [
      'begin immediate',
      ...statements(now),
      `pragma user_version = ${from + 1}`,
      'commit',
    ];
    for (const statement of step) await connection.execute(statement, []);
  }
}
