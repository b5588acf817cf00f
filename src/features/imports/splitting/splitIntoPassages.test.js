import { splitIntoPassages } from './splitIntoPassages';
import { getPageAtOffset, unpackBlocks } from '../../../utils/passageBlocks';

const LINE_HEIGHT = 14;
const CHARACTER_WIDTH = 6;

// A page is drawn as monospaced text: three spaces separate cells, and a leading "*" marks the bold font.
function createLine(row, baseline, fontSize = 12) {
  const isBold = row.startsWith('*');
  const cells = [...row.slice(isBold ? 1 : 0).matchAll(/\S+(?: {1,2}\S+)*/g)].map((match) => {
    const left = 60 + match.index * CHARACTER_WIDTH;
    const columnCount = match[0].replace(/[\u3001-\uffff]/g, '..').length;
    return { text: match[0], left, right: left + columnCount * CHARACTER_WIDTH };
  });
  return { cells, baseline, fontSize, fontName: isBold ? 'bold' : 'regular' };
}

function createPage(rows, extraLines = []) {
  const lines = rows.map((row, index) => createLine(row, 200 + index * LINE_HEIGHT));
  return {
    width: 595,
    height: 842,
    lines: [...lines.filter(({ cells }) => cells.length > 0), ...extraLines],
  };
}

const splitPages = (...pages) =>
  splitIntoPassages(
    pages.map((page) => (Array.isArray(page) ? createPage(page) : page)),
    async () => {},
  );
const splitClauses = async (...pages) => (await splitPages(...pages)).filter(({ kind }) => kind === 'clause');
const listReferences = async (...pages) => (await splitClauses(...pages)).map(({ clauseRef }) => clauseRef);
const listTexts = async (...pages) => (await splitPages(...pages)).map(({ text }) => text);

describe('numbering', () => {
  test.each([
    ['12.3', ['12.3 The Employer shall pay monthly.']],
    ['B5.2', ['Clause B5.2', '', 'Every exit shall open outwards.']],
    ['38F(1)', ['38F. Scaffold checks', '', '(1) A foreman shall check each lift.']],
    ['5', ['第5條 承建商須搭建工作平台。']],
    ['21', ['第二十一條 承建商須搭建工作平台。']],
    ['7(1)', ['7.   (1)   The Engineer may delegate any duty.']],
  ])('recognises %s', async (expectedReference, rows) => {
    expect(await listReferences(rows)).toEqual([expectedReference]);
  });

  test('gives subclauses the id and heading of their provision', async () => {
    const clauses = await splitClauses([
      '*12. Payment',
      '',
      '12.1 Claims are monthly.',
      '',
      '12.2 Interest accrues daily.',
    ]);
    const provision = { provisionId: 'c12', heading: 'Payment' };
    expect(clauses).toMatchObject([provision, provision]);
  });

  test('nests lettered and Roman items', async () => {
    const [clause] = await splitClauses([
      '4. Records cover:',
      '  (a) labour;',
      '  (b) plant that is:',
      '     (i) hired; or',
      '     (ii) owned.',
    ]);
    const levels = unpackBlocks(clause).map(({ label, indent }) => `${label} ${indent}`);
    expect(levels).toEqual(['4. 0', '(a) 1', '(b) 1', '(i) 2', '(ii) 2']);
  });

  test('takes no cross-reference at the start of a wrapped line for a clause', async () => {
    const rows = [
      '3.1 The Contractor shall give the notice that is required by clause',
      '3.2 Notices and shall keep a copy.',
    ];
    expect(await listReferences(rows)).toEqual(['3.1']);
  });

  test('takes no quantity for a clause', async () => {
    expect(await listReferences(['2.1 The clearance is:', '', '2.5 m above the road.'])).toEqual(['2.1']);
  });

  test('keeps a numbered list inside its decimal clause', async () => {
    const rows = [
      '1.1 Follow these steps:',
      '',
      '1. Isolate the pump.',
      '',
      '2. Drain the pit.',
      '',
      '1.2 Record the result.',
    ];
    expect(await listReferences(rows)).toEqual(['1.1', '1.2']);
  });

  test('gives the clauses of an appendix ids of their own', async () => {
    const clauses = await splitClauses(
      ['1. This note takes effect now.'],
      ['Appendix A', '', '1. Forms are on the website.'],
    );
    expect(clauses.map(({ provisionId }) => provisionId)).toEqual(['c1', 'appendixa-c1']);
  });

  test('finds no clauses in a table of contents', async () => {
    const contents = ['Contents', '', '1. Scope ........ 2', '2. Payment ........ 2'];
    const clauses = await splitClauses(contents, ['1. This covers piling.', '', '2. Payment is monthly.']);
    expect(clauses.map(({ provisionId }) => provisionId)).toEqual(['contents', 'c1', 'c2']);
  });
});

