import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ShotDetail } from '@/core/api';
import { MAX_NOTE_LENGTH } from '@/core/limits';
import { useI18n } from '@/i18n';
import { Field } from '@/ui/field';
import { Section } from '@/ui/row';
import { useCommand } from '../commands/use-command';
import { useApp } from '../shell/app-context';

const PAUSE_MS = 600;

/** Saves by itself: after a pause in typing, on leaving the field, and on leaving the screen. */
export function NoteField({ shot }: { shot: ShotDetail }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ repeatable: true, label: null });
  const { library } = useApp();
  const [draft, setDraft] = useState<string | null>(null);
  const save = (): void => {
    if (draft !== null && draft !== shot.note) void run(() => library.setNote(shot.id, draft));
  };
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveLatest(), []);
  return (
    <Section title={t('shot.note')}>
      <Field
        multiline
        hideLabel
        label={t('shot.note')}
        placeholder={t('shot.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft ?? shot.note}
        onChangeText={setDraft}
        onBlur={save}
      />
    </Section>
  );
}
