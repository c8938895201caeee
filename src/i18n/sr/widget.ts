export const widget = {
  empty: 'Trenutno nemate rokova.',
  signedOut: 'Prijavite se da vidite šta je na redu.',
  openApp: 'Otvorite Navreme da vidite šta je na redu.',
};
