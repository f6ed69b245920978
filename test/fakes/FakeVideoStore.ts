import { createMultipartVideoStore } from '@/lib/uploads/createMultipartVideoStore';

const STEP_COUNT = 10;

/**
 * A `VideoStore` over the in-memory server's bucket. It reports progress in ten
 * steps, and can be set to be slow, to fail or to refuse.
 */
export function createFakeVideoStore({
  clock,
  database,
  objectStorage,
  videoFiles,
}) {
  const attempts = [];
  const fileTransfer = {
    sendPart: async ({ part }) => ({
      status: await objectStorage.putPart(part.url, part.bytes),
    }),
    deleteTemporaryFiles: async () => {},
  };
  let failure = null;
  let stepDelayMs = 0;

  function connectBackend(backend) {
    const store = createMultipartVideoStore({ backend, clock, fileTransfer });

    async function uploadInSteps(localUri, key, onProgress, controls) {
      attempts.push({ localUri, key });
      if (!(await videoFiles.resolveUri(localUri))) {
        return { ok: false, error: 'missing-file' };
      }

      const video = await database.get('videos', key.video_id);
      for (let step = 1; step <= STEP_COUNT; step++) {
        if (stepDelayMs > 0) {
          await new Promise((resolve) => clock.setTimer(resolve, stepDelayMs));
        }
        if (failure || !video || controls.signal.aborted) {
          return { ok: false, error: failure ?? 'network' };
        }
        const sentBytes = (video.bytes * step) / STEP_COUNT;
        onProgress({ sentBytes, storedBytes: sentBytes });
      }
      return store.upload(localUri, key, () => {}, controls);
    }

    return { ...store, upload: uploadInSteps };
  }

  return {
    attempts,
    connectBackend,
    /** Every attempt fails with `errorKind` at its next step, until it is null. */
    setFailure(errorKind) {
      failure = errorKind;
    },
    setStepDelayMs(delayMs) {
      stepDelayMs = delayMs;
    },
  };
}
