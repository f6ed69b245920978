import type { ColorToken, Tone } from '@/constants/theme';
import type { FleetStatus } from '@/domain/fleet/fleetStatus';

export const CART_STATUS_STYLES: Record<
  FleetStatus,
  { tone: Tone; markerColor: ColorToken }
> = {
  rented: { tone: 'info', markerColor: 'markerBlue' },
  available: { tone: 'success', markerColor: 'markerGreen' },
  maintenance: { tone: 'warning', markerColor: 'markerAmber' },
  retired: { tone: 'muted', markerColor: 'inputBorder' },
};
