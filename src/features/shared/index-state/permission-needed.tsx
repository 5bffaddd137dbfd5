import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useCommand } from '../commands/use-command';
import { useApp, useDevice } from '../data/app-context';

export function PermissionNeeded({ canAsk }: { canAsk: boolean }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const { indexing } = useApp();
  const device = useDevice();
  // A browser has no system settings: the folder's permission is in the app's own.
  const openSettings = async (): Promise<void> =>
    device.openSettings ? device.openSettings() : router.push('/settings');
  return (
    <EmptyState icon="lock" title={t('access.needed.title')} hint={t('access.needed.body')}>
      {canAsk && (
        <Button label={t('access.allow')} onPress={() => run(() => indexing.requestAccess())} />
      )}
      <Button
        kind={canAsk ? 'plain' : 'primary'}
        label={t('common.openSettings')}
        onPress={() => run(openSettings)}
      />
    </EmptyState>
  );
}
