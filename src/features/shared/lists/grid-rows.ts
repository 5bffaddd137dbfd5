import type { Shot } from '@/core/api';
import type { Instant } from '@/core/api/model';

export type GridRow = { key: string } & (
  { kind: 'month'; time: Instant } | { kind: 'tiles'; shots: Shot[] }
);

/**
 * Cuts a list into rows of tiles, with a heading wherever a new month begins. Rows are keyed by
 * place, since one new screenshot changes what each of them holds.
 */
export function gridRows(shots: readonly Shot[], columns: number): GridRow[] {
  const rows: GridRow[] = [];
  let month: number | null = null;
  for (const shot of shots) {
    const date = new Date(shot.createdAt);
    const itsMonth = date.getFullYear() * 12 + date.getMonth();
    if (itsMonth !== month)
      rows.push({ kind: 'month', key: `month ${rows.length}`, time: shot.createdAt });
    month = itsMonth;
    const last = rows.at(-1);
    if (last?.kind === 'tiles' && last.shots.length < columns) last.shots.push(shot);
    else rows.push({ kind: 'tiles', key: `tiles ${rows.length}`, shots: [shot] });
  }
  return rows;
}
