import truncate from 'lodash/truncate';
import type { z } from 'zod';
import type { RowProblem } from '../parsedFile';
import type { Column } from './columns';

const MAX_QUOTED_LENGTH = 40;

export interface Cell {
  header: string;
  /** Trimmed and never empty. */
  text: string;
}

/** The filled cells of one row. */
export type Cells = Partial<Record<Column, Cell>>;

/** Returns `text` short enough to quote in a message. */
export function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? truncate(text, { length: MAX_QUOTED_LENGTH }) : text;
}

/** Thrown to reject one row; the other rows of the file are still read. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(code: RowProblem['code'], cell?: Cell, limit?: number) {
    const problem = { code, column: cell?.header, value: cell && shortenText(cell.text), limit };
    super(`the row cannot be imported: ${JSON.stringify(problem)}`);
    this.name = 'RowError';
    this.problem = problem;
  }
}

/** Returns `value`, which was read from `cell`, or rejects the row when `schema` refuses it. */
export function validateCell<Value>(
  cell: Cell,
  schema: z.ZodType<Value>,
  value: unknown,
  code: RowProblem['code'] = 'invalidValue',
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new RowError(code, cell);
  }
  return result.data;
}
