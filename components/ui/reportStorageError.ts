import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

import { presentToast } from './presentToast';

/** Logs a failed write to the phone's storage and tells the user. */
export function reportStorageError(error: unknown): void {
  logError(error);
  presentToast({ title: t('failures.storage_error'), tone: 'danger' });
}
