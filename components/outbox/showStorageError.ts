import { showToast } from '@/components/ui/showToast';
import { logError } from '@/lib/utils/logError';
import { translator } from '@/translation';

/** Logs `error` from a write to the phone's storage, and tells the user. */
export function showStorageError(error: unknown): void {
  logError(error);
  showToast({ title: translator.t('failures.storage_error'), tone: 'danger' });
}
