import fc from 'fast-check';
import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { MAX_QUERY_LENGTH } from '../../constants/limits';
import { findTermsInText } from './termMatching';
import { searchTerms } from './termSearch';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});

const listIds = async (queryText, options) =>
  (await searchTerms(database, queryText, options)).map((term) => term.id);

describe('searchTerms', () => {
  test.each([
    ['a headword', 'scaffolding', 'scaffolding'],
    ['upper case and stray spaces', '  Tower   CRANE ', 'tower-crane'],
    ['full-width letters', 'ＢＩＭ', 'building-information-modelling'],
    ['Traditional Chinese', '合約', 'contract'],
    ['Simplified Chinese', '合约', 'contract'],
    ['spaces inside Chinese', '混 凝\n土', 'concrete'],
    ['site Cantonese', '石屎', 'concrete'],
    ['a Mainland term in Traditional characters', '腳手架', 'scaffolding'],
    ['an abbreviation with full stops', 'G.F.A.', 'gross-floor-area'],
    ['a hyphenated form', 'sub-contractor', 'subcontractor'],
    ['a solid form', 'towercrane', 'tower-crane'],
    ['a possessive', 'contractor’s', 'contractor'],
    ['a plural that also starts a longer name', 'beams', 'beam'],
    ['an irregular plural', 'foremen', 'foreman'],
    ['American spelling', 'aluminum window', 'aluminium-window'],
    ['-ise for -ize', 'authorised person', 'authorized-person'],
    ['the common term of a prefix', 'conc', 'concrete'],
    ['words in another order', 'certificate of payment', 'payment-certificate'],
    ['the starts of several words', 'reinf conc', 'reinforced-concrete'],
    ['the end of a word', 'proofing', 'waterproofing'],
    ['Jyutping with tones', 'paang4 gaa2', 'scaffolding'],
    ['Jyutping of a site word', 'seksi', 'concrete'],
    ['Pinyin with tone marks', 'hùn níng tǔ', 'concrete'],
    ['Pinyin with v for ü', 'lvchuang', 'aluminium-window'],
    ['an omitted letter', 'scafolding', 'scaffolding'],
    ['a transposition', 'fromwork', 'formwork'],
    ['a wrong first letter', 'koncrete', 'concrete'],
    ['two edits', 'ecsavator', 'excavator'],
    ['a spelling by sound', 'asfalt', 'asphalt'],
    ['a typo in an unfinished word', 'scafol', 'scaffolding'],
    ['a typo that is another word', 'sheer wall', 'shear-wall'],
    ['one wrong Chinese character', '混擬土', 'concrete'],
  ])('ranks the term first for %s', async (description, queryText, expectedId) => {
    expect((await listIds(queryText))[0]).toBe(expectedId);
  });

  test('orders an exact match before prefixes, and prefixes before contained matches', async () => {
    const ids = await listIds('crane');

    expect(ids.filter((id) => ['crane', 'crane-operator', 'tower-crane'].includes(id))).toEqual([
      'crane',
      'crane-operator',
      'tower-crane',
    ]);
  });

  test('reports the alias that matched', async () => {
    expect((await searchTerms(database, '石屎'))[0]).toMatchObject({
      matchedKind: 'site',
      matchedText: '石屎',
    });
  });

  test('marks a corrected spelling as similar', async () => {
    expect((await searchTerms(database, 'scafolding'))[0].matchType).toBe('similar');
  });

  test('offers the terms inside a phrase that is not a term', async () => {
    expect(await searchTerms(database, 'yesterday the tower crane stopped')).toContainEqual(
      expect.objectContaining({ id: 'tower-crane', matchType: 'partial' }),
    );
  });

  test('does not confuse words that share only a stem', async () => {
    expect(await listIds('generator')).not.toContain('general-specification');
  });

  test('filters by discipline before it applies the limit', async () => {
    const terms = await searchTerms(database, 'c', { discipline: 'surveying', limit: 5 });

    expect(terms.map((term) => term.discipline)).toEqual(Array(5).fill('surveying'));
  });

  test('keeps the first results when the limit grows', async () => {
    expect((await listIds('con', { limit: 80 })).slice(0, 40)).toEqual(await listIds('con', { limit: 40 }));
  });

  test('runs one statement for a correctly spelt query', async () => {
    const getFirst = jest.fn(database.getFirst);

    await searchTerms({ getFirst }, 'scaff');

    expect(getFirst).toHaveBeenCalledTimes(1);
  });

  test.each(['"', '*', '   ', '🏗️', 'zzzz'])('finds nothing for %j', async (queryText) => {
    expect(await listIds(queryText)).toEqual([]);
  });

  test('accepts any text, and lists no term twice', async () => {
    const examples = [
      '12.3(a)',
      'NOT',
      'C40/20',
      'a AND',
      "'; DROP TABLE terms; --",
      '棚"架*',
      'of the',
      '𨋢',
    ].map((text) => [text]);
    const queryText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

    await fc.assert(
      fc.asyncProperty(queryText, async (text) => {
        const ids = await listIds(text);
        expect(ids).toEqual([...new Set(ids)]);
      }),
      { seed: 1, numRuns: 200, examples },
    );
  });

  test('rejects a query longer than MAX_QUERY_LENGTH', async () => {
    await expect(listIds('a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toMatchObject({
      code: 'common.queryTooLong',
    });
  });

  test('ranks every term first for its English headword', async () => {
    const missedIds = [];
    for (const { id, en } of await database.getAll('SELECT id, en FROM terms')) {
      if ((await listIds(en, { limit: 1 }))[0] !== id) missedIds.push(id);
    }

    expect(missedIds).toEqual([]);
  });
});

describe('findTermsInText', () => {
  const findIds = async (text) => (await findTermsInText(database, text)).map((term) => term.id);

  test('prefers the longest of overlapping names', async () => {
    expect(await findIds('Who may erect tower cranes?')).toEqual(['tower-crane']);
  });

  test('finds Chinese names inside a sentence, in order', async () => {
    expect(await findIds('石屎同埋棚架')).toEqual(['concrete', 'scaffolding']);
  });

  test('reads an abbreviation only in its own case', async () => {
    expect([await findIds('re'), await findIds('RE')]).toEqual([[], ['resident-engineer']]);
  });
});
