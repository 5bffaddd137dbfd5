import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { radius, typeScale, useColors, type ColorName } from './theme';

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
  const look = { color: useColors()[color], textAlign: centered ? 'center' : undefined } as const;
  return <NativeText {...rest} style={[typeScale[variant], look, style]} />;
}

interface HighlightedProps extends Omit<Props, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  highlights: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, highlights, ...rest }: HighlightedProps): ReactElement {
  const colors = useColors();
  const lit = { backgroundColor: colors.match, color: colors.text, borderRadius: radius.mark };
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
