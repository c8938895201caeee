import type { AiDraft } from '../drafts/draft';
import type { ItemType } from '../items/item';

type DraftOrigin = Pick<AiDraft, 'sourceText' | 'language'>;

/** Returns a draft of the type other than `currentType`. It keeps only `name`. */
export function switchDraftType(currentType: ItemType, name: string, origin: DraftOrigin): AiDraft {
  return currentType === 'reminder'
    ? {
        ...origin,
        type: 'warranty',
        fields: { product: name },
        missing: ['purchaseDate', 'lengthValue'],
      }
    : { ...origin, type: 'reminder', fields: { name }, missing: ['intervalDays'] };
}
