import type { DeviceStatusStore } from '@/lib/services/deviceStatus';

/** A request for this URL fails with a network error. */
const UNREACHABLE_URL = 'blob:unreachable';

/** The page's own origin serves the bundled assets, which a phone has offline. */
function isServerUrl(url: string | URL): boolean {
  const { protocol, origin } = new URL(url, location.href);
  return protocol.startsWith('http') && origin !== location.origin;
}

/**
 * Fails every request to a server, including those in flight, while
 * `deviceStatus` is disconnected. The browser's offline mode sets the status.
 */
export function installSignalSwitch(deviceStatus: DeviceStatusStore): void {
  let connection = new AbortController();

  function updateConnection(): void {
    if (!deviceStatus.getState().isConnected) {
      connection.abort(new TypeError('Failed to fetch'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  }

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (!isServerUrl(request.url)) return browserFetch(request);
    const signal = AbortSignal.any([request.signal, connection.signal]);
    return browserFetch(request, { signal });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      if (!isServerUrl(url)) return super.open(method, url);
      const { signal } = connection;
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      signal.addEventListener('abort', failRequest);
      this.addEventListener('loadend', () =>
        signal.removeEventListener('abort', failRequest)
      );
      super.open(method, signal.aborted ? UNREACHABLE_URL : url);
    }
  };

  updateConnection();
  deviceStatus.subscribe(updateConnection);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      deviceStatus.setState({ isConnected: navigator.onLine })
    );
  }
}
