import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { comparePdfFiles } from '../../scripts/query/diffCommand';
import { isChange } from '../../src/features/comparisons/comparisonFormatting';
import { openEmptyDatabase } from '../helpers/testDatabase';

const MATERIALS = 'concrete steel timber glass paint tiles cables pipes bamboo asphalt mortar gravel'.split(
  ' ',
);
const CLAUSES = MATERIALS.map(
  (material) =>
    `The Contractor shall store all ${material} under cover, shall keep a record of each delivery of ${material} to the Site, and shall remove any rejected ${material} within seven days.`,
);
const FIRST_ISSUE = { date: '1 May 2024', lineLength: 80, pageLineCount: 12 };
const SECOND_ISSUE = { date: '3 June 2026', lineLength: 55, pageLineCount: 17 };

let directory;
beforeAll(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pdf-comparison-'));
});
afterAll(() => fs.rmSync(directory, { recursive: true }));

async function writePdf(fileName, clauses, { date, lineLength, pageLineCount }) {
  const linePattern = new RegExp(`\\S.{0,${lineLength}}(?= |$)`, 'g');
  const lines = clauses.flatMap((text, index) => [...`${index + 1}. ${text}`.match(linePattern), '']);
  const pdf = await PDFDocument.create();
  for (let start = 0; start < lines.length; start += pageLineCount) {
    const page = pdf.addPage();
    page.drawText(`Specification of ${date}`, { x: 60, y: 805, size: 8 });
    page.drawText(lines.slice(start, start + pageLineCount).join('\n'), {
      x: 60,
      y: 600,
      size: 11,
      lineHeight: 14,
    });
    page.drawText(`Issued ${date}`, { x: 60, y: 30, size: 8 });
  }
  fs.writeFileSync(path.join(directory, fileName), await pdf.save());
  return path.join(directory, fileName);
}

async function listChanges(laterClauses, laterIssue) {
  const earlierPath = await writePdf('earlier.pdf', CLAUSES, FIRST_ISSUE);
  const laterPath = await writePdf('later.pdf', laterClauses, laterIssue);
  const diff = await comparePdfFiles(await openEmptyDatabase(), earlierPath, laterPath);
  return diff.filter(isChange).map(({ type, clauseRef }) => `${type} ${clauseRef}`);
}

test('finds no change where only the date in the header and the footer changed', async () => {
  expect(await listChanges(CLAUSES, { ...FIRST_ISSUE, date: SECOND_ISSUE.date })).toEqual([]);
});

test('finds only an insertion and an amendment in a PDF with new line and page breaks', async () => {
  const laterClauses = CLAUSES.with(7, CLAUSES[7].replace('seven', 'three')).toSpliced(
    2,
    0,
    'No fires may be lit anywhere.',
  );
  expect(await listChanges(laterClauses, SECOND_ISSUE)).toEqual(['added 3', 'changed 9']);
});
