import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_LIMIT } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useEntitlement, useTraits } from '@/features/shared/data/app-context';
import { BackHeader } from '@/features/shared/frame/back-header';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Inline, Stack, layout } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { size } from '@/ui/theme';
import { Viewfinder } from '@/ui/viewfinder';
import { Plans } from './plans';

const BENEFITS = [
  ['unlimited', 'scan'],
  ['collections', 'collections'],
  ['actions', 'calendarAdd'],
  ['summaries', 'chart'],
  ['backup', 'download'],
] as const;

export function PaywallScreen(): ReactElement {
  const { t, format } = useI18n();
  const { run } = useCommand({ label: null });
  const { premium } = useApp();
  const { charges } = useTraits();
  const { isPremium, expiresAt } = useEntitlement();
  const until =
    expiresAt !== null && t('premium.until', { date: format.instant(expiresAt, 'date') });
  return (
    <Screen>
      <BackHeader title={t('premium.name')} />
      <Body>
        <Stack gap="xl" style={[layout.column, styles.narrow]}>
          <Stack gap="sm" style={layout.centered}>
            <Viewfinder side={80}>
              <Icon name="premium" color="accent" size={36} />
            </Viewfinder>
            <Text variant="display" centered>
              {t(isPremium ? 'premium.active' : 'premium.headline')}
            </Text>
            <Text color="secondary" centered>
              {isPremium ? until : t('premium.free', { limit: FREE_LIMIT })}
            </Text>
          </Stack>
          <Stack gap="md" style={layout.gutter}>
            {BENEFITS.map(([name, icon]) => (
              <Inline key={name} gap="md">
                <Icon name={icon} color="accent" />
                <Text style={layout.grow}>{t(`premium.${name}`)}</Text>
              </Inline>
            ))}
          </Stack>
          {isPremium ? (
            <Button
              kind="soft"
              label={t(charges ? 'premium.manage' : 'premium.end')}
              onPress={() => run(() => premium.manage())}
            />
          ) : (
            <Plans />
          )}
        </Stack>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ narrow: { maxWidth: size.sheet } });
