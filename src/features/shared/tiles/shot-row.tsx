import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Shot } from '@/core/api';
import { useI18n } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Inline, Stack, layout } from '@/ui/layout';
import { HighlightedText, Text } from '@/ui/text';
import { radius, space, themed } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { captionOf, labelOf, titleOf } from './describe';
import { Thumbnail, Tick } from './thumbnail';
import { pressProps, type Selection } from './use-selection';

interface Props {
  shot: Shot;
  /** A line or two under the title. */
  text?: string;
  highlights?: readonly { start: number; end: number }[];
  /** In place of the date and category. */
  caption?: string;
  selection?: Selection;
  /** In place of opening it. Null where there is nothing to open. */
  onOpen?: (() => void) | null;
  /** Buttons at its side. */
  children?: ReactNode;
}

export function ShotRow({
  shot,
  text,
  highlights = [],
  caption,
  selection,
  onOpen,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const i18n = useI18n();
  const label = [labelOf(shot, i18n), text, caption].filter(Boolean).join(', ');
  return (
    <Inline style={styles.row}>
      <Touchable
        testID="shot"
        label={label}
        {...(onOpen === null
          ? { role: 'group', focusable: false }
          : pressProps(shot, selection, onOpen))}
        style={[layout.inline, layout.grow, styles.main]}
      >
        <Thumbnail shot={shot} width={54} style={styles.picture} />
        <Stack grow gap="xxs">
          <Text variant="heading" numberOfLines={text ? 1 : 2}>
            {titleOf(shot, i18n)}
          </Text>
          {text ? (
            <HighlightedText
              variant="small"
              color="secondary"
              numberOfLines={2}
              text={text}
              highlights={highlights}
            />
          ) : null}
          <Inline gap="xs">
            <Text variant="caption" color="secondary" style={layout.shrink}>
              {caption ?? captionOf(shot, i18n)}
            </Text>
            {shot.hasReminder && !caption && <Icon name="bell" color="accent" size={13} />}
          </Inline>
        </Stack>
        {selection?.ids && <Tick checked={selection.ids.has(shot.id)} />}
      </Touchable>
      {!selection?.ids && children}
    </Inline>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { paddingRight: space.md, borderRadius: radius.card, backgroundColor: colors.surface },
    main: {
      gap: space.md,
      padding: space.sm,
      paddingRight: 0,
      borderRadius: radius.card,
      outlineOffset: -2,
    },
    picture: { borderRadius: radius.picture - space.xxs },
  }),
);
