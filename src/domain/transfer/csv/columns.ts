import type { ItemType } from '../../items/item';
import type { Language } from '../../settings/settings';

type Translations = Record<Language, string>;

/**
 * The columns of the export, in order. The headers are part of the file format, so they do not come
 * from the translations: rewording the interface must not make an old export unreadable.
 */
export const EXPORT_COLUMNS = [
  { column: 'type', en: 'Type', sr: 'Vrsta' },
  { column: 'name', en: 'Name', sr: 'Naziv' },
  { column: 'store', en: 'Store', sr: 'Prodavnica' },
  { column: 'purchaseDate', en: 'Purchase date', sr: 'Datum kupovine' },
  { column: 'duration', en: 'Warranty length', sr: 'Trajanje garancije' },
  { column: 'expiryDate', en: 'Expiry date', sr: 'Datum isteka' },
  { column: 'serialNumber', en: 'Serial number', sr: 'Serijski broj' },
  { column: 'price', en: 'Price', sr: 'Cena' },
  { column: 'currency', en: 'Currency', sr: 'Valuta' },
  { column: 'interval', en: 'Repeat every', sr: 'Ponavlja se na' },
  { column: 'startDate', en: 'Fixed dates from', sr: 'Stalni datumi od' },
  { column: 'dueAt', en: 'Once at', sr: 'Jednokratni rok' },
  { column: 'lastDoneAt', en: 'Last done', sr: 'Poslednji put urađeno' },
  { column: 'nextDueDate', en: 'Next due', sr: 'Sledeći rok' },
  { column: 'snoozedUntil', en: 'Snoozed until', sr: 'Odloženo do' },
  { column: 'notes', en: 'Notes', sr: 'Beleške' },
  { column: 'urgentDays', en: 'Urgent days', sr: 'Hitno dana unapred' },
  { column: 'completedThrough', en: 'Done through', sr: 'Urađeno zaključno sa' },
  { column: 'completedAt', en: 'Completed at', sr: 'Završeno' },
  { column: 'createdAt', en: 'Added at', sr: 'Dodato' },
  { column: 'id', en: 'Navreme ID', sr: 'Navreme ID' },
] as const;

export type ExportColumn = (typeof EXPORT_COLUMNS)[number]['column'];
export type Column = ExportColumn | 'years' | 'months' | 'weeks' | 'days' | 'unit' | 'isLifetime';

export const TYPE_LABELS: Record<ItemType, Translations> = {
  reminder: { en: 'Reminder', sr: 'Podsetnik' },
  warranty: { en: 'Warranty', sr: 'Garancija' },
};

/**
 * The headers of a warranty spreadsheet, Warracker and Homebox (`HB.`). When a file has several
 * headers of one column, the earliest in its list is read.
 */
// prettier-ignore
export const WARRANTY_HEADERS: [Column, string[]][] = [
  ['name', [
    'product name', 'naziv proizvoda', 'naziv artikla', 'naziv uređaja', 'item name', 'HB.name',
    'product', 'proizvod', 'artikal', 'device', 'uređaj', 'appliance', 'name', 'naziv', 'item',
    'stavka',
  ]],
  ['store', [
    'store', 'prodavnica', 'HB.purchase_from', 'place of purchase', 'mesto kupovine', 'shop',
    'purchased from', 'bought from', 'retailer', 'seller', 'vendor', 'prodavac', 'radnja',
  ]],
  ['purchaseDate', [
    'purchase date', 'datum kupovine', 'HB.purchase_date', 'HB.purchase_time', 'date of purchase',
    'date purchased', 'date bought', 'purchased on', 'purchased', 'bought on', 'bought', 'kupljeno',
    'datum računa', 'date', 'datum',
  ]],
  ['duration', [
    'warranty length', 'trajanje garancije', 'warranty period', 'warranty duration', 'garantni rok',
    'dužina garancije', 'rok garancije', 'warranty', 'guarantee', 'garancija', 'duration',
    'trajanje', 'length',
  ]],
  ['unit', ['length unit', 'warranty unit', 'unit', 'jedinica']],
  ['isLifetime', [
    'is lifetime', 'HB.lifetime_warranty', 'lifetime warranty', 'doživotna garancija', 'lifetime',
    'doživotna',
  ]],
  ['expiryDate', [
    'expiry date', 'datum isteka', 'expiration date', 'HB.warranty_expires', 'warranty expires',
    'warranty expiry', 'warranty expiry date', 'warranty expiration', 'warranty expiration date',
    'warranty until', 'warranty end', 'warranty ends', 'warranty end date', 'istek garancije',
    'datum isteka garancije', 'garancija ističe', 'kraj garancije', 'garancija do',
    'garancija važi do', 'valid until', 'važi do', 'expires on', 'expires', 'expiry', 'end date',
    'ističe', 'istek',
  ]],
  ['serialNumber', [
    'serial number', 'serijski broj', 'HB.serial_number', 'serial no', 'serijski br', 'serial',
    'S/N',
  ]],
  ['price', ['purchase price', 'HB.purchase_price', 'price', 'cena', 'cijena', 'cost', 'iznos']],
  ['currency', ['currency', 'valuta']],
  ['notes', [
    'notes', 'beleške', 'HB.notes', 'note', 'beleška', 'napomena', 'napomene', 'comments',
    'comment', 'komentar',
  ]],
];
