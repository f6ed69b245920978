import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import { ROLES } from '@/domain/users/types';
import {
  type UploadRefusal,
  authorizeUpload,
  videoKeySchema,
} from '@/domain/videos/authorizeUpload';
import {
  type FinalizeResult,
  finalizeUpload,
} from '@/domain/videos/finalizeUpload';
import type { VideoKey } from '@/domain/videos/types';

export async function completeVideoUpload(
  context: CommandContext,
  input: VideoKey
): Promise<FinalizeResult | UploadRefusal> {
  const authorization = await authorizeUpload(context, input);
  if (!authorization.ok) return authorization;
  return finalizeUpload(
    context,
    authorization.objectStorage,
    authorization.video
  );
}

export const completeVideoUploadCommand = defineCommand({
  roles: ROLES,
  schema: videoKeySchema,
  handler: completeVideoUpload,
});
