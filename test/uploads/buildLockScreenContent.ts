export function buildLockScreenUpload(percent, fields = {}) {
  return {
    videoId: 'video-1',
    title: 'Cart 42 · Check In',
    phase: percent === 100 ? 'sent' : 'sending',
    statusText: percent === 100 ? 'Sent' : `Sending · ${percent}%`,
    progress: percent / 100,
    ...fields,
  };
}

export function buildLockScreenContent(percent, fields = {}) {
  return {
    summary: '1 sending',
    staleText: 'As of 9:41 AM. Open Cartside for the latest.',
    uploads: [buildLockScreenUpload(percent)],
    ...fields,
  };
}
