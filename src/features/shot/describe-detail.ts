import { DateTime } from 'luxon';
import type { Detail } from '@/core/api/model';
import type { Formats } from '@/i18n/format';

/** Null for what only looks like an address, such as `http://192.168.x.1`. */
export function hostOf(address: string): string | null {
  try {
    return new URL(address).host || null;
  } catch {
    return null;
  }
}

/** A detail as the user reads it. One that makes no sense is shown as the picture has it. */
export function valueOf({ kind, normalized, raw }: Detail, format: Formats): string {
  if (kind === 'date') {
    const date = DateTime.fromISO(normalized);
    const style = normalized.includes('T') ? 'dateTime' : 'fullDate';
    return date.isValid ? format.instant(date.toMillis(), style) : raw;
  }
  // The host is where a tap leads, whatever the rest of the address claims.
  if (kind === 'link') return hostOf(normalized) ?? raw;
  return kind === 'phone' ? raw : normalized;
}
