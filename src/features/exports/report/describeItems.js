import {
  formatDocumentName,
  formatPage,
  formatPassageTitle,
  formatProvision,
  formatVersion,
  formatVersionSource,
} from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { formatChangeCounts } from '../../comparisons/comparisonFormatting';
import { formatSeriesUnit } from '../../statistics/seriesFormatting';

function describePassage(formatter, passage) {
  return {
    subject: formatDocumentName(formatter, passage),
    // Included text has only the reader's own pages, so it is cited by provision.
    location: joinDetails([
      formatProvision(formatter, passage),
      passage.origin === 'imported' && formatPage(formatter, passage),
    ]),
    source: formatter.formatInstitution(passage.institution),
    version: formatVersion(formatter, passage),
  };
}

function describeSeries(formatter, series) {
  return {
    source: formatter.formatInstitution(series.institution),
    version: joinDetails([
      formatter.t('common.version', { version: series.version }),
      formatter.formatSourceDate(series),
    ]),
  };
}

function describeBookmark(formatter, { label, passage, created }) {
  const { subject, location, source, version } = describePassage(formatter, passage);
  return {
    title: label,
    details: { document: subject, location, source, version, saved: formatter.formatDate(created) },
  };
}

function describeNoteTarget(formatter, { passage, series, bookmarkLabel }) {
  if (passage)
    return {
      title: bookmarkLabel ?? formatPassageTitle(formatter, passage),
      ...describePassage(formatter, passage),
    };
  if (series) return { title: formatter.localize(series.name), ...describeSeries(formatter, series) };
  return { title: formatter.t('exports.projectNote'), source: formatter.t('exports.ownNote') };
}

function describeNote(formatter, note) {
  const { title, subject = '', location = '', source, version = '' } = describeNoteTarget(formatter, note);
  return {
    title,
    details: { document: subject, location, source, version, written: formatter.formatDate(note.updated) },
  };
}

function describeComparison(formatter, { summary, created }) {
  return {
    title: formatDocumentName(formatter, summary.right),
    details: {
      earlierVersion: formatVersionSource(formatter, summary.left),
      laterVersion: formatVersionSource(formatter, summary.right),
      clauses: formatChangeCounts(formatter, summary),
      compared: formatter.formatDate(created),
    },
  };
}

function describeSnapshot(formatter, { data: { series }, taken }) {
  return {
    title: formatter.localize(series.name),
    details: {
      unit: formatSeriesUnit(formatter, series),
      ...describeSeries(formatter, series),
      taken: formatter.formatDate(taken),
    },
  };
}

/**
 * For each kind of item, `(formatter, item)` returning its `title` and its `details`, which always include
 * source, version and date. Items of one kind have the same detail names; one that does not apply is empty.
 */
export const ITEM_DESCRIBERS = {
  bookmarks: describeBookmark,
  notes: describeNote,
  comparisons: describeComparison,
  snapshots: describeSnapshot,
};
