import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconMap2 from '@tabler/icons-react-native/IconMap2';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import IconTruckDelivery from '@tabler/icons-react-native/IconTruckDelivery';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import type { IconSource } from '@/components/ui/Icon';
import type { Role } from '@/domain/users/types';

import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

const OFFICE_TABS: readonly TabName[] = [
  'Bookings',
  'Dispatch',
  'Rentals',
  'Fleet',
  'Team',
];

export const TABS_BY_ROLE: Record<Role, readonly TabName[]> = {
  driver: ['Route', 'Rentals', 'Fleet', 'Videos', 'Clock'],
  office: OFFICE_TABS,
  owner: OFFICE_TABS,
};

export const INITIAL_TAB_BY_ROLE: Record<Role, TabName> = {
  driver: 'Route',
  office: 'Dispatch',
  owner: 'Bookings',
};

export const TAB_ICONS: Record<TabName, IconSource> = {
  Route: IconRoute,
  Rentals: IconCalendarWeek,
  Fleet: IconMap2,
  Videos: IconVideo,
  Clock: IconClock,
  Bookings: IconNotebook,
  Dispatch: IconTruckDelivery,
  Team: IconUsers,
};
