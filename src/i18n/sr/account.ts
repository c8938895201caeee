export const account = {
  title: 'Nalog',
  unnamed: 'Vaš nalog',
  allSaved: 'Sve izmene su sačuvane',
  unsentChanges_one: '{{count, number}} izmena čeka slanje',
  unsentChanges_few: '{{count, number}} izmene čekaju slanje',
  unsentChanges_other: '{{count, number}} izmena čeka slanje',
  signOut: {
    action: 'Odjavi se',
    failed: 'Odjava nije dovršena. Deo podataka je možda ostao na telefonu.',
    title: 'Želite da se odjavite?',
    savedMessage:
      'Sve je sačuvano na vašem nalogu. Ovaj telefon vas neće podsećati dok se ponovo ne prijavite.',
    unsentMessage_one:
      '{{count, number}} izmena još nije sačuvana na nalogu. Ako se sada odjavite, biće izgubljena.',
    unsentMessage_few:
      '{{count, number}} izmene još nisu sačuvane na nalogu. Ako se sada odjavite, biće izgubljene.',
    unsentMessage_other:
      '{{count, number}} izmena još nije sačuvano na nalogu. Ako se sada odjavite, biće izgubljene.',
    confirm: 'Odjavi se sada',
    cancel: 'Ostani na nalogu',
  },
  deletion: {
    title: 'Brisanje naloga',
    action: 'Obriši nalog',
    warning: 'Brisanje je trajno',
    message: 'Briše se sve sa vašeg naloga, i ovde i na vašim drugim telefonima.',
    reminders: 'Podsetnici i njihova istorija',
    warranties: 'Garancije i slike računa',
    exportFirst: 'Prvo izvezi podatke',
    word: 'OBRIŠI',
    wordLabel: 'Za potvrdu upišite {{word}}',
    confirm: 'Obriši moj nalog',
    progress: 'Brisanje je u toku…',
    offline: 'Nema interneta. Povežite se da biste obrisali nalog.',
    failed: 'Brisanje nije uspelo. Proverite internet i pokušajte ponovo.',
    pendingTitle: 'Brisanje još nije završeno',
    pendingMessage:
      'Ovaj nalog se briše i više ne može da se koristi. Dovršite brisanje da biste uklonili sve što je ostalo.',
    finish: 'Dovrši brisanje',
  },
};
