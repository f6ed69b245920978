import type { StoreApi } from 'zustand/vanilla';

/** A reload stands for an app restart, which changes nothing about the phone. */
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
