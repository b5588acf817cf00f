import { changeStyles } from '../../../constants/redline';
import { colors, tones } from '../../../constants/theme';
import { separateLeadingSpaces } from '../../comparisons/comparisonFormatting';
import { renderChartSvg } from './chartSvg';
import { REPORT_CSS } from './htmlStyles';
import { escapeHtml } from './reportText';

const SEGMENT_TAGS = { added: 'ins', removed: 'del' };
const INDENT_POINTS = 14;
const MAX_REGULAR_COLUMN_COUNT = 8;

const BRAND_MARK = `<svg width="17" height="28" viewBox="0 0 24 40">
  <path d="M2 1.5H22M12 1.5V16" stroke="${colors.rail}" stroke-width="2" stroke-linecap="round"/>
  <path d="M12 15H7.5L4 22L12 39Z" fill="${colors.accent}"/><path d="M12 15H16.5L20 22L12 39Z" fill="${colors.accentLight}"/>
</svg>`;

const renderEach = (items, renderItem) => items.map(renderItem).join('');
const renderElement = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const renderHeading = (tag, number, title) =>
  `<${tag}><span class="number">${number}</span>${escapeHtml(title)}</${tag}>`;

function renderParagraph({ segments, indent = 0, isHeading }) {
  const content = renderEach(separateLeadingSpaces(segments), ({ type, text }) =>
    type === 'unchanged' ? escapeHtml(text) : renderElement(SEGMENT_TAGS[type], text),
  );
  return `<p${isHeading ? ' class="bold"' : ''}${indent ? ` style="margin-left:${indent * INDENT_POINTS}pt"` : ''}>${content}</p>`;
}

const renderText = (paragraphs) => `<div class="text">${renderEach(paragraphs, renderParagraph)}</div>`;

function renderChange({ type, typeLabel, title, paragraphs }) {
  const { text, background } = tones[changeStyles[type].tone];
  const badge = `<span class="badge" style="color:${text};background:${background}">${escapeHtml(typeLabel)}</span>`;
  return `<h4>${badge}${escapeHtml(title)}</h4>${renderText(paragraphs)}`;
}

function renderRedline(changes, labels) {
  if (changes.length === 0) return '';
  const legend = `${renderElement('ins', labels.addedText)} ${renderElement('del', labels.removedText)}`;
  return `<p class="legend">${legend}</p>${renderEach(changes, renderChange)}`;
}

function renderTable({ header, rows, legend, periodColumnIndexes }) {
  const renderCell = (tag, text, index) =>
    `<${tag}${periodColumnIndexes.includes(index) ? ' class="period"' : ''}>${escapeHtml(text)}</${tag}>`;
  const renderRow = (tag, cells) =>
    `<tr>${renderEach(cells, (text, index) => renderCell(tag, text, index))}</tr>`;
  return `<table class="figures${header.length > MAX_REGULAR_COLUMN_COUNT ? ' dense' : ''}">
    <caption class="legend">${escapeHtml(legend)}</caption>
    <thead>${renderRow('th', header)}</thead><tbody>${renderEach(rows, (row) => renderRow('td', row))}</tbody>
  </table>`;
}

// WebKit ignores "break-after: avoid", so headings are kept with what follows by one unbreakable block.
function renderItem({ number, title, details, paragraphs, changes, chart, table }, labels, sectionHeading) {
  const detailRows = renderEach(
    details.filter(({ value }) => value),
    ({ label, value }) => `<tr>${renderElement('th', label)}${renderElement('td', value)}</tr>`,
  );
  return [
    `<div class="opening">${sectionHeading}${renderHeading('h3', number, title)}`,
    `<table class="details">${detailRows}</table>${chart ? renderChartSvg(chart) : ''}</div>`,
    paragraphs ? renderText(paragraphs) : '',
    changes ? renderRedline(changes, labels) : '',
    table ? renderTable(table) : '',
  ].join('');
}

function renderSection({ kind, title, items }, sectionNumber, labels) {
  const heading = renderHeading('h2', sectionNumber, title);
  const content = renderEach(items, (item, index) => renderItem(item, labels, index === 0 ? heading : ''));
  return `<section class="${kind}">${content}</section>`;
}

/** Returns a self-contained page for the `pdfPrinter` service. */
export function renderHtml({ language, brand, title, projectName, dateText, disclaimer, labels, sections }) {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${renderElement('title', `${projectName} – ${title}`)}
  <style>${REPORT_CSS}</style>
</head>
<body>
  <header>
    <div class="brand">${BRAND_MARK}${escapeHtml(brand)}</div>
    <div class="heading">${renderElement('b', title)}${renderElement('span', dateText)}</div>
  </header>
  ${renderElement('h1', projectName)}
  <div class="contents">${renderEach(sections, (section) => `<div><b>${section.items.length}</b>${escapeHtml(section.title)}</div>`)}</div>
  ${renderEach(sections, (section, index) => renderSection(section, index + 1, labels))}
  ${renderElement('footer', disclaimer)}
</body>
</html>`;
}
