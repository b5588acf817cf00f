import fs from 'node:fs';
import path from 'node:path';
import { importPdfFile } from '../../scripts/lib/importPdfFile';
import { createNodePdfTextExtractor } from '../../scripts/lib/nodePdfTextExtractor';
import { findOfficialFilesDirectory, listFilePaths } from '../../scripts/lib/paths';
import { getVersionDetails, listVersionPassages } from '../../src/database/passageQueries';
import { searchDocuments } from '../../src/features/documents/search/searchDocuments';
import { toSearchKey } from '../../src/search/normalization';
import { groupBy } from '../../src/utils/collections';
import { getPageAtOffset } from '../../src/utils/passageBlocks';
import { openEmptyDatabase } from '../helpers/testDatabase';

// "npm run content:download" fetches no PDFs, so their tests run only where the directory has them.
const PDF_DIRECTORY = path.join(findOfficialFilesDirectory() ?? '', 'pdf');
const describeWithPdfs = fs.existsSync(PDF_DIRECTORY) ? describe : describe.skip;

// File, page count and language. A file without a language has no searchable text.
const FILES = [
  ['bd_circular_bamboo_scaffolds_2025-04-16_zh-Hant.pdf', 2, 'zh-Hant'],
  ['bd_fire_safety_code_2011_2024-edition_en.pdf', 246, 'en'],
  ['bd_foundations_code_2017_2024-edition_en.pdf', 111, 'en'],
  ['bd_means_of_escape_code_1996_en.pdf', 65, null],
  ['bd_minor_works_pamphlet_2022-01_zh-Hant.pdf', 18, 'zh-Hant'],
  ['cap59I_2023-04-28_en.pdf', 69, 'en'],
  ['cap59I_2023-04-28_zh-Hant.pdf', 69, 'zh-Hant'],
  ['cap59I_2026-07-17_en.pdf', 69, 'en'],
  ['devb_technical_circular_1-06_en.pdf', 25, 'en'],
  ['generic/grayscale-image.pdf', 1, null],
  ['generic/libreoffice-writer-password.pdf', 0, null],
  ['generic/multicolumn.pdf', 3, 'en'],
  ['generic/noembed-sjis.pdf', 1, 'en'],
  ['generic/rotation.pdf', 2, 'en'],
  ['ld_bamboo_scaffolding_guide_en.pdf', 2, 'en'],
  ['ld_metal_scaffolding_code_2013-03_en.pdf', 85, 'en'],
  ['legco_housing_panel_cb1-1370-2026-01_zh-Hant.pdf', 11, 'zh-Hant'],
  ['legco_pwsc_2026-27_17_zh-Hant.pdf', 27, 'zh-Hant'],
  ['pnap_app-96_2020-09_en.pdf', 10, 'en'],
  ['pnap_app-96_2026-09_en.pdf', 10, 'en'],
  ['pnrc-34_1996-11_en.pdf', 1, 'en'],
];
const SEARCHABLE_FILE_NAMES = FILES.filter(([, , language]) => language).map(([fileName]) => fileName);
const imports = new Map();

async function importOnce(fileName) {
  if (!imports.has(fileName)) {
    const filePath = path.join(PDF_DIRECTORY, fileName);
    const database = await openEmptyDatabase();
    const versionId = await importPdfFile(database, filePath);
    const version = await getVersionDetails(database, versionId);
    const pages = version.isTextIndexed
      ? await createNodePdfTextExtractor(fs.readFileSync).extractPages(filePath)
      : [];
    imports.set(fileName, {
      database,
      version,
      pages,
      passages: await listVersionPassages(database, versionId),
    });
  }
  return imports.get(fileName);
}

// Headers and footers are dropped, so only the middle of a page counts as its body.
function listBodyTexts({ lines, height }) {
  const bodyLines = lines.filter(({ baseline }) => baseline > height * 0.17 && baseline < height * 0.8);
  return bodyLines.flatMap(({ cells }) => cells.map((cell) => cell.text));
}

