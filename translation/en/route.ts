export const route = {
  title: 'Route',
  progress: '{{date}} · {{doneCount}}\u00a0of\u00a0{{stopCount}}\u00a0done',
  segments: 'Stops',
  myStops: 'My stops {{count}}',
  openStops: 'Open {{count}}',
  overdue: 'Overdue',
  late: 'Late',
  doneStops: 'Done · {{count}}',
  lastStop: 'That’s your last stop today',
  swipeToTake: 'Swipe left to take a stop',
  arrived: 'Arrived {{time}}',
  doneAt: 'Done {{time}}',
  noVideo: 'No video',
  blocked: 'Can’t complete',
  awaitingPickup: 'Cart not picked up yet',
  draft: {
    resume: 'Resume',
    resumeNamed: 'Resume {{title}}',
  },
  missingBooking: 'Address not loaded yet',
  take: 'Take',
  giveBack: 'Give back',
  directions: 'Directions',
  call: 'Call',
  text: 'Text',
  start: { dropoff: 'Start Check In', pickup: 'Start Check Out' },
  resume: { dropoff: 'Resume Check In', pickup: 'Resume Check Out' },
  next: {
    label: 'Next',
    startCheck: 'Start check',
    resumeCheck: 'Resume check',
    truck_morning: {
      caption: 'Next · Before your first stop',
      title: 'Morning truck check',
    },
    truck_eod: {
      caption: 'Next · Back at the yard',
      title: 'End-of-day truck check',
    },
    truckMessage: 'Five items and a walk-around video',
    clock_out: {
      caption: 'Next · Wrap up',
      title: 'That’s the day',
      message: 'Location stops when you clock out.',
    },
  },
  blockedReason: {
    guest_absent: 'Guest isn’t there',
    no_access: 'Can’t get in',
    wrong_address: 'Wrong address',
    cart_problem: 'Problem with the cart',
    other: 'Something else',
  },
  success: { claimStop: 'Added to your route', releaseStop: 'Stop given back' },
  refusal: {
    stop_already_claimed: {
      title: 'Already taken',
      message: 'Another driver got to this stop first.',
    },
    stop_canceled: {
      title: 'This stop was canceled',
      message: 'There’s nothing left to do there.',
    },
    stop_done: {
      title: 'This stop is already done',
      message: 'There’s nothing left to do there.',
    },
    stop_reassigned: {
      title: 'This stop is no longer yours',
      message: 'Another driver has it now.',
    },
    stop_arrived: {
      title: 'You’re marked as arrived',
      message: 'Tap “Not here yet” first, then give it back.',
    },
  },
  empty: {
    title: 'No stops today',
    message: 'We’ll let you know when the office assigns you one.',
    seeOpen_one: 'See {{count}} open stop',
    seeOpen_other: 'See {{count}} open stops',
  },
  allDone: {
    title: 'All stops done',
    message: 'We’ll let you know if more come in.',
  },
  noOpenStops: {
    title: 'No open stops',
    message: 'Today and tomorrow are covered.',
  },
  stale: {
    title: 'Stops haven’t loaded',
    message:
      'Last updated {{date}}. Any new stops will show once you have signal.',
    bannerTitle: 'Last updated {{date}}.',
    bannerMessage: 'Your stops may have changed.',
  },
} as const;
