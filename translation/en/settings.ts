export const settings = {
  title: 'Settings',
  email: 'Email',
  phone: 'Phone',
  noPhone: 'Not added',
  editProfile: 'Edit profile',
  companySettings: 'Company settings',
  companySettingsHint: 'Name, time zone and yard address',
  appearance: 'Appearance',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  version: 'Cartside {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need signal and your password to sign in again.',
    clockedInTitle: 'Clock out first',
    clockedInMessage:
      'You’re still on the clock. Clock out before you sign out, so your hours are right.',
    openClock: 'Go to Time Clock',
    videosTitle_one: 'Discard {{count}} unsent video?',
    videosTitle_other: 'Discard {{count}} unsent videos?',
    videosMessage_one:
      'Signing out deletes this video from the phone for good, and the office will see it as discarded.',
    videosMessage_other:
      'Signing out deletes these videos from the phone for good, and the office will see them as discarded.',
    discardVideos: 'Discard and sign out',
    openVideos: 'Go to My Videos',
    recordsStay:
      'Unsent Check Ins, Check Outs, truck checks and hours stay on this phone, and are sent when you sign in again.',
  },
} as const;
