export const reminder = {
  done: { saved: 'Marked done', addNote: 'Add note' },
} as const;
