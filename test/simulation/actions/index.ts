import * as account from './accountActions';
import * as booking from './bookingActions';
import * as dispatch from './dispatchActions';
import * as inspection from './inspectionActions';
import * as route from './routeActions';
import * as shift from './shiftActions';

/**
 * An action takes a signed-in phone and a chooser, and does what a user could
 * do with the data on that phone, however outdated.
 */
export const DRIVER_ACTIONS = {
  submitInspection: { weight: 10, runAction: inspection.submitInspection },
  discardDraft: { weight: 1, runAction: inspection.discardDraft },
  fixUpload: { weight: 3, runAction: inspection.fixUpload },
  claimStop: { weight: 3, runAction: route.claimStop },
  releaseStop: { weight: 1, runAction: route.releaseStop },
  reportStopEvent: { weight: 2, runAction: route.reportStopEvent },
  clockIn: { weight: 6, runAction: shift.clockIn },
  clockOut: { weight: 3, runAction: shift.clockOut },
  takeOverShift: { weight: 2, runAction: shift.takeOverShift },
  driveToStop: { weight: 8, runAction: shift.driveToStop },
  toggleNotifications: { weight: 1, runAction: account.toggleNotifications },
  signOut: { weight: 1, runAction: account.signOut },
};

export const OFFICE_ACTIONS = {
  createBooking: { weight: 3, runAction: booking.createBooking },
  editBooking: { weight: 3, runAction: booking.editBooking },
  cancelBooking: { weight: 1, runAction: booking.cancelBooking },
  replaceCart: { weight: 2, runAction: booking.replaceCart },
  rescheduleStop: { weight: 2, runAction: booking.rescheduleStop },
  setCartStatus: { weight: 1, runAction: booking.setCartStatus },
  assignStops: { weight: 4, runAction: dispatch.assignStops },
  publishStops: { weight: 1, runAction: dispatch.publishStops },
  closeStop: { weight: 1, runAction: dispatch.closeStop },
  handleAlert: { weight: 2, runAction: dispatch.handleAlert },
  correctShift: { weight: 1, runAction: dispatch.correctShift },
};
