import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import type {
  MultipartUpload,
  ObjectStorage,
  StoredPart,
} from '@/domain/services/objectStorage';
import { ROLES } from '@/domain/users/types';
import {
  type UploadRefusal,
  authorizeUpload,
  videoKeySchema,
} from '@/domain/videos/authorizeUpload';
import type { Video, VideoKey } from '@/domain/videos/types';
import {
  getCurrentUpload,
  getVideoObject,
  removeStoredUpload,
} from '@/domain/videos/videoObjects';
import { type SignedPart, getMissingParts } from '@/domain/videos/videoParts';

const PART_URL_LIFETIME_S = 24 * 60 * 60;

interface UploadPlan {
  ok: true;
  /** The declared size of the whole file. */
  bytes: number;
  missing_parts: SignedPart[];
}

async function buildUploadPlan(
  objectStorage: ObjectStorage,
  { bytes }: Video,
  upload: MultipartUpload,
  storedParts: StoredPart[]
): Promise<UploadPlan> {
  const signedParts = getMissingParts(bytes, storedParts).map(async (part) => ({
    ...part,
    url: await objectStorage.signPartUrl(
      upload,
      part.partNumber,
      PART_URL_LIFETIME_S
    ),
  }));
  return { ok: true, bytes, missing_parts: await Promise.all(signedParts) };
}

/** Returns false when another request changed `video` after it was read. */
function recordUpload(
  { database }: CommandContext,
  video: Video,
  upload: MultipartUpload
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const latestVideo = await transaction.get('videos', video.id);
    if (
      latestVideo?.state !== video.state ||
      latestVideo.upload_id !== video.upload_id
    ) {
      return false;
    }
    transaction.update('videos', video.id, {
      upload_id: upload.uploadId,
      upload_key: upload.key,
      upload_open: true,
    });
    return true;
  });
}

/** Starts or resumes an upload, and returns URLs for the parts that the bucket lacks. */
export async function createVideoUpload(
  context: CommandContext,
  input: VideoKey
): Promise<UploadPlan | UploadRefusal> {
  const authorization = await authorizeUpload(context, input);
  if (!authorization.ok) return authorization;
  const { video, objectStorage } = authorization;
  const emptyPlan: UploadPlan = {
    ok: true,
    bytes: video.bytes,
    missing_parts: [],
  };
  if (video.state === 'uploaded') return emptyPlan;

  const { key, contentType } = getVideoObject(video);
  const currentUpload = getCurrentUpload(video);
  if (currentUpload) {
    const storedParts = await objectStorage.listParts(currentUpload);
    if (storedParts) {
      return buildUploadPlan(objectStorage, video, currentUpload, storedParts);
    }
    if ((await objectStorage.getObjectBytes(key)) === video.bytes) {
      return emptyPlan;
    }
  } else {
    await removeStoredUpload(objectStorage, video);
  }

  const upload = await objectStorage.createUpload(key, contentType);
  if (await recordUpload(context, video, upload)) {
    return buildUploadPlan(objectStorage, video, upload, []);
  }

  await objectStorage.abortUpload(upload);
  return createVideoUpload(context, input);
}

export const createVideoUploadCommand = defineCommand({
  // A driver whose role changed still sends the videos on their phone.
  roles: ROLES,
  schema: videoKeySchema,
  handler: createVideoUpload,
});
