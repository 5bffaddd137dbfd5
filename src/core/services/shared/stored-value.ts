import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Preferences } from '@/core/api/ports';

export interface StoredValue<Value> {
  get(): Value;
  /** `get` changes once the new value is saved. A value that stays the same is not written. */
  change(next: (value: Value) => Value): Promise<boolean>;
}

function parsed(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '{}');
  } catch {
    return {};
  }
}

/** A preference held in memory. The schema must have a fallback for whatever it cannot read. */
export async function loadValue<Value>(
  preferences: Preferences,
  key: string,
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> {
  let value = schema.parse(parsed(await preferences.get(key)));
  const inTurn = pLimit(1);
  return {
    get: () => value,
    change: (next) =>
      inTurn(async () => {
        const changed = next(value);
        if (JSON.stringify(changed) === JSON.stringify(value)) return false;
        await preferences.set(key, JSON.stringify(changed));
        value = changed;
        return true;
      }),
  };
}
