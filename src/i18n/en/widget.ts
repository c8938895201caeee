export const widget = {
  empty: 'Nothing is due.',
  signedOut: 'Sign in to see what’s due.',
  openApp: 'Open Navreme to see what’s due.',
} as const;
