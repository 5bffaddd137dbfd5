import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { radius, size, space, themed, typeScale, useColors } from './theme';

interface LabelledProps {
  label: string;
  /** For a field under a heading that already names it. */
  hideLabel?: boolean;
  error?: string | null;
  children: ReactNode;
}

export function Labelled({ label, hideLabel, error, children }: LabelledProps): ReactElement {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Field({
  label,
  hideLabel,
  error,
  ...input
}: TextInputProps & Omit<LabelledProps, 'children'>): ReactElement {
  const styles = useFieldStyles();
  return (
    <Labelled label={label} hideLabel={hideLabel} error={error}>
      <TextInput
        // Otherwise a browser keeps what was typed in its own files.
        autoComplete="off"
        {...input}
        aria-label={label}
        placeholderTextColor={useColors().secondary}
        style={[styles.box, styles.input, input.multiline && styles.multiline]}
      />
    </Labelled>
  );
}

export type FieldHandle = React.ComponentRef<typeof TextInput>;

interface SearchProps {
  label: string;
  clearLabel: string;
  value: string;
  ref: Ref<FieldHandle>;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchField({
  label,
  clearLabel,
  value,
  ref,
  onChange,
  onSubmit,
}: SearchProps): ReactElement {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Inline gap="xxs" style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="search" color="secondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().secondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, styles.bare]}
      />
      {value !== '' && <IconButton icon="close" label={clearLabel} onPress={() => onChange('')} />}
    </Inline>
  );
}

export const useFieldStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    input: {
      minHeight: size.target + space.xs,
      paddingHorizontal: space.md,
      fontSize: typeScale.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 2 * size.target, paddingVertical: space.md, textAlignVertical: 'top' },
    search: { paddingLeft: space.md },
    focused: { borderColor: colors.accent },
    bare: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: space.sm,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
