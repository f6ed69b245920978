export const evidence = {
  unknownUser: { driver: 'Another driver', office: 'The office' },
  tile: { dropoff: 'Drop-off video', pickup: 'Pickup video' },
  state: {
    queued: 'Video pending',
    discarded: 'Video discarded',
    none: 'No video',
    unknown: 'Not loaded',
    scheduled: 'Not done yet',
  },
  checklistCount: '{{checked}} of {{total}} checked',
  noteOnly: 'Note from the driver',
  otherCart: 'Took cart {{number}}',
  unassigned: 'No driver yet',
  extra: 'Extra evidence',
  dropoffLink: {
    title: 'Watch the drop-off video',
    noVideo: 'No drop-off video.',
    offline: 'The drop-off video needs signal.',
  },
  detail: {
    title: 'Video',
    failed: '{{item}} failed',
    submittedBy: 'Submitted · {{name}}',
    source: {
      camera: 'Recorded in the app',
      library: 'Chosen from the photo library',
    },
    addedLater: 'This video was added after the check was submitted.',
    missingTitle: 'This video isn’t here',
    missingMessage: 'It may still be waiting on the driver’s phone.',
  },
  player: {
    label: 'Walk-around video',
    loading: 'Loading the video',
    queued: 'It plays here as soon as the driver’s phone has sent it.',
    queuedHere: 'Video pending. The office can watch it once it’s sent.',
    discarded:
      'It was removed from the driver’s phone before it was sent. The checklist was kept.',
    offline: {
      title: 'No signal',
      message: 'The video loads when you’re back in range.',
    },
    error: {
      title: 'Couldn’t play the video',
      message: 'Check your signal and try again.',
    },
    not_configured: {
      title: 'Video storage isn’t set up',
      message: 'Ask whoever installed Cartside to connect it.',
    },
  },
  truckChecks: {
    title: 'Truck checks',
    allTrucks: 'All trucks',
    partial: 'Some checks may be missing.',
    emptyTitle: 'No truck checks yet',
    emptyMessage:
      'Morning and end-of-day checks show up here when drivers submit them.',
  },
} as const;
