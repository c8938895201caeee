export const proof = {
  share: 'Podeli dokaz o kupovini',
  shareWithoutPhoto: 'Podeli bez slike',
  photoUnavailable: 'Slika računa trenutno ne može da se preuzme.',
  failed: 'PDF nije napravljen. Pokušajte ponovo.',
  title: 'Dokaz o kupovini',
  store: 'Prodavnica',
  purchaseDate: 'Datum kupovine',
  length: 'Trajanje garancije',
  expiryDate: 'Istek garancije',
  price: 'Cena',
  serialNumber: 'Serijski broj',
};
