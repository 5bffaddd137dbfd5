import { useState, type ReactElement } from 'react';
import type { Plan } from '@/core/api/ports';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useTraits } from '@/features/shared/data/app-context';
import { useData } from '@/features/shared/data/use-data';
import { useLeave } from '@/features/shared/frame/back-header';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Group, Row } from '@/ui/row';
import { Text } from '@/ui/text';

export function Plans(): ReactElement {
  const { t } = useI18n();
  const { premium } = useApp();
  const { charges } = useTraits();
  const leave = useLeave();
  const { busy, run } = useCommand({ name: 'store', label: null });
  const query = useData(['products'], [], () => premium.products());
  const [chosen, setChosen] = useState<Plan>('yearly');
  const [notice, setNotice] = useState<'offline' | 'pending' | 'failed' | 'nothing' | null>(null);
  const products = query.data?.ok ? query.data.value : [];
  const plan = (products.find((product) => product.plan === chosen) ?? products[0])?.plan;

  const ask = (
    request: () => ReturnType<typeof premium.purchase | typeof premium.restore>,
  ): unknown =>
    run(async ({ confirm }) => {
      setNotice(null);
      const outcome = await request();
      if (outcome !== 'purchased' && outcome !== 'restored' && outcome !== 'cancelled')
        return setNotice(outcome);
      leave();
      if (outcome !== 'cancelled') confirm(t('premium.active'));
    });

  if (!query.data) return <Awaiting query={query} />;
  return (
    <Stack gap="md">
      {plan ? (
        <Group choices={t('premium.plan')}>
          {products.map(({ plan: offered, displayPrice }) => (
            <Row
              key={offered}
              title={t(`premium.${offered}`)}
              hint={t(`premium.${offered}.price`, { price: displayPrice })}
              choice={{ role: 'radio', checked: offered === plan }}
              onPress={() => setChosen(offered)}
            />
          ))}
        </Group>
      ) : (
        <Banner
          alert
          icon="alert"
          title={t('premium.offline')}
          action={{ label: t('common.retry'), run: () => query.refetch() }}
        />
      )}
      {notice && (plan || notice !== 'offline') && (
        <Banner
          alert={notice !== 'pending'}
          icon={notice === 'pending' ? 'snooze' : 'alert'}
          title={t(`premium.${notice}`)}
        />
      )}
      <Stack>
        {plan && (
          <Button
            busy={busy}
            label={t('premium.buy')}
            onPress={() => ask(() => premium.purchase(plan))}
          />
        )}
        <Button
          kind="plain"
          disabled={busy}
          label={t('premium.restore')}
          onPress={() => ask(() => premium.restore())}
        />
      </Stack>
      <Text variant="small" color="secondary" centered>
        {t(charges ? 'premium.terms' : 'premium.noCharge')}
      </Text>
    </Stack>
  );
}
