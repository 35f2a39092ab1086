export const account = {
  email: 'E-mail',
  newPassword: 'New password',
  newPasswordHint: 'At least 8 characters.',
  invitation: {
    pasteTitle: 'Join your team',
    title: 'Join {{companyName}}',
    message: 'Welcome, {{name}}. Choose a password to get started.',
    action: 'Join the team',
  },
  passwordReset: {
    pasteTitle: 'Reset your password',
    title: 'Choose a new password',
    message: 'Orders and customers saved on this phone are kept.',
    action: 'Save and sign in',
  },
  link: {
    pasteMessage:
      'Open the e-mail on this phone and tap its button, or copy its link and paste it here.',
    label: 'Link from the e-mail',
    paste: 'Paste link',
    continue: 'Continue',
    notFound:
      'That is not a Mascate link. Copy the whole link from the e-mail.',
    advice: {
      invitation_invalid:
        'Check that you copied the whole link, from the most recent e-mail.',
      invitation_expired: 'Ask your manager to send it again.',
      invitation_revoked:
        'Look for a newer invitation in your inbox, or ask your manager for one.',
      invitation_used: 'Sign in with your e-mail and the password you chose.',
      password_reset_invalid:
        'Check that you copied the whole link, from the most recent e-mail.',
      password_reset_expired: 'A reset link is valid for one hour.',
      password_reset_revoked: 'Your account changed after it was sent.',
      password_reset_used: 'Sign in with your new password.',
    },
    actions: {
      pasteLink: 'Paste another link',
      requestLink: 'Get a new link',
      signIn: 'Go to sign-in',
    },
  },
  forgotPassword: {
    title: 'Forgot your password?',
    message: 'Enter your e-mail and we will send a link to choose a new one.',
    action: 'Send link',
    sentTitle: 'Check your e-mail',
    sentMessage:
      'If {{email}} has an account, a link is on its way. It is valid for one hour.',
    haveLink: 'I have the link',
    notReceived: 'Send another link',
  },
  changePassword: {
    title: 'Change password',
    message:
      'You stay signed in here. Other phones will ask for the new password.',
    currentPassword: 'Current password',
    action: 'Save password',
    done: 'Password changed',
  },
  settings: {
    company: 'Company',
    priceTables: 'Price tables',
    noPriceTables: 'None yet',
    maxDiscount: 'Maximum discount',
    language: 'Language',
    languages: {automatic: 'Automatic', en: 'English', 'pt-BR': 'Português'},
    data: 'Data on this phone',
    lastSync: 'Last sync: {{time}}',
    version: 'Mascate {{version}}',
  },
  clearCache: {
    action: 'Clear cache',
    hint: 'Downloads the catalog and photos again',
    title: 'Clear the cache?',
    message:
      'The catalog, prices and photos will be downloaded again. Your drafts and pending uploads are kept.',
    confirm: 'Clear',
    offline: 'Clearing the cache needs a connection.',
    done: 'Cache cleared',
  },
  support: {
    scope: 'One contact for anything about this app or the ERP.',
    noContactTitle: 'No support contact yet',
    noContactMessage:
      'Ask whoever set up Mascate for your company to add one. The details below will help them.',
    greeting:
      'Hello, this is {{name}} from {{companyName}}. I need help with Mascate.',
    diagnostics: 'Details for support',
    appVersion: 'App version',
    lastSync: 'Last sync',
    lastErpImport: 'Last ERP import',
    pendingUploads: 'Pending uploads',
    never: 'Never',
  },
  validation: {
    email_required: 'Enter an e-mail.',
    email_invalid: 'An e-mail looks like name@company.com.',
    name_required: 'Enter a name.',
    name_too_long: 'Use up to 120 characters.',
    password_required: 'Enter your current password.',
    password_incorrect: 'That is not your current password.',
    password_too_short: 'Use at least 8 characters.',
    password_too_long: 'Use up to 128 characters.',
    percent_invalid: 'Use digits, like 5 or 7.5.',
    percent_too_many_decimals: 'Use up to 2 decimals.',
    percent_too_large: 'The maximum is 100%.',
  },
  errors: {
    invitation_invalid: 'This invitation link is not valid',
    invitation_expired: 'This invitation has expired',
    invitation_revoked: 'This invitation was revoked',
    invitation_used: 'This invitation was already used',
    password_reset_invalid: 'This link is not valid',
    password_reset_expired: 'This link has expired',
    password_reset_revoked: 'This link no longer works',
    password_reset_used: 'This link was already used',
    email_in_use:
      'This e-mail already signs in to another company. Ask your manager to invite another address.',
  },
};
