import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Card, Inline, Stack } from './layout';
import { Text } from './text';
import { space, themed, useColors } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  trailing?: IconName;
  danger?: boolean;
  busy?: boolean;
  /** Makes the row one of a set of choices. */
  choice?: { role: 'radio' | 'checkbox'; checked: boolean };
  onPress?(): void;
  children?: ReactNode;
}

export function Row({
  title,
  hint,
  value,
  icon,
  trailing,
  danger,
  busy,
  choice,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <Stack grow gap="xxs">
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {hint ? (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
      {busy && <ActivityIndicator aria-hidden color={accent} />}
      {choice?.checked && <Icon name="check" color="accent" />}
      {trailing && <Icon name={trailing} color="secondary" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, value, hint].filter(Boolean).join(', ')}
      role={choice?.role}
      aria-checked={choice?.checked}
      disabled={busy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'hint' | 'icon'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: SwitchProps): ReactElement {
  const colors = useColors();
  // The browser's switch names the colour of its thumb, when on, apart.
  const thumb = { thumbColor: colors.onBadge, activeThumbColor: colors.onBadge };
  return (
    <Row {...row}>
      <Switch
        {...thumb}
        aria-label={row.title}
        value={on}
        onValueChange={onChange}
        trackColor={{ false: colors.control, true: colors.pickOutline }}
        style={useStyles().switch}
      />
    </Row>
  );
}

/** A card of rows with a line between each two. */
export function Group({
  children,
  choices,
}: {
  children: ReactNode;
  choices?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card role={choices ? 'radiogroup' : undefined} aria-label={choices}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.line} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" color="secondary" style={useStyles().title}>
      {title}
    </Text>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack>
      <Inline>
        <Stack grow>
          <ListHeading title={title} />
        </Stack>
        {action}
      </Inline>
      <Stack gap="sm">{children}</Stack>
    </Stack>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      outlineOffset: -2,
    },
    value: { maxWidth: '45%' },
    switch: { minHeight: 24 },
    line: { height: StyleSheet.hairlineWidth, marginLeft: space.lg, backgroundColor: colors.line },
    title: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  }),
);
