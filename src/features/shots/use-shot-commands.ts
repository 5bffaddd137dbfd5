import type { Category } from '@/core/model';
import { useI18n } from '@/i18n';
import { useApp } from '../shell/app-context';
import { useRun } from '../shell/use-run';

/** Each answers whether it went through. */
type Command = (ids: readonly string[]) => Promise<boolean>;

export interface ShotCommands {
  keep: Command;
  archive: Command;
  unarchive: Command;
  remove: Command;
  share: Command;
  /** Null where pictures are never deleted. */
  deleteFromPhotos: Command | null;
  setCategory(ids: readonly string[], category: Category | null): Promise<boolean>;
}

/** What can be done to one screenshot or to many, each with its message and its undo. */
export function useShotCommands(): ShotCommands {
  const { t } = useI18n();
  const { library, ports } = useApp();
  const { run, confirm, undoable } = useRun();
  const deleteFromPhotos: Command = async (ids) => {
    let deleted = false;
    await run(async () => (deleted = await library.deleteFromPhotos(ids)));
    if (deleted) confirm(t('command.deleted', { count: ids.length }));
    return deleted;
  };
  return {
    keep: (ids) =>
      undoable(t('command.kept', { count: ids.length }), () => library.setReviewState(ids, 'kept')),
    archive: (ids) =>
      undoable(t('command.archived', { count: ids.length }), () =>
        library.setReviewState(ids, 'archived'),
      ),
    unarchive: (ids) =>
      undoable(t('command.broughtBack', { count: ids.length }), () =>
        library.setReviewState(ids, 'kept'),
      ),
    remove: (ids) =>
      undoable(t('command.removed', { count: ids.length }), () => library.remove(ids)),
    share: (ids) => run(() => library.share(ids)),
    deleteFromPhotos: ports.photos.deleteAssets ? deleteFromPhotos : null,
    setCategory: (ids, category) =>
      undoable(t('category.changed'), () => library.setCategory(ids, category)),
  };
}
