import { buildVideo } from '@/test/builders';
import { File } from '@/test/fakes/nodeFileSystem';
import {
  getPendingRequests,
  listPhoneFiles,
  writeVideoFile,
} from '@/test/uploads/deviceFiles';
import { setAppState } from '@/test/uploads/nativeModules';

import { createFileTransfer } from './createFileTransfer';

const VIDEO = buildVideo();

function buildPartRequest(fields = {}) {
  return {
    localUri: VIDEO.local_uri,
    fileBytes: VIDEO.bytes,
    part: {
      partNumber: 1,
      offset: 0,
      bytes: 100,
      url: 'http://127.0.0.1/part',
    },
    isSuspending: false,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...fields,
  };
}

beforeEach(() => {
  writeVideoFile(VIDEO);
});

afterEach(() => jest.useRealTimers());

it('returns the status and deletes the temporary part', async () => {
  const response = createFileTransfer().sendPart(buildPartRequest());
  expect(listPhoneFiles()).toHaveLength(2);

  getPendingRequests()[0].resolveTask(403);

  expect(await response).toEqual({ status: 403 });
  expect(listPhoneFiles()).toEqual(['file-1.mp4']);
});

it('releases a completed task only after a delay', async () => {
  jest.useFakeTimers();
  const release = jest.fn();
  jest.spyOn(File.prototype, 'createUploadTask').mockReturnValueOnce({
    uploadAsync: async () => ({ status: 200 }),
    release,
  });

  await createFileTransfer().sendPart(buildPartRequest());
  expect(release).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();
  expect(release).toHaveBeenCalledTimes(1);
});

it('returns network when the request is aborted', async () => {
  const controller = new AbortController();
  const response = createFileTransfer().sendPart(
    buildPartRequest({ signal: controller.signal })
  );

  controller.abort();

  expect(await response).toEqual({ error: 'network' });
});

it.each([
  { localUri: 'videos/driver-1/other.mp4' },
  { fileBytes: VIDEO.bytes + 1 },
])('returns missing-file and starts no task for %j', async (fields) => {
  const response = await createFileTransfer().sendPart(
    buildPartRequest(fields)
  );

  expect(response).toEqual({ error: 'missing-file' });
  expect(getPendingRequests()).toEqual([]);
});

it('converts a BigInt byte count to a number', () => {
  const request = buildPartRequest();
  void createFileTransfer().sendPart(request);

  getPendingRequests()[0].onProgress({ bytesSent: 50n });

  expect(request.onProgress).toHaveBeenCalledWith(50);
});

it.each([
  ['active', false, 'background'],
  ['background', true, 'background'],
  ['background', false, 'foreground'],
])(
  'in state %s with isSuspending %s uses the %s session',
  (state, isSuspending, sessionType) => {
    setAppState(state);

    void createFileTransfer().sendPart(buildPartRequest({ isSuspending }));

    expect(getPendingRequests()).toMatchObject([
      { httpMethod: 'PUT', sessionType },
    ]);
  }
);

it('deletes the parts of an ended process and keeps the running one', async () => {
  void createFileTransfer().sendPart(buildPartRequest());
  const fileTransfer = createFileTransfer();
  const response = fileTransfer.sendPart(buildPartRequest());

  await fileTransfer.deleteTemporaryFiles(VIDEO.local_uri);

  expect(listPhoneFiles()).toHaveLength(2);
  getPendingRequests()[1].resolveTask(200);
  await response;
  expect(listPhoneFiles()).toEqual(['file-1.mp4']);
});
