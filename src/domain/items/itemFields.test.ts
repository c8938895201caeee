import { completionSchema } from './completion';
import { commonItemFields, nameSchema } from './itemFields';

describe.each([
  ['name', nameSchema],
  ['notes', commonItemFields.notes],
  ['note', completionSchema.shape.note],
])('the schema of %s', (_fieldName, schema) => {
  it.each([
    ['a high surrogate at the end', 'Filter \uD83D', 'Filter \uFFFD'],
    ['a low surrogate after a pair', '😀\uDE00 filter', '😀\uFFFD filter'],
    ['a reversed pair', '\uDE00\uD83D', '\uFFFD\uFFFD'],
  ])('replaces %s', (_description, text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it('keeps well-formed text', () => {
    expect(schema.parse('Веш 👩‍🔧😀')).toBe('Веш 👩‍🔧😀');
  });
});
