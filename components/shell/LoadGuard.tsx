import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';

interface LoadGuardProps extends LoadState {
  /** Replaces the text of the offline and error states. */
  errorText?: { title: string; message: string };
  children: ReactNode;
}

/** Renders `children` once `status` is ready, and the skeleton, offline or error state before. */
export function LoadGuard({
  status,
  retryLoad,
  errorText,
  children,
}: LoadGuardProps): ReactNode {
  if (status === 'ready') return children;
  if (status === 'loading') return <SkeletonList />;
  return (
    <ErrorState
      variant={status}
      onRetry={retryLoad}
      {...errorText}
    />
  );
}
