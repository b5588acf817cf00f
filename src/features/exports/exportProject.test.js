import { crc32, inflateSync } from 'node:zlib';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFakePdfPrinter } from '../../../test/fakes/fakePdfPrinter';
import { createBookmarkedProject, saveSampleComparison } from '../../../test/helpers/projectFixtures';
import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { takeSnapshot } from '../projects/snapshotRepository';
import { exportProject } from './exportProject';
import { getProjectContents, ITEM_KINDS } from './exportRepository';

const PROJECT_NAME = '<b>A&B</b>';

let database;
let contents;

beforeAll(async () => {
  database = await openTestDatabase();
  const { projectId } = await createBookmarkedProject(database, {
    name: PROJECT_NAME,
    noteBody: '=1+1\u0001棚架',
  });
  await saveSampleComparison(database, projectId);
  const series = await database.getFirst("SELECT id FROM series WHERE frequency = 'monthly' ORDER BY id");
  await takeSnapshot(database, projectId, series.id);
  contents = await getProjectContents(database, projectId);
});

const createServices = () => ({
  database,
  fileStore: createFakeFileStore(),
  pdfPrinter: createFakePdfPrinter(),
  shareSheet: { shareFile: jest.fn() },
});

async function exportFile(
  format,
  { language, kinds = ITEM_KINDS, services = createServices(), signal } = {},
) {
  const itemIds = new Set(kinds.flatMap((kind) => contents[kind].map((item) => item.id)));
  await exportProject(services, createTestFormatter(language), { contents, itemIds, format, signal });
  return services.fileStore.readFile(services.shareSheet.shareFile.mock.calls[0][0].uri);
}

describe('the PDF report', () => {
  const exportHtml = async (options) => (await exportFile('pdf', options)).toString();

  test("shows the user's markup as text", async () => {
    expect(await exportHtml()).toContain('<h1>&lt;b&gt;A&amp;B&lt;/b&gt;</h1>');
  });

  test('shows a comparison as a redline', async () => {
    expect(await exportHtml()).toContain('<del>HK$1,000,000</del> <ins>HK$1,500,000</ins>');
  });

  test('shows a snapshot as a chart and a table', async () => {
    expect(await exportHtml()).toMatch(/<svg class="chart".*<table class="figures.*<th>Jan<\/th>/s);
  });

  test('leaves out what was not selected', async () => {
    const html = await exportHtml({ kinds: ['notes'] });
    expect(html).toContain('棚架');
    expect(html).not.toMatch(/First bookmark|<del>|<svg class="chart"/);
  });

  test.each(['en', 'zh-Hant', 'zh-Hans'])('is written in %s, with the disclaimer', async (language) => {
    const html = await exportHtml({ language });
    expect(html).toContain(createTestFormatter(language).t('exports.disclaimer'));
    expect(html).not.toMatch(/(exports|comparisons|common)\.\w|undefined|NaN/);
  });
});

describe('the spreadsheet', () => {
  async function exportSheets() {
    const workbook = read(await exportFile('xlsx'));
    return workbook.SheetNames.map((name) => utils.sheet_to_json(workbook.Sheets[name], { header: 1 }));
  }

  test('has a note exactly as typed, with its source and version', async () => {
    const [, , [, noteRow]] = await exportSheets();
    expect(noteRow).toEqual(
      expect.arrayContaining(['=1+1\u0001棚架', 'Sample Employer', 'Tender issue · 3 Mar 2025']),
    );
  });

  test('has the earlier and the later text of a change side by side', async () => {
    const [, , , comparisonRows] = await exportSheets();
    expect(comparisonRows).toContainEqual([
      'Clause 5.1 · Performance bond',
      'Changed',
      expect.stringMatching(/of HK\$1,000,000\.$/),
      expect.stringMatching(/of HK\$1,500,000\.$/),
    ]);
  });

  test('has the values of a snapshot as numbers', async () => {
    const lastRow = (await exportSheets()).at(-1).at(-1);
    expect(lastRow[1]).toBe(contents.snapshots[0].data.observations.at(-1).value);
  });
});

describe('the Word document', () => {
  const exportParts = async () => unzipSync(await exportFile('docx'));

  test('is well-formed XML despite markup and a control character', async () => {
    const xml = strFromU8((await exportParts())['word/document.xml']);
    const { textContent } = new DOMParser().parseFromString(xml, 'text/xml').documentElement;
    expect(textContent).toContain(PROJECT_NAME);
    expect(textContent).toContain('=1+1 棚架');
  });

  test('marks a deletion with its own style', async () => {
    expect(strFromU8((await exportParts())['word/document.xml'])).toMatch(
      /"removed"\/><\/w:rPr><w:t[^>]*>HK\$1,000,000</,
    );
  });

  test('has the chart as a valid PNG with a line in it', async () => {
    const [, bytes] = Object.entries(await exportParts()).find(([path]) => path.endsWith('.png'));
    const png = Buffer.from(bytes);
    const dataStart = png.indexOf('IDAT');
    const dataEnd = dataStart + 4 + png.readUInt32BE(dataStart - 4);
    const scanlines = inflateSync(png.subarray(dataStart + 4, dataEnd));
    expect(png.readUInt32BE(dataEnd)).toBe(crc32(png.subarray(dataStart, dataEnd)));
    expect(scanlines).toHaveLength((png.readUInt32BE(16) + 1) * png.readUInt32BE(20));
    expect(new Set(scanlines).size).toBeGreaterThan(2);
  });
});

test('writes and shares nothing once cancelled', async () => {
  const services = createServices();
  await expect(exportFile('pdf', { services, signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(services.fileStore.files.size).toBe(0);
});
