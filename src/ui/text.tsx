import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { radius, stylesFor, themed, typeScale, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const [ink, styles] = [useInks()[color], useStyles()];
  return (
    <NativeText {...rest} style={[variants[variant], ink, centered && styles.centered, style]} />
  );
}

interface HighlightedProps extends Omit<Props, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  highlights: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, highlights, ...rest }: HighlightedProps): ReactElement {
  const { lit } = useStyles();
  const parts: ReactNode[] = highlights.flatMap(({ start, end }, index) => [
    text.slice(highlights[index - 1]?.end ?? 0, start),
    <NativeText key={start} testID="match" style={lit}>
      {text.slice(start, end)}
    </NativeText>,
  ]);
  return (
    <Text {...rest}>
      {parts}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </Text>
  );
}

const variants = StyleSheet.create(typeScale);
const useInks = themed((colors) => stylesFor(colors, (color) => ({ color })));
const useStyles = themed((colors) =>
  StyleSheet.create({
    centered: { textAlign: 'center' },
    lit: { backgroundColor: colors.match, color: colors.text, borderRadius: radius.mark },
  }),
);
