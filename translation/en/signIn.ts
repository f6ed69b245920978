export const signIn = {
  headline: 'Every cart delivered, and on video.',
  emailLabel: 'Email',
  emailPlaceholder: 'you@company.com',
  passwordLabel: 'Password',
  submit: 'Sign in',
  tryDemo: 'Try the demo',
  accountNote: 'Your company creates your account.',
  passwordRequired: 'Enter your password.',
  failures: {
    wrong_credentials: 'That email and password don’t match.',
    too_many_attempts: 'Too many tries. Wait a few minutes and try again.',
    unreachable: '$t(failures.unreachable)',
    storage_error: '$t(failures.storage_error)',
    no_role:
      'This account isn’t on a team yet. Ask your company’s owner to add you.',
    deactivated:
      'This account was deactivated. Ask your company’s owner to turn it back on.',
    expired:
      'You were signed out. Sign in again to send anything saved on this phone.',
    not_configured:
      'This copy of Cartside isn’t connected to a company yet. You can still try the demo.',
  },
  reset: {
    open: 'Forgot password?',
    title: 'Reset your password',
    instructions: 'We’ll email you a link to choose a new one.',
    submit: 'Send reset link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account, a link is on its way. Look in your spam folder too.',
    backToSignIn: 'Back to sign in',
  },
} as const;
