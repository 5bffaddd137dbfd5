import { useState, type ReactElement, type ReactNode } from 'react';
import type { PassedOver } from '@/core/api/model';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Inline, Stack, layout } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '../commands/use-command';
import { useApp, useSettings } from '../data/app-context';
import { useData } from '../data/use-data';

export function usePassedOver(): PassedOver[] {
  return useData(['passed over'], ['status'], ({ indexing }) => indexing.passedOver()).data ?? [];
}

function ReasonCard({ reason, count, examples }: PassedOver): ReactElement {
  const { t, format } = useI18n();
  const more = count - examples.length;
  return (
    <Card padded gap="sm">
      <Stack gap="xxs">
        <Inline>
          <Text variant="label" style={layout.grow}>
            {t(`passedOver.${reason}`)}
          </Text>
          <Text color="secondary">{format.number(count)}</Text>
        </Inline>
        <Text variant="small" color="secondary">
          {t(`passedOver.${reason}.hint`)}
        </Text>
      </Stack>
      <Text selectable variant="small">
        {examples.join('\n')}
      </Text>
      {more > 0 && (
        <Text variant="small" color="secondary">
          {t('passedOver.more', { count: more })}
        </Text>
      )}
    </Card>
  );
}

/** What the watched folders hold and is not read, by reason. */
export function PassedOverSheet({
  onClose,
  children,
}: {
  onClose(): void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet title={t('passedOver.title')} onClose={onClose}>
      {usePassedOver().map((one) => (
        <ReasonCard key={one.reason} {...one} />
      ))}
      {children}
    </Sheet>
  );
}

/** Once hidden, it returns when the number changes. Settings has the same sheet at all times. */
export function PassedOverBanner({ count }: { count: number }): ReactElement | null {
  const { t } = useI18n();
  const { run } = useCommand();
  const { settings } = useApp();
  const [open, setOpen] = useState(false);
  if (useSettings().passedOverSeen === count) return null;
  const hide = (): unknown =>
    run(() => settings.update({ passedOverSeen: count }).then(() => setOpen(false)));
  return (
    <>
      <Banner
        icon="noPicture"
        title={t('passedOver.count', { count })}
        action={{ label: t('common.show'), run: () => setOpen(true) }}
      />
      {open && (
        <PassedOverSheet onClose={() => setOpen(false)}>
          <Button kind="soft" label={t('passedOver.hide')} onPress={hide} />
        </PassedOverSheet>
      )}
    </>
  );
}
