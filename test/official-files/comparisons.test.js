import path from 'node:path';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory } from '../../scripts/lib/paths';
import { comparePdfFiles } from '../../scripts/query/diffCommand';
import { compareVersions } from '../../src/features/comparisons/compareVersions';
import { isChange } from '../../src/features/comparisons/comparisonFormatting';

let database;

beforeAll(async () => {
  database = await openPackDatabase();
});

/** Such as "changed 72" or "added Schedule 4", once for each provision. */
function listChangedProvisions(diff) {
  const descriptions = diff
    .filter(isChange)
    .map(({ type, scheduleNumber, clauseRef }) =>
      scheduleNumber ? `${type} Schedule ${scheduleNumber}` : `${type} ${clauseRef?.replace(/\(.*/, '')}`,
    );
  return [...new Set(descriptions)];
}

function compareOfficialPdfs(...fileNames) {
  return comparePdfFiles(
    database,
    ...fileNames.map((fileName) => path.join(findOfficialFilesDirectory(), 'pdf', fileName)),
  );
}

test('Cap. 123 changed in sections 24, 24AA and 24C from 2023 to 2026', async () => {
  const { diff } = await compareVersions(database, 'cap-123-2023-09-01-en', 'cap-123-2026-03-01-en');
  expect(diff.filter(isChange).map(({ type, clauseRef }) => `${type} ${clauseRef}`)).toEqual([
    'changed 24(6)',
    'added 24AA(11)',
    'changed 24C(7)',
  ]);
});

test('Cap. 123F changed in regulations 2 and 72, and gained regulation 73 and Schedule 4', async () => {
  const { diff } = await compareVersions(database, 'cap-123F-2024-06-16-en', 'cap-123F-2026-09-17-en');
  expect(listChangedProvisions(diff)).toEqual(['changed 2', 'changed 72', 'added 73', 'added Schedule 4']);
});

test('the Cap. 59I PDFs differ in regulations 53, 68 and 71, and in no footer date', async () => {
  const diff = await compareOfficialPdfs('cap59I_2023-04-28_en.pdf', 'cap59I_2026-07-17_en.pdf');
  expect(listChangedProvisions(diff)).toEqual(['changed 53', 'changed 68', 'changed 71']);
});

describe('the PNAP APP-96 PDFs', () => {
  let diff;
  beforeAll(async () => {
    diff = await compareOfficialPdfs('pnap_app-96_2020-09_en.pdf', 'pnap_app-96_2026-09_en.pdf');
  });

  test('gained paragraph 12 and no other', () => {
    expect(diff.filter(({ type }) => type === 'added').map(({ clauseRef }) => clauseRef)).toEqual(['12']);
  });

  test('have the same letterhead, although its middle cell wraps differently', () => {
    expect(diff.filter(isChange).map(({ clauseRef }) => clauseRef)).not.toContain(null);
  });

  test('pair the renumbered paragraphs with their old numbers', () => {
    const renumberings = diff
      .filter(({ previous }) => previous)
      .map(({ previous, clauseRef }) => [previous.clauseRef, clauseRef]);
    expect(renumberings).toEqual([
      ['12', '13'],
      ['13', '14'],
    ]);
  });
});
