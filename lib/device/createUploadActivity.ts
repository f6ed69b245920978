import { after, createLiveActivity } from 'expo-widgets';

import { palettes } from '@/constants/theme';
import { MINUTE_MS } from '@/domain/time/durations';
import type { LockScreenContent } from '@/lib/services/lockScreen';

import {
  type UploadActivityProps,
  renderUploadActivity,
} from './renderUploadActivity';
import { VIDEOS_URL } from './videosLink';

const STALE_DELAY_MS = MINUTE_MS;
const DISMISSAL_DELAY_MS = 5 * MINUTE_MS;

/** iOS clips a Live Activity at 160 points. */
const MAX_ROW_COUNT = 3;

interface UploadActivity {
  /** Returns whether a Live Activity shows `content`. */
  setContent(content: LockScreenContent | null): Promise<boolean>;
}

function buildActivityProps(content: LockScreenContent): UploadActivityProps {
  const { dark } = palettes;
  return {
    ...content,
    uploads: content.uploads.slice(0, MAX_ROW_COUNT),
    unsentCount: content.uploads.filter(({ phase }) => phase !== 'sent').length,
    colors: {
      background: dark.surfaceEmphasis,
      text: dark.onEmphasis,
      detail: dark.onEmphasisSecondary,
      accent: dark.accent,
      alert: dark.warning,
    },
  };
}

/** One iOS Live Activity that lists the uploads. It outlives the process. */
export function createUploadActivity(): UploadActivity {
  const factory = createLiveActivity('VideoUploads', renderUploadActivity);

  function startActivity(props: UploadActivityProps, staleDate: Date): boolean {
    try {
      factory.start(props, VIDEOS_URL, staleDate);
      return true;
    } catch {
      // The app is in the background, or the user turned Live Activities off.
      return false;
    }
  }

  return {
    async setContent(content) {
      const [activity] = factory.getInstances();
      if (!content) {
        await activity?.end('immediate');
        return false;
      }

      const props = buildActivityProps(content);
      const staleDate = new Date(Date.now() + STALE_DELAY_MS);
      if (!activity) {
        return props.unsentCount > 0 && startActivity(props, staleDate);
      }

      if (props.unsentCount > 0) {
        await activity.update(props, staleDate);
      } else {
        const dismissalDate = new Date(Date.now() + DISMISSAL_DELAY_MS);
        await activity.end(after(dismissalDate), props);
      }
      return true;
    },
  };
}
