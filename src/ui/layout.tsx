import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, size, space, stylesFor, themed } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gap && gaps[gap], grow && layout.grow, style]} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} gap={gap} style={[layout.inline, wrap && layout.wrap, style]} />;
}

export function Card({ padded, style, ...rest }: Props & { padded?: boolean }): ReactElement {
  return <Stack {...rest} style={[useStyles().card, padded && layout.padded, style]} />;
}

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  padded: { padding: space.lg },
  gutter: { paddingHorizontal: space.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** A readable width, in the middle of a wide window. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});

const gaps = stylesFor(space, (gap) => ({ rowGap: gap, columnGap: gap }));
const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  }),
);
