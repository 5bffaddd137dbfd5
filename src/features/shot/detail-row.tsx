import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShotDetail } from '@/core/api';
import type { Detail, DetailKind } from '@/core/api/model';
import { useCommand } from '@/features/shared/commands/use-command';
import { useDevice, useEntitlement } from '@/features/shared/data/app-context';
import { titleOf } from '@/features/shared/tiles/describe';
import { useI18n } from '@/i18n';
import { Chip } from '@/ui/chip';
import { Icon, type IconName } from '@/ui/icon';
import { Inline, Stack, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ReminderSheet } from '../reminders/reminder-sheet';
import { actionsOf, PERFORM, type Action } from './actions';
import { valueOf } from './describe-detail';

const KIND_ICONS: Record<DetailKind, IconName> = {
  price: 'price',
  date: 'calendar',
  address: 'address',
  order_number: 'order',
  link: 'link',
  phone: 'phone',
  wifi: 'wifi',
  flight: 'flight',
};

const ACTION_ICONS: Record<Action, IconName> = {
  copy: 'copy',
  call: 'phone',
  open: 'open',
  reminder: 'bell',
  calendar: 'calendarAdd',
  maps: 'address',
};

export function DetailRow({ shot, detail }: { shot: ShotDetail; detail: Detail }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const device = useDevice();
  const { run } = useCommand();
  const [reminding, setReminding] = useState(false);
  const value = valueOf(detail, i18n.format);
  const offered = actionsOf(detail, useEntitlement().isPremium);
  const act = (action: Action): unknown => {
    if (action === 'reminder') return setReminding(true);
    return run(async ({ confirm }) => {
      // A sensitive screenshot's title stays out of the calendar, which others may see.
      await PERFORM[action](
        device,
        detail,
        shot.sensitive ? t('shot.untitled') : titleOf(shot, i18n),
      );
      device.haptic('success');
      if (action === 'copy') confirm(t('common.copied'));
    });
  };
  return (
    <Inline wrap style={styles.row}>
      <Inline gap="md" style={styles.value}>
        <Icon name={KIND_ICONS[detail.kind]} color="secondary" />
        <Stack style={layout.shrink}>
          <Text selectable variant="heading">
            {value}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {detail.kind === 'link'
              ? detail.normalized
              : t(`detail.${detail.isTotal ? 'total' : detail.kind}`)}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap style={styles.actions}>
        {offered.map(({ action, locked }) => {
          const text = t(`action.${action}`);
          return (
            <Chip
              key={action}
              state={locked ? 'off' : 'action'}
              icon={locked ? 'lock' : ACTION_ICONS[action]}
              text={text}
              label={`${locked ? t('common.locked', { name: text }) : text}, ${value}`}
              onPress={() => (locked ? router.push('/paywall') : act(action))}
            />
          );
        })}
      </Inline>
      {reminding && (
        <ReminderSheet
          screenshotId={shot.id}
          details={[detail]}
          onClose={() => setReminding(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 0,
    columnGap: space.sm,
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  value: { flexShrink: 1, paddingVertical: space.xs },
  actions: { flexShrink: 1, rowGap: 0 },
});
