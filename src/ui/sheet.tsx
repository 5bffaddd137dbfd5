import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ChromeContext } from './chrome';
import { Inline, layout } from './layout';
import { acceptPress, guardLastTap } from './tap-guard';
import { TapShield } from './tap-shield';
import { Text } from './text';
import { radius, size, space, themed, useWide } from './theme';

interface Props {
  title: string;
  /** Holds typed text, which a stray tap outside must not throw away. */
  dirty?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. iOS cannot swap one for another, so steps share a sheet. */
export function Sheet({ title, dirty, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  const { closeLabel, covered, sheetStatus } = use(ChromeContext);
  // It may close long after the tap that began its work, just as a second tap comes down.
  useLayoutEffect(() => () => guardLastTap(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!covered}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && layout.centered]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !dirty}
          onResponderRelease={(event) => {
            if (acceptPress(event)) onClose();
          }}
        />
        <View style={[styles.sheet, wide ? styles.dialog : { marginTop: top + space.xl }]}>
          <Inline style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" style={layout.grow}>
              {title}
            </Text>
            <IconButton icon="close" label={closeLabel} onPress={onClose} />
          </Inline>
          {sheetStatus}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      backgroundColor: colors.ground,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderColor: colors.line,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    dialog: {
      width: size.sheet,
      maxHeight: '88%',
      borderRadius: radius.sheet,
      borderWidth: StyleSheet.hairlineWidth,
    },
    header: { padding: space.sm, paddingTop: space.md, paddingLeft: space.lg + space.xs },
    content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
  }),
);
