import { useEffect, type ReactElement } from 'react';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice } from '@/features/shared/data/app-context';
import { useData } from '@/features/shared/data/use-data';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';

/** Says so when the system would not deliver a reminder, or not on time. */
export function DeliveryBanner(): ReactElement | null {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const { reminders } = useApp();
  const device = useDevice();
  const { data: delivery, refetch } = useData(['delivery'], ['reminders', 'settings'], () =>
    reminders.delivery(),
  );
  // The user may come back from the system's settings.
  useEffect(() => device.onForegroundChange(() => void refetch()), [device, refetch]);
  if (!delivery) return null;
  const improve = (): unknown => run(() => reminders.improveDelivery().then(() => refetch()));
  const toSettings = { label: t('common.openSettings'), run: improve };
  if (delivery.permission === 'undetermined') {
    return (
      <Banner
        icon="bellOff"
        title={t('reminder.off')}
        hint={t('reminder.offHint')}
        action={{ label: t('reminder.allow'), run: improve }}
      />
    );
  }
  if (delivery.permission === 'denied') {
    // A page cannot open the browser's settings.
    const way = device.openSettings
      ? { hint: t('reminder.offHint'), action: toSettings }
      : { hint: t('reminder.offInBrowser') };
    return <Banner icon="bellOff" title={t('reminder.off')} {...way} />;
  }
  return delivery.exact ? null : (
    <Banner
      icon="snooze"
      title={t('reminder.inexact')}
      hint={t('reminder.inexactHint')}
      action={toSettings}
    />
  );
}
