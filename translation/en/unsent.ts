const STOP_INSPECTION_LOSS =
  'The checklist and its video will be deleted from this phone, and the stop will no longer show as done.';
const TRUCK_INSPECTION_LOSS =
  'The truck check and its video will be deleted from this phone.';

export const unsent = {
  title: 'Unsent records',
  needsAttention: 'Needs attention',
  waiting: 'Waiting to send',
  refusedMessage:
    'This wasn’t accepted, but it’s safe on this phone. Retry, or call the office.',
  retryRecord: 'Retry {{title}}',
  discardRecord: 'Discard {{title}}',
  retrying: 'Trying again',
  retryingLater: 'It will send when you have signal',
  discarded: 'Discarded',
  discardTitle: 'Discard “{{title}}”?',
  keep: 'Keep it',
  sendNow: 'Send now',
  offlineMessage:
    'These are safe on this phone and will send when you’re back in range.',
  videosWaiting_one: '{{count}} video still to send',
  videosWaiting_other: '{{count}} videos still to send',
  empty: {
    title: 'All records sent',
    message: 'Anything you save without signal waits here until it’s sent.',
  },
  status: {
    noSignal: 'No signal.',
    savesLocally: 'Work saves on this phone',
    sending: 'Still sending.',
    saved: '{{count}} saved on this phone',
    refused_one: '{{count}} record needs attention',
    refused_other: '{{count}} records need attention',
  },
  kind: {
    checkin: 'Check In',
    checkout: 'Check Out',
    truck_morning: 'Morning check',
    truck_eod: 'End-of-day check',
    video_replaced: 'New video',
    blocked: 'Can’t complete',
    arrival_undone: 'Not here yet',
    clock_in: 'Clock In',
    clock_out: 'Clock Out',
    background: 'Mileage and other updates',
  },
  loss: {
    checkin: STOP_INSPECTION_LOSS,
    checkout: STOP_INSPECTION_LOSS,
    truck_morning: TRUCK_INSPECTION_LOSS,
    truck_eod: TRUCK_INSPECTION_LOSS,
    video_replaced: 'The office won’t get the new video.',
    blocked: 'The office won’t be told why you couldn’t complete this stop.',
    arrival_undone: 'The stop will show as arrived again.',
    clock_in:
      'This shift’s hours and miles will be lost. Tell the office your hours first.',
    clock_out: 'You’ll show as still clocked in for this shift.',
    background:
      'Unsent miles, arrival times and settings changes will be lost. Your hours are kept.',
  },
} as const;
