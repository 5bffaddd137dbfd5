import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack, layout } from './layout';
import { ProgressBar, type Progress } from './progress-bar';
import { Text } from './text';
import { radius, size, space, themed, useColors } from './theme';
import { useToastLift } from './toast-lift';

interface Props {
  message: string;
  hint?: string;
  /** Work under way. Without a total it shows a spinner only. */
  progress?: Progress;
  /** Buttons at its side. */
  children?: ReactNode;
}

export function Toast({ message, hint, progress, children }: Props): ReactElement {
  const styles = useStyles();
  const { inverseAccent } = useColors();
  const measured = progress !== undefined && progress.total > 0;
  return (
    <Inline style={[styles.toast, (measured || !!children) && styles.wide]}>
      {progress && <ActivityIndicator aria-hidden color={inverseAccent} style={styles.spinner} />}
      <Stack gap={measured ? 'sm' : 'xxs'} style={[layout.shrink, styles.words]}>
        <Text variant={hint ? 'label' : 'small'} color="onInverse">
          {message}
        </Text>
        {hint ? (
          <Text variant="caption" color="onInverse">
            {hint}
          </Text>
        ) : null}
        {measured && <ProgressBar inverse label={message} {...progress} />}
      </Stack>
      {children}
    </Inline>
  );
}

/** Toasts, one above the other, near the bottom of the window. */
export function ToastStack({ children }: { children: ReactNode }): ReactElement {
  const bottom = useSafeAreaInsets().bottom + useToastLift();
  return (
    <View role="status" style={[useStyles().stack, { bottom }]}>
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stack: {
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      alignItems: 'center',
      gap: space.sm,
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: size.sheet,
      columnGap: 0,
      paddingHorizontal: space.xs,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inverseLine,
      backgroundColor: colors.inverse,
    },
    // Whatever the message, its buttons stay where the finger is.
    wide: { width: '100%' },
    spinner: { marginLeft: space.md },
    words: { flexGrow: 1, padding: space.md },
  }),
);
