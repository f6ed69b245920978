import { getApps } from 'firebase/app';
import {
  collection,
  getDocs,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';

import { createCompanyQuery, createIdQuery } from '@/domain/database/query';
import { buildCart, buildShift, buildStopEvent } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import {
  createEmulatorConnection,
  signInBackend,
} from '@/test/emulators/createEmulatorConnection';
import { startFailingServer } from '@/test/emulators/startFailingServer';
import { waitForValue } from '@/test/emulators/waitForValue';

jest.mock('@/lib/utils/logError');

let company;
let failingServer;

beforeAll(async () => {
  failingServer = await startFailingServer();
  company = await createEmulatorCompany({
    carts: ['1', '2', '3'].map((number) =>
      buildCart({ number, seats: Number(number) })
    ),
  });
});

afterAll(() => failingServer.close());

function recordQuery(backend, query) {
  const results = [];
  const errors = [];
  backend.subscribeToQuery(
    query,
    (documents) => results.push(documents),
    (error) => errors.push(error)
  );
  return {
    results,
    errors,
    waitForResult: (index) => waitForValue(() => results[index]),
  };
}

function buildWrite(collectionName, document) {
  const fields = company.scopeValue(document);
  return { collection: collectionName, id: fields.id, fields };
}

describe('subscribeToQuery', () => {
  it('reports an empty result that the server confirmed', async () => {
    const backend = await signInBackend(company, 'driver-1');

    const listener = recordQuery(
      backend,
      createIdQuery('bookings', company.id, 'missing')
    );

    expect(await listener.waitForResult(0)).toEqual([]);
  });

  it('keeps the identity of unchanged documents', async () => {
    const backend = await signInBackend(company, 'driver-1');
    const listener = recordQuery(
      backend,
      createCompanyQuery('carts', company.id)
    );
    const firstResult = await listener.waitForResult(0);

    await company.updateDocument('carts', 'cart-2', { status: 'maintenance' });

    const secondResult = await listener.waitForResult(1);
    expect(secondResult[0]).toBe(firstResult[0]);
    expect(secondResult[1].status).toBe('maintenance');
  });

  it('keeps the order and limit when a document moves', async () => {
    const backend = await signInBackend(company, 'driver-1');
    const listener = recordQuery(
      backend,
      createCompanyQuery('carts', company.id, [], {
        orderBy: ['seats', 'desc'],
        limit: 2,
      })
    );
    await listener.waitForResult(0);

    await company.updateDocument('carts', 'cart-1', { seats: 8 });

    await listener.waitForResult(1);
    expect(
      listener.results.map((carts) => carts.map(({ number }) => number))
    ).toEqual([
      ['3', '2'],
      ['1', '3'],
    ]);
  });

  it('reports permission_denied for a query that the rules deny', async () => {
    const backend = await signInBackend(company, 'driver-1');

    const { errors } = recordQuery(
      backend,
      createCompanyQuery('alerts', company.id)
    );

    expect((await waitForValue(() => errors[0])).kind).toBe(
      'permission_denied'
    );
  });

  it('reports rejected for a query that the client cannot build', async () => {
    const backend = await signInBackend(company, 'driver-1');

    const { errors } = recordQuery(
      backend,
      createCompanyQuery('carts', company.id, [['id', 'in', []]])
    );

    expect((await waitForValue(() => errors[0])).kind).toBe('rejected');
  });

  it('starts when its user signs in', async () => {
    const connection = createEmulatorConnection();
    const listener = recordQuery(
      connection.createBackend(company.getId('driver-1')),
      createCompanyQuery('carts', company.id)
    );

    await signInBackend(company, 'driver-1', connection);

    expect(await listener.waitForResult(0)).toHaveLength(3);
    expect(listener.errors).toEqual([]);
  });
});

describe('writeDocuments', () => {
  it('stores nothing when one write of a batch is denied', async () => {
    const backend = await signInBackend(company, 'driver-1');

    const request = backend.writeDocuments([
      buildWrite('stop_events', buildStopEvent()),
      buildWrite('carts', buildCart()),
    ]);

    await expect(request).rejects.toMatchObject({ kind: 'permission_denied' });
    expect(await company.listDocuments('stop_events')).toEqual([]);
  });

  it('fails with rejected for a value that Firestore cannot store', async () => {
    const backend = await signInBackend(company, 'driver-1');

    const request = backend.writeDocuments([
      buildWrite('shifts', buildShift({ clock_out: undefined })),
    ]);

    await expect(request).rejects.toMatchObject({ kind: 'rejected' });
  });
});

it('returns the result of the callable', async () => {
  const backend = await signInBackend(company, 'driver-1');

  expect(await backend.executeCommand('unknownCommand', {})).toEqual({
    ok: false,
    code: 'invalid_input',
    field: 'name',
  });
});

const REQUESTS = [
  [
    'writeDocuments',
    (backend) => backend.writeDocuments([buildWrite('shifts', buildShift())]),
  ],
  [
    'fetchDocument',
    (backend) => backend.fetchDocument('companies', company.id),
  ],
  ['executeCommand', (backend) => backend.executeCommand('unknownCommand', {})],
];

describe('after another user signs in', () => {
  async function switchUser() {
    const connection = createEmulatorConnection();
    return {
      previousBackend: await signInBackend(company, 'driver-1', connection),
      currentBackend: await signInBackend(company, 'driver-2', connection),
    };
  }

  it.each(REQUESTS)(
    '%s fails with a retryable error',
    async (_name, sendRequest) => {
      const { previousBackend } = await switchUser();

      await expect(sendRequest(previousBackend)).rejects.toMatchObject({
        kind: 'network',
      });
    }
  );

  it("the previous user's listener receives nothing", async () => {
    const { previousBackend, currentBackend } = await switchUser();
    const query = createCompanyQuery('carts', company.id);

    const { results } = recordQuery(previousBackend, query);
    await recordQuery(currentBackend, query).waitForResult(0);

    expect(results).toEqual([]);
  });
});

describe('when the server drops every connection', () => {
  function signInWithoutServer() {
    const { port } = failingServer;
    return signInBackend(
      company,
      'driver-1',
      createEmulatorConnection({ firestorePort: port, functionsPort: port })
    );
  }

  it.each(REQUESTS)(
    '%s fails with kind network',
    async (_name, sendRequest) => {
      const backend = await signInWithoutServer();

      await expect(sendRequest(backend)).rejects.toMatchObject({
        kind: 'network',
      });
    }
  );

  it("does not report the SDK's empty cached result", async () => {
    setLogLevel('silent');
    const backend = await signInWithoutServer();
    const { results } = recordQuery(
      backend,
      createCompanyQuery('carts', company.id)
    );
    backend.subscribeToDocument(
      'users',
      company.getId('driver-1'),
      (user) => results.push(user),
      jest.fn()
    );

    const sdkSnapshot = await getDocs(
      collection(getFirestore(getApps().at(-1)), 'carts')
    );
    await backend.renewToken();

    expect(sdkSnapshot.metadata.fromCache).toBe(true);
    expect(results).toEqual([]);
  });
});
