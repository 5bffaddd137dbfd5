import { use, type ReactElement } from 'react';
import { faultCodeOf } from '@/core/api/faults';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState, Spinner } from '@/ui/empty-state';
import { StartAfreshContext } from '../data/app-context';

export function FaultState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useI18n();
  const startAfresh = use(StartAfreshContext);
  const code = faultCodeOf(error);
  const damaged = code === 'database_damaged';
  return (
    <EmptyState icon="alert" title={t(`fault.${code}`)} hint={t(`fault.${code}.hint`)}>
      {damaged && <Button label={t('fault.newIndex')} onPress={startAfresh} />}
      <Button kind={damaged ? 'plain' : 'primary'} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** What stands in for an answer that has not come: a spinner, or the reason. */
export function Awaiting({
  query,
}: {
  query: { error: Error | null; refetch(): unknown };
}): ReactElement {
  const { t } = useI18n();
  if (query.error) return <FaultState error={query.error} onRetry={() => query.refetch()} />;
  return <Spinner label={t('common.loading')} />;
}
