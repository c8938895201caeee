import maxBy from 'lodash/maxBy';
import takeRightWhile from 'lodash/takeRightWhile';
import {
  containsTag,
  hasTag,
  isCapitalized,
  isFollowedBy,
  isFunctionWord,
  isPlainWord,
  isTitleCase,
  type Token,
  type TokenizedText,
} from '../tokens/token';
import { extractStore } from './extractStore';
import { findTrailingRetailer } from './findTrailingRetailer';
import { extractLabelled, listNounPhrases } from './nounPhrases';

const MAX_STORE_WORD_COUNT = 3;

interface ProductAndStore {
  product?: Token[];
  store?: Token[];
}

/** A short name without digits. It must be capitalized if the writer capitalizes names at all. */
function isStoreName(tokens: Token[], phrase: Token[]): boolean {
  const usesCapitals = tokens.slice(1).some(isTitleCase);
  const previous = tokens[(phrase[0]?.index ?? 0) - 1];
  const isComplement =
    hasTag(previous, 'preposition', 'article', 'filler') && !previous?.isConsumed;
  return (
    phrase.length <= MAX_STORE_WORD_COUNT &&
    !isComplement &&
    !containsTag(phrase, 'or') &&
    phrase.every(token => !/\d/.test(token.text) && !isFunctionWord(token) && !token.unit) &&
    (isCapitalized(phrase[0]) || !usesCapitals)
  );
}

/** True for the name that opens a message: "Gigatron: …", "Your AO.com order", "Račun: Lidl, …". */
function isSender(tokens: Token[], phrase: Token[]): boolean {
  const startIndex = phrase[0]?.index ?? 0;
  const endIndex = startIndex + phrase.length;
  const neighbors = tokens.slice(Math.max(0, startIndex - 1), endIndex + 2);
  const isHeading = isFollowedBy(phrase.at(-1), ':') && startIndex === 0;
  return (
    isStoreName(tokens, phrase) &&
    (isHeading || containsTag(neighbors, 'receipt', 'courtesy', 'greeting'))
  );
}

/**
 * A name after the product is a store when it is a known retailer, or when the brand is already
 * named: "bought a Bosch drill Toolbox". In "laptop Lenovo" it stays in the product.
 */
function splitTrailingStore(phrase: Token[]): ProductAndStore {
  const retailer = findTrailingRetailer(phrase);
  if (retailer) {
    return { product: phrase.slice(0, -retailer.length), store: retailer };
  }
  const store = takeRightWhile(phrase, token => isCapitalized(token) && !/\d/.test(token.text));
  const product = phrase.slice(0, phrase.length - store.length);
  const hasBrand = product.some(token => token.index > 0 && isCapitalized(token));
  const followsNoun = isPlainWord(product.at(-1)) && /^\p{Ll}+$/u.test(product.at(-1)?.text ?? '');
  return store.length > 0 && hasBrand && followsNoun ? { product, store } : { product: phrase };
}

/** Assigns the words that the other steps left to the product and the store. */
export function extractProductAndStore(text: TokenizedText): ProductAndStore {
  const { tokens } = text;
  const store = extractLabelled(tokens, 'storeLabel') ?? extractStore(text);
  const labelledProduct = extractLabelled(tokens, 'productLabel');
  const phrases = listNounPhrases(tokens);
  const [firstPhrase, ...otherPhrases] = phrases;
  if (store || !firstPhrase) {
    return { product: labelledProduct ?? firstPhrase, store };
  }
  if (labelledProduct) {
    return { product: labelledProduct, store: phrases.find(phrase => isStoreName(tokens, phrase)) };
  }
  const longestPhrase = maxBy(otherPhrases.slice(0, 2), phrase => phrase.length);
  if (longestPhrase && isSender(tokens, firstPhrase)) {
    return { product: longestPhrase, store: firstPhrase };
  }
  const separateStore = otherPhrases.findLast(phrase => isStoreName(tokens, phrase));
  return separateStore
    ? { product: firstPhrase, store: separateStore }
    : splitTrailingStore(firstPhrase);
}
