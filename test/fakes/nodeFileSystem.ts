// Replaces expo-file-system with real files under `fileSystem.rootPath`.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  type UploadTask,
  type UploadTaskOptions,
  startUploadTask,
  systemUploader,
} from './nodeUploadTask';

export const fileSystem: {
  rootPath: string;
  /** Runs before each write through a handle. It throws to simulate a full disk. */
  onWrite: (() => void) | null;
} = { rootPath: '', onWrite: null };

/** Like the native handle, `WriteOnly` does not create the file. */
export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

export class FileHandle {
  offset = 0;
  readonly descriptor: number;

  constructor(descriptor: number) {
    this.descriptor = descriptor;
  }

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.subarray(0, count);
  }

  writeBytes(bytes: Uint8Array): void {
    fileSystem.onWrite?.();
    this.offset += fs.writeSync(
      this.descriptor,
      bytes,
      0,
      bytes.length,
      this.offset
    );
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemEntry {
  readonly path: string;

  constructor(base: string | FileSystemEntry, ...segments: string[]) {
    const basePath = typeof base === 'string' ? fileURLToPath(base) : base.path;
    this.path = path.join(basePath, ...segments);
  }

  get uri(): string {
    return pathToFileURL(this.path).href;
  }

  get name(): string {
    return path.basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(
        (entry) => new (entry.isFile() ? File : Directory)(this, entry.name)
      );
  }
}

export class File extends FileSystemEntry {
  get size(): number {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.size ?? 0;
  }

  create(): void {
    fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(bytes: Uint8Array): void {
    fs.writeFileSync(this.path, bytes);
  }

  open(mode: string): FileHandle {
    return new FileHandle(fs.openSync(this.path, mode));
  }

  createUploadTask(url: string, options: UploadTaskOptions): UploadTask {
    const { unreleasedTasks } = systemUploader;
    const task: UploadTask = {
      uploadAsync: () =>
        startUploadTask(this, url, options).finally(() =>
          unreleasedTasks.add(task)
        ),
      release: () => void unreleasedTasks.delete(task),
    };
    return task;
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(pathToFileURL(fileSystem.rootPath).href, 'documents');
  },
  get cache(): Directory {
    return new Directory(pathToFileURL(fileSystem.rootPath).href, 'cache');
  },
};
