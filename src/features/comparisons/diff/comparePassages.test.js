import fc from 'fast-check';
import { CONTENTS_PROVISION_ID } from '../../../constants/provisions';
import { packBlocks } from '../../../utils/passageBlocks';
import { isChange, selectSideSegments } from '../comparisonFormatting';
import { comparePassages } from './comparePassages';

const ACCESS = 'The Employer shall give possession of the Site on the date for commencement.';
const BOND = 'The Contractor shall provide a bond from a licensed bank for HK$1,000,000 within 28 days.';
const DEFECTS = 'Any defect that appears within twelve months is to be made good without charge.';
const FENCING = 'Hoardings and gates must be kept secure and lit throughout the night.';
const WATER = 'Drinking water and shaded rest areas are provided whenever a heat warning is in force.';

function createPassage(text, { label, ...fields } = {}) {
  return {
    id: text,
    kind: 'clause',
    page: 1,
    ...packBlocks([{ type: 'paragraph', label, text }]),
    ...fields,
  };
}

const numberClauses = (texts) =>
  texts.map((text, index) => createPassage(text, { clauseRef: `${index + 1}`, label: `${index + 1}.` }));

async function listChanges(leftPassages, rightPassages) {
  const diff = await comparePassages(leftPassages, rightPassages);
  return diff.filter(isChange).map(({ type, clauseRef }) => [type, clauseRef].filter(Boolean).join(' '));
}

const listNumberedChanges = (leftTexts, rightTexts) =>
  listChanges(numberClauses(leftTexts), numberClauses(rightTexts));

async function formatRedline(leftText, rightText) {
  const [{ paragraphs }] = await comparePassages(numberClauses([leftText]), numberClauses([rightText]));
  const markedSegments = paragraphs
    .flatMap(({ segments }) => segments)
    .filter(({ type }) => type !== 'unchanged');
  return markedSegments.map(({ type, text }) => `${type === 'added' ? '+' : '-'}${text.trim()}`);
}

describe('marking', () => {
  test.each([
    ['a bond of HK$1,000,000.', 'a bond of HK$1,500,000.', ['-HK$1,000,000', '+HK$1,500,000']],
    ['a width of 1 200 mm', 'a width of 1 500 mm', ['-1 200', '+1 500']],
    ['retention of 2.5% applies', 'retention of 25% applies', ['-2.5%', '+25%']],
    ['an area of 10 m² or more', 'an area of 10 m³ or more', ['-²', '+³']],
    ['保證金為港幣1,000,000元', '保證金為港幣1,500,000元', ['-1,000,000', '+1,500,000']],
    ['罰款一百萬元', '罰款一百五十萬元', ['-一百萬', '+一百五十萬']],
    ['承建商須搭建竹棚架', '承建商須搭建金屬棚架', ['-竹', '+金屬']],
    ['the Contractor shall pay', 'the Contractor shall not pay', ['+not']],
    [
      'ask for the written order today',
      'demand only the signed notice today',
      ['-ask for the written order', '+demand only the signed notice'],
    ],
  ])('compares %j with %j', async (leftText, rightText, expectedMarks) => {
    expect(await formatRedline(leftText, rightText)).toEqual(expectedMarks);
  });

  test.each([
    ['a sub-contractor’s speciﬁcation', "a subcontractor's  specification"],
    ['混 凝 土（Ａ級）', '混凝土(A級)'],
    ['scaf- folding at 5 per cent', 'scaffolding at 5 percent'],
  ])('finds no change between the typesettings %j and %j', async (leftText, rightText) => {
    expect(await listNumberedChanges([leftText], [rightText])).toEqual([]);
  });

  test('marks single words in a clause with more edits than one library call allows', async () => {
    const words = Array.from({ length: 3000 }, (item, index) => `word${index}`);
    const amendedWords = words.map((word, index) => (index % 10 === 5 ? 'word1' : word));
    const marks = await formatRedline(words.join(' '), amendedWords.join(' '));
    expect(marks.filter((mark) => mark.startsWith('+'))).toEqual(Array(300).fill('+word1'));
  });
});

