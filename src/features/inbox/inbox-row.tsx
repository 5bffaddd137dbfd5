import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Shot } from '@/core/api';
import { useDevice } from '@/features/shared/data/app-context';
import { useShotCommands } from '@/features/shared/organizing/use-shot-commands';
import { openShot } from '@/features/shared/tiles/open-shot';
import { ShotRow } from '@/features/shared/tiles/shot-row';
import type { Selection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { radius, space, themed } from '@/ui/theme';

const SWIPE_DISTANCE = 96;

/** Swipe right to keep and left to archive, or use the buttons. */
export function InboxRow({ shot, selection }: { shot: Shot; selection: Selection }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const device = useDevice();
  const { keep, archive } = useShotCommands([shot.id]);
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser follows a drag with a click.
  const dragging = useRef(false);
  const swiped = async (direction: SwipeDirection): Promise<void> => {
    const done = await (direction === SwipeDirection.RIGHT ? keep : archive)();
    if (!done) swipeable.current?.close();
  };
  return (
    <Swipeable
      // A recycled cell must not inherit another screenshot's swipe.
      key={shot.id}
      ref={swipeable}
      enabled={!selection.ids}
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => {
        dragging.current = true;
        device.haptic('selection');
      }}
      onSwipeableClose={() => (dragging.current = false)}
      onSwipeableWillOpen={swiped}
      containerStyle={styles.container}
      renderLeftActions={() => (
        <View style={[layout.grow, styles.under, styles.keep]}>
          <Icon name="check" color="onAccent" size={24} />
        </View>
      )}
      renderRightActions={() => (
        <View style={[layout.grow, styles.under, styles.archive]}>
          <Icon name="archive" color="onInverse" size={24} />
        </View>
      )}
    >
      <ShotRow
        shot={shot}
        selection={selection}
        onOpen={() => !dragging.current && openShot(shot.id)}
      >
        <IconButton kind="neutral" icon="archive" label={t('command.archive')} onPress={archive} />
        <IconButton kind="soft" icon="check" label={t('command.keep')} onPress={keep} />
      </ShotRow>
    </Swipeable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    container: { borderRadius: radius.card },
    // Rounder than the row, so that no colour shows around its corners.
    under: { borderRadius: radius.card + 4, justifyContent: 'center', paddingHorizontal: space.xl },
    keep: { alignItems: 'flex-start', backgroundColor: colors.accent },
    archive: { alignItems: 'flex-end', backgroundColor: colors.inverse },
  }),
);
