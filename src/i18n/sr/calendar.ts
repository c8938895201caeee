export const calendar = {
  previousMonth: 'Prethodni mesec',
  nextMonth: 'Sledeći mesec',
  weekdays: ['pon', 'uto', 'sre', 'čet', 'pet', 'sub', 'ned'],
  itemCount_one: '{{count}} stavka',
  itemCount_few: '{{count}} stavke',
  itemCount_other: '{{count}} stavki',
  dayStatus: { overdue: 'kasni', expired: 'isteklo', urgent: 'hitno' },
  emptyDay: 'Nema rokova',
  addReminder: 'Dodaj podsetnik za ovaj dan',
};
