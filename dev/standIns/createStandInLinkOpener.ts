import { presentToast } from '@/components/ui/presentToast';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import type { LinkOpener } from '@/lib/services/linkOpener';

async function announceLink(
  appName: string,
  message?: string
): Promise<boolean> {
  presentToast({
    title: `A phone opens ${appName} here`,
    message,
    tone: 'info',
  });
  return true;
}

/** Shows what a phone would hand to its maps, phone, messages or settings app. */
export function createStandInLinkOpener(): LinkOpener {
  return {
    openDirections: (destination) =>
      announceLink(
        'Maps',
        typeof destination === 'string'
          ? destination
          : `${destination.lat}, ${destination.lng}`
      ),
    openCall: (phone) => announceLink('the dialer', formatE164(phone)),
    openText: (phone, body) =>
      announceLink('Messages', `${formatE164(phone)}: ${body}`),
    openWebPage: (url) => announceLink('the browser', url),
    openPhoneSettings: () => announceLink('Settings'),
  };
}
