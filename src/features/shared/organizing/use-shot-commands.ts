import type { Category, ReviewState } from '@/core/api/model';
import { useI18n } from '@/i18n';
import { useCommand } from '../commands/use-command';
import { useApp, useDevice } from '../data/app-context';

/** Each answers whether it went through. */
export interface ShotCommands {
  keep(): Promise<boolean>;
  archive(): Promise<boolean>;
  unarchive(): Promise<boolean>;
  share(): Promise<boolean>;
  setCategory(category: Category | null): Promise<boolean>;
}

/** What can be done to these screenshots without loss. What erases is in `useErasure`. */
export function useShotCommands(ids: readonly string[]): ShotCommands {
  const { t } = useI18n();
  const { library } = useApp();
  const device = useDevice();
  const count = ids.length;
  // Named after the screenshots, so that the next row or card need not wait for this one.
  const reviewing = useCommand({ name: `review ${count} from ${ids[0]}` });
  const other = useCommand();
  const review = (state: ReviewState, message: string): Promise<boolean> =>
    reviewing.undoable(message, () => library.setReviewState(ids, state));
  return {
    keep: () => review('kept', t('command.kept', { count })),
    archive: () => review('archived', t('command.archived', { count })),
    unarchive: () => review('kept', t('command.broughtBack', { count })),
    share: () => other.run(async () => device.sharePictures(await library.picturesOf(ids))),
    setCategory: (category) =>
      other.undoable(t('category.changed'), () => library.setCategory(ids, category)),
  };
}
