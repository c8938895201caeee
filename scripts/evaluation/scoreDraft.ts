import xor from 'lodash/xor';
import type { Draft } from '../../src/domain/drafts/draft';
import { foldText } from '../../src/domain/text/foldText';
import type { DraftCase } from './draftCases';

type Fields = Record<string, unknown>;

const TEXT_FIELDS = ['name', 'product', 'store'];
const SCHEDULE_FIELDS = [
  'intervalDays',
  'lastDoneAt',
  'dueDate',
  'dueTime',
  'purchaseDate',
  'length',
];

export interface DraftScore {
  /** Empty when the case passes. */
  failedFields: string[];
  /** A schedule field holds a wrong or invented value. An absent value does not count. */
  hasWrongValue: boolean;
}

/** Adds `length`, in which 2 years and 24 months are equal. */
function addComparableLength(fields: Fields): Fields {
  const { lengthValue, lengthUnit } = fields;
  if (typeof lengthValue !== 'number') {
    return fields;
  }
  const length =
    lengthUnit === 'years' ? `${lengthValue * 12} months` : `${lengthValue} ${lengthUnit}`;
  return { ...fields, length };
}

function matchesStems(value: unknown, stems: unknown): boolean {
  if (typeof value !== 'string' || !Array.isArray(stems)) {
    return value === stems;
  }
  return stems.every(stem => foldText(value).includes(stem));
}

export function scoreDraft({ text, expected }: DraftCase, draft: Draft): DraftScore {
  const expectedFields = addComparableLength(expected.fields);
  const fields = addComparableLength(draft.fields);
  const isWholeText = (field: string): boolean =>
    foldText(String(fields[field])) === foldText(text);

  const failedTexts = TEXT_FIELDS.filter(
    field => !matchesStems(fields[field], expectedFields[field]) || isWholeText(field),
  );
  const failedValues = SCHEDULE_FIELDS.filter(field => fields[field] !== expectedFields[field]);
  return {
    failedFields: [
      ...(draft.type === expected.type ? [] : ['type']),
      ...(!expectedFields.kind || fields.kind === expectedFields.kind ? [] : ['kind']),
      ...(xor<string>(draft.missing, expected.missing).length === 0 ? [] : ['missing']),
      ...failedTexts,
      ...failedValues,
    ],
    hasWrongValue: failedValues.some(field => fields[field] !== undefined),
  };
}
