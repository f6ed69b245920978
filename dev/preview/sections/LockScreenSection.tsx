import type { ReactNode } from 'react';

export function LockScreenSection(): ReactNode {
  return null;
}
