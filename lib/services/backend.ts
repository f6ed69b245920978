import type { CollectionName, Documents } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '@/domain/server/commandTypes';

import type { Unsubscribe } from './types';

/** Merges `fields` into a document, creating it when it is missing. */
export type DocumentWrite<C extends CollectionName = CollectionName> = {
  [K in C]: { collection: K; id: string; fields: Partial<Documents[K]> };
}[C];

/**
 * `network`: a later attempt can succeed. `permission_denied`: the security
 * rules refused the request. `rejected`: every other permanent error.
 */
export type BackendErrorKind = 'network' | 'permission_denied' | 'rejected';

export class BackendError extends Error {
  readonly kind: BackendErrorKind;

  constructor(kind: BackendErrorKind, message: string) {
    super(message);
    this.name = 'BackendError';
    this.kind = kind;
  }
}

/** Treats a timeout or an unknown error as retryable, so no record is dropped. */
export function getBackendErrorKind(error: unknown): BackendErrorKind {
  return error instanceof BackendError ? error.kind : 'network';
}

/**
 * The server, as one user. Methods reject with `BackendError`, and can stay
 * pending on a stalled network, so callers apply a timeout. Listeners receive
 * only data that the server confirmed, and end after `onError`.
 */
export interface Backend {
  /** An unchanged document keeps its object identity between calls. */
  subscribeToQuery<C extends CollectionName>(
    query: Query<C>,
    onDocuments: (documents: Documents[C][]) => void,
    onError: (error: BackendError) => void
  ): Unsubscribe;
  subscribeToDocument<C extends CollectionName>(
    collection: C,
    id: string,
    onDocument: (document: Documents[C] | null) => void,
    onError: (error: BackendError) => void
  ): Unsubscribe;
  fetchDocument<C extends CollectionName>(
    collection: C,
    id: string
  ): Promise<Documents[C] | null>;
  /** Commits `writes` atomically. */
  writeDocuments(writes: DocumentWrite[]): Promise<void>;
  executeCommand<N extends CommandName>(
    name: N,
    input: CommandInput<N>
  ): Promise<CommandResult<N>>;
  /** Fetches an ID token with the current claims. */
  renewToken(): Promise<void>;
  /** Reopens the connection without waiting for the SDK's backoff. */
  resetConnection(): Promise<void>;
}