const listWords = (text) =>
  text.match(/(?<![\p{L}\p{N}-])[a-z]{6,}(?![\p{L}\p{N}'’-])|\p{Script=Han}{4}/gu) ?? [];

function collectPageKeys(passages) {
  const characters = passages.flatMap((passage) =>
    passage.text
      .split('')
      .map((character, offset) => ({ character, page: getPageAtOffset(passage, offset) })),
  );
  const entries = [...groupBy(characters, ({ page }) => page)];
  return new Map(
    entries.map(([page, group]) => [page, toSearchKey(group.map(({ character }) => character).join(''))]),
  );
}

describeWithPdfs('official PDFs', () => {
  test('are all listed', () => {
    const fileNames = listFilePaths(PDF_DIRECTORY).map((filePath) => path.relative(PDF_DIRECTORY, filePath));
    expect(fileNames.filter((fileName) => fileName.endsWith('.pdf'))).toEqual(
      FILES.map(([fileName]) => fileName),
    );
  });

  test.each(FILES)('imports %s', async (fileName, pageCount, language) => {
    const { version } = await importOnce(fileName);
    expect(version).toMatchObject({
      pageCount,
      isTextIndexed: language !== null,
      ...(language && { language }),
    });
  });

  test.each(SEARCHABLE_FILE_NAMES)('keeps every body word of %s on its page', async (fileName) => {
    const { pages, passages } = await importOnce(fileName);
    const pageKeys = collectPageKeys(passages);
    const missingWords = pages.flatMap((page, index) =>
      listBodyTexts(page)
        .flatMap(listWords)
        .filter((word) => !pageKeys.get(index + 1)?.includes(toSearchKey(word)))
        .map((word) => `${word} (page ${index + 1})`),
    );
    expect(missingWords).toEqual([]);
  });

  test.each(SEARCHABLE_FILE_NAMES)(
    'finds a word unique to each page of %s on that page',
    async (fileName) => {
      const { database, pages } = await importOnce(fileName);
      const pageKeys = pages.map(({ lines }) =>
        toSearchKey(lines.flatMap(({ cells }) => cells.map((cell) => cell.text)).join('')),
      );
      // Search matches other forms of a word, so its first letters must be unique too.
      const isUnique = (word) =>
        pageKeys.filter((key) => key.includes(toSearchKey(word).slice(0, 4))).length === 1;
      const missedWords = [];
      for (const [index, page] of pages.entries()) {
        const word = listBodyTexts(page)
          .flatMap((text) => listWords(text).slice(1))
          .find(isUnique);
        if (!word) continue;
        const { hits } = await searchDocuments(database, word);
        if (!hits.some((hit) => hit.page === index + 1)) missedWords.push(`${word} (page ${index + 1})`);
      }
      expect(missedWords).toEqual([]);
    },
  );

  test.each([
    ['cap59I_2023-04-28_en.pdf', '38F(1)', 33],
    ['cap59I_2023-04-28_zh-Hant.pdf', '53(1)', 51],
    ['bd_fire_safety_code_2011_2024-edition_en.pdf', 'B6.1', 40],
    ['bd_foundations_code_2017_2024-edition_en.pdf', '5.3.4', 72],
    ['pnap_app-96_2026-09_en.pdf', '12', 3],
    ['legco_pwsc_2026-27_17_zh-Hant.pdf', '12', 5],
  ])('%s has clause %s on page %i', async (fileName, clauseRef, expectedPage) => {
    const { passages } = await importOnce(fileName);
    expect(passages.find((passage) => passage.clauseRef === clauseRef).page).toBe(expectedPage);
  });

  test.each([
    ['legco_pwsc_2026-27_17_zh-Hant.pdf', 'PWSC(2026-27)17'],
    ['generic/noembed-sjis.pdf', 'あいうえお'],
  ])('%s is found by "%s" on its first page', async (fileName, queryText) => {
    const { hits } = await searchDocuments((await importOnce(fileName)).database, queryText);
    expect(hits.map(({ page }) => page)).toContain(1);
  });

  test('drops the running footer of the regulations', async () => {
    const { passages } = await importOnce('cap59I_2023-04-28_en.pdf');
    expect(passages.filter(({ text }) => /Last updated date|Verified Copy/.test(text))).toEqual([]);
  });
});
