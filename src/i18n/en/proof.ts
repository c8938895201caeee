export const proof = {
  share: 'Share proof of purchase',
  shareWithoutPhoto: 'Share without it',
  photoUnavailable: 'The receipt photo can’t be downloaded right now.',
  failed: 'The PDF couldn’t be made. Try again.',
  title: 'Proof of purchase',
  store: 'Store',
  purchaseDate: 'Purchased',
  length: 'Warranty length',
  expiryDate: 'Warranty ends',
  price: 'Price',
  serialNumber: 'Serial number',
} as const;
