import { createClause, createSection, storeDocument } from '../../../../test/helpers/storeDocument';
import { openEmptyDatabase } from '../../../../test/helpers/testDatabase';
import { parseQuery } from '../../../search/queryParsing';
import { packBlocks } from '../../../utils/passageBlocks';
import { listContents } from './readerContents';
import { findInVersion } from './readerRepository';
import { createReaderRows } from './readerRows';
import { createOpeningTarget, createPageTarget, describeProvisionAt, findCounterpart } from './readerTargets';
import { computeColumnWidths, listCells, sumWidths } from './tableLayout';

function createContent(drafts) {
  const passages = drafts.map((draft, position) => ({ ...draft, id: `p${position}`, position }));
  return { passages, rows: createReaderRows(passages) };
}

const createPassage = (blocks, fields) => createClause('', { ...packBlocks(blocks), ...fields });
const createParagraphs = (texts, fields) =>
  createPassage(
    texts.map((text) => ({ type: 'paragraph', text })),
    fields,
  );
const createTable = (texts) => createPassage(texts.map((text) => ({ type: 'row', text })));
const createDefinition = (text, termLength) =>
  createPassage([{ type: 'paragraph', text, termLength }], {
    provisionId: 's2',
    provisionType: 'section',
    clauseRef: '2',
  });

describe('opening', () => {
  const content = createContent([
    ...createSection('1', 'Hoists', []),
    createParagraphs(['A hoist has—', 'a gate;', 'a brake.'], { pageBreaks: [{ offset: 21, page: 2 }] }),
    createClause('The end.', { page: 4 }),
  ]);

  test('targets the paragraph of the hit, on its own page, below its heading', () => {
    const target = createOpeningTarget(content, { passageId: 'p1' }, parseQuery('brake'), 0);
    expect(target).toMatchObject({ rowIndex: 3, leadRowIndex: 0, page: 2 });
  });

  test('targets the saved position where no passage is asked for', () => {
    expect(createOpeningTarget(content, {}, [], 2).rowIndex).toBe(4);
  });

  test('starts at the top where the passage and the saved position no longer exist', () => {
    expect(createOpeningTarget(content, { passageId: 'gone' }, [], 99).rowIndex).toBe(0);
  });

  test.each([
    [1, 0],
    [2, 3],
    [3, 4],
    [9, 4],
  ])('page %i starts at row %i', (page, expectedRowIndex) => {
    expect(createPageTarget(content.rows, page).rowIndex).toBe(expectedRowIndex);
  });
});

describe('counterparts', () => {
  test('finds the same subsection, or else the start of its section', () => {
    const { passages } = createContent(createSection('4', '棚架', ['甲', '乙']));
    expect(findCounterpart(passages, { provisionId: 's4', clauseRef: '4(2)' }).text).toBe('乙');
    expect(findCounterpart(passages, { provisionId: 's4', clauseRef: '4(3)' }).kind).toBe('heading');
  });

  test('finds a definition by its term, in whatever order the other language lists it', () => {
    const english = createContent([createDefinition('hoist (吊重機) means a machine;', 5)]);
    const chinese = createContent([
      createDefinition('工人 (worker)指僱員；', 2),
      createDefinition('吊重機 (hoist)指機器；', 3),
    ]);
    expect(findCounterpart(chinese.passages, describeProvisionAt(english.rows, 0)).position).toBe(1);
  });
});

describe('tables', () => {
  test('aligns the columns of a table that continues in the next passage', () => {
    const { rows } = createContent([createTable(['a\tbb', 'ccc\td']), createTable(['e\t高度限制'])]);
    expect(rows.map((row) => row.columnLengths)).toEqual([
      [3, 8],
      [3, 8],
    ]);
  });

  test('spans a cell over its merged columns', () => {
    expect(listCells({ text: 'Ratio\t\tNote', offset: 10, mergedColumns: [1] })).toEqual([
      { text: 'Ratio', offset: 10, columnIndex: 0, span: 2 },
      { text: 'Note', offset: 17, columnIndex: 2, span: 1 },
    ]);
  });

  test('overflows a narrow screen before it squeezes its columns', () => {
    expect(sumWidths(computeColumnWidths([4, 200], 360, 1))).toBeLessThanOrEqual(360);
    expect(sumWidths(computeColumnWidths([20, 20, 20, 20], 360, 1))).toBeGreaterThan(360);
  });
});

describe('contents', () => {
  test('names a provision that has only a number by its first words', () => {
    const { rows } = createContent([
      createPassage([{ type: 'heading', text: '38J.', indent: 1 }]),
      createClause('(Repealed)'),
    ]);
    expect(listContents(rows).map((entry) => entry.title)).toEqual(['38J. (Repealed)']);
  });

  test('lists pages where the text has no headings', () => {
    const { rows } = createContent([createClause('a'), createClause('b'), createClause('c', { page: 3 })]);
    expect(listContents(rows).map((entry) => entry.page)).toEqual([1, 3]);
  });
});

test('finds the headings and clauses of one version, in order', async () => {
  const database = await openEmptyDatabase();
  await storeDocument(database, createSection('1', 'Hoists', ['A gate is shut.', 'A hoist is tested.']));
  await storeDocument(database, [createClause('x'), createClause('A hoist.')], { document: { id: 'other' } });
  expect((await findInVersion(database, 'test-v1', 'hois')).positions).toEqual([0, 2]);
});
