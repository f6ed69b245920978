import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TruckInspectionKind } from '@/domain/inspections/types';
import type { CalendarDate } from '@/domain/time/types';

export type TabParamList = {
  Route: undefined;
  Videos: undefined;
  Clock: undefined;
  Bookings: undefined;
  Dispatch: undefined;
  Team: undefined;
  Rentals: undefined;
  Fleet: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  EditProfile: undefined;
  CompanySettings: undefined;
  Notifications: undefined;
  StopDetail: { stopId: string };
  UnsentRecords: undefined;
  CartInspection: { stopId: string };
  TruckCheck: { kind: TruckInspectionKind };
  ShiftDetail: { shiftId: string };
  ShiftCorrection: { shiftId: string };
  Timesheets: undefined;
  DriverTimesheet: { userId: string; weekStart?: CalendarDate };
  BookingForm: { bookingId?: string; step?: 'guest' | 'schedule' } | undefined;
  RentalDetail: { bookingId: string };
  InspectionDetail: { inspectionId: string };
  TruckChecks: { truckId?: string } | undefined;
  DispatchStops: {
    date: CalendarDate;
    filter: 'open' | 'late' | 'video_pending';
  };
  DriverRoute: { userId: string; date: CalendarDate };
  Problems: undefined;
  CartDetail: { cartId: string };
  CartForm: { cartId?: string } | undefined;
  Trucks: undefined;
  MemberDetail: { userId: string };
  MemberForm: { userId?: string } | undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
