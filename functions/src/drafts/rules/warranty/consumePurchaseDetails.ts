import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { parseDuration } from '../grammar/durations';
import { parseTime } from '../grammar/parseTime';
import { parsePrice, parseQuantity, parseReference } from '../grammar/receiptDetails';
import { consumeAll, consumePhrase, findPhrases } from '../tokens/phrases';
import { consumeAsides } from '../tokens/consumeAsides';
import {
  consumeTagged,
  containsTag,
  hasTag,
  isFunctionWord,
  type Token,
  type TokenizedText,
} from '../tokens/token';

function isWarrantyWording(token: Token): boolean {
  return isFunctionWord(token) || hasTag(token, 'warrantyModifier', 'expiry', 'plus');
}

/** Consumes the modifiers around `token`: "comes with a free … manufacturer's … included". */
function consumeModifiers(tokens: Token[], { index }: Token): void {
  const before = takeRightWhile(
    tokens.slice(0, index),
    token => isWarrantyWording(token) && !token.endsClause,
  );
  const after = takeWhile(tokens.slice(index + 1), isWarrantyWording);
  consumeTagged([...before, ...after], 'warrantyModifier', 'expiry');
}

/** Consumes everything that is neither the product nor the store. */
export function consumePurchaseDetails(text: TokenizedText, lengthTokens: Token[]): void {
  const { tokens } = text;
  [parseReference, parsePrice, parseQuantity].forEach(parser => consumeAll(text, parser));
  findPhrases(text, parseTime)
    .filter(time => time.value.isExplicit && tokens[time.startIndex - 1]?.isConsumed)
    .forEach(consumePhrase);

  if (lengthTokens.length === 0 && containsTag(tokens, 'remaining')) {
    consumeAll(text, parseDuration);
    consumeTagged(tokens, 'remaining', 'warrantyModifier');
  }

  const warrantyTokens = tokens.filter(token => hasTag(token, 'warranty'));
  [...warrantyTokens, ...lengthTokens].forEach(token => consumeModifiers(tokens, token));
  consumeTagged(
    tokens,
    'warranty',
    'purchase',
    'acquisition',
    'receipt',
    'purchaseDetail',
    'correction',
  );
  consumeAsides(tokens);
}
