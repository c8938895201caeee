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
  privacy: {
    title: 'Privacy',
    aiConsent: 'Let AI read my text',
    aiConsentExplanation: 'Sentences you send may go to an outside AI service',
  },
} as const;
