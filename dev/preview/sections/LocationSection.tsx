import type { ReactNode } from 'react';

export function LocationSection(): ReactNode {
  return null;
}
