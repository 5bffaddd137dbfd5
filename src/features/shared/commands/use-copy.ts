import { useI18n } from '@/i18n';
import { useDevice } from '../data/app-context';
import { useCommand } from './use-command';

export function useCopy(): (text: string) => Promise<boolean> {
  const { t } = useI18n();
  const device = useDevice();
  const { run } = useCommand();
  return (text) =>
    run(async ({ confirm }) => {
      await device.copy(text);
      confirm(t('common.copied'));
    });
}
