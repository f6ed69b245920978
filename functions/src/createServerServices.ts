import { Provider } from '@parse/node-apn';
import type { App } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import type { ServerServices } from '@/domain/services/serverServices';

import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createNominatimGeocoder } from './geocoding/createNominatimGeocoder';
import type { ServerConfig } from './parseServerConfig';
import { createApnsSender } from './push/createApnsSender';
import { createFcmSender } from './push/createFcmSender';
import { createPushSender } from './push/createPushSender';
import { createS3ObjectStorage } from './storage/createS3ObjectStorage';

export function createServerServices(
  app: App,
  { storage, geocoderUrl, apns }: ServerConfig
): ServerServices {
  return {
    ...createFirebaseServices(app),
    objectStorage: storage && createS3ObjectStorage(storage),
    geocoder: geocoderUrl
      ? createNominatimGeocoder({ url: geocoderUrl })
      : { geocodeAddress: async () => null },
    pushSender: createPushSender({
      android: createFcmSender(getMessaging(app)),
      ios: apns && createApnsSender(() => new Provider(apns), apns.bundleId),
    }),
  };
}
