import fc from 'fast-check';
import { draftSchema, MAX_DRAFT_TEXT_LENGTH } from '../../../../src/domain/drafts/draft';
import { DEVELOPMENT_CASE_FILE, readDraftCases } from '../../../../scripts/evaluation/draftCases';
import { scoreDraft } from '../../../../scripts/evaluation/scoreDraft';
import { parseWithRules } from '../../../../tests/support/draftFixtures';

const cases = readDraftCases(DEVELOPMENT_CASE_FILE);

describe('the type of a draft', () => {
  it.each([
    'bought a kettle',
    'warranty for kettle',
    'got a kettle from lidl yesterday',
    'Kindle, amazon, jan 5, 1yr',
    'garancija za bojler ističe 5.5.2029.',
  ])('is warranty for "%s"', async text => {
    expect((await parseWithRules(text)).type).toBe('warranty');
  });

  it.each([
    'buy a new kettle tomorrow',
    'call Bosch about the warranty on Friday',
    'remind me to return the shoes I bought by Friday',
    'descale the kettle I bought every month',
    'odneti laptop na servis sutra dok je u garanciji',
    'stigao račun za struju 4500 din, rok 25.03.',
    'dobio sam novi termin kod zubara 18. marta u 10',
  ])('is reminder for "%s"', async text => {
    expect((await parseWithRules(text)).type).toBe('reminder');
  });
});

describe('the language of a text', () => {
  it.each([
    ['dinner tomorrow at half seven in the evening', 'sr', '19:30'],
    ['večera sutra u pola sedam uveče', 'en', '18:30'],
  ])('is detected in "%s" when the interface is %s', async (text, language, expected) => {
    expect((await parseWithRules(text, { language })).fields.dueTime).toBe(expected);
  });
});

describe('the development cases', () => {
  function scoreCases() {
    return Promise.all(
      cases.map(async draftCase =>
        scoreDraft(draftCase, await parseWithRules(draftCase.text, draftCase)),
      ),
    );
  }

  it('pass at a rate of at least 97%', async () => {
    const passed = (await scoreCases()).filter(score => score.failedFields.length === 0);

    expect(passed.length / cases.length).toBeGreaterThanOrEqual(0.97);
  });

  it('get no wrong or invented schedule value', async () => {
    expect((await scoreCases()).filter(score => score.hasWrongValue)).toEqual([]);
  });
});

describe('any text', () => {
  const word = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...cases.flatMap(({ text }) => text.split(' '))) },
    { weight: 1, arbitrary: fc.bigInt({ min: 0n }).map(String) },
  );

  it.each([
    ['arbitrary code points', fc.string({ unit: 'binary', maxLength: 500, size: 'max' })],
    ['digits and punctuation', fc.stringMatching(/^[\d.,:/ h-]{3,60}$/)],
    ['a few shuffled words', fc.array(word, { maxLength: 8 }).map(words => words.join(' '))],
    ['many shuffled words', fc.array(word, { minLength: 60 }).map(words => words.join(' '))],
  ])('of %s gives a valid draft', async (_description, texts) => {
    const property = fc.asyncProperty(
      texts,
      fc.constantFrom('en', 'sr'),
      async (text, language) => {
        const draft = await parseWithRules(text.slice(0, MAX_DRAFT_TEXT_LENGTH), { language });

        expect(draftSchema.parse(draft)).toEqual(draft);
      },
    );

    await fc.assert(property, { seed: 20270310, numRuns: 500 });
  });
});
