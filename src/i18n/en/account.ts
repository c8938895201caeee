export const account = {
  title: 'Account',
  unnamed: 'Your account',
  allSaved: 'All changes saved',
  unsentChanges_one: '{{count, number}} change waiting to be sent',
  unsentChanges_other: '{{count, number}} changes waiting to be sent',
  signOut: {
    action: 'Sign out',
    failed: 'Signing out didn’t finish. Some data may still be on this phone.',
    title: 'Sign out?',
    savedMessage:
      'Everything is saved in your account. This phone stops reminding you until you sign in again.',
    unsentMessage_one:
      '{{count, number}} change hasn’t reached your account yet. If you sign out now, it will be lost.',
    unsentMessage_other:
      '{{count, number}} changes haven’t reached your account yet. If you sign out now, they will be lost.',
    confirm: 'Sign out now',
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    action: 'Delete account',
    warning: 'This can’t be undone',
    message: 'Everything in your account is deleted, here and on your other phones.',
    reminders: 'Reminders and their history',
    warranties: 'Warranties and receipts',
    exportFirst: 'Export your data first',
    word: 'DELETE',
    wordLabel: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
    progress: 'Deleting your account…',
    offline: 'You’re offline. Connect to the internet to delete your account.',
    failed: 'The deletion didn’t finish. Check your connection and try again.',
    pendingTitle: 'Deletion isn’t finished yet',
    pendingMessage:
      'This account is being deleted and can no longer be used. Finish now to remove whatever is left.',
    finish: 'Finish deleting',
  },
} as const;
