import { isDeepStrictEqual } from 'node:util';

import { BackendError } from '@/lib/services/backend';

function isUpdateAllowed(stored, { collection, fields }) {
  if (isDeepStrictEqual({ ...stored, ...fields }, stored)) return true;
  if (collection === 'videos') {
    const discardsOtherFile =
      fields.state === 'discarded' && fields.file_id !== stored.file_id;
    return stored.state === 'queued' && !discardsOtherFile;
  }
  if (collection === 'shifts') return stored.clock_out === null;
  return collection === 'users' || collection === 'notifications';
}

async function isWriteAllowed(database, userId, write) {
  if (!(await database.get('users', userId)).active) return false;
  const { collection, id, fields } = write;
  const stored = await database.get(collection, id);
  if (stored) return isUpdateAllowed(stored, write);
  return collection === 'points'
    ? (await database.get('shifts', fields.shift_id)) !== null
    : 'id' in fields;
}

/**
 * Returns `backend` with Firestore's merge semantics, and with the conditions
 * of `firestore.rules` that depend on what is already stored.
 */
export function addUpdateRules(backend, database, userId) {
  return {
    ...backend,
    writeDocuments: (writes) =>
      database.runTransaction(async (transaction) => {
        for (const write of writes) {
          const { collection, id, fields } = write;
          if (!(await isWriteAllowed(transaction, userId, write))) {
            throw new BackendError(
              'permission_denied',
              `write to ${collection}/${id} was denied`
            );
          }
          const stored = await transaction.get(collection, id);
          transaction.set(collection, { ...stored, ...fields });
        }
      }),
    async fetchDocument(collection, id) {
      const document = await backend.fetchDocument(collection, id);
      if (document) return document;
      throw new BackendError(
        'permission_denied',
        `read of missing document ${collection}/${id} was denied`
      );
    },
  };
}
