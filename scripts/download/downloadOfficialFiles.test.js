import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { BUILDING_WORKS_FILE, REGISTER_FILE } from '../../test/fixtures/publisherFiles';
import { setUpPublisherServer } from '../../test/helpers/publisherServer';
import { getSeries, getValue } from '../../test/helpers/statisticsState';
import { openEmptyDatabase } from '../../test/helpers/testDatabase';
import { addStatistics } from '../content/addStatistics';
import { listFilePaths } from '../lib/paths';

const publisher = setUpPublisherServer();
const CHAPTER_XML = `<ordinance xmlns="http://www.xml.gov.hk/schemas/hklm/1.0" xml:lang="en">
  <meta><docNumber>123</docNumber><date>2026-01-01</date></meta><main/></ordinance>`;
const ARCHIVE = zipSync({
  'cap_1_en_c\\images\\large.png': new Uint8Array(randomBytes(500000)),
  'cap_123A_en_c\\cap_123A_--------------_en_c.xml': strToU8('<placeholder/>'),
  'cap_123_en_c\\cap_123_20260101000000_en_c.xml': strToU8(CHAPTER_XML),
});

let outputDirectory;

function runDownload(...flags) {
  const scriptPath = path.join(__dirname, 'downloadOfficialFiles.js');
  const options = ['--mirror', publisher.origin, '--output-directory', outputDirectory, ...flags];
  return new Promise((resolve) => {
    execFile(process.execPath, ['--require', 'tsx/cjs', scriptPath, ...options], (error, stdout) =>
      resolve({ exitCode: error?.code ?? 0, stdout }),
    );
  });
}

const listOutputPaths = () =>
  listFilePaths(outputDirectory).map((filePath) => path.relative(outputDirectory, filePath));

beforeEach(() => {
  outputDirectory = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'download-')), 'official-files');
});

afterEach(() => fs.rmSync(path.dirname(outputDirectory), { recursive: true }));

test('continues past failed sources, and shows its progress', async () => {
  publisher.files = { 'tpi-bw': BUILDING_WORKS_FILE, registers_full_list: REGISTER_FILE };

  const { exitCode, stdout } = await runDownload();

  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/\[2\/\d+\] archsd-building-services: failed.*HTTP 404/);
  expect(listOutputPaths()).toEqual([
    'companies/bd-registers-companies-only.csv',
    'statistics/downloaded/archsd-building-works.json',
  ]);
});

test('exits with an error under --strict, and creates no directory when every source fails', async () => {
  expect((await runDownload('--strict')).exitCode).toBe(1);
  expect(fs.existsSync(outputDirectory)).toBe(false);
});

test('writes nothing about individuals', async () => {
  publisher.files = { registers_full_list: REGISTER_FILE };

  await runDownload();

  const text = fs.readFileSync(listFilePaths(outputDirectory)[0], 'utf8');
  expect(text).toContain('Test Builders Limited');
  expect(text).not.toContain('PRIVATE');
});

test('reads one chapter from an archive by range requests', async () => {
  publisher.files = { 'hkel_c_leg_cap_1_cap_300_en.zip': ARCHIVE };

  await runDownload();

  expect(listOutputPaths()).toEqual(['legislation/cap_123_20260101000000_en_c.xml']);
  const archiveRequests = publisher.requests.filter(({ url }) => url.endsWith('cap_300_en.zip'));
  expect(archiveRequests.every(({ headers }) => headers.range)).toBe(true);
});

test('the content build uses a downloaded source, which a later failure does not remove', async () => {
  publisher.files = { 'tpi-bw': BUILDING_WORKS_FILE };
  await runDownload();
  publisher.files = { 'tpi-bw': '<html>Error</html>' };
  await runDownload();
  const database = await openEmptyDatabase();

  await database.runTransaction((transaction) =>
    addStatistics(transaction, { officialFilesDirectory: outputDirectory }),
  );

  expect(await getValue(database, 'building-works-tender-price-index', '2020-Q2')).toBe(1650);
  expect((await getSeries(database, 'building-works-tender-price-index')).isRetrievalDate).toBe(true);
});
