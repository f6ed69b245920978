import { object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { ROLES } from '@/domain/users/types';

export const PLAYBACK_URL_LIFETIME_S = 15 * 60;

type PlaybackResult =
  | { ok: true; url: string }
  | { ok: false; code: 'video_not_uploaded' | 'storage_not_configured' }
  | NotFound;

export async function getPlaybackUrl(
  { database, company, objectStorage }: CommandContext,
  input: { video_id: string }
): Promise<PlaybackResult> {
  const video = await getCompanyDocument(
    database,
    company.id,
    'videos',
    input.video_id
  );
  if (!video) return NOT_FOUND;
  if (!video.remote_key) return { ok: false, code: 'video_not_uploaded' };
  if (!objectStorage) return { ok: false, code: 'storage_not_configured' };
  return {
    ok: true,
    url: await objectStorage.signDownloadUrl(
      video.remote_key,
      PLAYBACK_URL_LIFETIME_S
    ),
  };
}

export const getPlaybackUrlCommand = defineCommand({
  roles: ROLES,
  schema: object({ video_id: idSchema }),
  handler: getPlaybackUrl,
});
