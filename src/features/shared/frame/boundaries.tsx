import { useSegments, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Boundary } from '@/ui/boundary';
import { Body, Screen } from '@/ui/screen';
import { BackHeader } from './back-header';
import { FaultState } from './fault-state';

interface PartProps {
  /** What the part shows. When that changes, a broken part gets another try. */
  subject?: unknown;
  children: ReactNode;
}

/** A detail, a section or a row that breaks alone, and leaves the rest of its screen usable. */
export function Part({ subject, children }: PartProps): ReactElement {
  const { t } = useI18n();
  const broken = (_: unknown, retry: () => void): ReactElement => (
    <Banner
      icon="alert"
      title={t('fault.part')}
      action={{ label: t('common.retry'), run: retry }}
    />
  );
  return (
    <Boundary subject={subject} fallback={broken}>
      {children}
    </Boundary>
  );
}

/** Stands in for a screen that broke. The tab bar or Back still leads to the others. */
export function BrokenScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useI18n();
  const isTab = useSegments()[0] === '(tabs)';
  return (
    <Screen>
      {!isTab && <BackHeader title={t('app.name')} />}
      <Body centered>
        <FaultState error={error} onRetry={retry} />
      </Body>
    </Screen>
  );
}
