import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { pipeline } from 'node:stream/promises';

export interface UploadTaskOptions {
  httpMethod: string;
  sessionType?: string;
  signal: AbortSignal;
  onProgress(progress: { bytesSent: number }): void;
}

export interface UploadTask {
  uploadAsync(): Promise<{ status: number }>;
  release(): void;
}

/** One request that the app handed to the system uploader. */
interface UploadRequest extends UploadTaskOptions {
  partNumber: number;
  isPending: boolean;
  /** Sends the file and returns the HTTP status, without notifying the app. */
  transmitFile(): Promise<number>;
  resolveTask(status: number): void;
  rejectTask(): void;
  /** Sends the file and reports the outcome to the app. */
  completeTask(): Promise<void>;
}

export const systemUploader: {
  requests: UploadRequest[];
  /** While true, a request waits for the test to settle it. */
  isPaused: boolean;
  /** Connects through this port, and keeps the Host header that the URL signs. */
  proxyPort: string | null;
  /** The body bytes of all requests, including failed ones. */
  sentBytes: number;
  /** The tasks that have settled, until the app releases them. */
  unreleasedTasks: Set<UploadTask>;
} = {
  requests: [],
  isPaused: false,
  proxyPort: null,
  sentBytes: 0,
  unreleasedTasks: new Set(),
};

async function putFile(
  filePath: string,
  url: string,
  { httpMethod, signal, onProgress }: UploadTaskOptions
): Promise<number> {
  const { host, port } = new URL(url);
  const { size } = await stat(filePath);
  return new Promise((resolve, reject) => {
    const request = createHttpRequest(url, {
      method: httpMethod,
      port: systemUploader.proxyPort ?? port,
      headers: { Host: host, 'Content-Length': size },
      signal,
    });
    const fileStream = createReadStream(filePath);
    pipeline(fileStream, request).catch(reject);
    fileStream.on('data', (chunk) => {
      systemUploader.sentBytes += chunk.length;
      onProgress({ bytesSent: fileStream.bytesRead });
    });
    request.on('error', reject).on('response', (response) => {
      response.resume();
      resolve(response.statusCode ?? 0);
    });
  });
}

/** Behaves as `UploadTask.uploadAsync` of expo-file-system, over real HTTP. */
export function startUploadTask(
  file: { path: string; size: number },
  url: string,
  options: UploadTaskOptions
): Promise<{ status: number }> {
  return new Promise((resolve, reject) => {
    const request: UploadRequest = {
      ...options,
      partNumber: Number(new URL(url).searchParams.get('partNumber')),
      isPending: true,
      transmitFile: () => putFile(file.path, url, options),
      resolveTask(status) {
        request.isPending = false;
        // expo-file-system reports 100% on any response.
        options.onProgress({ bytesSent: file.size });
        resolve({ status });
      },
      rejectTask() {
        request.isPending = false;
        reject(new Error(`upload of part ${request.partNumber} failed`));
      },
      completeTask: () =>
        request.transmitFile().then(request.resolveTask, request.rejectTask),
    };
    if (options.signal.aborted) return request.rejectTask();
    options.signal.addEventListener('abort', request.rejectTask);
    systemUploader.requests.push(request);
    if (!systemUploader.isPaused) void request.completeTask();
  });
}
