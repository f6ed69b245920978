import { type RefObject, useEffect, useRef } from 'react';

import type { FlashListRef } from '@shopify/flash-list';

/** Returns a ref for a list, and scrolls that list to the top when `resetKey` changes. */
export function useScrollReset<Item>(
  resetKey: string
): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return listRef;
}
