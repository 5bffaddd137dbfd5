import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './button';
import type { DateFieldProps } from './date-field-props';
import { Labelled } from './field';
import { useColors } from './theme';

export function DateField({
  label,
  mode,
  value,
  display,
  locale,
  onChange,
}: DateFieldProps): ReactElement {
  const { accent } = useColors();
  const picker = {
    mode,
    value: new Date(value),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.getTime()),
  };
  return (
    <Labelled label={label}>
      {Platform.OS === 'android' ? (
        <Button
          kind="neutral"
          testID={`pick-${mode}`}
          label={display}
          accessibilityHint={label}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          locale={locale}
          accentColor={accent}
          style={styles.compact}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
