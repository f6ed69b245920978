import { type File, type FileHandle, FileMode } from 'expo-file-system';

const COPY_CHUNK_BYTES = 1024 * 1024;

function runWithHandle(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => void
): void {
  const handle = file.open(mode);
  try {
    callback(handle);
  } finally {
    handle.close();
  }
}

/** Buffers one chunk at a time. `File.slice` would read the whole file into memory. */
export function copyFileRange(
  source: File,
  destination: File,
  { offset, bytes }: { offset: number; bytes: number }
): void {
  destination.create({ intermediates: true });
  runWithHandle(source, FileMode.ReadOnly, (reader) =>
    runWithHandle(destination, FileMode.WriteOnly, (writer) => {
      reader.offset = offset;
      let remainingBytes = bytes;
      while (remainingBytes > 0) {
        const chunk = reader.readBytes(
          Math.min(remainingBytes, COPY_CHUNK_BYTES)
        );
        if (chunk.length === 0) {
          throw new Error(`source ends before byte ${offset + bytes}`);
        }
        writer.writeBytes(chunk);
        remainingBytes -= chunk.length;
      }
    })
  );
}
