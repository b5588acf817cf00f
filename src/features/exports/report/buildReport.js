import { abridgeParagraphs, formatClauseTitle, isChange } from '../../comparisons/comparisonFormatting';
import { createUniformParagraphs } from '../../comparisons/diff/paragraphs';
import { ITEM_KINDS } from '../exportRepository';
import { ITEM_DESCRIBERS } from './describeItems';
import { buildSnapshotChart } from './snapshotChart';
import { buildSnapshotTable } from './snapshotTable';

/**
 * @typedef {object} Report What all three renderers take. Its text is translated and not escaped.
 * @property {string} language
 * @property {string} brand
 * @property {string} title
 * @property {string} projectName
 * @property {string} dateText
 * @property {string} disclaimer
 * @property {object} labels The fixed words of legends and column headers.
 * @property {{kind: string, title: string, items: ReportItem[]}[]} sections Only those that have items.
 *
 * @typedef {object} ReportItem
 * @property {string} number Such as "2.1".
 * @property {string} title
 * @property {{label: string, value: string}[]} details
 * @property {import('../../comparisons/diff/paragraphs').Paragraph[]} [paragraphs] Of a bookmark or a note.
 * @property {{type: string, typeLabel: string, title: string, paragraphs: object[]}[]} [changes]
 * @property {import('./snapshotChart').ReportChart} [chart]
 * @property {import('./snapshotTable').ReportTable} [table]
 * @property {{period: string, value: number | null, status: string}[]} [observations]
 */

const LABEL_NAMES = [
  'item',
  'text',
  'clause',
  'change',
  'earlierText',
  'laterText',
  'period',
  'value',
  'status',
  'addedText',
  'removedText',
  'summary',
  'contents',
  'count',
];

const CONTENT_BUILDERS = {
  bookmarks: (formatter, { passage }) => ({ paragraphs: createUniformParagraphs(passage, 'unchanged') }),
  notes: (formatter, { body }) => ({
    paragraphs: body.split(/\r\n?|\n/).map((text) => ({ segments: [{ type: 'unchanged', text }] })),
  }),
  comparisons: (formatter, { diff }) => ({
    changes: diff.filter(isChange).map((clause) => ({
      type: clause.type,
      typeLabel: formatter.t(`comparisons.types.${clause.type}`),
      title: formatClauseTitle(formatter, clause),
      paragraphs: abridgeParagraphs(clause.paragraphs),
    })),
  }),
  snapshots: (formatter, { data }) => ({
    chart: buildSnapshotChart(formatter, data),
    table: buildSnapshotTable(formatter, data),
    observations: data.observations.map(({ period, value, status }) => ({
      period: formatter.formatDate(period),
      value,
      status: status ? formatter.t(`exports.statuses.${status}`) : '',
    })),
  }),
};

function buildItem(formatter, kind, item, number) {
  const { title, details } = ITEM_DESCRIBERS[kind](formatter, item);
  return {
    number,
    title,
    details: Object.entries(details).map(([name, value]) => ({
      label: formatter.t(`exports.details.${name}`),
      value,
    })),
    ...CONTENT_BUILDERS[kind](formatter, item),
  };
}

/**
 * `contents` is as getProjectContents returns it, and its comparisons have their diffs.
 *
 * @returns {Report}
 */
export function buildReport(formatter, contents, exportedAt) {
  const { t } = formatter;
  return {
    language: formatter.language,
    brand: t('common.appName'),
    title: t('exports.reportTitle'),
    projectName: contents.project.name,
    dateText: t('exports.preparedOn', { date: formatter.formatDate(exportedAt.toISOString()) }),
    disclaimer: t('exports.disclaimer'),
    labels: Object.fromEntries(LABEL_NAMES.map((name) => [name, t(`exports.labels.${name}`)])),
    sections: ITEM_KINDS.filter((kind) => contents[kind].length > 0).map((kind, sectionIndex) => ({
      kind,
      title: t(`exports.kinds.${kind}`),
      items: contents[kind].map((item, index) =>
        buildItem(formatter, kind, item, `${sectionIndex + 1}.${index + 1}`),
      ),
    })),
  };
}
