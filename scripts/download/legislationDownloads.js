import { HttpRangeReader, TextWriter, ZipReader } from '@zip.js/zip.js';
import { readContentCsv } from '../content/contentFiles';
import { parseLegislation } from '../content/legislation/parseLegislation';

const ARCHIVE_BASE_URL = 'https://resource.data.one.gov.hk/doj/data';
const LANGUAGES = ['en', 'zh-Hant'];
const CHAPTER_RANGES = [
  { lastChapter: 300, name: 'cap_1_cap_300' },
  { lastChapter: 600, name: 'cap_301_cap_600' },
  { lastChapter: Infinity, name: 'cap_601_cap_end' },
];

function getArchiveUrl(chapter, language) {
  const range = CHAPTER_RANGES.find(({ lastChapter }) => parseInt(chapter, 10) <= lastChapter);
  return `${ARCHIVE_BASE_URL}/hkel_c_leg_${range.name}_${language}.zip`;
}

// An archive is hundreds of megabytes, so only its directory and single members are requested.
function readArchiveEntries(url, timeoutMs) {
  const fetchWithTimeout = (resource, options) =>
    fetch(resource, { ...options, signal: AbortSignal.timeout(timeoutMs) });
  const reader = new HttpRangeReader(url, { fetch: fetchWithTimeout });
  return new ZipReader(reader, { useWebWorkers: false, checkCrc32: true }).getEntries();
}

// Member names have a backslash separator. One with dashes in place of the date is a placeholder.
async function extractChapter(entries, chapter, language) {
  const namePattern = new RegExp(`cap_${chapter}_\\d{14}_${language}_c\\.xml$`);
  const entry = entries.find(({ filename }) => namePattern.test(filename));
  if (!entry) throw new Error(`No archive member matches ${namePattern}`);
  const content = await entry.getData(new TextWriter());
  // A file that the content build cannot read must fail here, alone.
  parseLegislation(content);
  return { relativePath: `legislation/${namePattern.exec(entry.filename)[0]}`, content };
}

/** One download for each language of each chapter in content/legislation-chapters.csv. */
export function listLegislationDownloads({ resolveUrl, timeoutMs }) {
  const entriesByUrl = new Map();

  async function fetchChapterFile(chapter, language) {
    const url = resolveUrl(getArchiveUrl(chapter, language));
    if (!entriesByUrl.has(url)) entriesByUrl.set(url, readArchiveEntries(url, timeoutMs));
    return extractChapter(await entriesByUrl.get(url), chapter, language);
  }

  return readContentCsv('legislation-chapters.csv').flatMap(({ chapter }) =>
    LANGUAGES.map((language) => ({
      name: `cap-${chapter}-${language}`,
      fetchFile: () => fetchChapterFile(chapter, language),
    })),
  );
}
