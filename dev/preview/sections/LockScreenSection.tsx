import type { ReactNode } from 'react';

import { useStore } from 'zustand';

import { standInLockScreen } from '@/dev/standIns/createStandInLockScreen';

declare module '@/dev/preview/types' {
  interface PreviewControls {
    lockScreen: typeof standInLockScreen;
  }
}

export const controls = { lockScreen: standInLockScreen };

export function LockScreenSection(): ReactNode {
  const { content, tapCount } = useStore(standInLockScreen);
  if (!content) return <p>No uploads to show.</p>;
  return (
    <>
      <p>{content.summary}</p>
      {content.uploads.map((upload) => (
        <div key={upload.videoId}>
          {upload.title}
          <p>{upload.statusText}</p>
          <progress
            value={upload.progress}
            style={{ width: '100%' }}
          />
        </div>
      ))}
      <button
        onClick={() => standInLockScreen.setState({ tapCount: tapCount + 1 })}
      >
        Tap the status
      </button>
    </>
  );
}
