import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShotDetail } from '@/core/api';
import { useI18n } from '@/i18n';
import { layout } from '@/ui/layout';
import { Group, Row } from '@/ui/row';
import { Body } from '@/ui/screen';
import { radius, size, space, useWide } from '@/ui/theme';
import { useApp } from '../shell/app-context';
import { goBack } from '../shell/back-header';
import { useRun } from '../shell/use-run';
import { useShotCommands } from '../shots/use-shot-commands';
import { Details, RecognizedText, Summary, UnreadBanner } from './findings';
import { NoteField } from './note-field';
import { Organize } from './organize';
import { PicturePreview } from './picture-preview';
import { PictureViewer } from './picture-viewer';
import { ShotFrame } from './shot-frame';
import type { OpenShot } from './use-open-shot';

function Commands({ shot }: { shot: ShotDetail }): ReactElement {
  const { t } = useI18n();
  const { run } = useRun();
  const { indexing } = useApp();
  const { archive, unarchive, remove, deleteFromPhotos } = useShotCommands();
  const ids = [shot.id];
  const leaveAfter = async (outcome: Promise<boolean>): Promise<void> => {
    if (await outcome) goBack();
  };
  return (
    <Group>
      {shot.reviewState === 'archived' ? (
        <Row
          icon="undo"
          title={t('command.bringBack')}
          value={t('shot.isArchived')}
          onPress={() => unarchive(ids)}
        />
      ) : (
        <Row icon="archive" title={t('command.archive')} onPress={() => leaveAfter(archive(ids))} />
      )}
      {shot.indexState === 'indexed' && (
        <Row
          icon="refresh"
          title={t('shot.readAgain')}
          onPress={() => run(() => indexing.readAgain(ids))}
        />
      )}
      <Row
        danger
        icon="remove"
        title={t('command.remove')}
        hint={t('command.removeHint')}
        onPress={() => leaveAfter(remove(ids))}
      />
      {deleteFromPhotos && (
        <Row
          danger
          icon="trash"
          title={t('command.delete')}
          onPress={() => leaveAfter(deleteFromPhotos(ids))}
        />
      )}
    </Group>
  );
}

function ShotPanes(open: OpenShot): ReactElement {
  const { shot } = open;
  const wide = useWide();
  return (
    <View style={[layout.grow, wide && styles.panes]}>
      {wide && (
        <View style={[layout.grow, styles.picture]}>
          <PictureViewer {...open} />
        </View>
      )}
      <View style={wide ? styles.side : layout.grow}>
        <Body>
          {!wide && <PicturePreview {...open} />}
          <UnreadBanner shot={shot} />
          <Details shot={shot} />
          <Summary summary={shot.summary} />
          <Organize shot={shot} />
          <NoteField shot={shot} />
          <RecognizedText {...open} />
          <Commands shot={shot} />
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
