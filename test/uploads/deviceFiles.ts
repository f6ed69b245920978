import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitForValue } from '@/test/emulators/waitForValue';
import { File, Paths, fileSystem } from '@/test/fakes/nodeFileSystem';
import { systemUploader } from '@/test/fakes/nodeUploadTask';

import { hashBytes } from './hashBytes';

beforeEach(() => {
  fileSystem.rootPath = fs.mkdtempSync(path.join(tmpdir(), 'cartside-phone-'));
  fileSystem.onWrite = null;
  systemUploader.requests = [];
  systemUploader.isPaused = true;
});

afterEach(() => fs.rmSync(fileSystem.rootPath, { recursive: true }));

// The app releases each task from a real timer, which would outlive the test file.
afterAll(() =>
  waitForValue(
    () => systemUploader.unreleasedTasks.size,
    (taskCount) => taskCount === 0
  )
);

/** Writes random content for `video` and returns its SHA-256. */
export function writeVideoFile(video) {
  const content = randomBytes(video.bytes);
  const file = new File(Paths.document, video.local_uri);
  file.create();
  file.write(content);
  return hashBytes(content);
}

/** Returns the names of all videos and temporary parts on the phone. */
export function listPhoneFiles() {
  return fs
    .readdirSync(fileSystem.rootPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

export function getPendingRequests() {
  return systemUploader.requests.filter((request) => request.isPending);
}

export function waitForPendingRequests(count) {
  return waitForValue(getPendingRequests, ({ length }) => length === count);
}

export function getRequestedPartNumbers() {
  return systemUploader.requests.map((request) => request.partNumber);
}

/** Completes the pending requests, and unpauses the uploader. */
export async function resumeUploader() {
  systemUploader.isPaused = false;
  await Promise.all(
    getPendingRequests().map((request) => request.completeTask())
  );
}
