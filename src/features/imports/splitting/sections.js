import { parseLabel } from './labels';
import { joinWrappedText } from './lineJoining';
import { getLineLeft } from './lines';
import { updateListLevels } from './listNesting';
import { CONTENTS_PROVISION_ID } from '../../../constants/provisions';

const MAX_INDENT = 4;
const MAX_SUBCLAUSE_STEP = 5;

function createBlock(element, fields) {
  const pageBreaks = element.pageBreaks.map(({ offset, page }) => ({
    page,
    remainingLength: element.text.length - offset,
  }));
  const isPageHeader = element.firstLine.isPageHeader && element.lastLine.isPageHeader;
  return { type: 'paragraph', text: element.text, page: element.page, pageBreaks, isPageHeader, ...fields };
}

function createLabelledBlock(element, label, indent) {
  const text = label && element.text.slice(label.length).trim();
  return createBlock(element, text ? { label: label.text, text, indent } : { indent });
}

/** Groups Elements into sections: a heading, or the blocks of one clause or subclause. */
export class SectionBuilder {
  sections = [];
  idCounts = new Map();
  annexName = undefined;
  // The latest unnumbered heading, which the clauses below it take.
  heading = undefined;
  provision = null;
  clauseNumber = undefined;
  subclauseNumber = 0;
  section = null;
  listLevels = [];

  constructor(style) {
    this.style = style;
  }

  // Ids stay unique where numbering restarts.
  createProvisionId(name) {
    const id = [this.annexName, name].filter(Boolean).join('-').replace(/\s/g, '').toLowerCase();
    const count = (this.idCounts.get(id) ?? 0) + 1;
    this.idCounts.set(id, count);
    return count === 1 ? id : `${id}_${count}`;
  }

  openSection(fields) {
    this.section = { kind: 'clause', blocks: [], ...fields };
    this.sections.push(this.section);
  }

  openClauseSection(clauseRef) {
    const { id, number, heading } = this.provision;
    this.openSection({
      provisionId: id,
      provisionNumber: number,
      clauseRef,
      heading: heading ?? this.heading,
    });
    // The heading is indexed with its clauses from now on, not by itself.
    if (this.provision.headingSection) this.provision.headingSection.provisionId = id;
  }

  // Numbers that start again, as a table's notes do, open no more subclauses.
  openSubclause(number) {
    const step = parseInt(number, 10) - this.subclauseNumber;
    if (step < 0) this.subclauseNumber = Infinity;
    if (step < 0 || step > MAX_SUBCLAUSE_STEP) return;
    this.subclauseNumber += step;
    this.openClauseSection(`${this.clauseNumber}(${number})`);
  }

  addHeadingSection(block, fields) {
    this.openSection({ kind: 'heading', ...fields, blocks: [{ ...block, type: 'heading' }] });
    const headingSection = this.section;
    this.section = null;
    this.listLevels = [];
    return headingSection;
  }

  addBlock(block) {
    if (!this.section && this.provision) this.openClauseSection(this.clauseNumber);
    if (!this.section)
      this.openSection({
        provisionId: this.createProvisionId('text'),
        heading: this.heading ?? this.annexName,
      });
    this.section.blocks.push(block);
  }

  addContents(element) {
    if (this.section?.provisionId !== CONTENTS_PROVISION_ID)
      this.openSection({ provisionId: CONTENTS_PROVISION_ID });
    this.provision = null;
    this.section.blocks.push(createBlock(element, { type: element.cells.length > 1 ? 'row' : 'paragraph' }));
  }

  addDivision(element) {
    if (element.division.isAnnex) this.annexName = element.division.name;
    this.provision = null;
    this.heading = undefined;
    const isBareDivision = element.text === element.division.name;
    this.addHeadingSection(createBlock(element, { indent: 0, isBareDivision }));
  }

  addInlineHeading(element) {
    this.listLevels = [];
    this.addBlock(createBlock(element, { type: 'heading', indent: 2 }));
  }

