export const links = {
  directions: {
    title: 'Couldn’t open directions',
    message: 'Check that a maps app is installed on this phone.',
  },
  call: { title: 'Call not started', message: 'The number is {{phone}}.' },
  text: { title: 'Couldn’t open a text', message: 'The number is {{phone}}.' },
  webPage: {
    title: 'Couldn’t open the page',
    message: 'Check that this phone has a browser.',
  },
  settings: {
    title: 'Couldn’t open settings',
    message: 'Open your phone’s Settings app and find Cartside.',
  },
} as const;
