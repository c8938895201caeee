import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import takeWhile from 'lodash/takeWhile';
import { getClauseAfter, getClauseBefore } from '../tokens/segments';
import {
  consumeTokens,
  containsTag,
  hasTag,
  isCapitalized,
  isFollowedBy,
  isFunctionWord,
  isNumeric,
  isTitleCase,
  type Token,
  type TokenizedText,
} from '../tokens/token';
import { listNounPhrases } from './nounPhrases';

interface StoreCandidate {
  preposition: Token;
  name: Token[];
}

/** Returns the words after `preposition`, without "the" or the "prodavnici" before a name. */
function readName(tokens: Token[], preposition: Token): Token[] {
  const clause = dropWhile(getClauseAfter(tokens, preposition.index), token =>
    hasTag(token, 'article'),
  );
  const words = takeWhile(
    clause,
    token =>
      !token.isConsumed &&
      (!isFunctionWord(token) || hasTag(token, 'and') || isTitleCase(token)) &&
      (token === clause[0] || !isFollowedBy(tokens[token.index - 1], ':')),
  );
  const name = dropRightWhile(words, isFunctionWord);
  return name.length > 1 && hasTag(name[0], 'storeLabel') ? name.slice(1) : name;
}

function isStore(tokens: Token[], { preposition, name }: StoreCandidate): boolean {
  const [firstWord] = name;
  const isPlace = hasTag(name.at(-1), 'notStore', 'person') && !isCapitalized(firstWord);
  if (!firstWord || isNumeric(firstWord) || isPlace) {
    return false;
  }
  if (hasTag(preposition, 'storePreposition')) {
    return true;
  }
  // "warranty on Bosch drill" names the product; "bought on amazon" names the store.
  const previous = tokens[preposition.index - 1];
  const followsWarranty =
    hasTag(previous, 'warranty', 'warrantyModifier') || previous?.unit !== undefined;
  const isProperName = isCapitalized(firstWord) || firstWord.text.includes('.');
  const followsLabel = hasTag(tokens[firstWord.index - 1], 'storeLabel');
  const clause = getClauseBefore(tokens, preposition.index);
  const followsPurchase =
    previous?.isConsumed &&
    containsTag(clause, 'purchase', 'acquisition') &&
    !containsTag(clause, 'warranty');
  return followsPurchase || followsLabel || (isProperName && !followsWarranty);
}

/** In "kupio u Gigatronu laptop", the product follows the store with nothing between them. */
function dropProduct(
  { tokens, language }: TokenizedText,
  { preposition, name }: StoreCandidate,
): Token[] {
  const endIndex = (name.at(-1) ?? preposition).index + 1;
  const hasProductElsewhere =
    listNounPhrases(tokens.slice(0, preposition.index)).length > 0 ||
    listNounPhrases(tokens.slice(endIndex)).length > 0;
  if (hasProductElsewhere) {
    return name;
  }
  if (isCapitalized(name[0])) {
    return takeWhile(name, token => isCapitalized(token) || hasTag(token, 'and', 'storeLabel'));
  }
  return language === 'sr' ? name.slice(0, 1) : name;
}

/** Consumes a store that a preposition introduces: "at Lidl", "preko Shoppstera". */
export function extractStore(text: TokenizedText): Token[] | undefined {
  const { tokens } = text;
  const candidates = tokens
    .filter(token => !token.isConsumed && hasTag(token, 'storePreposition', 'weakStorePreposition'))
    .map(preposition => ({ preposition, name: readName(tokens, preposition) }))
    .filter(candidate => isStore(tokens, candidate));
  const strongCandidates = candidates.filter(({ preposition }) =>
    hasTag(preposition, 'storePreposition'),
  );
  const store =
    strongCandidates.find(({ name }) => isCapitalized(name[0])) ??
    strongCandidates[0] ??
    candidates[0];
  if (!store) {
    return undefined;
  }
  const name = dropProduct(text, store);
  consumeTokens([...tokens.slice(store.preposition.index, name[0]?.index), ...name]);
  return name;
}
