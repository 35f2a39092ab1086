export const auth = {
  signIn: {
    title: 'Welcome to Mascate',
    subtitle: 'Your catalog, customers and orders, with or without signal.',
    email: 'E-mail',
    emailPlaceholder: 'you@company.com',
    email_required: 'Enter your e-mail.',
    email_invalid: 'An e-mail looks like you@company.com.',
    password: 'Password',
    passwordPlaceholder: 'Your password',
    password_required: 'Enter your password.',
    forgotPassword: 'Forgot password?',
    action: 'Sign in',
    invitation: 'I have an invitation',
    offline: 'Signing in needs the internet. After that, you can work offline.',
  },
  expired: {
    title: 'Sign in again',
    message:
      'Your session has expired. Your orders and customers are still on this phone, and will sync once you are in.',
  },
  firstSync: {
    title: 'Getting {{companyName}} ready',
    message: 'After this, everything works offline.',
    failedTitle: 'The sync stopped',
    offline: 'The first sync needs the internet.',
    resumeHint: 'What was already downloaded is kept.',
  },
  removed: {
    title: 'Your access was removed',
    message:
      'You can no longer sell for {{companyName}} here, so its data will be erased from this phone.',
    pendingWarning_one:
      '{{count}} pending upload will be lost. Note it down for your manager.',
    pendingWarning_other:
      '{{count}} pending uploads will be lost. Note them down for your manager.',
    action: 'Erase and sign out',
  },
  signOut: {
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
    pendingWarning_one:
      '{{count}} upload is still pending. It stays on this phone and goes out only when you sign in here again.',
    pendingWarning_other:
      '{{count}} uploads are still pending. They stay on this phone and go out only when you sign in here again.',
    action: 'Sign out',
  },
  linkNeedsSignOut: 'Sign out first, then open the link again.',
};
