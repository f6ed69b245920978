import { warn } from 'firebase-functions/logger';
import { array, number, object } from 'yup';

import type { Coordinates } from '@/domain/geo/types';
import type { Geocoder } from '@/domain/services/geocoder';

const DEFAULT_TIMEOUT_MS = 5000;

const responseSchema = array(
  object({
    lat: number().required().min(-90).max(90),
    lon: number().required().min(-180).max(180),
  })
).required();

interface NominatimOptions {
  /** The search endpoint. Its query parameters, such as an API key, are kept. */
  url: string;
  timeoutMs?: number;
}

export function createNominatimGeocoder({
  url,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: NominatimOptions): Geocoder {
  async function fetchCoordinates(
    address: string
  ): Promise<Coordinates | null> {
    const requestUrl = new URL(url);
    requestUrl.searchParams.set('q', address);
    requestUrl.searchParams.set('format', 'json');
    requestUrl.searchParams.set('limit', '1');

    const response = await fetch(requestUrl, {
      // Nominatim servers refuse an HTTP library's default User-Agent.
      headers: { 'User-Agent': 'Cartside', Accept: 'application/json' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      warn('geocoding failed', { status: response.status });
      await response.body?.cancel();
      return null;
    }
    const [match] = await responseSchema.validate(await response.json());
    return match ? { lat: match.lat, lng: match.lon } : null;
  }

  return {
    geocodeAddress: (address) =>
      fetchCoordinates(address).catch((error: Error) => {
        // The message can quote the guest's address, so only the name is logged.
        warn('geocoding failed', { errorName: error.name });
        return null;
      }),
  };
}
