import { selectSideSegments } from '../../comparisons/comparisonFormatting';
import { createSpreadsheet } from '../../sharing/spreadsheet';

const joinSegments = (segments) => segments.map((segment) => segment.text).join('');

function joinSideText(paragraphs, side) {
  const lines = paragraphs.map(({ segments }) => joinSegments(selectSideSegments(segments, side)));
  return lines.filter(Boolean).join('\n');
}

// The disclaimer has a second cell, so that it wraps.
function createSummarySheet({ title, projectName, dateText, disclaimer, labels, sections }) {
  const countRows = sections.map((section) => [section.title, section.items.length]);
  return {
    name: labels.summary,
    rows: [
      [projectName],
      [title],
      [dateText],
      [],
      [labels.contents, labels.count],
      ...countRows,
      [],
      [disclaimer, null],
    ],
  };
}

function createTextSheet({ title, items }, labels) {
  const header = [labels.item, labels.text, ...items[0].details.map((detail) => detail.label)];
  const rows = items.map((item) => [
    item.title,
    item.paragraphs.map(({ segments }) => joinSegments(segments)).join('\n'),
    ...item.details.map((detail) => detail.value),
  ]);
  return { name: title, rows: [header, ...rows] };
}

function createItemSheet({ number, title, details }, header, rows) {
  const titleRows = [[title], ...details.map(({ label, value }) => [`${label}: ${value}`]), []];
  return {
    name: `${number} ${title}`,
    rows: [...titleRows, header, ...rows],
  };
}

function createComparisonSheet(item, labels) {
  const rows = item.changes.map(({ title, typeLabel, paragraphs }) => [
    title,
    typeLabel,
    joinSideText(paragraphs, 'left'),
    joinSideText(paragraphs, 'right'),
  ]);
  return createItemSheet(item, [labels.clause, labels.change, labels.earlierText, labels.laterText], rows);
}

function createSnapshotSheet(item, labels) {
  const rows = item.observations.map(({ period, value, status }) => [period, value, status]);
  return createItemSheet(item, [labels.period, labels.value, labels.status], rows);
}

function createSectionSheets(section, labels) {
  if (section.kind === 'comparisons') return section.items.map((item) => createComparisonSheet(item, labels));
  if (section.kind === 'snapshots') return section.items.map((item) => createSnapshotSheet(item, labels));
  return [createTextSheet(section, labels)];
}

/** Returns an xlsx file as base64. */
export function renderSpreadsheet(report) {
  const sectionSheets = report.sections.flatMap((section) => createSectionSheets(section, report.labels));
  return createSpreadsheet([createSummarySheet(report), ...sectionSheets]);
}
