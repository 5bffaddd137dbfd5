import type { Copies, DuplicateGroup } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useTraits } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import type { Suggestion } from './use-suggestions';

export interface CleanupCommands {
  archive(): void;
  dismiss(): void;
  /** Null where pictures are never deleted. */
  deleteCopies: ((copies: Copies) => void) | null;
}

/** What the user has decided so far, on the whole screen. */
export interface Decisions {
  /** The ids of the copies that were picked over the suggested ones. */
  picked: ReadonlySet<string>;
  pick(group: DuplicateGroup, id: string): void;
  settle(suggestions: readonly Suggestion[]): void;
}

export function idsIn({ best, others }: DuplicateGroup): string[] {
  return [best, ...others].map((shot) => shot.id);
}

export function copiesOf(group: DuplicateGroup, picked: ReadonlySet<string>): Copies {
  const keep = idsIn(group).find((id) => picked.has(id)) ?? group.best.id;
  return { keep, others: idsIn(group).filter((id) => id !== keep) };
}

/** Follows or dismisses suggestions that are all of one kind. */
export function useCleanupCommands(
  suggestions: readonly Suggestion[],
  { picked, settle }: Decisions,
): CleanupCommands {
  const { t } = useI18n();
  const { cleanup, library } = useApp();
  const { deletesPictures } = useTraits();
  const { run } = useCommand({ name: `clean up ${suggestions[0]?.key}` });
  const groups = suggestions.filter((one) => one.kind === 'duplicates');
  const staleIds = suggestions.filter((one) => one.kind === 'stale').map(({ shot }) => shot.id);

  const archive = (): unknown =>
    run(async ({ confirm }) => {
      const copies = groups.map((group) => copiesOf(group, picked));
      const count = staleIds.length + copies.flatMap(({ others }) => others).length;
      const undo = await (copies.length > 0
        ? cleanup.archiveCopies(copies)
        : library.setReviewState(staleIds, 'archived'));
      confirm(t('command.archived', { count }), undo);
      settle(suggestions);
    });

  const dismiss = (): unknown =>
    run(async ({ confirm }) => {
      const undo = await cleanup.dismiss([...groups.flatMap(idsIn), ...staleIds]);
      confirm(t('cleanup.dismissed'), undo);
      settle(suggestions);
    });

  const deleteCopies = (copies: Copies): unknown =>
    run(async ({ confirm }) => {
      const declined = !(await cleanup.deleteCopies(copies));
      if (declined) return;
      confirm(t('command.deleted', { count: copies.others.length }));
      settle(suggestions);
    });

  return { archive, dismiss, deleteCopies: deletesPictures ? deleteCopies : null };
}
