import { packBlocks } from '../../../utils/passageBlocks';

const MIN_PARAGRAPH_LENGTH = 80;
const MIN_PASSAGE_LENGTH = 200;
const TARGET_PASSAGE_LENGTH = 1200;
const MAX_PASSAGE_LENGTH = 2400;

// Long text breaks between blocks: soonest before a paragraph that stands alone, such as a definition.
function getMaxGroupLength({ type, label, indent, text }, previousBlock) {
  if (indent > 0 || type === 'note') return MAX_PASSAGE_LENGTH;
  const standsAlone =
    type === 'paragraph' &&
    !label &&
    text.length > MIN_PARAGRAPH_LENGTH &&
    /[.;。；)]$/.test(previousBlock.text.slice(-1));
  return standsAlone ? MIN_PASSAGE_LENGTH : TARGET_PASSAGE_LENGTH;
}

function groupBlocks(blocks) {
  const groups = [];
  let groupLength = 0;
  for (const block of blocks) {
    if (groups.length === 0 || groupLength > getMaxGroupLength(block, groups.at(-1).at(-1))) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(block);
    groupLength += block.text.length;
  }
  return groups;
}

// A block's `pageBreaks` count from the end of its text, which is unaffected by splitting off its label.
function listPageBreaks(blocks, text) {
  const pageBreaks = [];
  let [currentPage, lineOffset] = [blocks[0].page, 0];
  text.split('\n').forEach((line, index) => {
    const { page, pageBreaks: blockBreaks = [] } = blocks[index];
    if (page !== currentPage) pageBreaks.push({ offset: lineOffset, page });
    for (const { remainingLength, page: nextPage } of blockBreaks) {
      pageBreaks.push({ offset: lineOffset + line.length - remainingLength, page: nextPage });
    }
    currentPage = blockBreaks.at(-1)?.page ?? page;
    lineOffset += line.length + 1;
  });
  return pageBreaks;
}

/** Returns the PassageDrafts of a section: its `blocks`, each with its `page`, and the fields that they share. */
export function createPassageDrafts({ blocks, ...fields }) {
  return groupBlocks(blocks).map((group) => {
    const { text, layout } = packBlocks(group);
    const pageBreaks = listPageBreaks(group, text);
    return { ...fields, page: group[0].page, text, layout, ...(pageBreaks.length > 0 && { pageBreaks }) };
  });
}
