import { DOMParser } from '@xmldom/xmldom';
import { packBlocks } from '../../../src/utils/passageBlocks';
import { collectBlocks, collectContentBlocks } from './collectBlocks';
import { findChild, getChildText, listChildElements } from './xmlNodes';

const CONTAINER_NAMES = new Set(['part', 'division', 'subdivision', 'chapter']);
const TITLE_NAMES = new Set(['num', 'heading', 'docTitle']);
const ITEM_LABEL_PATTERN = /^\d+\.\d+[A-Z]*\.$/;
const TARGET_PASSAGE_LENGTH = 1200;
const MAX_PASSAGE_LENGTH = 2400;

// The XML has no pages. A reader page holds about as much as a printed one.
const PAGE_LENGTHS = { en: 2400, 'zh-Hant': 900 };

const listBodyElements = (element) => listChildElements(element).filter((child) => !TITLE_NAMES.has(child.localName));

// A definition or an item such as 2.41 starts a passage. Long text breaks between paragraphs, by preference shallow ones.
function groupBlocks(blocks) {
  const groups = [];
  let groupLength = 0;
  for (const block of blocks) {
    const isShallow = (block.indent ?? 0) <= 1;
    const isFull = groupLength > (isShallow ? TARGET_PASSAGE_LENGTH : MAX_PASSAGE_LENGTH);
    if (groups.length === 0 || block.definedTerms || ITEM_LABEL_PATTERN.test(block.label) || isFull) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(block);
    groupLength += block.text.length;
  }
  return groups;
}

function createClauses(blocks, provision) {
  const isCrossHeading = (group) => !provision.provisionId && group.every((block) => block.type === 'heading');
  return groupBlocks(blocks).map((group) => ({
    ...provision,
    kind: isCrossHeading(group) ? 'heading' : 'clause',
    definedTerms: group[0].definedTerms,
    ...packBlocks(group),
  }));
}

function createHeadings(element, indent, provision) {
  const text = [getChildText(element, 'num'), getChildText(element, 'heading')].filter(Boolean).join(' ');
  return text ? [{ ...provision, kind: 'heading', ...packBlocks([{ type: 'heading', text, indent }]) }] : [];
}

// Splits a list of elements into runs: each element that `isOwnRun` accepts, and those in between.
function splitIntoRuns(elements, isOwnRun) {
  const runs = [];
  for (const element of elements) {
    const previousRun = runs.at(-1);
    if (previousRun && !isOwnRun(element) && !isOwnRun(previousRun[0])) previousRun.push(element);
    else runs.push([element]);
  }
  return runs;
}

// Some sections of a schedule have no heading, and the publisher marks up their one sentence as one.
function moveSentenceOutOfHeading(section) {
  const heading = findChild(section, 'heading');
  const hasBody = listBodyElements(section).some((element) => element.localName !== 'sourceNote');
  if (!heading || hasBody || !/\bno_header\b/.test(section.getAttribute('class'))) return;
  const content = section.ownerDocument.createElementNS(section.namespaceURI, 'content');
  for (const node of Array.from(heading.childNodes)) content.appendChild(node);
  section.replaceChild(content, heading);
}

function parseSection(section, parent) {
  moveSentenceOutOfHeading(section);
  const provisionNumber = getChildText(section, 'num').replace(/^[*#†]+|[.*#†\s]+$/g, '');
  const provision = {
    provisionId: section.getAttribute('temporalId') || parent.provisionId,
    provisionType: section.getAttribute('role') === 'regulation' ? 'regulation' : 'section',
    provisionNumber,
    scheduleNumber: parent.scheduleNumber,
    clauseRef: provisionNumber || undefined,
    heading: getChildText(section, 'heading') || parent.heading,
  };
  const isSubsection = (element) => element.localName === 'subsection';
  const clauses = splitIntoRuns(listBodyElements(section), isSubsection).flatMap((run) => {
    const subsectionLabel = isSubsection(run[0]) ? getChildText(run[0], 'num') : '';
    const clauseRef = provisionNumber + (/\(\w+\)/.exec(subsectionLabel)?.[0] ?? '');
    return createClauses(collectBlocks(run), { ...provision, clauseRef: clauseRef || undefined });
  });
  const content = clauses.length > 0 ? clauses : createClauses(collectContentBlocks(section, []), provision);
  return [...createHeadings(section, 1, provision), ...content];
}

function parseSchedule(schedule) {
  const printedNumber = getChildText(schedule, 'num');
  const isOnlySchedule = /^(schedule|附表)$/i.test(printedNumber);
  const provision = {
    provisionId: schedule.getAttribute('temporalId'),
    provisionType: 'schedule',
    scheduleNumber: isOnlySchedule ? '' : findChild(schedule, 'num').getAttribute('value'),
    heading: getChildText(schedule, 'heading') || undefined,
  };
  const passages = parseChildren(schedule, provision);
  const content = passages.length > 0 ? passages : createClauses(collectContentBlocks(schedule, []), provision);
  return [...createHeadings(schedule, 0, provision), ...content];
}

// `provision` is the enclosing schedule's, or empty in the main body.
function parseChildren(container, provision) {
  const isStructural = ({ localName }) => CONTAINER_NAMES.has(localName) || localName === 'section' || localName === 'schedule';
  return splitIntoRuns(listBodyElements(container), isStructural).flatMap((run) => {
    const [element] = run;
    if (element.localName === 'section') return parseSection(element, provision);
    if (element.localName === 'schedule') return parseSchedule(element);
    if (!isStructural(element)) return createClauses(collectBlocks(run), provision);
    return [...createHeadings(element, 0, { scheduleNumber: provision.scheduleNumber }), ...parseChildren(element, provision)];
  });
}

// The publisher can omit the role of a regulation that an amendment added.
function unifyProvisionTypes(passages) {
  const isInMainBody = (passage) => passage.provisionType && passage.scheduleNumber === undefined;
  const provisionType = passages.find(isInMainBody)?.provisionType;
  return passages.map((passage) => (isInMainBody(passage) ? { ...passage, provisionType } : passage));
}

function assignPages(passages, pageLength) {
  let offset = 0;
  return passages.map((passage) => {
    const page = Math.floor(offset / pageLength) + 1;
    offset += passage.text.length;
    return { ...passage, page };
  });
}

/**
 * Parses one e-Legislation (HKLM) file. `passages` are PassageDrafts; that of a definition also has
 * `definedTerms`, the term in the text's language and then in the other.
 */
export function parseLegislation(xmlText) {
  const root = new DOMParser().parseFromString(xmlText, 'text/xml').documentElement;
  const meta = findChild(root, 'meta');
  const language = root.getAttribute('xml:lang').startsWith('zh') ? 'zh-Hant' : 'en';
  return {
    chapter: getChildText(meta, 'docNumber'),
    issued: getChildText(meta, 'date'),
    language,
    passages: assignPages(unifyProvisionTypes(parseChildren(findChild(root, 'main'), {})), PAGE_LENGTHS[language]),
  };
}
