import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack, layout } from './layout';
import { Text } from './text';
import { size, space, themed } from './theme';

/** Fills the window, clear of the status bar, the notch and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.grow}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A header with no leading button is a tab's, and has a large title. */
  leading?: ReactNode;
  children?: ReactNode;
}

export function Header({ title, subtitle, leading, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap="xxs" style={[styles.header, !leading && styles.large]}>
      {leading}
      <Stack grow>
        <Text
          role="heading"
          aria-level={1}
          variant={leading ? 'title' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

/** The scrolling column of a screen that is not a long list. */
export function Body({
  children,
  centered,
}: {
  children: ReactNode;
  centered?: boolean;
}): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + (centered ? space.xxl : size.toastRoom);
  return (
    <ScrollView
      testID="body"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.column,
        styles.body,
        centered && styles.middle,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
    header: { minHeight: 68, paddingHorizontal: space.sm, paddingVertical: space.xs },
    large: { paddingLeft: space.lg },
    body: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
    middle: { flexGrow: 1, justifyContent: 'center' },
  }),
);
