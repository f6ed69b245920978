import { BookingFormScreen } from '@/app/bookings/BookingFormScreen';
import { BookingsScreen } from '@/app/bookings/BookingsScreen';
import { ClockScreen } from '@/app/clock/ClockScreen';
import { ShiftDetailScreen } from '@/app/clock/ShiftDetailScreen';
import { DispatchScreen } from '@/app/dispatch/DispatchScreen';
import { DispatchStopsScreen } from '@/app/dispatch/DispatchStopsScreen';
import { DriverRouteScreen } from '@/app/dispatch/DriverRouteScreen';
import { InspectionDetailScreen } from '@/app/evidence/InspectionDetailScreen';
import { TruckChecksScreen } from '@/app/evidence/TruckChecksScreen';
import { CartDetailScreen } from '@/app/fleet/CartDetailScreen';
import { CartFormScreen } from '@/app/fleet/CartFormScreen';
import { FleetScreen } from '@/app/fleet/FleetScreen';
import { TrucksScreen } from '@/app/fleet/TrucksScreen';
import { CartInspectionScreen } from '@/app/inspections/CartInspectionScreen';
import { TruckCheckScreen } from '@/app/inspections/TruckCheckScreen';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { ProblemsScreen } from '@/app/problems/ProblemsScreen';
import { RentalDetailScreen } from '@/app/rentals/RentalDetailScreen';
import { RentalsScreen } from '@/app/rentals/RentalsScreen';
import { RouteScreen } from '@/app/route/RouteScreen';
import { StopDetailScreen } from '@/app/route/StopDetailScreen';
import { UnsentRecordsScreen } from '@/app/route/UnsentRecordsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { CompanySettingsScreen } from '@/app/team/CompanySettingsScreen';
import { EditProfileScreen } from '@/app/team/EditProfileScreen';
import { MemberDetailScreen } from '@/app/team/MemberDetailScreen';
import { MemberFormScreen } from '@/app/team/MemberFormScreen';
import { TeamScreen } from '@/app/team/TeamScreen';
import { DriverTimesheetScreen } from '@/app/timesheets/DriverTimesheetScreen';
import { ShiftCorrectionScreen } from '@/app/timesheets/ShiftCorrectionScreen';
import { TimesheetsScreen } from '@/app/timesheets/TimesheetsScreen';
import { VideosScreen } from '@/app/videos/VideosScreen';

export const TAB_SCREENS = {
  Route: RouteScreen,
  Videos: VideosScreen,
  Clock: ClockScreen,
  Bookings: BookingsScreen,
  Dispatch: DispatchScreen,
  Team: TeamScreen,
  Rentals: RentalsScreen,
  Fleet: FleetScreen,
};

export const STACK_SCREENS = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  CompanySettings: CompanySettingsScreen,
  Notifications: NotificationsScreen,
  StopDetail: StopDetailScreen,
  UnsentRecords: UnsentRecordsScreen,
  CartInspection: CartInspectionScreen,
  TruckCheck: TruckCheckScreen,
  ShiftDetail: ShiftDetailScreen,
  ShiftCorrection: ShiftCorrectionScreen,
  Timesheets: TimesheetsScreen,
  DriverTimesheet: DriverTimesheetScreen,
  BookingForm: BookingFormScreen,
  RentalDetail: RentalDetailScreen,
  InspectionDetail: InspectionDetailScreen,
  TruckChecks: TruckChecksScreen,
  DispatchStops: DispatchStopsScreen,
  DriverRoute: DriverRouteScreen,
  Problems: ProblemsScreen,
  CartDetail: CartDetailScreen,
  CartForm: CartFormScreen,
  Trucks: TrucksScreen,
  MemberDetail: MemberDetailScreen,
  MemberForm: MemberFormScreen,
};
