import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '../commands/use-command';
import { useApp } from '../data/app-context';

function ForgetSheet({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const { t } = useI18n();
  const { indexing } = useApp();
  const { busy, run } = useCommand({ name: 'forget vanished' });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{t('indexing.forgetWarning')}</Text>
      <Button
        kind="danger"
        busy={busy}
        label={t('indexing.forget')}
        onPress={() => run(() => indexing.forgetVanished())}
      />
    </Sheet>
  );
}

/** For a library of which many pictures are gone. */
export function VanishedBanner({ count }: { count: number }): ReactElement {
  const { t } = useI18n();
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
      {asking && <ForgetSheet title={title} onClose={() => setAsking(false)} />}
    </>
  );
}

/** For a library of which all pictures are gone. */
export function VanishedState({ count }: { count: number }): ReactElement {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const title = t('indexing.vanished', { count });
  return (
    <EmptyState icon="folder" title={title} hint={t('indexing.vanishedHint')}>
      <Button kind="plain" label={t('indexing.forget')} onPress={() => setAsking(true)} />
      {asking && <ForgetSheet title={title} onClose={() => setAsking(false)} />}
    </EmptyState>
  );
}
