import { unpackBlocks } from '../../../src/utils/passageBlocks';
import { parseLegislation } from './parseLegislation';

function parseMain(mainXml) {
  const metaXml = '<meta><docNumber>900</docNumber><date>2024-01-01</date></meta>';
  return parseLegislation(`<ordinance xml:lang="en">${metaXml}<main>${mainXml}</main></ordinance>`).passages;
}

function parseSectionBody(bodyXml) {
  return parseMain(`<section temporalId="s2"><num>2.</num><heading>Hoists</heading>${bodyXml}</section>`).slice(1);
}

const parseBlocks = (bodyXml) => parseSectionBody(bodyXml).flatMap(unpackBlocks);

test('makes a passage of each subsection, with its paragraphs indented', () => {
  const passages = parseSectionBody(`
    <subsection><num>(1)</num><leadIn>A hoist
      has—</leadIn><paragraph><num>(a)</num><content>a gate.</content></paragraph></subsection>
    <subsection><num>(2)</num><content>It is tested. <sourceNote>(Amended)</sourceNote></content></subsection>`);
  expect(passages).toMatchObject([
    { clauseRef: '2(1)', heading: 'Hoists', text: '(1) A hoist has—\n(a) a gate.', layout: [{}, { indent: 1 }] },
    { clauseRef: '2(2)', text: '(2) It is tested.' },
  ]);
});

test('keeps the note of a repealed section', () => {
  expect(parseBlocks('<sourceNote>(Repealed)</sourceNote>')).toMatchObject([{ type: 'note', text: '(Repealed)' }]);
});

test('makes a clause of a sentence that is marked up as a heading', () => {
  const passages = parseMain('<section class="no_header"><num>2.</num><heading>Works include repairs.</heading></section>');
  expect(passages).toMatchObject([{ kind: 'heading', text: '2.' }, { kind: 'clause', text: 'Works include repairs.' }]);
});

test('cites a section without a role as a regulation among regulations', () => {
  const passages = parseMain(`
    <section role="regulation"><num>1.</num><content>First.</content></section>
    <section><num>2.</num><content>Added.</content></section>`);
  expect(passages.at(-1).provisionType).toBe('regulation');
});

test('makes a passage of a definition, with its terms', () => {
  const passages = parseSectionBody('<leadIn>Here—</leadIn><def><term>gate</term> (<term>閘</term>) means a door;</def>');
  expect(passages[1]).toMatchObject({ definedTerms: ['gate', '閘'], layout: [{ termLength: 4 }] });
});

test('keeps units and degrees as printed', () => {
  expect(parseBlocks('<content>10 m<sup>2</sup> at 35<sup>o</sup></content>')[0].text).toBe('10 m² at 35°');
});

test('makes a heading of a cross-heading', () => {
  expect(parseMain('<crossHeading>Welfare</crossHeading>')).toMatchObject([{ kind: 'heading', text: 'Welfare' }]);
});

test('keeps the columns of a table with merged cells', () => {
  const blocks = parseBlocks(`<table>
    <thead><tr><td rowspan="2">Height</td><td colspan="2">Ratio</td></tr><tr><td>A</td><td>B</td></tr></thead>
    <tbody><tr><td>Low</td><td>3</td><td>4</td></tr></tbody></table>`);
  expect(blocks).toMatchObject([
    { type: 'row', isHeader: true, text: 'Height\tRatio\t', mergedColumns: [2] },
    { type: 'row', isHeader: true, text: '\tA\tB' },
    { type: 'row', isHeader: false, text: 'Low\t3\t4' },
  ]);
});

test('makes paragraphs of a table that only lays out a list', () => {
  const blocks = parseBlocks(`<table><tbody>
    <tr><td>1.1.</td><td colspan="2">Painting a gate, if—</td></tr>
    <tr><td/><td>(a)</td><td>it is dry.</td></tr></tbody></table>`);
  expect(blocks).toMatchObject([
    { type: 'paragraph', label: '1.1.', text: 'Painting a gate, if—', indent: 0 },
    { type: 'paragraph', label: '(a)', text: 'it is dry.', indent: 1 },
  ]);
});
