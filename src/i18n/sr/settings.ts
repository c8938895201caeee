export const settings = {
  urgentWindow: {
    title: 'Kada je hitno',
    daysAhead_one: '{{count}} dan pre roka',
    daysAhead_few: '{{count}} dana pre roka',
    daysAhead_other: '{{count}} dana pre roka',
    explanation: 'Tada stavka postaje žuta',
    decrease: 'Dan manje',
    increase: 'Dan više',
  },
  appearance: 'Izgled',
  theme: { title: 'Tema', system: 'Sistemska', light: 'Svetla', dark: 'Tamna' },
  language: 'Jezik',
  privacy: {
    title: 'Privatnost',
    aiConsent: 'AI sme da čita tekst',
    aiConsentExplanation: 'Unete rečenice mogu se slati spoljnom AI servisu',
  },
};
