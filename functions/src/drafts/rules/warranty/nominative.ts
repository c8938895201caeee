import {
  hasTag,
  isCapitalized,
  isFunctionWord,
  type Token,
  type TokenizedText,
} from '../tokens/token';

type EndingRule = [ending: RegExp, replacement: string];

/** Only endings with one likely nominative are listed; any other word stays as typed. */
const PREPOSITIONAL_RULES: EndingRule[] = [
  [/-[uaуа]$/, ''],
  [/(?<=...[deklnostxдклнст])[uу]$/, ''],
  [/(?<=ij|e|et)i$|(?<=ij)e$/, 'a'],
  [/(?<=иј|е|ет)и$|(?<=иј)е$/, 'а'],
];
const ACCUSATIVE_RULES: EndingRule[] = [
  [/(?<=..[bcčćdfgjklmnprštvzž])u$/, 'a'],
  [/(?<=..[бцчћдфгјклљмнњпрштвзж])у$/, 'а'],
];

function replaceEnding(token: Token, rules: EndingRule[]): Token {
  const rule = rules.find(([ending]) => ending.test(token.text));
  return rule ? { ...token, text: token.text.replace(...rule) } : token;
}

/** "u Gigatronu" names the store "Gigatron", and "u Tehnomaniji" "Tehnomanija". */
export function getNominativeStore({ tokens, language }: TokenizedText, store: Token[]): Token[] {
  const isInflected =
    language === 'sr' && hasTag(tokens[(store[0]?.index ?? 0) - 1], 'preposition');
  return isInflected ? store.map(token => replaceEnding(token, PREPOSITIONAL_RULES)) : store;
}

/** "kupila sam šivaću mašinu" names "šivaća mašina". Brands and a complement ("za vodu") stay. */
export function getNominativeProduct({ language }: TokenizedText, product: Token[]): Token[] {
  const complementIndex = product.find(isFunctionWord)?.index ?? Infinity;
  return product.map(token =>
    language === 'sr' &&
    token.index < complementIndex &&
    !isCapitalized(token) &&
    product[0]?.index !== 0
      ? replaceEnding(token, ACCUSATIVE_RULES)
      : token,
  );
}
