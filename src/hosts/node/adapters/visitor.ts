import { randomBytes } from 'node:crypto';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import type { Preferences, System } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { loadValue } from '@/core/services/shared/stored-value';
import type { Visitor } from '@/hosts/shared/protocol';

const locale = z.string().max(100);
export const visitorSchema = z.object({
  locales: z.tuple([locale], locale),
  zone: z.string().max(100),
});

/** The user's last browser stands for the system: a terminal often has no locale at all. */
export interface LastVisitor extends Omit<System, 'clearCaches' | 'reportError'> {
  current(): Visitor;
  describe(visitor: Visitor): Promise<void>;
}

export async function loadLastVisitor(preferences: Preferences): Promise<LastVisitor> {
  const own = Intl.DateTimeFormat().resolvedOptions();
  const nobody = {
    locales: [own.locale] as [string],
    zone: own.timeZone,
  };
  const stored = await loadValue<Visitor>(preferences, 'visitor', visitorSchema.catch(nobody));
  const returns = createSignal<boolean>();
  let zone = own.timeZone;
  return {
    current: stored.get,
    async describe(visitor) {
      // A browser notices when the computer moves to another zone. Node does not.
      const moved = visitor.zone !== zone && IANAZone.isValidZone(visitor.zone);
      if (moved) process.env.TZ = zone = visitor.zone;
      // On a full disk the library must still open.
      const changed = await stored.change(() => visitor).catch(() => false);
      if (changed || moved) returns.send(true);
    },
    locales: () => stored.get().locales,
    randomBytes: (length) => new Uint8Array(randomBytes(length)),
    onForegroundChange: returns.listen,
  };
}
