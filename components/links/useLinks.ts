import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import type { Coordinates } from '@/domain/geo/types';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import { t } from '@/translation';

export interface LinkActions {
  openDirections: (destination: string | Coordinates) => void;
  openCall: (phone: string) => void;
  openText: (phone: string, body?: string) => void;
  openWebPage: (url: string) => void;
  openPhoneSettings: () => void;
}

/** Opens other apps, and shows a toast when a link does not open. */
export function useLinks(): LinkActions {
  const { links } = useSession().services;

  async function reportFailure(
    request: Promise<boolean>,
    kind: 'directions' | 'call' | 'text' | 'webPage' | 'settings',
    phone = ''
  ): Promise<void> {
    if (await request) return;
    presentToast({
      title: t(`links.${kind}.title`),
      message: t(`links.${kind}.message`, { phone: formatE164(phone) }),
      tone: 'warning',
    });
  }

  return {
    openDirections: (destination) =>
      void reportFailure(links.openDirections(destination), 'directions'),
    openCall: (phone) =>
      void reportFailure(links.openCall(phone), 'call', phone),
    openText: (phone, body = '') =>
      void reportFailure(links.openText(phone, body), 'text', phone),
    openWebPage: (url) => void reportFailure(links.openWebPage(url), 'webPage'),
    openPhoneSettings: () =>
      void reportFailure(links.openPhoneSettings(), 'settings'),
  };
}
