import {
  formatVideoDuration,
  formatVideoSize,
} from '@/domain/inspections/formatVideo';
import type { VideoFailure } from '@/domain/inspections/videoFailures';
import { t } from '@/translation';

export function describeVideoFailure(failure: VideoFailure): {
  title: string;
  message: string;
} {
  const key =
    'source' in failure
      ? (`inspections.video.${failure.code}.${failure.source}` as const)
      : (`inspections.video.${failure.code}` as const);
  return {
    title: t(`${key}.title`),
    message: t(`${key}.message`, {
      duration:
        'duration_s' in failure ? formatVideoDuration(failure.duration_s) : '',
      size: 'bytes' in failure ? formatVideoSize(failure.bytes) : '',
    }),
  };
}
