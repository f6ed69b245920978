import { cancelBookingCommand } from './cancelBooking';
import { claimStopCommand } from './claimStop';
import { closeStopCommand } from './closeStop';
import { completeVideoUploadCommand } from './completeVideoUpload';
import { correctShiftCommand } from './correctShift';
import { createVideoUploadCommand } from './createVideoUpload';
import { deleteBookingCommand } from './deleteBooking';
import { getPlaybackUrlCommand } from './getPlaybackUrl';
import { releaseStopCommand } from './releaseStop';
import { replaceCartCommand } from './replaceCart';
import { rescheduleStopCommand } from './rescheduleStop';
import { saveBookingCommand } from './saveBooking';

export const commands = {
  cancelBooking: cancelBookingCommand,
  claimStop: claimStopCommand,
  closeStop: closeStopCommand,
  completeVideoUpload: completeVideoUploadCommand,
  correctShift: correctShiftCommand,
  createVideoUpload: createVideoUploadCommand,
  deleteBooking: deleteBookingCommand,
  getPlaybackUrl: getPlaybackUrlCommand,
  releaseStop: releaseStopCommand,
  replaceCart: replaceCartCommand,
  rescheduleStop: rescheduleStopCommand,
  saveBooking: saveBookingCommand,
};
