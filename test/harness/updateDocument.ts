import { flushTasks } from '@/test/fakes/createFakeClock';

/** Changes a document on the in-memory server, and waits for its listeners and triggers. */
export async function updateDocument({ database }, collection, id, fields) {
  await database.runTransaction(async (transaction) =>
    transaction.update(collection, id, fields)
  );
  await flushTasks();
}
