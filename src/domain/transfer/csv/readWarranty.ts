import { MAX_WARRANTY_LENGTH } from '../../items/limits';
import type { Warranty, WarrantyLength } from '../../items/warranty';
import type { AcceptedRow, ImportContext } from '../parsedFile';
import { type Cells, RowError } from './cells';
import { readPastDate } from './dateCells';
import { readPrice } from './priceCells';
import { readCommonFields, readName } from './readCommonFields';
import { readIsLifetime, readLength } from './readLength';
import { readSerialNumber, readText } from './textCells';

const LIFETIME_LENGTH: WarrantyLength = {
  lengthValue: MAX_WARRANTY_LENGTH.years,
  lengthUnit: 'years',
};

export function readWarranty(
  cells: Cells,
  context: ImportContext,
): Pick<AcceptedRow, 'item' | 'isLifetime' | 'hasDefaultCurrency'> {
  const product = readName(cells);
  if (!cells.purchaseDate) {
    throw new RowError('missingPurchaseDate');
  }
  const purchaseDate = readPastDate(cells.purchaseDate, context);
  const isLifetime = readIsLifetime(cells);
  const { lengthValue, lengthUnit } = isLifetime
    ? LIFETIME_LENGTH
    : readLength(cells, purchaseDate, context);
  const { price, hasDefaultCurrency } = readPrice(cells, context);
  const item: Warranty = {
    type: 'warranty',
    product,
    store: readText(cells.store),
    purchaseDate,
    lengthValue,
    lengthUnit,
    serialNumber: cells.serialNumber ? readSerialNumber(cells.serialNumber) : null,
    price,
    receiptKey: null,
    ...readCommonFields(cells, context),
  };
  return { item, isLifetime, hasDefaultCurrency };
}
