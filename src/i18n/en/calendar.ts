export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  dayStatus: { overdue: 'overdue', expired: 'expired', urgent: 'urgent' },
  emptyDay: 'Nothing due',
  addReminder: 'Add a reminder on this day',
} as const;
