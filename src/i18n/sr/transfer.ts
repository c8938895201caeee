export const transfer = {
  title: 'Vaši podaci',
  export: {
    title: 'Izvoz',
    format: 'Format',
    json: {
      title: 'JSON kopija',
      description: 'Sve stavke sa celom istorijom',
      action: 'Izvezi JSON',
    },
    csv: {
      title: 'CSV tabela',
      description: 'Za Excel ili Google tabele',
      action: 'Izvezi CSV',
    },
    contents: 'U fajlu',
    reminders: 'Podsetnici',
    warranties: 'Garancije',
    history: 'Istorija',
    photos: 'Slike računa',
    included: 'Da',
    notIncluded: 'Ne',
    photoNote:
      'Slike se ne izvoze. Ako želite kopiju, podelite dokaz o kupovini iz same garancije.',
    progress: 'Fajl se priprema…',
    offline: 'Nema interneta, pa sada možete da izvezete samo CSV.',
    failed: 'Izvoz nije uspeo. Proverite internet i slobodan prostor na telefonu.',
    empty: {
      title: 'Još nema šta da se izveze',
      message: 'Kada dodate podsetnik ili garanciju, ovde ćete moći da ih sačuvate u fajl.',
    },
  },
  import: {
    title: 'Uvoz',
    chooseFile: 'Izaberi fajl',
    chooseAnother: 'Izaberi drugi fajl',
    introTitle: 'Prenesite svoju listu',
    introMessage: 'Prvo ćete videti pregled. Ništa se ne čuva dok ne potvrdite.',
    formats: 'Šta možete da uvezete',
    ownExport: { title: 'Izvoz iz ove aplikacije', description: 'JSON kopija ili CSV tabela' },
    spreadsheet: {
      title: 'Vaša tabela garancija',
      description: 'Sačuvana kao CSV UTF-8, sa zaglavljem na srpskom ili engleskom',
    },
    otherApps: { title: 'Warracker ili Homebox', description: 'Njihov CSV izvoz, bez izmena' },
    columns:
      'Tabela treba da ima kolone Proizvod i Datum kupovine, uz Trajanje garancije ili Datum isteka. Fajl može da ima do {{limit}} MB.',
    reading: 'Fajl se učitava…',
    saving_one: 'Dodaje se {{count, number}} stavka…',
    saving_few: 'Dodaju se {{count, number}} stavke…',
    saving_other: 'Dodaje se {{count, number}} stavki…',
    done_one: 'Dodata je {{count, number}} stavka',
    done_few: 'Dodate su {{count, number}} stavke',
    done_other: 'Dodato je {{count, number}} stavki',
    doneMessage: 'Ako ponovo uvezete isti fajl, neće biti duplikata.',
    doneWithRejected_one:
      'Preskočen je {{count, number}} red. Ispravite fajl i uvezite ga ponovo: dodaće se samo ono što je novo.',
    doneWithRejected_few:
      'Preskočena su {{count, number}} reda. Ispravite fajl i uvezite ga ponovo: dodaće se samo ono što je novo.',
    doneWithRejected_other:
      'Preskočeno je {{count, number}} redova. Ispravite fajl i uvezite ga ponovo: dodaće se samo ono što je novo.',
    showList: 'Prikaži listu',
    failedTitle: 'Fajl ne može da se uveze',
  },
  preview: {
    title: 'Pregled uvoza',
    notSaved: 'Još ništa nije sačuvano',
    groups: 'Redovi iz fajla',
    newRows: { title: 'Novo', empty: 'U ovom fajlu nema ničeg novog za dodavanje.' },
    existingRows: { title: 'Već postoji', empty: 'Ništa od ovoga još nije na vašoj listi.' },
    rejectedRows: { title: 'Odbijeno', empty: 'Svi redovi su pročitani.' },
    row: 'Red {{rowNumber}}',
    warranty: '{{duration}} od {{date}}',
    lifetime: 'Doživotna od {{date}}',
    history_one: 'urađeno {{count, number}} put',
    history_few: 'urađeno {{count, number}} puta',
    history_other: 'urađeno {{count, number}} puta',
    dateQuestion: 'Koji je datum „{{value}}“?',
    amountQuestion: 'Koliko je „{{value}}“?',
    questionScope: 'Odgovor važi za ceo fajl.',
    lifetimeNote: 'Doživotna garancija se čuva kao garancija od {{years}} godina.',
    currencyNote: 'Cena bez valute čuva se u {{currency}}.',
    unreadNote: 'Kolone koje se ne uvoze: {{columns}}.',
    excess_one:
      'Nalog može da ima najviše {{limit, number}} stavki, pa {{count, number}} ne staje. Skratite fajl ili obrišite neke stavke.',
    excess_few:
      'Nalog može da ima najviše {{limit, number}} stavki, pa {{count, number}} ne staju. Skratite fajl ili obrišite neke stavke.',
    excess_other:
      'Nalog može da ima najviše {{limit, number}} stavki, pa {{count, number}} ne staje. Skratite fajl ili obrišite neke stavke.',
    confirm_one: 'Dodaj {{count, number}} stavku',
    confirm_few: 'Dodaj {{count, number}} stavke',
    confirm_other: 'Dodaj {{count, number}} stavki',
  },
  failures: {
    unreadable: 'Fajl ne može da se otvori. Ako je u oblaku, prvo ga preuzmite na telefon.',
    tooLarge: 'Fajl je veći od {{limit}} MB. Podelite ga na manje fajlove.',
    tooManyRows: 'Fajl ima više od {{limit, number}} redova. Podelite ga na manje fajlove.',
    notUtf8:
      'Fajl nije UTF-8 tekst, pa bi slova mogla da se izobliče. U Excelu izaberite „Sačuvaj kao“, pa „CSV UTF-8“.',
    noRows: 'U fajlu nema nijedne stavke.',
    noHeader:
      'Zaglavlje nije pronađeno. Nazovite kolone „Proizvod“ i „Datum kupovine“ i dodajte „Trajanje garancije“ ili „Datum isteka“.',
    unbalancedQuote:
      'Navodnik u redu {{rowNumber}} nije zatvoren ili nije na svom mestu. Ispravite ga ili ponovo sačuvajte tabelu.',
    invalidJson: 'JSON fajl je oštećen ili nepotpun. Izvezite ga ponovo.',
    unknownJson: 'Ovaj JSON fajl nije iz aplikacije Navreme. Iz drugih aplikacija izvezite CSV.',
    newerVersion:
      'Fajl je iz novije verzije aplikacije Navreme. Ažurirajte je, pa pokušajte ponovo.',
  },
  problems: {
    extraCells:
      'Red ima više ćelija nego zaglavlje. Vrednost sa zarezom ili tačkom i zarezom stavite pod navodnike.',
    missingName: 'Nedostaje naziv.',
    missingPurchaseDate: 'Nedostaje datum kupovine.',
    missingLength: 'Nema ni trajanja garancije ni datuma isteka. Upišite jedno od toga.',
    missingUnit: '{{column}}: „{{value}}“ nema jedinicu. Dopišite „dana“, „meseci“ ili „godina“.',
    missingSchedule: 'Podsetnik ima ili ponavljanje ili jednokratni rok. Upišite samo jedno.',
    invalidValue: '{{column}}: „{{value}}“ ovde nije dozvoljeno. Ispravite ili ispraznite ćeliju.',
    invalidField: 'Polje „{{column}}“ nedostaje ili nije ispravno. Izvezite fajl ponovo.',
    invalidDate: '{{column}}: „{{value}}“ nije datum. Upišite ga u obliku 25. 3. 2026.',
    invalidTime: '{{column}}: „{{value}}“ treba da bude datum i vreme, kao 2026-03-25 17:00.',
    ambiguousDate:
      '{{column}}: „{{value}}“ može da počinje danom ili mesecom. Odgovorite iznad ili upišite u obliku 25. 3. 2026.',
    futureDate: '{{column}}: „{{value}}“ je u budućnosti. Proverite datum.',
    invalidLength:
      '{{column}}: „{{value}}“ treba da bude od 1 dana do 50 godina, u obliku „24 meseca“.',
    conflictingLengths:
      '{{column}}: nije jasno kako se „{{value}}“ sabira sa drugim trajanjem. Ostavite samo jedno.',
    invalidExpiry: '{{column}}: „{{value}}“ treba da bude posle kupovine, najviše 50 godina.',
    conflictingExpiry:
      '{{column}}: „{{value}}“ se ne slaže sa trajanjem garancije. Ispravite ili obrišite jedno od toga.',
    invalidPrice: '{{column}}: „{{value}}“ nije cena. Upišite je u obliku 1299,90.',
    ambiguousPrice:
      '{{column}}: u „{{value}}“ mogu biti hiljade ili decimale. Odgovorite iznad ili upišite sa dve decimale.',
    invalidCurrency: '{{column}}: „{{value}}“ nije valuta. Upišite oznaku, npr. RSD ili EUR.',
    conflictingCurrency: '{{column}}: „{{value}}“ nije u valuti tog reda. Ostavite jednu valutu.',
    roundedSerialNumber:
      '{{column}}: tabela ga je skratila na „{{value}}“. Formatirajte kolonu kao tekst i upišite ga ponovo.',
    tooLong: '{{column}}: „{{value}}“ ima više od {{limit, number}} znakova. Skratite tekst.',
  },
};
