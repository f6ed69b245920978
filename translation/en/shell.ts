export const shell = {
  tabs: {
    Route: 'Route',
    Rentals: 'Rentals',
    Fleet: 'Fleet',
    Videos: 'Videos',
    Clock: 'Clock',
    Bookings: 'Bookings',
    Dispatch: 'Dispatch',
    Team: 'Team',
  },
  tabWithBadge_one: '{{tab}}, {{count}} needs you',
  tabWithBadge_other: '{{tab}}, {{count}} need you',
  notifications_zero: 'Notifications',
  notifications_one: 'Notifications, {{count}} unread',
  notifications_other: 'Notifications, {{count}} unread',
  demo: {
    title: 'Demo',
    viewAs: { driver: 'View as driver', owner: 'View as owner' },
    exit: 'Exit demo',
    openFailed: 'Couldn’t open the demo. Try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you submitted is saved, and your videos keep sending.',
    action: 'Reopen Cartside',
  },
  storageError: {
    title: 'Can’t open Cartside',
    message:
      'Your saved work couldn’t be read, but nothing was deleted. If your phone is full, free up some space.',
  },
} as const;
