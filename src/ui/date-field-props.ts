export interface DateFieldProps {
  label: string;
  /** The part of `value` that it changes. The other part stays. */
  mode: 'date' | 'time';
  value: number;
  /** `value` as the user reads it, for a platform whose picker is a dialog. */
  display: string;
  locale: string;
  onChange(value: number): void;
}
