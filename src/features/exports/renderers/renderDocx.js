import { Document, Footer, HeadingLevel, Packer, PageNumber, Paragraph, Tab, TextRun } from 'docx';
import { changeStyles } from '../../../constants/redline';
import { colors, tones } from '../../../constants/theme';
import { joinDetails } from '../../../utils/formatting';
import { createTimeSlicer } from '../../../utils/timeSlicing';
import { separateLeadingSpaces } from '../../comparisons/comparisonFormatting';
import { createChart, createFiguresTable } from './docxFigures';
import {
  createBorder,
  createDocumentStyles,
  DETAIL_LABEL_WIDTH,
  PAGE,
  QUOTATION_INDENT,
  TEXT_WIDTH,
  toDocxColour,
} from './docxStyles';
import { replaceControlCharacters } from './reportText';

const INDENT_STEP = 280;
const RIGHT_TAB_STOPS = [{ type: 'right', position: TEXT_WIDTH }];

const createRun = (text, options) => new TextRun({ text: replaceControlCharacters(text), ...options });
const createTab = () => new TextRun({ children: [new Tab()] });

function createHeading(heading, prefix, title, prefixColour = colors.accent) {
  return new Paragraph({
    heading,
    children: [createRun(`${prefix}  `, { color: toDocxColour(prefixColour) }), createRun(title)],
  });
}

function createQuotation({ segments, indent = 0, isHeading }) {
  return new Paragraph({
    style: 'Quotation',
    indent: { left: QUOTATION_INDENT + indent * INDENT_STEP },
    children: separateLeadingSpaces(segments).map(({ type, text }) =>
      createRun(text, { bold: isHeading, style: type === 'unchanged' ? undefined : type }),
    ),
  });
}

function createDetail({ label, value }) {
  return new Paragraph({
    style: 'Detail',
    tabStops: [{ type: 'left', position: DETAIL_LABEL_WIDTH }],
    children: [createRun(label), createTab(), createRun(value)],
  });
}

function createRedline(changes, labels) {
  if (changes.length === 0) return [];
  const legend = [
    createRun(labels.addedText, { style: 'added' }),
    createRun(' '),
    createRun(labels.removedText, { style: 'removed' }),
  ];
  return [
    new Paragraph({ style: 'Secondary', spacing: { before: 90 }, keepNext: true, children: legend }),
    ...changes.flatMap(({ type, typeLabel, title, paragraphs }) => [
      createHeading(HeadingLevel.HEADING_3, typeLabel, title, tones[changeStyles[type].tone].text),
      ...paragraphs.map(createQuotation),
    ]),
  ];
}

function createItem({ number, title, details, paragraphs = [], changes = [], chart, table }, labels) {
  return [
    createHeading(HeadingLevel.HEADING_2, number, title),
    ...details.filter(({ value }) => value).map(createDetail),
    ...paragraphs.map(createQuotation),
    ...createRedline(changes, labels),
    ...(chart ? createChart(chart, title) : []),
    ...(table ? createFiguresTable(table) : []),
  ];
}

function createOpening({ brand, title, projectName, dateText, disclaimer, sections }) {
  const brandStyle = { bold: true, size: 24 };
  const contentsText = joinDetails(sections.map((section) => `${section.title} ${section.items.length}`));
  return [
    new Paragraph({
      tabStops: RIGHT_TAB_STOPS,
      children: [createRun(brand, brandStyle), createTab(), createRun(title, brandStyle)],
    }),
    new Paragraph({
      text: dateText,
      style: 'Secondary',
      alignment: 'right',
      border: { bottom: createBorder(colors.rail, 16, 8) },
    }),
    new Paragraph({ heading: HeadingLevel.TITLE, children: [createRun(projectName)] }),
    new Paragraph({ text: contentsText }),
    new Paragraph({ text: disclaimer, style: 'Secondary', spacing: { before: 120 } }),
  ];
}

function createFooter(projectName) {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  const children = [createRun(projectName), createTab(), pageNumber];
  return new Footer({
    children: [new Paragraph({ style: 'Secondary', tabStops: RIGHT_TAB_STOPS, children })],
  });
}

/** Resolves to a docx file as base64. */
export async function renderDocx(report, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const blocks = [createOpening(report)];
  for (const [index, section] of report.sections.entries()) {
    blocks.push(createHeading(HeadingLevel.HEADING_1, index + 1, section.title));
    for (const item of section.items) {
      blocks.push(createItem(item, report.labels));
      await yieldIfDue();
    }
  }
  const document = new Document({
    title: replaceControlCharacters(`${report.projectName} – ${report.title}`),
    creator: report.brand,
    lastModifiedBy: report.brand,
    styles: createDocumentStyles(report.language),
    sections: [
      {
        properties: { page: PAGE },
        footers: { default: createFooter(report.projectName) },
        children: blocks.flat(),
      },
    ],
  });
  return Packer.toBase64String(document);
}
