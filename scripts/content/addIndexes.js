import { insertRows } from '../../src/database/insertRows';
import { toIndexText } from '../../src/search/tokenization';
import { groupBy, uniqueBy } from '../../src/utils/collections';
import { createLocalizedText, readContentCsv, readContentYaml } from './contentFiles';

const PAPER_INSTITUTION = 'Legislative Council';
const LINK_LIST_INSTITUTION = 'Plumbline';

const toSlug = (text) => text.toLowerCase().match(/[a-z0-9]+/g).join('-');

function createSource({ id, en, zhHant, url, institution, retrieved }, documentDates) {
  const dates = documentDates.filter(Boolean).sort();
  return {
    id,
    name: createLocalizedText(en, zhHant),
    institution,
    kind: 'document',
    url,
    coverageFrom: dates[0],
    coverageTo: dates.at(-1),
    sourceDate: retrieved,
    isRetrievalDate: true,
  };
}

// `rows` has one row per project item and meeting.
function createPaper(rows) {
  const [{ body, paper_no: paperNumber }] = rows;
  const items = uniqueBy(rows, (row) => row.pwp_item).map((row) => ({
    number: row.pwp_item,
    title: createLocalizedText(row.title_en, row.title_zh_hant),
  }));
  const meetings = uniqueBy(rows, (row) => row.meeting_date)
    .map((row) => ({ date: row.meeting_date, url: row.url }))
    .sort((left, right) => right.date.localeCompare(left.date));
  return {
    id: `paper-${paperNumber}`,
    title: items[0].title,
    reference: paperNumber,
    institution: PAPER_INSTITUTION,
    docType: 'paper',
    issued: meetings[0].date,
    officialUrl: meetings[0].url,
    body,
    items,
    meetings,
  };
}

function createLinkedDocument(row) {
  return {
    id: `link-${toSlug(`${row.institution} ${row.reference} ${row.title_en}`)}`,
    title: createLocalizedText(row.title_en, row.title_zh_hant),
    reference: row.reference || null,
    institution: row.institution,
    docType: row.doc_type,
    issued: row.issued || null,
    officialUrl: row.url,
  };
}

function createIndexRow({ id, reference, title, items = [{ title }] }) {
  const itemTexts = items.flatMap((item) => [item.number, item.title.en, item.title.zhHant]);
  return { documentId: id, title: toIndexText([reference, ...itemTexts].join(' ')) };
}

async function insertLinks(transaction, source, documents) {
  const sharedFields = { origin: 'included', isRestricted: true, sourceId: source.id };
  await insertRows(transaction, 'sources', [source]);
  await insertRows(transaction, 'documents', documents.map((document) => ({ ...document, ...sharedFields })));
  await insertRows(transaction, 'title_index', documents.map(createIndexRow));
}

async function indexLegislationTitles(transaction) {
  const documents = await transaction.getAll('SELECT * FROM documents WHERE chapter IS NOT NULL');
  const indexRows = documents.map(({ id, chapter, title }) =>
    createIndexRow({ id, title, reference: `Cap. ${chapter} 第${chapter}章` }),
  );
  await insertRows(transaction, 'title_index', indexRows);
}

export async function addIndexes(transaction) {
  await indexLegislationTitles(transaction);
  const { retrieved, committees, linkLists } = readContentYaml('indexes/sources.yaml');
  for (const [body, rows] of groupBy(readContentCsv('indexes/papers.csv'), (row) => row.body)) {
    const papers = [...groupBy(rows, (row) => row.paper_no).values()].map(createPaper);
    const description = { ...committees[body], institution: PAPER_INSTITUTION, retrieved };
    await insertLinks(transaction, createSource(description, rows.map((row) => row.meeting_date)), papers);
    await insertRows(transaction, 'papers', papers);
  }
  for (const linkList of linkLists) {
    const documents = readContentCsv(`indexes/${linkList.fileName}`).map(createLinkedDocument);
    const description = { ...linkList, institution: LINK_LIST_INSTITUTION, retrieved };
    await insertLinks(transaction, createSource(description, documents.map(({ issued }) => issued)), documents);
  }
}
