import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { IndexStatus } from '@/core/api';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '../commands/use-command';
import { useReminders } from '../reminders/use-reminders';
import { useApp } from '../shell/app-context';
import { ProgressBanner } from './progress-banner';

function VanishedBanner({ count }: { count: number }): ReactElement {
  const { t } = useI18n();
  const { indexing } = useApp();
  const { busy, run } = useCommand();
  const [asking, setAsking] = useState(false);
  const title = t('indexing.vanished', { count });
  return (
    <>
      <Banner
        icon="folder"
        title={title}
        hint={t('indexing.vanishedHint')}
        action={{ label: t('indexing.forget'), run: () => setAsking(true) }}
      />
      {asking && (
        <Sheet title={title} onClose={() => setAsking(false)}>
          <Text>{t('indexing.forgetWarning')}</Text>
          <Button
            kind="danger"
            busy={busy}
            label={t('indexing.forget')}
            onPress={() => run(() => indexing.forgetVanished())}
          />
        </Sheet>
      )}
    </>
  );
}

export function LibraryBanners({ status }: { status: IndexStatus }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const { indexing, ports } = useApp();
  const due = useReminders().data?.filter((reminder) => reminder.overdue).length ?? 0;
  const widen = (): unknown =>
    run(() => ports.photos.widenAccess().then(() => indexing.requestAccess()));
  return (
    <>
      <ProgressBanner status={status} />
      {due > 0 && (
        <Banner
          icon="bell"
          title={t('reminder.due', { count: due })}
          action={{ label: t('common.show'), run: () => router.push('/reminders') }}
        />
      )}
      {status.overLimit > 0 && status.phase !== 'indexing' && (
        <Banner
          icon="premium"
          title={t('indexing.limit')}
          hint={t('indexing.limitHint', { count: status.overLimit })}
          action={{ label: t('premium.upgrade'), run: () => router.push('/paywall') }}
        />
      )}
      {status.access === 'limited' && (
        <Banner
          icon="library"
          title={t('access.limited')}
          action={{ label: t('access.widen'), run: widen }}
        />
      )}
      {status.failed > 0 && (
        <Banner
          icon="alert"
          title={t('indexing.failed', { count: status.failed })}
          action={{ label: t('common.show'), run: () => router.push('/shelf/failed') }}
        />
      )}
      {status.vanished > 0 && <VanishedBanner count={status.vanished} />}
    </>
  );
}
