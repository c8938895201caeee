export const reminder = {
  done: { saved: 'Urađeno', addNote: 'Dodaj belešku' },
};
