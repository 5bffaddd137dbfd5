import { useState, type ReactElement } from 'react';
import type { NameRefusal } from '@/core/api';
import type { Result } from '@/core/api/faults';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { useCommand } from '../commands/use-command';

interface Props<Value> {
  initial?: string;
  /** What to say once it is saved. */
  confirmation?: string;
  save(name: string): Promise<Result<Value, NameRefusal>>;
  onSaved(value: Value, name: string): void;
}

export function NameForm<Value>({
  initial = '',
  confirmation,
  save,
  onSaved,
}: Props<Value>): ReactElement {
  const { t } = useI18n();
  const { busy, run } = useCommand();
  const [name, setName] = useState(initial);
  const [refusal, setRefusal] = useState<NameRefusal | null>(null);
  const submit = (): unknown =>
    run(async ({ confirm }) => {
      const result = await save(name);
      if (!result.ok) return setRefusal(result.error);
      if (confirmation) confirm(confirmation);
      onSaved(result.value, name.trim());
    });
  return (
    <>
      <Field
        autoFocus
        label={t('collections.name')}
        maxLength={80}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        error={refusal && t(`collections.${refusal}`)}
      />
      <Button busy={busy} label={t('common.save')} onPress={submit} />
    </>
  );
}
