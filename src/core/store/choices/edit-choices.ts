import { sql } from 'kysely';
import type { Choices, Instant } from '@/core/api/model';
import type { ChoicesById } from '@/core/rules/identity/merge-choices';
import { listOf, rowsOf } from '../bulk';
import type { Db } from '../schema';
import { REMOVED } from '../states';
import { CHOICES, dateChoice, saveChoices, type Subject } from './choices';

function changedSubjects(before: Choices, after: Choices): Subject[] {
  const itemsOf = ({ reminders, collectionIds }: Choices): Subject[] => [
    ...reminders.map(({ id }) => `reminder:${id}` as const),
    ...collectionIds.map((id) => `collection:${id}` as const),
  ];
  const [had, has] = [itemsOf(before), itemsOf(after)];
  const fields = ['note', 'category', 'reviewState', 'total', 'cleanup'] as const;
  return [
    ...fields.filter((field) => before[field] !== after[field]),
    ...had.filter((item) => !has.includes(item)),
    ...has.filter((item) => !had.includes(item)),
  ];
}

/** A command of the user's on several screenshots at once. `edit` replaces entries of the map. */
export async function editChoices(
  tx: Db,
  ids: readonly string[],
  now: Instant,
  edit: (all: ChoicesById) => void,
): Promise<void> {
  const rows = await rowsOf<{ key: number; id: string; choices: string }>(
    tx,
    sql`
      select s.key, s.id, ${CHOICES} as choices from screenshots as s
      where s.id in ${listOf(ids)} and not ${REMOVED}`,
  );
  const all: ChoicesById = new Map(rows.map(({ id, choices }) => [id, JSON.parse(choices)]));
  edit(all);
  await saveChoices(tx, new Map(rows.map(({ key, id }) => [key, all.get(id) as Choices])));
  for (const { key, id, choices } of rows)
    for (const subject of changedSubjects(JSON.parse(choices), all.get(id) as Choices))
      await dateChoice(tx, [key], subject, now);
}
