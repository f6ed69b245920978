import type { StoreApi } from 'zustand/vanilla';

/** Keeps `store` in `sessionStorage`, because a reload simulates an app restart. */
export function persistAcrossReloads<State>(
  key: string,
  store: StoreApi<State>
): void {
  const storedState = sessionStorage.getItem(key);
  if (storedState) store.setState(JSON.parse(storedState));
  store.subscribe((state) =>
    sessionStorage.setItem(key, JSON.stringify(state))
  );
}
