import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import type { DateFieldProps } from './date-field-props';
import { Labelled } from './field';
import { radius, size, space, typeScale, useColors, useScheme } from './theme';

export function DateField({ label, mode, value, onChange }: DateFieldProps): ReactElement {
  const colors = useColors();
  const current = DateTime.fromMillis(value, { locale: 'en' });
  const parts = { date: current.toFormat('yyyy-MM-dd'), time: current.toFormat('HH:mm') };
  const change = (typed: string): void => {
    const changed = { ...parts, [mode]: typed };
    const next = DateTime.fromISO(`${changed.date}T${changed.time}`);
    if (next.isValid) onChange(next.toMillis());
  };
  return (
    <Labelled label={label}>
      <input
        required
        type={mode}
        aria-label={label}
        // The browser keeps the value while it is typed, so that a half-typed date is not wiped.
        defaultValue={parts[mode]}
        onChange={(event) => change(event.target.value)}
        onBlur={(event) => (event.target.value = parts[mode])}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: size.target + space.xs,
          paddingInline: space.md,
          border: `1px solid ${colors.line}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: useScheme(),
          font: `${typeScale.body.fontSize}px system-ui, sans-serif`,
        }}
      />
    </Labelled>
  );
}
