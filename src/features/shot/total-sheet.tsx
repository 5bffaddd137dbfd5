import { useState, type ReactElement } from 'react';
import type { ShotDetail } from '@/core/api';
import { formatMoney } from '@/core/rules/details/money';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

export function TotalSheet({ shot, onClose }: { shot: ShotDetail; onClose(): void }): ReactElement {
  const { t } = useI18n();
  const { spending } = useApp();
  const { busy, run } = useCommand();
  const [amount, setAmount] = useState(
    shot.total ? (formatMoney(shot.total).split(' ')[0] ?? '') : '',
  );
  const [currency, setCurrency] = useState(shot.total?.currency ?? '');
  const [refusal, setRefusal] = useState<'bad_amount' | 'bad_currency' | null>(null);
  const save = (total: { amount: string; currency: string } | null): unknown =>
    run(async () => {
      const result = await spending.correctTotal(shot.id, total);
      if (result.ok) onClose();
      else setRefusal(result.error);
    });
  const errorOf = (kind: typeof refusal): string | null =>
    refusal && refusal === kind ? t(`spending.${refusal}`) : null;
  return (
    <Sheet dirty title={t('spending.correct')} onClose={onClose}>
      <Field
        label={t('spending.amount')}
        inputMode="decimal"
        value={amount}
        onChangeText={setAmount}
        error={errorOf('bad_amount')}
      />
      <Field
        label={t('spending.currency')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
        value={currency}
        onChangeText={setCurrency}
        error={errorOf('bad_currency')}
      />
      <Button busy={busy} label={t('common.save')} onPress={() => save({ amount, currency })} />
      {shot.totalManual && (
        <Button kind="plain" label={t('spending.useDetected')} onPress={() => save(null)} />
      )}
    </Sheet>
  );
}
