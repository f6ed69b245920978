import type { ReactNode } from 'react';

export function PushSection(): ReactNode {
  return null;
}
