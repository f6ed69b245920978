import type { Coordinates } from '@/domain/geo/types';

/** Each method resolves to false when no app on the phone handles the link. */
export interface LinkOpener {
  openDirections(destination: string | Coordinates): Promise<boolean>;
  openCall(phone: string): Promise<boolean>;
  openText(phone: string, body: string): Promise<boolean>;
  openWebPage(url: string): Promise<boolean>;
  openPhoneSettings(): Promise<boolean>;
}
