import { runSimulation } from './runSimulation';

const SAMPLE = { dayCount: 12, seed: 1 };

/** Stores a resent inspection under a new id, as a server that assigns ids would. */
function duplicateResends(backend, { createId, database }) {
  function renameResend(write) {
    const isResend = database
      .listDocuments('inspections')
      .some((inspection) => inspection.id === write.id);
    if (!isResend) return write;
    const id = createId();
    return { ...write, id, fields: { ...write.fields, id } };
  }

  return {
    ...backend,
    writeDocuments: (writes) =>
      backend.writeDocuments(writes.map(renameResend)),
  };
}

/** Makes every inspection look unapplied to its trigger. */
function hideAppliedAt(server) {
  function wrapTransaction(transaction) {
    return {
      ...transaction,
      async get(collection, id) {
        const document = await transaction.get(collection, id);
        return collection === 'inspections'
          ? { ...document, applied_at: undefined }
          : document;
      },
    };
  }

  const { database } = server;
  return {
    ...server,
    database: {
      ...database,
      runTransaction: (callback) =>
        database.runTransaction((transaction) =>
          callback(wrapTransaction(transaction))
        ),
    },
  };
}

function runMutatedSample(mutations) {
  return runSimulation({ ...SAMPLE, mutations, shouldShrink: false });
}

async function listServerChanges(seed) {
  const changes = [];
  await runSimulation({
    seed,
    dayCount: 1,
    onDayPassed: ({ server }) => changes.push(...server.changes),
  });
  return changes;
}

it('holds every invariant on a sample of days', async () => {
  await expect(runSimulation(SAMPLE)).resolves.toBeUndefined();
});

it('repeats a day exactly for the same seed', async () => {
  expect(await listServerChanges(2)).toEqual(await listServerChanges(2));
});

it('fails when sending a record is not idempotent', async () => {
  await expect(
    runMutatedSample({ mutateBackend: duplicateResends })
  ).rejects.toThrow(/is stored \d+ times/);
});

it('fails when a trigger is not idempotent', async () => {
  await expect(
    runMutatedSample({ mutateTriggerServices: hideAppliedAt })
  ).rejects.toThrow('was applied 2 times');
});
