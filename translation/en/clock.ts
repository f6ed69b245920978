const flags = {
  second_clock_in: 'Clocked in twice',
  too_long: 'Over 16 hours',
  deactivated: 'Account changed',
} as const;

export const clock = {
  title: 'Time Clock',
  clockIn: 'Clock In',
  clockOut: 'Clock Out',
  clockedIn: 'Clocked in',
  clockedInSince: 'Clocked in since {{time}}',
  clockedOut: 'You’re clocked out',
  clockedOutAt: 'Clocked out at {{time}}',
  figures: {
    today: { hours: 'hours today', miles: 'miles today' },
    shift: { hours: 'hours this shift', miles: 'miles this shift' },
    total: { hours: 'hours', miles: 'miles' },
  },
  noMiles: 'no miles recorded',
  locationStops: 'Location stops when you clock out.',
  locationOff: 'Location is off until you clock in.',
  locationNotRecorded: 'Location isn’t being recorded.',
  explanation: {
    title: 'Count your miles',
    message:
      'Cartside collects your location while you’re clocked in, even when the app is closed or not in use, to count your miles and mark your arrival at each stop. Your office can see the route. It stops when you clock out.',
    hint: 'Next, allow precise location, then choose “Always” or “Allow all the time”.',
  },
  locationProblem: {
    title: 'Mileage won’t be tracked.',
    undetermined:
      'Your hours still count. Allow location to add miles and arrivals.',
    denied:
      'Your hours still count. Set Cartside’s location to “Always” or “Allow all the time”.',
    approximate:
      'Your hours still count. Turn on precise location for Cartside.',
    services_off:
      'Your hours still count. Turn on this phone’s location services.',
    failed: 'Your hours still count. Location didn’t start on this phone.',
    other_phone: 'If you switch to this phone, the other one stops.',
    otherPhoneTitle: 'Your miles are being counted on another phone.',
    allow: 'Allow location',
    useThisPhone: 'Use this phone',
  },
  recordingNotice: {
    title: 'You’re clocked in',
    body: 'Cartside is counting your miles. It stops when you clock out.',
  },
  reminder: {
    title: 'Still working?',
    body: 'You’ve been clocked in for over 12 hours. Clock out if you’re done.',
    channelName: 'Clock-out reminders',
  },
  recordingLimit: {
    title: 'Forgot to clock out?',
    body: 'Location stopped after 16 hours. Clock out, then tell the office when you finished.',
  },
  draft: {
    title: 'Finish before you clock out',
    message:
      '{{name}} is still in progress. Discarding it removes your answers and its video.',
    resume: 'Resume',
  },
  truckChecks: {
    title: 'Truck checks',
    truck_morning: 'Morning',
    truck_eod: 'End of day',
    notDone: 'Not done yet',
    label: '{{name}} truck check, {{status}}',
  },
  thisWeek: 'This week',
  lastWeek: 'Last week',
  now: 'now',
  history: {
    emptyTitle: 'No shifts yet',
    emptyMessage:
      'Each shift shows up here with its hours and miles after you clock out.',
    offline: 'No signal. Earlier shifts load when you’re back in range.',
    error: 'Couldn’t load earlier shifts.',
  },
  flags,
  flagDetails: {
    second_clock_in:
      'This shift ended when the driver clocked in again. The office can correct its times.',
    too_long:
      'A clock-out may have been forgotten. The office can correct the times.',
    deactivated:
      'This shift ended when the driver was deactivated or given another role. The office can correct its times.',
  },
  notes: {
    ...flags,
    open: 'On the clock',
    mileage_incomplete: 'Mileage incomplete',
    corrected: 'Corrected',
  },
  detail: {
    title: 'Shift',
    notFoundTitle: 'Shift not found',
    notFoundMessage: 'It may not have been sent from the driver’s phone yet.',
    correct: 'Correct times',
    phoneTimes: 'Original times from the phone',
    noClockOut: 'no clock-out',
    correctedBy: 'Corrected by {{name}} on {{date}}',
    incompleteMessage:
      'Location was off or weak for part of this shift, so some miles may be missing.',
  },
  path: {
    title: 'Path driven',
    label: 'Drawing of the path driven',
    start: 'Start',
    end: 'End',
    latest: 'Latest',
    empty: 'No driving was recorded.',
    offline: 'No signal. The full path loads when you’re back in range.',
    error: 'Couldn’t load the path.',
  },
  stops: {
    title: 'Stops',
    doneCount: '{{count}} done',
    arrivedAt: 'Arrived {{time}}',
    doneAt: 'Done {{time}}',
    empty: 'No stops were finished during this shift.',
    offline: 'No signal. The full list loads when you’re back in range.',
    error: 'Couldn’t load the stops.',
  },
} as const;