describe('wrapped lines', () => {
  const FULL_LINE = '1. Before work starts the Contractor shall submit a design for the';

  test('joins a clause across pages, and knows the page of each word', async () => {
    const [clause] = await splitClauses([FULL_LINE], ['cofferdam to the Engineer.']);
    expect(clause.text).toBe(`${FULL_LINE} cofferdam to the Engineer.`);
    expect(['design', 'cofferdam'].map((word) => getPageAtOffset(clause, clause.text.indexOf(word)))).toEqual(
      [1, 2],
    );
  });

  test('removes the hyphen of a split word', async () => {
    expect(await listTexts([`${FULL_LINE} scaf-`, 'folding.'])).toEqual([`${FULL_LINE} scaffolding.`]);
  });

  test('keeps the hyphen of a compound', async () => {
    const [text] = await listTexts([`${FULL_LINE} fire-`, 'rated doors and the fire pump.']);
    expect(text).toContain('fire-rated');
  });

  test('joins Chinese without a space', async () => {
    expect(await listTexts(['承建商須在取得工程師的書面批准後才可以澆灌混凝', '土。'])).toEqual([
      '承建商須在取得工程師的書面批准後才可以澆灌混凝土。',
    ]);
  });

  test('starts a paragraph after a blank line', async () => {
    expect(await listTexts(['The site is closed.', '', 'Work resumes in May.'])).toEqual([
      'The site is closed.\nWork resumes in May.',
    ]);
  });

  test('takes a space stretched by justification for no table', async () => {
    const [clause] = await splitClauses([
      FULL_LINE,
      'cofferdam and its struts.    The Engineer shall reply to it within a',
      'week.',
    ]);
    expect(unpackBlocks(clause).map(({ type }) => type)).toEqual(['paragraph']);
  });

  test('puts a footnote after the sentence that a page break interrupts', async () => {
    const firstPage = createPage([`${FULL_LINE} ¹`], [createLine('¹ See the tender drawings.', 700, 9)]);
    expect(await listTexts(firstPage, ['cofferdam.'])).toEqual([
      `${FULL_LINE} ¹ cofferdam.\n¹ See the tender drawings.`,
    ]);
  });
});

describe('page layout', () => {
  const BODY_TEXTS = ['1. Fence the site.', '2. Light the fence.', '3. Lock the gate.'];

  test('drops running headers and footers, but keeps the first header', async () => {
    const pages = BODY_TEXTS.map((text, index) =>
      createPage(
        [text],
        [
          createLine('Contract HB/2025', 40),
          createLine(`Printed 3.${index + 1}.2025      Page ${index + 1}`, 810),
        ],
      ),
    );
    expect(await listTexts(...pages)).toEqual(['Contract HB/2025', ...BODY_TEXTS]);
  });

  test('keeps similar sentences at the top of each page', async () => {
    const texts = [1, 2, 3].map((number) => `Pile ${number} was driven to its set.`);
    const pages = texts.map((text) => createPage(['Signed by the foreman.'], [createLine(text, 60)]));
    expect((await listTexts(...pages)).join('\n').split('\n')).toEqual(expect.arrayContaining(texts));
  });

  test('reads two columns one after the other, though drawn across the page', async () => {
    const rows = [
      'The left column starts here and     The right column starts here and',
      'carries on through several more     carries on through several other',
      'lines of ordinary running prose     lines of equally ordinary prose',
      'until it comes to a quiet close.    until it reaches the very bottom.',
    ];
    expect((await listTexts(rows)).join('\n')).toMatch(
      /^The left column .* quiet close\.\nThe right column .* bottom\.$/,
    );
  });

  test('keeps translations printed side by side in one clause', async () => {
    const clauses = await splitClauses([
      '1. Wear a helmet.      1. 配戴安全帽。',
      '',
      '2. Wear boots.         2. 穿着安全鞋。',
    ]);
    expect(clauses.map(({ text }) => text)).toEqual([
      '1. Wear a helmet.\n1. 配戴安全帽。',
      '2. Wear boots.\n2. 穿着安全鞋。',
    ]);
  });

  test('takes a marginal note for the heading of its clause', async () => {
    const rows = [
      'Care of      21. The Contractor is responsible for the Works from the start',
      'the Works    until the date on which the certificate of completion is issued.',
    ];
    const [clause] = await splitClauses(rows);
    expect(clause).toMatchObject({
      clauseRef: '21',
      heading: 'Care of the Works',
      text: expect.stringContaining('the start until the date'),
    });
  });

  test('keeps a table as rows, with wrapped cells joined', async () => {
    const [table] = await splitClauses([
      'Item      Description        Rate',
      '',
      'Piling    Bored piles in     900',
      '          soft ground',
    ]);
    expect(unpackBlocks(table)).toMatchObject([
      { type: 'row', text: 'Item\tDescription\tRate' },
      { type: 'row', text: 'Piling\tBored piles in soft ground\t900' },
    ]);
  });

  test('returns nothing for pages without text', async () => {
    expect(await splitPages([], [])).toEqual([]);
  });
});
