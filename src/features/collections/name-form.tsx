import { useState, type ReactElement } from 'react';
import type { NameRefusal } from '@/core/api';
import type { Result } from '@/core/faults';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { useWork } from '../shell/use-work';

interface Props<Value> {
  initial?: string;
  save(name: string): Promise<Result<Value, NameRefusal>>;
  onSaved(value: Value, name: string): void;
}

export function NameForm<Value>({ initial = '', save, onSaved }: Props<Value>): ReactElement {
  const { t } = useI18n();
  const work = useWork();
  const [name, setName] = useState(initial);
  const [refusal, setRefusal] = useState<NameRefusal | null>(null);
  const submit = (): unknown =>
    work.start(async () => {
      const result = await save(name);
      if (result.ok) onSaved(result.value, name.trim());
      else setRefusal(result.error);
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
      <Button busy={work.busy} label={t('common.save')} onPress={submit} />
    </>
  );
}
