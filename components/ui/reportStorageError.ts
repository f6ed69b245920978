import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

import { showToast } from './showToast';

/** Logs a failed write to the phone's storage and tells the user. */
export function reportStorageError(error: unknown): void {
  logError(error);
  showToast({ title: t('failures.storage_error'), tone: 'danger' });
}
