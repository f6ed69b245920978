import { NOW } from '@/test/builders';

import { INITIAL_UPLOAD_STATE, transitionUpload } from './transitionUpload';

const STARTED = { type: 'started' };

function applyEvents(...events) {
  return events
    .flat()
    .reduce(
      (state, event) => transitionUpload(state, event, new Date(NOW)),
      INITIAL_UPLOAD_STATE
    );
}

function buildFailedAttempt(error, hasStoredNewParts = false) {
  return [STARTED, { type: 'failed', error, hasStoredNewParts }];
}

function buildNetworkFailures(count) {
  return Array(count).fill(buildFailedAttempt('network')).flat();
}

it('moves from queued through uploading to uploaded', () => {
  expect(applyEvents().name).toBe('queued');
  expect(applyEvents(STARTED).name).toBe('uploading');
  expect(applyEvents(STARTED, { type: 'confirmed' }).name).toBe('uploaded');
});

it.each([
  [1, 30],
  [2, 120],
  [3, 600],
  [4, 3600],
])('retries network failure %i after %i s', (attemptCount, delayS) => {
  const state = applyEvents(buildNetworkFailures(attemptCount));

  expect(state).toMatchObject({ name: 'failed', attemptCount });
  expect(Date.parse(state.retryAt) - Date.parse(NOW)).toBe(delayS * 1000);
});

it('needs the user after five failed attempts', () => {
  expect(applyEvents(buildNetworkFailures(5))).toEqual({
    name: 'needs_user',
    error: 'network',
  });
});

it.each(['auth', 'missing-file', 'disk-full'])(
  'needs the user at once after a %s error',
  (error) => {
    expect(applyEvents(buildFailedAttempt(error))).toEqual({
      name: 'needs_user',
      error,
    });
  }
);

it('resets the count when a failed attempt stored new parts', () => {
  expect(
    applyEvents(buildNetworkFailures(4), buildFailedAttempt('network', true))
  ).toMatchObject({ name: 'failed', attemptCount: 0 });
});

it('continues after a full disk while attempts still store parts', () => {
  expect(applyEvents(buildFailedAttempt('disk-full', true)).name).toBe(
    'queued'
  );
});

it('never counts an attempt while storage is not configured', () => {
  expect(
    applyEvents(...Array(10).fill(buildFailedAttempt('not-configured')))
  ).toMatchObject({ name: 'failed', attemptCount: 0 });
});

it.each([
  [false, 2],
  [true, 0],
])(
  'queues an interrupted attempt with hasStoredNewParts %s at count %i',
  (hasStoredNewParts, attemptCount) => {
    expect(
      applyEvents(buildNetworkFailures(2), STARTED, {
        type: 'interrupted',
        hasStoredNewParts,
      })
    ).toEqual({ name: 'queued', attemptCount });
  }
);

it('skips the backoff and keeps the count on reconnection', () => {
  expect(applyEvents(buildNetworkFailures(3), { type: 'reconnected' })).toEqual(
    {
      name: 'queued',
      attemptCount: 3,
    }
  );
});

it('still needs the user after a reconnection', () => {
  expect(
    applyEvents(buildFailedAttempt('auth'), { type: 'reconnected' }).name
  ).toBe('needs_user');
});

it.each([3, 5])('resets the count on Retry after %i failures', (count) => {
  expect(
    applyEvents(buildNetworkFailures(count), { type: 'retry_requested' })
  ).toEqual(INITIAL_UPLOAD_STATE);
});

it('ignores Retry during an attempt', () => {
  expect(applyEvents(STARTED, { type: 'retry_requested' }).name).toBe(
    'uploading'
  );
});

it('never leaves uploaded', () => {
  expect(
    applyEvents({ type: 'confirmed' }, buildFailedAttempt('auth'), {
      type: 'retry_requested',
    })
  ).toEqual({ name: 'uploaded' });
});
