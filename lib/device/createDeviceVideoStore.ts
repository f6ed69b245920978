import { systemClock } from '@/domain/time/systemClock';
import type { Backend } from '@/lib/services/backend';
import type { VideoStore } from '@/lib/services/videoStore';
import { createMultipartVideoStore } from '@/lib/uploads/createMultipartVideoStore';

import { createFileTransfer } from './createFileTransfer';

export function createDeviceVideoStore(backend: Backend): VideoStore {
  return createMultipartVideoStore({
    backend,
    clock: systemClock,
    fileTransfer: createFileTransfer(),
  });
}
