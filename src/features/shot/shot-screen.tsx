import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShotDetail } from '@/core/api';
import { useLeave } from '@/features/shared/frame/back-header';
import { Part } from '@/features/shared/frame/boundaries';
import { ErasureRows } from '@/features/shared/organizing/erasure-rows';
import { ErasureSheet } from '@/features/shared/organizing/erasure-warning';
import { useErasure } from '@/features/shared/organizing/use-erasure';
import { useReadAgain } from '@/features/shared/organizing/use-read-again';
import { useShotCommands } from '@/features/shared/organizing/use-shot-commands';
import { useI18n } from '@/i18n';
import { layout } from '@/ui/layout';
import { Group, Row } from '@/ui/row';
import { Body } from '@/ui/screen';
import { radius, size, space, useWide } from '@/ui/theme';
import { Details, RecognizedText, Summary, UnreadBanner } from './findings';
import { NoteField } from './note-field';
import { Organize } from './organize';
import { PicturePreview } from './picture-preview';
import { PictureViewer } from './picture-viewer';
import { ShotFrame } from './shot-frame';
import type { OpenShot } from './use-open-shot';

function Commands({ shot }: { shot: ShotDetail }): ReactElement {
  const { t } = useI18n();
  const readAgain = useReadAgain(shot.id);
  const leave = useLeave();
  const ids = [shot.id];
  const { archive, unarchive } = useShotCommands(ids);
  const erasure = useErasure(ids, { onDone: leave });
  const archiveAndLeave = async (): Promise<void> => {
    if (await archive()) leave();
  };
  return (
    <>
      <Group>
        {shot.reviewState === 'archived' ? (
          <Row
            icon="undo"
            title={t('command.bringBack')}
            value={t('shot.isArchived')}
            onPress={unarchive}
          />
        ) : (
          <Row icon="archive" title={t('command.archive')} onPress={archiveAndLeave} />
        )}
        {shot.indexState === 'indexed' && (
          <Row icon="refresh" title={t('shot.readAgain')} onPress={readAgain} />
        )}
      </Group>
      <ErasureRows erasure={erasure} count={1} />
      <ErasureSheet question={erasure.question} />
    </>
  );
}

function ShotPanes(open: OpenShot): ReactElement {
  const { shot } = open;
  const wide = useWide();
  const sections = {
    picture: !wide && <PicturePreview {...open} />,
    unread: <UnreadBanner shot={shot} />,
    details: <Details shot={shot} />,
    summary: <Summary summary={shot.summary} />,
    organize: <Organize shot={shot} />,
    note: <NoteField shot={shot} />,
    text: <RecognizedText {...open} />,
    commands: <Commands shot={shot} />,
  };
  return (
    <View style={[layout.grow, wide && styles.panes]}>
      {wide && (
        <View style={[layout.grow, styles.picture]}>
          <Part subject={shot}>
            <PictureViewer {...open} />
          </Part>
        </View>
      )}
      <View style={wide ? styles.side : layout.grow}>
        <Body>
          {Object.entries(sections).map(([name, section]) => (
            <Part key={name} subject={shot}>
              {section}
            </Part>
          ))}
        </Body>
      </View>
    </View>
  );
}

export function ShotScreen(): ReactElement {
  return <ShotFrame>{(open) => <ShotPanes key={open.shot.id} {...open} />}</ShotFrame>;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  picture: {
    marginLeft: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  side: { width: size.sheet },
});
