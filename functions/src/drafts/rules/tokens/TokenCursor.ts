import type { Meaning, Tag } from '../vocabulary/vocabulary';
import { hasAnyTag, isPlainWord, type Token, type TokenizedText } from './token';

/** Reads one phrase at the cursor, or returns undefined. `TokenCursor.attempt` backtracks. */
export type PhraseParser<Value> = (cursor: TokenCursor) => Value | undefined;

/** A read position for recursive-descent parsers. It never moves over a consumed token. */
export class TokenCursor {
  constructor(
    readonly text: TokenizedText,
    public index: number,
  ) {}

  get current(): Token | undefined {
    const token = this.peek(0);
    return token?.isConsumed ? undefined : token;
  }

  get previous(): Token | undefined {
    return this.peek(-1);
  }

  get isAtClauseStart(): boolean {
    return this.previous?.endsClause ?? true;
  }

  /** True when the clause continues with a word that is not in the vocabulary. */
  get isBeforePlainWord(): boolean {
    return !this.isAtClauseStart && isPlainWord(this.current);
  }

  /** True when the clause continues with a word that makes the preceding number a quantity. */
  get isBeforeUnit(): boolean {
    const isUnit = this.current?.unit !== undefined && !this.isAt('singleUnit');
    return !this.isAtClauseStart && (isUnit || this.isAt('measure', 'currency', 'times'));
  }

  /** Returns the token at `offset` from the cursor, consumed or not. */
  peek(offset: number): Token | undefined {
    return this.text.tokens[this.index + offset];
  }

  isAt(...tags: Tag[]): boolean {
    return hasAnyTag(this.current, tags);
  }

  isAfter(...tags: Tag[]): boolean {
    return hasAnyTag(this.previous, tags);
  }

  /** Advances by one token if it has one of `tags`. */
  accept(...tags: Tag[]): boolean {
    return this.advanceWith(hasAnyTag(this.current, tags) || undefined) ?? false;
  }

  /** Advances by one token if it has a value for `field`, and returns that value. */
  read<Field extends keyof Meaning>(field: Field): Meaning[Field] | undefined {
    return this.advanceWith(this.current?.[field]);
  }

  /** Advances by one token if its folded text matches `pattern`, and returns the match. */
  match(pattern: RegExp): RegExpMatchArray | undefined {
    return this.advanceWith(this.current?.folded.match(pattern) ?? undefined);
  }

  /** Returns the result of the first parser that matches. Without a match the cursor stays. */
  attempt<Value>(...parsers: PhraseParser<Value>[]): Value | undefined {
    const startIndex = this.index;
    for (const parser of parsers) {
      const value = parser(this);
      if (value !== undefined) {
        return value;
      }
      this.index = startIndex;
    }
    return undefined;
  }

  private advanceWith<Value>(value: Value | undefined): Value | undefined {
    if (value !== undefined) {
      this.index++;
    }
    return value;
  }
}
