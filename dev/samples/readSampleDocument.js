import path from 'node:path';
import { readContentYaml } from '../../scripts/content/contentFiles';
import { packBlocks } from '../../src/utils/passageBlocks';

const PAGE_LENGTHS = { en: 1800, 'zh-Hant': 350 };

function createSubclause(subclause, versionKey, clauseRef) {
  const text = typeof subclause === 'string' ? subclause : (subclause.text ?? subclause[versionKey]);
  const itemBlocks = (subclause.items ?? []).map((item, index) => ({
    type: 'paragraph',
    label: `(${String.fromCharCode(97 + index)})`,
    text: item,
    indent: 1,
  }));
  const blocks = [{ type: 'paragraph', label: clauseRef, text }, ...itemBlocks];
  return { kind: 'clause', clauseRef, ...packBlocks(blocks) };
}

function createHeading(text, indent) {
  return { kind: 'heading', ...packBlocks([{ type: 'heading', text, indent }]) };
}

function createProvision({ heading, subclauses }, versionKey, number) {
  const passages = [
    { ...createHeading(`${number}. ${heading}`, 1), clauseRef: number },
    ...subclauses.map((subclause, index) => createSubclause(subclause, versionKey, `${number}.${index + 1}`)),
  ];
  return passages.map((passage) => ({
    ...passage,
    provisionId: `c${number}`,
    provisionNumber: number,
    heading,
  }));
}

function createPassages({ parts, language }, versionKey) {
  const isInVersion = ({ onlyIn = versionKey }) => onlyIn === versionKey;
  const clauses = parts.flatMap((part) => part.clauses).filter(isInVersion);
  const passages = parts.flatMap((part) => [
    createHeading(part.title, 0),
    ...part.clauses
      .filter(isInVersion)
      .flatMap((clause) => createProvision(clause, versionKey, String(clauses.indexOf(clause) + 1))),
  ]);
  let offset = 0;
  return passages.map((passage) => {
    const page = Math.floor(offset / PAGE_LENGTHS[language]) + 1;
    offset += passage.text.length;
    return { ...passage, page };
  });
}

/** Reads a file of dev/samples/documents. Each of the result's `versions` has its PassageDrafts. */
export function readSampleDocument(fileName) {
  const sample = readContentYaml(path.join(__dirname, 'documents', fileName));
  const versions = sample.versions.map((version) => ({
    ...version,
    id: `${sample.id}-${version.key}`,
    passages: createPassages(sample, version.key),
  }));
  return { ...sample, versions };
}
