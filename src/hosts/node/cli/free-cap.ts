import { FREE_LIMIT } from '@/core/api';
import type { Calls } from '@/hosts/shared/protocol';
import { Refusal } from '../libraries/refusal';
import { counted } from './terminal';

export function overTheCap(count: number): string {
  return `Not read: ${counted(count)} over the free plan's limit of ${FREE_LIMIT}. Add --premium --index to read them all, at no charge.`;
}

/** A plan that was taken before stays as it is. */
export async function takePremium({ premium }: Pick<Calls, 'premium'>): Promise<void> {
  if ((await premium.restore()) === 'restored') return;
  if ((await premium.purchase('yearly')) !== 'purchased')
    throw new Refusal('Premium could not be saved. The disk may be full.');
}
