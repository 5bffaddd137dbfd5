import { useI18n } from '@/i18n';
import { useApp } from '../data/app-context';
import { useCommand } from './use-command';

export function useCopy(): (text: string) => Promise<boolean> {
  const { t } = useI18n();
  const { device } = useApp().ports;
  const { run } = useCommand();
  return (text) =>
    run(async ({ confirm }) => {
      await device.copy(text);
      confirm(t('common.copied'));
    });
}
