import { object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { type CommandContext, NOT_FOUND } from '@/domain/server/defineCommand';
import type { ObjectStorage } from '@/domain/services/objectStorage';
import { MAX_VIDEO_BYTES } from '@/domain/validation/limits';

import type { Video, VideoKey } from './types';

export const videoKeySchema = object({ video_id: idSchema, file_id: idSchema });

/** `video_changed`: the video was discarded, or its file was replaced. */
export interface UploadRefusal {
  ok: false;
  code:
    | 'not_found'
    | 'forbidden'
    | 'video_changed'
    | 'video_too_large'
    | 'storage_not_configured';
}

/** Loads the video that `key` names, when the caller may upload that file. */
export async function authorizeUpload(
  { database, caller, company, objectStorage }: CommandContext,
  key: VideoKey
): Promise<
  { ok: true; video: Video; objectStorage: ObjectStorage } | UploadRefusal
> {
  const video = await getCompanyDocument(
    database,
    company.id,
    'videos',
    key.video_id
  );
  if (!video) return NOT_FOUND;
  if (video.user_id !== caller.id) return { ok: false, code: 'forbidden' };
  if (video.state === 'discarded' || video.file_id !== key.file_id) {
    return { ok: false, code: 'video_changed' };
  }
  if (video.bytes > MAX_VIDEO_BYTES) {
    return { ok: false, code: 'video_too_large' };
  }
  if (!objectStorage) return { ok: false, code: 'storage_not_configured' };
  return { ok: true, video, objectStorage };
}
