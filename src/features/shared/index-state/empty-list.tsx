import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '@/ui/empty-state';
import { Stack, layout } from '@/ui/layout';
import { useIndexStatus } from '../data/use-data';
import { Awaiting } from '../frame/fault-state';
import { CauseState } from './cause-state';
import { emptyCauseOf, type Needs } from './empty-cause';
import { IndexBanners } from './index-banners';

interface Props extends EmptyStateProps {
  needs: Needs;
}

/**
 * The empty state of any list of screenshots. Its own words show only where they are true, above
 * whatever is left out of the list. Otherwise it names the real cause, and the way on.
 */
export function EmptyList({ needs, ...own }: Props): ReactElement {
  const query = useIndexStatus();
  const status = query.data;
  if (!status) return <Awaiting query={query} />;
  const cause = emptyCauseOf(status, needs);
  if (cause) return <CauseState cause={cause} status={status} />;
  return (
    <>
      <EmptyState {...own} />
      <Stack gap="sm" style={[layout.column, layout.gutter]}>
        <IndexBanners status={status} needs={needs} />
      </Stack>
    </>
  );
}
