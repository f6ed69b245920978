import { addCartsCommand } from './addCarts';
import { addMemberCommand } from './addMember';
import { assignStopsCommand } from './assignStops';
import { cancelBookingCommand } from './cancelBooking';
import { claimStopCommand } from './claimStop';
import { closeStopCommand } from './closeStop';
import { completeVideoUploadCommand } from './completeVideoUpload';
import { correctShiftCommand } from './correctShift';
import { createVideoUploadCommand } from './createVideoUpload';
import { deleteBookingCommand } from './deleteBooking';
import { getPlaybackUrlCommand } from './getPlaybackUrl';
import { publishStopsCommand } from './publishStops';
import { releaseStopCommand } from './releaseStop';
import { reopenPickupCommand } from './reopenPickup';
import { reorderRouteCommand } from './reorderRoute';
import { replaceCartCommand } from './replaceCart';
import { rescheduleStopCommand } from './rescheduleStop';
import { resolveAlertCommand } from './resolveAlert';
import { saveBookingCommand } from './saveBooking';
import { saveCompanySettingsCommand } from './saveCompanySettings';
import { saveOwnProfileCommand } from './saveOwnProfile';
import { saveTruckCommand } from './saveTruck';
import { setCartRetiredCommand } from './setCartRetired';
import { setCartStatusCommand } from './setCartStatus';
import { setMemberActiveCommand } from './setMemberActive';
import { updateCartCommand } from './updateCart';
import { updateMemberCommand } from './updateMember';

export const commands = {
  addCarts: addCartsCommand,
  addMember: addMemberCommand,
  assignStops: assignStopsCommand,
  cancelBooking: cancelBookingCommand,
  claimStop: claimStopCommand,
  closeStop: closeStopCommand,
  completeVideoUpload: completeVideoUploadCommand,
  correctShift: correctShiftCommand,
  createVideoUpload: createVideoUploadCommand,
  deleteBooking: deleteBookingCommand,
  getPlaybackUrl: getPlaybackUrlCommand,
  publishStops: publishStopsCommand,
  releaseStop: releaseStopCommand,
  reopenPickup: reopenPickupCommand,
  reorderRoute: reorderRouteCommand,
  replaceCart: replaceCartCommand,
  rescheduleStop: rescheduleStopCommand,
  resolveAlert: resolveAlertCommand,
  saveBooking: saveBookingCommand,
  saveCompanySettings: saveCompanySettingsCommand,
  saveOwnProfile: saveOwnProfileCommand,
  saveTruck: saveTruckCommand,
  setCartRetired: setCartRetiredCommand,
  setCartStatus: setCartStatusCommand,
  setMemberActive: setMemberActiveCommand,
  updateCart: updateCartCommand,
  updateMember: updateMemberCommand,
};
