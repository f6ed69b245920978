import { Platform } from 'react-native';

import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from '@/lib/services/linkOpener';

/** The rejection is not logged, because its message holds the guest's address or phone. */
function reportOpened(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    () => false
  );
}

/** `canOpenURL` returns false for undeclared schemes, so each link is just opened. */
export function createLinkOpener(): LinkOpener {
  const isIos = Platform.OS === 'ios';

  return {
    openDirections(destination) {
      const query =
        typeof destination === 'string'
          ? encodeURIComponent(destination)
          : `${destination.lat},${destination.lng}`;
      const url = isIos
        ? `maps://?daddr=${query}&dirflg=d`
        : `google.navigation:q=${query}`;
      return reportOpened(openURL(url));
    },
    // iOS also rejects when the user cancels its confirmation prompt.
    openCall: async (phone) =>
      (await reportOpened(openURL(`tel:${phone}`))) || isIos,
    openText(phone, body) {
      const separator = isIos ? '&' : '?';
      return reportOpened(
        openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`)
      );
    },
    openWebPage: (url) => reportOpened(openURL(url)),
    openPhoneSettings: () => reportOpened(openSettings()),
  };
}
