import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ShotDetail } from '@/core/api';
import type { Detail } from '@/core/api/model';
import { useCopy } from '@/features/shared/commands/use-copy';
import { Part } from '@/features/shared/frame/boundaries';
import { useReadAgain } from '@/features/shared/organizing/use-read-again';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Group, Row, Section } from '@/ui/row';
import { HighlightedText, Text } from '@/ui/text';
import { DetailRow } from './detail-row';
import type { OpenShot } from './use-open-shot';

const FIRST_DETAILS = 4;

/** The total leads, and a receipt's many other prices come last. */
function rank({ kind, isTotal }: Detail): number {
  return isTotal ? 0 : kind === 'price' ? 2 : 1;
}

export function Details({ shot }: { shot: ShotDetail }): ReactElement | null {
  const { t } = useI18n();
  const [all, setAll] = useState(false);
  if (shot.details.length === 0) return null;
  const ranked = [...shot.details].sort((one, other) => rank(one) - rank(other));
  const folded = !all && ranked.length > FIRST_DETAILS + 1;
  return (
    <Section title={t('shot.details')}>
      <Group>
        {(folded ? ranked.slice(0, FIRST_DETAILS) : ranked).map((detail) => (
          <Part key={`${detail.kind} ${detail.start}`} subject={detail}>
            <DetailRow shot={shot} detail={detail} />
          </Part>
        ))}
        {folded && (
          <Row
            icon="more"
            title={t('common.more')}
            value={`+${ranked.length - FIRST_DETAILS}`}
            onPress={() => setAll(true)}
          />
        )}
      </Group>
    </Section>
  );
}

export function Summary({ summary }: Pick<ShotDetail, 'summary'>): ReactElement | null {
  const { t } = useI18n();
  if (!summary) return null;
  return (
    <Section title={t('shot.summary')}>
      {summary === 'locked' ? (
        <Group>
          <Row
            icon="summary"
            title={t('shot.summaryLocked')}
            value={t('premium.name')}
            trailing="lock"
            onPress={() => router.push('/paywall')}
          />
        </Group>
      ) : (
        <Card padded>
          <Text selectable>{summary.text}</Text>
        </Card>
      )}
    </Section>
  );
}

export function RecognizedText({ shot, matches }: OpenShot): ReactElement | null {
  const { t } = useI18n();
  const copy = useCopy();
  if (shot.indexState !== 'indexed' && shot.text === '') return null;
  const copyAll = shot.text !== '' && (
    <Button
      compact
      kind="plain"
      icon="copy"
      label={t('shot.copyText')}
      onPress={() => copy(shot.text)}
    />
  );
  return (
    <Section title={t('shot.text')} action={copyAll}>
      <Card padded>
        {shot.text === '' ? (
          <Text color="secondary">{t('shot.noText')}</Text>
        ) : (
          <HighlightedText selectable text={shot.text} highlights={matches} />
        )}
      </Card>
    </Section>
  );
}

/** Why a screenshot has no text yet, or only that of an earlier reading, and the way on. */
export function UnreadBanner({ shot }: { shot: ShotDetail }): ReactElement | null {
  const { t } = useI18n();
  const read = useReadAgain(shot.id);
  const isIndexed = shot.indexState === 'indexed';
  if (isIndexed && !shot.failure) return null;
  if (shot.indexState === 'skipped_limit') {
    return (
      <Banner
        icon="premium"
        title={t('indexing.limit')}
        action={{ label: t('premium.upgrade'), run: () => router.push('/paywall') }}
      />
    );
  }
  return shot.failure ? (
    <Banner
      alert
      icon="alert"
      title={t(`failure.${shot.failure}`)}
      hint={isIndexed ? t('shot.earlierReading') : undefined}
      action={{ label: t('common.retry'), run: read }}
    />
  ) : (
    <Banner
      icon="scan"
      title={t('shot.pending')}
      action={{ label: t('shot.readNow'), run: read }}
    />
  );
}
