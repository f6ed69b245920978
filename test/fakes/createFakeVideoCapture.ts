import type { VideoSource } from '@/domain/videos/types';
import type { CapturedVideo } from '@/lib/services/videoCapture';

import type { createFakeVideoFiles } from './createFakeVideoFiles';

type QueuedResult =
  Partial<CapturedVideo> | Error | 'canceled' | 'denied' | 'stalled';

/** A `VideoCapture` that returns a valid 34 s video unless a result is queued. */
export function createFakeVideoCapture(
  videoFiles: ReturnType<typeof createFakeVideoFiles>
) {
  const queuedResults: QueuedResult[] = [];
  const openedSources: VideoSource[] = [];
  let deniedSources: VideoSource[] = [];
  let pendingVideo: CapturedVideo | null = null;
  let videoCount = 0;

  function createVideo(fields = {}) {
    videoCount += 1;
    const uri = `file:///cache/capture-${videoCount}.mp4`;
    videoFiles.addFile(uri);
    return {
      uri,
      contentType: 'video/mp4',
      bytes: videoFiles.readFile(uri)?.length ?? 0,
      durationMs: 34_000,
      ...fields,
    };
  }

  return {
    openedSources,
    /**
     * Sets the outcome of the next `openSource`: `CapturedVideo` fields,
     * 'canceled', 'denied', an `Error`, or 'stalled', which never settles.
     */
    queueResult(result: QueuedResult) {
      queuedResults.push(result);
    },
    setDeniedSources(sources: VideoSource[]) {
      deniedSources = sources;
    },
    /** Simulates a result that arrived after the app was ended. */
    setPendingVideo(fields?: Partial<CapturedVideo>) {
      pendingVideo = createVideo(fields);
    },
    getDeniedSources: async () => deniedSources,
    async openSource(source: VideoSource) {
      if (deniedSources.includes(source)) return 'denied';
      openedSources.push(source);
      const result = queuedResults.shift();
      if (result instanceof Error) throw result;
      if (result === 'stalled') return new Promise(() => {});
      return typeof result === 'string' ? result : createVideo(result);
    },
    async getPendingVideo() {
      const video = pendingVideo;
      pendingVideo = null;
      return video;
    },
  };
}
