import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { IndexStatus } from '@/core/api';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import type { Needs } from './empty-cause';
import { PassedOverBanner } from './passed-over';
import { ProgressBanner } from './progress-banner';
import { useIndexCommands } from './use-index-commands';
import { VanishedBanner } from './vanished';

function UnreadBanners({ status }: { status: IndexStatus }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <ProgressBanner status={status} />
      {status.overLimit > 0 && status.phase !== 'indexing' && (
        <Banner
          icon="premium"
          title={t('indexing.limit')}
          hint={t('indexing.limitHint', { count: status.overLimit })}
          action={{ label: t('premium.upgrade'), run: () => router.push('/paywall') }}
        />
      )}
      {status.failed > 0 && (
        <Banner
          icon="alert"
          title={t('indexing.failed', { count: status.failed })}
          action={{ label: t('common.show'), run: () => router.push('/shelf/failed') }}
        />
      )}
    </>
  );
}

/** A banner for each reason why screenshots are missing from a list, with the way on. */
export function IndexBanners({
  status,
  needs,
}: {
  status: IndexStatus;
  needs: Needs;
}): ReactElement {
  const { t } = useI18n();
  const { widenAccess } = useIndexCommands();
  return (
    <>
      {needs === 'text' && <UnreadBanners status={status} />}
      {status.access === 'limited' && (
        <Banner
          icon="library"
          title={t('access.limited')}
          action={{ label: t('access.widen'), run: widenAccess }}
        />
      )}
      {status.vanished > 0 && <VanishedBanner count={status.vanished} />}
      {status.passedOver > 0 && <PassedOverBanner count={status.passedOver} />}
      {status.watchLimited && (
        <Banner
          icon="history"
          title={t('indexing.watchLimited')}
          hint={t('indexing.watchLimitedHint')}
        />
      )}
    </>
  );
}
