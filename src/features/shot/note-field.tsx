import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { ShotDetail } from '@/core/api';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Field } from '@/ui/field';
import { Section } from '@/ui/row';
import { holdPageUntil } from './hold-page';

const PAUSE_MS = 600;

/**
 * Each keystroke is stored as a draft, which outlives a closed tab or a killed app. The full save,
 * which search sees, follows a pause in typing, or leaving the field, the screen or the foreground.
 */
export function NoteField({ shot }: { shot: ShotDetail }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ repeatable: true, label: null });
  const { library } = useApp();
  const device = useDevice();
  const [typed, setTyped] = useState<string | null>(null);
  const unsaved = useRef<string | null>(null);

  function type(text: string): void {
    setTyped(text);
    unsaved.current = text;
    void run(() => holdPageUntil(library.draftNote(shot.id, text)));
  }

  async function save(): Promise<void> {
    const text = unsaved.current;
    if (text === null) return;
    const saved = await run(() => library.setNote(shot.id, text));
    // What failed, or was typed in the meantime, waits for the next occasion.
    if (saved && unsaved.current === text) unsaved.current = null;
  }

  const saveNow = useEffectEvent(() => void save());
  useEffect(() => {
    const timer = setTimeout(() => saveNow(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useEffect(() => device.onForegroundChange(() => saveNow()), [device]);
  useEffect(() => () => saveNow(), []);
  // Another tab may have written the note since. Typing on in the old text would undo that.
  useEffect(() => {
    if (unsaved.current === null) setTyped((own) => (own?.trim() === shot.note ? own : null));
  }, [shot.note]);

  return (
    <Section title={t('shot.note')}>
      <Field
        multiline
        hideLabel
        label={t('shot.note')}
        placeholder={t('shot.notePlaceholder')}
        // A note that was joined from several may be longer than one can type.
        maxLength={Math.max(MAX_NOTE_LENGTH, shot.note.length)}
        value={typed ?? shot.note}
        onChangeText={type}
        onBlur={save}
      />
    </Section>
  );
}