  addHeading(element, next) {
    const isInsideClause =
      this.provision && !element.isLarge && next.role !== 'clause' && next.role !== 'heading';
    if (isInsideClause) {
      this.addInlineHeading(element);
      return;
    }
    const previous = this.sections.at(-1);
    const [previousBlock] = previous?.blocks ?? [];
    // "Part II" and the title on the next line are one heading.
    if (previous?.kind === 'heading' && previousBlock.isBareDivision && previousBlock.page === element.page) {
      Object.assign(previousBlock, { text: `${previousBlock.text} ${element.text}`, isBareDivision: false });
    } else {
      this.addHeadingSection(createBlock(element, { indent: 1 }));
    }
    this.heading = element.text;
    if (!next.label?.number?.startsWith(`${this.provision?.number}.`)) this.provision = null;
  }

  addClause(element) {
    const { label, marginalHeading, isTitle } = element;
    const { number } = label;
    const remainder = element.text.slice(label.length).trim();
    const title =
      marginalHeading?.reduce((text, line) => joinWrappedText(text, line, this.style)) ??
      (isTitle ? remainder.replace(/^[-–—:] ?/, '') : undefined);
    this.clauseNumber = number;
    this.subclauseNumber = 0;
    this.listLevels = [];
    if (title || !number.startsWith(`${this.provision?.number}.`)) {
      // 12.1 and 12.2 share a provision even where no "12" is printed.
      const provisionNumber = title ? number : number.replace(/\.[^.]+$/, '');
      this.provision = {
        id: this.createProvisionId(`c${provisionNumber}`),
        number: provisionNumber,
        heading: title,
      };
    }
    if (title) {
      const block = createBlock(element, { text: `${label.text} ${title}`, indent: 1, pageBreaks: [] });
      this.provision.headingSection = this.addHeadingSection(block, {
        provisionNumber: number,
        clauseRef: number,
        heading: title,
      });
      this.heading = undefined;
      if (!marginalHeading) return;
    }
    const subclauseLabel = parseLabel(remainder);
    if (subclauseLabel?.number === '1' && subclauseLabel.type === 'item') {
      this.listLevels = updateListLevels([], subclauseLabel, getLineLeft(element.firstLine));
      this.openSubclause('1');
    } else {
      this.openClauseSection(number);
    }
    // A word such as "Clause" would make the hanging label too wide for a phone.
    const printedLabel = /^[A-Z][a-z]/i.test(label.text) && label.hasKeyword ? number : label.text;
    this.addBlock(createLabelledBlock(element, { ...label, text: printedLabel }, 0));
  }

  addText(element) {
    const label = element.label?.isDoubtful ? null : element.label;
    this.listLevels = updateListLevels(this.listLevels, label, getLineLeft(element.firstLine));
    const hasSubclauses = this.provision && this.listLevels[0]?.style === 'bracketedNumber';
    if (hasSubclauses && label && this.listLevels.length === 1) this.openSubclause(label.number);
    const indent = Math.min(this.listLevels.length - (hasSubclauses ? 1 : 0), MAX_INDENT);
    this.addBlock(createLabelledBlock(element, label, indent));
  }

  addElement(element, next) {
    const { role } = element;
    if (role !== 'contents' && this.section?.provisionId === CONTENTS_PROVISION_ID) this.section = null;
    if (element.marginalHeading && role !== 'clause') {
      this.addBlock({
        type: 'heading',
        text: element.marginalHeading.join(' '),
        page: element.page,
        indent: 2,
      });
    }
    if (role === 'contents') this.addContents(element);
    else if (role === 'division') this.addDivision(element);
    else if (role === 'heading') this.addHeading(element, next);
    else if (role === 'caption') this.addInlineHeading(element);
    else if (role === 'clause') this.addClause(element);
    else if (role === 'row') this.addBlock(createBlock(element, { type: 'row' }));
    else this.addText(element);
    for (const { text, page } of element.footnotes) this.addBlock({ type: 'note', text, page });
  }
}
