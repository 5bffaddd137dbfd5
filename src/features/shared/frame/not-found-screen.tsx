import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Body, Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <Body centered>
        <EmptyState icon="search" title={t('common.notFound')}>
          <Button label={t('common.toLibrary')} onPress={() => router.replace('/')} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
