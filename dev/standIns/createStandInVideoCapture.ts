import { SECOND_MS } from '@/domain/time/durations';
import { getSampleVideoUri } from '@/lib/device/getSampleVideoUri';
import { VIDEO_SOURCES, type VideoCapture } from '@/lib/services/videoCapture';

import { standInPermissions } from './deviceControls';
import { loadVideoElement } from './loadVideoElement';

function chooseFile(): Promise<Blob | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'video/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function fetchSampleVideo(): Promise<Blob> {
  const response = await fetch(await getSampleVideoUri());
  return response.blob();
}

/** The camera returns the bundled clip, and the library is a file chooser. */
export function createStandInVideoCapture(): VideoCapture {
  return {
    getDeniedSources: async () =>
      VIDEO_SOURCES.filter(
        (source) => standInPermissions.getState()[source] === 'denied'
      ),
    async openSource(source) {
      if (standInPermissions.getState()[source] === 'denied') return 'denied';
      const file = await (source === 'camera'
        ? fetchSampleVideo()
        : chooseFile());
      if (!file) return 'canceled';

      const uri = URL.createObjectURL(file);
      const video = await loadVideoElement(uri);
      return {
        uri,
        contentType: file.type,
        bytes: file.size,
        durationMs:
          video && Number.isFinite(video.duration)
            ? video.duration * SECOND_MS
            : null,
      };
    },
    // A file chooser does not outlive its page.
    getPendingVideo: async () => null,
  };
}
