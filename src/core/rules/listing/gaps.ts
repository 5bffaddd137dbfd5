import { sumBy } from 'es-toolkit/math/sumBy';
import type { IndexStatus } from '@/core/api';
import type { Coverage } from '@/core/api/ports';

/** What the user should be warned of. Nobody expects a document to be read, so those do not count. */
export function gapsIn(coverage?: Coverage): Pick<IndexStatus, 'passedOver' | 'watchLimited'> {
  const missed = coverage?.passedOver.filter(({ reason }) => reason !== 'not_a_picture') ?? [];
  return {
    passedOver: sumBy(missed, ({ count }) => count),
    watchLimited: coverage?.watchLimited ?? false,
  };
}
