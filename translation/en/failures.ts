export const failures = {
  offline: 'No signal. Try again when you’re back in range.',
  unreachable: 'Can’t reach the server. Check your signal and try again.',
  server_error: 'Something went wrong on our end. Try again.',
  forbidden: 'Your account isn’t allowed to do that.',
  invalid_input: 'Some details aren’t valid. Check them and try again.',
  not_found: 'That’s no longer here. Someone may have just changed it.',
  storage_error:
    'Couldn’t save on this phone. Free up some space and try again.',
} as const;
