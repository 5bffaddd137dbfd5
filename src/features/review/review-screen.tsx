import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Week } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { SHOT_TOPICS, useData, useIndexStatus } from '@/features/shared/data/use-data';
import { useInboxCount } from '@/features/shared/data/use-inbox-count';
import { BackHeader } from '@/features/shared/frame/back-header';
import { Part } from '@/features/shared/frame/boundaries';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { CauseState } from '@/features/shared/index-state/cause-state';
import { emptyCauseOf } from '@/features/shared/index-state/empty-cause';
import { ProgressBanner } from '@/features/shared/index-state/progress-banner';
import { ShotStrip } from '@/features/shared/tiles/shot-strip';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Card, Inline } from '@/ui/layout';
import { Section } from '@/ui/row';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ReminderRow } from '../reminders/reminder-row';
import { describePeriod } from '../search/describe-filter';
import { WeekChart } from './week-chart';

function Glance({ week }: { week: Week }): ReactElement {
  const { t, format } = useI18n();
  const backlog = useInboxCount();
  const status = useIndexStatus().data;
  const cause = status && emptyCauseOf(status, 'pictures');
  if (cause) {
    return (
      <Body>
        <CauseState cause={cause} status={status} />
      </Body>
    );
  }
  const figures = [
    ['added', week.total],
    ['unreviewed', week.unreviewed],
    ['due', week.reminders.length],
  ] as const;
  return (
    <Body>
      {status && <ProgressBanner status={status} />}
      <Inline style={styles.figures}>
        {figures.map(([name, figure]) => (
          <Card key={name} grow accessible style={styles.figure}>
            <Text variant="display">{format.number(figure)}</Text>
            <Text variant="caption" color="secondary">
              {t(`review.${name}`)}
            </Text>
          </Card>
        ))}
      </Inline>
      <Part subject={week}>
        <WeekChart week={week} />
      </Part>
      {!!backlog && (
        <Button icon="inbox" label={t('review.clear')} onPress={() => router.push('/backlog')} />
      )}
      {week.reminders.length > 0 && (
        <Section title={t('review.due')}>
          {week.reminders.map((reminder) => (
            <Part key={reminder.id} subject={reminder}>
              <ReminderRow reminder={reminder} />
            </Part>
          ))}
        </Section>
      )}
      {week.groups.map(({ category, count, shots }) => (
        <Section key={category} title={`${t(`category.${category}`)} · ${format.number(count)}`}>
          <ShotStrip shots={shots} />
        </Section>
      ))}
    </Body>
  );
}

export function ReviewScreen(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const [time, setTime] = useState<Instant>();
  const query = useData(['week', time], [...SHOT_TOPICS, 'day'], (app) => app.review.week(time), {
    keepPrevious: true,
  });
  const week = query.data;
  return (
    <Screen>
      <BackHeader title={t('review.title')} subtitle={week && describePeriod(week.period, i18n)}>
        <IconButton
          repeatable
          kind="neutral"
          icon="back"
          label={t('review.previous')}
          disabled={!week}
          onPress={() => week && setTime(week.period.from - 1)}
        />
        <IconButton
          repeatable
          kind="neutral"
          icon="forward"
          label={t('review.next')}
          disabled={!week?.hasNext}
          onPress={() => setTime(week?.period.to)}
        />
      </BackHeader>
      {week ? <Glance week={week} /> : <Awaiting query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { padding: space.md },
});