describe('alignment', () => {
  test('shows an inserted paragraph as one addition, and the rest as renumbered', async () => {
    const diff = await comparePassages(
      numberClauses([ACCESS, BOND, DEFECTS]),
      numberClauses([ACCESS, WATER, BOND, DEFECTS]),
    );
    expect(diff.map(({ type, previous }) => [type, previous?.clauseRef])).toEqual([
      ['unchanged', undefined],
      ['added', undefined],
      ['unchanged', '2'],
      ['unchanged', '3'],
    ]);
  });

  test('follows a clause that was both renumbered and amended', async () => {
    const changes = await listNumberedChanges([ACCESS, BOND], [ACCESS, WATER, BOND.replace('28', '14')]);
    expect(changes).toEqual(['added 2', 'changed 3']);
  });

  test('cites a removed clause by its old number', async () => {
    expect(await listNumberedChanges([ACCESS, BOND, DEFECTS], [ACCESS, DEFECTS])).toEqual(['removed 2']);
  });

  test('pairs a wholly rewritten clause by its reference', async () => {
    expect(await listNumberedChanges([ACCESS, BOND, DEFECTS], [ACCESS, '(Repealed)', DEFECTS])).toEqual([
      'changed 2',
    ]);
  });

  test('shows a clause that changed position as moved', async () => {
    expect(
      await listNumberedChanges([ACCESS, BOND, DEFECTS, FENCING], [BOND, DEFECTS, FENCING, ACCESS]),
    ).toEqual(['moved 4']);
  });

  test('shows one addition before clauses that have the same text', async () => {
    expect(
      await listNumberedChanges(
        [ACCESS, 'Not used.', 'Not used.', BOND],
        [ACCESS, WATER, 'Not used.', 'Not used.', BOND],
      ),
    ).toEqual(['added 2']);
  });

  test('shows an inserted unnumbered paragraph as an addition', async () => {
    const createText = (texts) => [
      { id: 'text', kind: 'clause', ...packBlocks(texts.map((text) => ({ type: 'paragraph', text }))) },
    ];
    expect(await listChanges(createText([ACCESS, BOND]), createText([ACCESS, WATER, BOND]))).toEqual([
      'added',
    ]);
  });

  test('finds only the amendment when one version missed a clause boundary', async () => {
    const [firstClause, , thirdClause] = numberClauses([`${ACCESS} 2. ${BOND}`, '', DEFECTS]);
    const changes = await listChanges(
      [firstClause, thirdClause],
      numberClauses([ACCESS, BOND.replace('28', '14'), DEFECTS]),
    );
    expect(changes).toEqual(['changed 2']);
  });

  test('ignores the date in a running header, and the page numbers of the contents', async () => {
    const createVersion = (date, page) => [
      createPassage(`Issued ${date}`, { layout: [{ isPageHeader: true }] }),
      createPassage(`1. Access ${page}`, { provisionId: CONTENTS_PROVISION_ID }),
      ...numberClauses([ACCESS]),
    ];
    expect(await listChanges(createVersion('1 May 2024', 2), createVersion('3 June 2026', 3))).toEqual([]);
  });
});

describe('properties', () => {
  const words = [ACCESS, BOND, DEFECTS, FENCING, WATER].join(' ').split(' ');
  const removeSpaces = (text) => text.replace(/\s/g, '');

  test('finds no change wherever unnumbered text is split into passages', async () => {
    const boundaries = fc.uniqueArray(fc.integer({ min: 1, max: words.length - 1 }), { maxLength: 8 });
    const splitWords = (indexes) =>
      [0, ...indexes]
        .sort((first, second) => first - second)
        .map((start, index, starts) => createPassage(words.slice(start, starts[index + 1]).join(' ')));
    await fc.assert(
      fc.asyncProperty(boundaries, boundaries, async (leftIndexes, rightIndexes) => {
        expect(await listChanges(splitWords(leftIndexes), splitWords(rightIndexes))).toEqual([]);
      }),
      // The word "shall" as a passage of its own, from a different sentence on each side.
      {
        examples: [
          [
            [2, 3],
            [15, 16],
          ],
        ],
      },
    );
  });

  test('keeps every character of both versions', async () => {
    const text = fc
      .array(fc.constantFrom(...words, '棚', '架', '𨋢', '(a)'), { minLength: 1, maxLength: 30 })
      .map((parts) => parts.join(' '));
    const version = fc.array(text, { minLength: 1, maxLength: 6 }).map(numberClauses);
    const sortCharacters = (parts) => [...removeSpaces(parts.map((part) => part.text).join(''))].sort();
    await fc.assert(
      fc.asyncProperty(version, version, async (left, right) => {
        const segments = (await comparePassages(left, right))
          .flatMap((clause) => clause.paragraphs)
          .flatMap((paragraph) => paragraph.segments);
        expect(sortCharacters(selectSideSegments(segments, 'left'))).toEqual(sortCharacters(left));
        expect(sortCharacters(selectSideSegments(segments, 'right'))).toEqual(sortCharacters(right));
      }),
    );
  });
});

test('lets a timer cancel the comparison of two long, unrelated versions', async () => {
  const createVersion = (text) =>
    numberClauses(Array.from({ length: 5000 }, (item, index) => `${text} ${index}`));
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), 0);
  const comparison = comparePassages(createVersion(ACCESS), createVersion(BOND), {
    signal: abortController.signal,
  });
  await expect(comparison).rejects.toMatchObject({ name: 'AbortError' });
});

describe('a table row with a wrapped cell', () => {
  const createTable = (...lines) => [
    {
      ...createPassage(''),
      ...packBlocks(lines.map((text) => ({ type: text.includes('\t') ? 'row' : 'paragraph', text }))),
    },
  ];
  const letterhead = createTable('Works Office\tGuidance for Site Agents and Foremen\tG-12');

  test('is unchanged if the first line of the cell is read before the row', async () => {
    const wrappedLetterhead = createTable('Guidance for Site', 'Works Office\tAgents and Foremen\tG-12');
    expect(await listChanges(letterhead, wrappedLetterhead)).toEqual([]);
  });

  test('is changed if another cell also differs', async () => {
    const amendedLetterhead = createTable('Guidance for Site', 'Works Office\tAgents and Foremen\tG-13');
    expect(await listChanges(letterhead, amendedLetterhead)).toEqual(['changed']);
  });
});
