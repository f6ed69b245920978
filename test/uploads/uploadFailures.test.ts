// Runs the real queue, multipart store, device transfer, commands and S3 client.
import { renameSync } from 'node:fs';

import { settleOpenUploads } from '@/domain/jobs/settleOpenUploads';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { createDeviceVideoStore } from '@/lib/device/createDeviceVideoStore';
import { createVideoFiles } from '@/lib/device/createVideoFiles';
import { buildVideo } from '@/test/builders';
import { waitForValue } from '@/test/emulators/waitForValue';
import { fileSystem } from '@/test/fakes/nodeFileSystem';
import { systemUploader } from '@/test/fakes/nodeUploadTask';
import { createTestPhone } from '@/test/harness/createTestPhone';

import { createBucketServer, hashStoredVideo } from './createBucketServer';
import {
  getRequestedPartNumbers,
  listPhoneFiles,
  resumeUploader,
  waitForPendingRequests,
  writeVideoFile,
} from './deviceFiles';
import { getUploadItem } from './phoneUploads';
import { THREE_PART_BYTES, getStoredVideo } from './serverUploads';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('@/test/fakes/nodeFileSystem'));
jest.mock('expo-video-thumbnails', () => ({}));
jest.mock('react-native', () => ({ AppState: { currentState: 'active' } }));

const VIDEO = buildVideo({ bytes: THREE_PART_BYTES });

let phone;
let fileHash;
let requests;

beforeEach(async () => {
  fileHash = writeVideoFile(VIDEO);
  phone = await createTestPhone({
    server: await createBucketServer({ videos: [VIDEO] }),
    services: {
      videoFiles: createVideoFiles(),
      createVideoStore: createDeviceVideoStore,
    },
  });
  requests = await waitForPendingRequests(2);
});

afterEach(() => {
  phone.sessionManager.close();
  jest.restoreAllMocks();
});

function waitForStatus(status) {
  return waitForValue(
    () => getUploadItem(phone),
    (item) => item.status === status
  );
}

async function expectVideoToArrive(expectedHash = fileHash) {
  await waitForStatus('sent');
  const { server } = phone;
  expect(
    await hashStoredVideo(server.objectStorage, getStoredVideo(server))
  ).toBe(expectedHash);
  await waitForValue(listPhoneFiles, ({ length }) => length === 0);
}

it('resumes from the stored parts when the app is ended mid-upload', async () => {
  await requests[0].completeTask();
  await waitForPendingRequests(2);
  systemUploader.requests = [];
  systemUploader.isPaused = false;

  await phone.restartApp();

  await expectVideoToArrive();
  expect(getRequestedPartNumbers()).toEqual([2, 3]);
});

it('sends nothing again when the bucket has every part but the phone saw an error', async () => {
  await Promise.all(requests.map((request) => request.completeTask()));
  const [lastRequest] = await waitForPendingRequests(1);
  await lastRequest.transmitFile();
  lastRequest.rejectTask();
  await waitForStatus('retrying');

  await phone.clock.advanceTime(30 * SECOND_MS);

  await expectVideoToArrive();
  expect(getRequestedPartNumbers()).toEqual([1, 2, 3]);
});

it('stores the same video when a part is sent twice', async () => {
  await requests[0].transmitFile();

  await resumeUploader();

  await expectVideoToArrive();
});

it('continues when signal returns while the app is in the background', async () => {
  await phone.setForeground(false);
  await phone.setConnected(false);
  requests.forEach((request) => request.rejectTask());
  await resumeUploader();

  await phone.setConnected(true);

  await expectVideoToArrive();
});

it('keeps the file and needs the user when 100% progress is followed by a 403', async () => {
  await Promise.all(requests.map((request) => request.completeTask()));
  (await waitForPendingRequests(1))[0].resolveTask(403);
  (await waitForPendingRequests(1))[0].resolveTask(403);

  await waitForStatus('refused');

  expect(getStoredVideo(phone.server).state).toBe('queued');
  expect(listPhoneFiles()).toEqual(['file-1.mp4']);
  const shownUploads = phone.services.lockScreen.history.flatMap(
    (content) => content?.uploads ?? []
  );
  expect(shownUploads.filter(({ progress }) => progress === 1)).toEqual([]);
});

it('requests new URLs when they expire mid-upload', async () => {
  await Promise.all(requests.map((request) => request.completeTask()));
  const [lastRequest] = await waitForPendingRequests(1);
  phone.server.setUrlAgeMs(25 * HOUR_MS);
  const status = await lastRequest.transmitFile();
  phone.server.setUrlAgeMs(0);

  lastRequest.resolveTask(status);
  await resumeUploader();

  expect(status).toBe(403);
  await expectVideoToArrive();
  expect(getRequestedPartNumbers()).toEqual([1, 2, 3, 3]);
});

it('finds the file after an update has moved the document directory', async () => {
  phone.sessionManager.close();
  await waitForValue(listPhoneFiles, ({ length }) => length === 1);
  renameSync(fileSystem.rootPath, `${fileSystem.rootPath}-updated`);
  fileSystem.rootPath += '-updated';
  await resumeUploader();

  await phone.restartApp();

  await expectVideoToArrive();
});

it('reuses no part when the file is replaced by another of the same size', async () => {
  await requests[0].completeTask();
  const file = {
    file_id: 'file-2',
    local_uri: 'videos/driver-1/file-2.mp4',
    bytes: VIDEO.bytes,
  };
  const replacementHash = writeVideoFile(file);
  await waitForPendingRequests(2);
  systemUploader.isPaused = false;

  await phone.session.uploads.replaceFile(VIDEO, file);

  await expectVideoToArrive(replacementHash);
});

it('needs the user on a full disk, and sends the video after Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  fileSystem.onWrite = () => {
    throw new Error('No space left on device');
  };
  await resumeUploader();
  const { uploadId } = await waitForStatus('disk_full');
  expect(listPhoneFiles()).toEqual(['file-1.mp4']);

  fileSystem.onWrite = null;
  phone.session.uploads.retryUpload(uploadId);

  await expectVideoToArrive();
});

it('is completed by the server when the parts arrive after the app was suspended and ended', async () => {
  phone.services.backgroundExecution.suspendsInBackground = true;
  await phone.setForeground(false);
  const handedOverRequests = await waitForPendingRequests(3);
  await Promise.all(
    handedOverRequests.map((request) => request.transmitFile())
  );
  phone.sessionManager.close();

  await settleOpenUploads(phone.server);

  expect(getStoredVideo(phone.server).state).toBe('uploaded');
  await phone.restartApp();
  await expectVideoToArrive();
});
