export const settings = {
  urgentWindow: {
    title: 'Urgent window',
    daysAhead_one: '{{count}} day ahead',
    daysAhead_other: '{{count}} days ahead',
    explanation: 'When items turn yellow',
    decrease: 'One day fewer',
    increase: 'One day more',
  },
  appearance: 'Appearance',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
} as const;
