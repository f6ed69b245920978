export const settings = {
  title: 'Settings',
  email: 'Email',
  phone: 'Phone',
  noPhone: 'Not added',
  editProfile: 'Edit profile',
  companySettings: 'Company settings',
  companySettingsHint: 'Name, time zone and yard',
  appearance: 'Appearance',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  version: 'Cartside {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need signal and your password to sign in again.',
    clockedInTitle: 'Clock out first',
    clockedInMessage:
      'You’re still on the clock. End your shift so your hours are right.',
    openClock: 'Go to Time Clock',
    videosTitle_one: 'Discard {{count}} unsent video?',
    videosTitle_other: 'Discard {{count}} unsent videos?',
    videosMessage_one:
      'It will be deleted for good. The office will see it as discarded.',
    videosMessage_other:
      'They’ll be deleted for good. The office will see them as discarded.',
    discardVideos: 'Discard and sign out',
    openVideos: 'Go to My Videos',
    recordsStay:
      'Unsent checks and hours stay on this phone until you sign in again.',
  },
} as const;
