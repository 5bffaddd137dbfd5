import { sql } from 'kysely';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import { PRESENT } from '../states';

export interface SampleRequest {
  /** `lost` ones are absent, or have left only their belongings on the shelf. */
  among: 'present' | 'lost';
  /** A GLOB pattern for the pictures' ids. */
  ids: string;
  size: number;
}

/** Some pictures whose bytes are known. The end of a hash is as good as a random order. */
export function samplePictures(
  db: Db,
  { among, ids, size }: SampleRequest,
): Promise<{ id: string; hash: string }[]> {
  return rowsOf(
    db,
    sql`
      select asset_id as id, hash from (
        select asset_id, hash, iif(${PRESENT}, 'present', 'lost') as among
        from screenshots as s cross join fingerprints using (key)
        union all select asset_id, hash, 'lost' from unclaimed
      ) where among = ${among} and hash is not null and asset_id glob ${ids}
      order by substr(hash, -8) limit ${size}`,
  );
}
