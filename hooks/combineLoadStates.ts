import type { LoadState, LoadStatus } from './useLoadState';

const STATUS_PRECEDENCE: LoadStatus[] = ['offline', 'error', 'loading'];

/** Returns a state that is `ready` only when all of `states` are. */
export function combineLoadStates(...states: LoadState[]): LoadState {
  const pendingStates = states.filter(({ status }) => status !== 'ready');
  return {
    status:
      STATUS_PRECEDENCE.find((status) =>
        pendingStates.some((state) => state.status === status)
      ) ?? 'ready',
    retryLoad: () => pendingStates.forEach((state) => state.retryLoad()),
  };
}
