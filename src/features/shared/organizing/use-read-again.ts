import { useI18n } from '@/i18n';
import { useCommand } from '../commands/use-command';
import { useApp } from '../data/app-context';

/** Says that the reading is under way, since one that finds the same text changes nothing on screen. */
export function useReadAgain(id: string): () => Promise<boolean> {
  const { t } = useI18n();
  const { indexing } = useApp();
  const { run } = useCommand({ name: `read ${id}` });
  return () =>
    run(async ({ confirm }) => {
      await indexing.readAgain([id]);
      confirm(t('shot.reading'));
    });
}
