import { isFunctionWord, type Token } from '../tokens/token';
import { expandPhrases } from '../vocabulary/expandPhrases';

/** Large chains in Serbia, the UK and the US. One named after a common word ("Boots") is omitted. */
const RETAILERS = new Set(
  expandPhrases(`gigatron, tehnomanija, tehnomedia, tehnomedija, winwin, win win, emmezeta, emmi,
    forma ideale, uradi sam, sport vision, djak sport, planeta sport, shoppster, lidl, aldi,
    ikea, jysk, decathlon, amazon, ebay, aliexpress, temu, argos, currys, john lewis, screwfix,
    toolstation, b&q, halfords, tesco, asda, walmart, costco, best buy, home depot, lowes, lowe's,
    wayfair, newegg`),
);

/** Returns the last words of `phrase` when they name a retailer and a product precedes them. */
export function findTrailingRetailer(phrase: Token[]): Token[] | undefined {
  const index = phrase.findIndex((_token, startIndex) =>
    RETAILERS.has(
      phrase
        .slice(startIndex)
        .map(token => token.folded)
        .join(' '),
    ),
  );
  const previous = phrase[index - 1];
  return previous && !isFunctionWord(previous) ? phrase.slice(index) : undefined;
}
