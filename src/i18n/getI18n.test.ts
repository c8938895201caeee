import uniq from 'lodash/uniq';
import { en } from './en';
import { getI18n } from './getI18n';
import { sr } from './sr';

function flattenTranslations(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text = '') {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  return uniq(names.filter(name => name !== 'count')).sort();
}

const englishTexts = new Map(flattenTranslations(en));
const serbianTexts = new Map(flattenTranslations(sr));

describe('translations', () => {
  it('has each English key in Serbian, with a few form for each plural', () => {
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      key.endsWith('_other') ? [key, key.replace(/_other$/, '_few')] : [key],
    );

    expect([...serbianTexts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('uses the same placeholders in both languages', () => {
    const keys = [...englishTexts.keys()];

    expect(keys.map(key => [key, getPlaceholders(serbianTexts.get(key))])).toEqual(
      keys.map(key => [key, getPlaceholders(englishTexts.get(key))]),
    );
  });
});

describe('getI18n', () => {
  it.each(['<b>R&D</b>', '{{name}}', '$t(common.save)'])('interpolates %s as plain text', name => {
    expect(getI18n('en').t('common.changeRefused', { name })).toContain(name);
  });
});

describe('getI18n without Intl.PluralRules at start-up', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
    jest.resetModules();
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    [1, '1 mesec'],
    [2, '2 meseca'],
    [5, '5 meseci'],
    [11, '11 meseci'],
    [21, '21 mesec'],
    [22, '22 meseca'],
  ])('translates %i months to %s', (count, expected) => {
    const { t } = require('./getI18n').getI18n('sr');

    expect(t('status.duration.months', { count })).toBe(expected);
  });
});
