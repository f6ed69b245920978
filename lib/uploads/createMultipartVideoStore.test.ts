import { createStore } from 'zustand/vanilla';

import { PART_BYTES } from '@/domain/videos/videoParts';
import { createMemoryBackend } from '@/lib/demo/createMemoryBackend';
import { BackendError } from '@/lib/services/backend';
import { flushTasks } from '@/test/fakes/createFakeClock';
import {
  OBJECT_KEY,
  VIDEO_KEY,
  createUploadContext,
} from '@/test/uploads/serverUploads';

import { createMultipartVideoStore } from './createMultipartVideoStore';

/** Starts an upload of five parts. Each request waits for its `settleRequest`. */
async function startUpload(configureBackend = () => {}) {
  const server = createUploadContext({ bytes: 5 * PART_BYTES });
  const memoryBackend = createMemoryBackend(server, 'driver-1');
  const backend = {
    executeCommand: jest.fn(memoryBackend.executeCommand),
    renewToken: jest.fn(memoryBackend.renewToken),
  };
  configureBackend(backend);
  const requests = [];
  const fileTransfer = {
    deleteTemporaryFiles: async () => {},
    async sendPart(request) {
      const response = await new Promise((settleRequest) =>
        requests.push({ ...request, settleRequest })
      );
      const { url, bytes } = request.part;
      return response ?? { status: server.objectStorage.putPart(url, bytes) };
    },
  };
  const controller = new AbortController();
  const suspension = createStore(() => ({ isSuspending: false }));
  const onProgress = jest.fn();
  const result = createMultipartVideoStore({
    ...server,
    backend,
    fileTransfer,
  }).upload('video.mp4', VIDEO_KEY, onProgress, {
    signal: controller.signal,
    suspension,
  });
  await flushTasks();

  async function settleAllRequests(response) {
    for (const request of requests) {
      request.settleRequest(response);
      await flushTasks();
    }
    return result;
  }

  return {
    backend,
    controller,
    onProgress,
    requests,
    result,
    settleAllRequests,
    suspension,
  };
}

it('keeps two parts in flight', async () => {
  const { requests } = await startUpload();
  expect(requests).toHaveLength(2);

  requests[1].settleRequest();
  await flushTasks();

  expect(requests).toHaveLength(3);
});

it('starts every remaining part when the app is about to be suspended', async () => {
  const { requests, suspension } = await startUpload();

  suspension.setState({ isSuspending: true });
  await flushTasks();

  expect(requests.map((request) => request.isSuspending)).toEqual([
    false,
    false,
    true,
    true,
    true,
  ]);
});

it('reports stored bytes apart from the bytes in flight', async () => {
  const { requests, onProgress } = await startUpload();
  requests[0].settleRequest();
  await flushTasks();

  requests[1].onProgress(100);

  expect(onProgress).toHaveBeenLastCalledWith({
    storedBytes: PART_BYTES,
    sentBytes: PART_BYTES + 100,
  });
});

it('lets the part in flight finish after a failure, and starts no other', async () => {
  const { requests, result, onProgress } = await startUpload();

  requests[0].settleRequest({ error: 'network' });
  requests[1].settleRequest();

  expect(await result).toEqual({ ok: false, error: 'network' });
  expect(requests).toHaveLength(2);
  expect(onProgress.mock.lastCall[0].storedBytes).toBe(PART_BYTES);
});

it('starts no part after an abort', async () => {
  const { controller, requests, settleAllRequests } = await startUpload();

  controller.abort();

  expect((await settleAllRequests()).ok).toBe(false);
  expect(requests).toHaveLength(2);
});

it.each([
  [403, 'auth'],
  [400, 'network'],
  [503, 'network'],
])('maps the persistent status %i to %s', async (status, error) => {
  const { settleAllRequests } = await startUpload();

  expect(await settleAllRequests({ status })).toEqual({ ok: false, error });
});

it('renews the token once after a refusal', async () => {
  const { backend, settleAllRequests } = await startUpload(
    ({ executeCommand }) =>
      executeCommand.mockResolvedValueOnce({ ok: false, code: 'forbidden' })
  );

  expect(await settleAllRequests()).toEqual({
    ok: true,
    remote_key: OBJECT_KEY,
  });
  expect(backend.renewToken).toHaveBeenCalledTimes(1);
});

it('renews the token once when the call itself is denied', async () => {
  const { settleAllRequests } = await startUpload(({ executeCommand }) =>
    executeCommand.mockRejectedValueOnce(
      new BackendError('permission_denied', 'token expired')
    )
  );

  expect((await settleAllRequests()).ok).toBe(true);
});

it.each([
  ['forbidden', 'auth'],
  ['storage_not_configured', 'not-configured'],
  ['not_found', 'network'],
])('maps the persistent command result %s to %s', async (code, error) => {
  const { result } = await startUpload(({ executeCommand }) =>
    executeCommand.mockResolvedValue({ ok: false, code })
  );

  expect(await result).toEqual({ ok: false, error });
});

it('returns network when the server is unreachable', async () => {
  const { result } = await startUpload(({ executeCommand }) =>
    executeCommand.mockRejectedValue(new BackendError('network', 'timeout'))
  );

  expect(await result).toEqual({ ok: false, error: 'network' });
});
