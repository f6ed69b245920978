import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';

interface LoadGuardProps extends LoadState {
  children: ReactNode;
}

/** Renders `children` once `status` is ready, and the skeleton, offline or error state before. */
export function LoadGuard({
  status,
  retryLoad,
  children,
}: LoadGuardProps): ReactNode {
  if (status === 'ready') return children;
  if (status === 'loading') return <SkeletonList />;
  return (
    <ErrorState
      variant={status}
      onRetry={retryLoad}
    />
  );
}
