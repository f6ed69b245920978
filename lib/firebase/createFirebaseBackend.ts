import { type User as Account, onAuthStateChanged } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { doc, getDoc, writeBatch } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { CollectionName, Documents } from '@/domain/database/collections';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '@/domain/server/commandTypes';
import type { Backend, BackendError } from '@/lib/services/backend';
import type { Unsubscribe } from '@/lib/services/types';

import type { FirebaseClients } from './createFirebaseClients';
import { listenToDocument, listenToQuery } from './firestoreListeners';
import { retryOnContention } from './retryOnContention';
import { toBackendError } from './toBackendError';

/** Returns a `Backend` that is active only while `userId` is signed in. */
export function createFirebaseBackend(
  { auth, firestore, firestoreLite, functions }: FirebaseClients,
  userId: string
): Backend {
  async function waitForAccount(): Promise<Account> {
    await auth.authStateReady();
    // When a token refresh fails, the Functions client sends no token at all.
    await auth.currentUser?.getIdToken();
    if (auth.currentUser?.uid === userId) return auth.currentUser;
    // This becomes kind `network`, so the outbox keeps its entry.
    throw new Error(`user ${userId} is not signed in`);
  }

  async function sendAsUser<T>(
    sendRequest: (account: Account) => Promise<T>
  ): Promise<T> {
    try {
      return await retryOnContention(() => waitForAccount().then(sendRequest));
    } catch (error) {
      throw toBackendError(error);
    }
  }

  function listenAsUser(
    startListener: (onError: (error: unknown) => void) => Unsubscribe,
    onError: (error: BackendError) => void
  ): Unsubscribe {
    let stopListener: Unsubscribe | undefined;
    const unsubscribeAuth = onAuthStateChanged(auth, (account) => {
      stopListener?.();
      if (account?.uid !== userId) return;
      try {
        stopListener = startListener(endWithError);
      } catch (error) {
        endWithError(error);
      }
    });

    function endSubscription(): void {
      unsubscribeAuth();
      stopListener?.();
    }

    function endWithError(error: unknown): void {
      endSubscription();
      onError(toBackendError(error));
    }

    return endSubscription;
  }

  return {
    subscribeToQuery: (query, onDocuments, onError) =>
      listenAsUser(
        (endWithError) =>
          listenToQuery(firestore, query, onDocuments, endWithError),
        onError
      ),
    subscribeToDocument: (collection, id, onDocument, onError) =>
      listenAsUser(
        (endWithError) =>
          listenToDocument(
            firestore,
            { collection, id },
            onDocument,
            endWithError
          ),
        onError
      ),
    fetchDocument: <C extends CollectionName>(collection: C, id: string) =>
      sendAsUser(async () => {
        const snapshot = await getDoc(doc(firestoreLite, collection, id));
        return snapshot.exists() ? (snapshot.data() as Documents[C]) : null;
      }),
    writeDocuments: (writes) =>
      sendAsUser(() => {
        const batch = writeBatch(firestoreLite);
        for (const { collection, id, fields } of writes) {
          batch.set(doc(firestoreLite, collection, id), fields, {
            merge: true,
          });
        }
        return batch.commit();
      }),
    executeCommand: <N extends CommandName>(name: N, input: CommandInput<N>) =>
      sendAsUser(async () => {
        const callFunction = httpsCallable<unknown, CommandResult<N>>(
          functions,
          'executeCommand'
        );
        // The client would encode an undefined property as null.
        const request: unknown = JSON.parse(JSON.stringify({ name, input }));
        return (await callFunction(request)).data;
      }),
    async renewToken() {
      await sendAsUser((account) => account.getIdToken(true));
    },
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
