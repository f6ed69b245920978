/** Resolves once a frame of `url` is decoded, or to null when decoding fails. */
export function loadVideoElement(
  url: string
): Promise<HTMLVideoElement | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    // Chromium draws a detached video to a canvas only after a seek.
    video.onloadedmetadata = () => {
      video.currentTime = 0.1;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => resolve(null);
    video.src = url;
  });
}
