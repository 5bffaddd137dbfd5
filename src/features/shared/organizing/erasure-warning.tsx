import type { ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { ErasureQuestion } from './use-erasure';

const HOLDINGS = [
  ['notes', 'edit'],
  ['reminders', 'bell'],
  ['organized', 'collections'],
] as const;

/** Counts the user's own work that would be erased, and asks. It goes inside a sheet. */
export function ErasureWarning({ question }: { question: ErasureQuestion }): ReactElement {
  const { t } = useI18n();
  const { kind, holdings, agree, decline } = question;
  return (
    <>
      <Text>{t('erasure.intro')}</Text>
      <Group>
        {HOLDINGS.filter(([name]) => holdings[name] > 0).map(([name, icon]) => (
          <Row key={name} icon={icon} title={t(`erasure.${name}`, { count: holdings[name] })} />
        ))}
      </Group>
      <Text variant="small" color="secondary">
        {t(`erasure.${kind}.hint`)}
      </Text>
      <Stack gap="sm">
        <Button kind="danger" label={t(`command.${kind}`)} onPress={agree} />
        <Button kind="neutral" label={t('common.cancel')} onPress={decline} />
      </Stack>
    </>
  );
}

/** The warning on a sheet of its own, while there is a question. */
export function ErasureSheet({
  question,
}: {
  question: ErasureQuestion | null;
}): ReactElement | null {
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={question.decline}>
      <ErasureWarning question={question} />
    </Sheet>
  );
}
