import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/ui/banner';
import { Stack, layout } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { space } from '@/ui/theme';
import { useBoard, useBoardState } from './board-context';
import { useSlowCommand } from './use-slow-command';

/** What the commands have to say, inside an open sheet. An Undo waits until that has closed. */
export function SheetStatus(): ReactElement | null {
  const board = useBoard();
  const notice = useBoardState((state) => (state.notice?.kind === 'brief' ? null : state.notice));
  const slow = useSlowCommand();
  useEffect(() => board.countOpenSheet(), [board]);
  if (!notice && !slow) return null;
  const isFault = notice?.kind === 'fault';
  return (
    <Stack gap="sm" style={[layout.gutter, styles.status]}>
      {notice && (
        <Banner
          alert={isFault}
          icon={isFault ? 'alert' : 'check'}
          title={notice.message}
          hint={notice.hint}
        />
      )}
      {slow && (
        <Banner icon="spinner" title={slow.label}>
          {slow.progress.total > 0 && <ProgressBar label={slow.label} {...slow.progress} />}
        </Banner>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { paddingBottom: space.md } });
