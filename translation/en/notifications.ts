export const notifications = {
  title: 'Notifications',
  channelName: 'Stops',
  kind: {
    assigned_one: 'New stop on your route',
    assigned_other: '{{count}} new stops on your route',
    unassigned_one: 'Stop taken off your route',
    unassigned_other: '{{count}} stops taken off your route',
    open_stop_one: 'New open stop',
    open_stop_other: '{{count}} new open stops',
    canceled_one: 'Stop canceled',
    canceled_other: '{{count}} stops canceled',
    moved_one: 'Stop changed',
    moved_other: '{{count}} stops changed',
  },
  stop: {
    dropoff: 'Cart {{number}} drop-off in {{town}}',
    pickup: 'Cart {{number}} pickup in {{town}}',
  },
  schedule_zero: '{{date}}, {{window}}',
  schedule_one: '{{date}}, {{window}}, and {{count}} more',
  schedule_other: '{{date}}, {{window}}, and {{count}} more',
  several: {
    title: '{{count}} new notifications',
    message: 'Tap to see what changed.',
  },
  unread: 'Unread',
  markAllRead: 'Mark all read',

  empty: {
    title: 'Nothing new',
    driver:
      'We’ll tell you here when a stop is assigned to you, opens up, changes or is canceled.',
    office: 'We’ll tell you here when a stop needs a driver.',
  },
  turnedOff: {
    title: 'Notifications are off',
    message: 'Turn them on to hear when a stop needs a driver.',
    action: 'Turn on notifications',
  },
  settings: {
    label: 'Notify me',
    hint: {
      driver: 'About new and changed stops',
      office: 'When a stop needs a driver',
    },
  },
  refused: {
    title: 'Notifications are blocked.',
    message:
      'Allow them in your phone’s settings to hear about stops while Cartside is closed.',
  },
} as const;
