import { toLocalDate } from '../../utils/formatting';
import { throwIfAborted } from '../../utils/timeSlicing';
import { listComparisonDetails } from '../projects/savedComparisonRepository';
import { ITEM_KINDS } from './exportRepository';
import { shareExportFile } from '../sharing/shareExportFile';
import { buildReport } from './report/buildReport';

// Each renderer, with its library, loads on first use.
const RENDERERS = {
  pdf: (report, { pdfPrinter }) =>
    pdfPrinter.printToPdf(require('./renderers/renderHtml').renderHtml(report)),
  xlsx: (report) => require('./renderers/renderSpreadsheet').renderSpreadsheet(report),
  docx: (report, services, signal) => require('./renderers/renderDocx').renderDocx(report, signal),
};

export const EXPORT_FORMATS = Object.keys(RENDERERS);

/**
 * Renders the items of `contents` (see getProjectContents) whose ids are in the set `itemIds`, and opens
 * the share sheet. `format` is one of EXPORT_FORMATS.
 */
export async function exportProject(services, formatter, { contents, itemIds, format, signal }) {
  const selection = Object.fromEntries(
    ITEM_KINDS.map((kind) => [kind, contents[kind].filter((item) => itemIds.has(item.id))]),
  );
  const comparisons = await listComparisonDetails(
    services.database,
    selection.comparisons.map((comparison) => comparison.id),
  );
  const exportedAt = new Date();
  const report = buildReport(formatter, { ...selection, comparisons, project: contents.project }, exportedAt);
  const content = await RENDERERS[format](report, services, signal);
  throwIfAborted(signal);
  await shareExportFile(services, {
    baseName: `${report.projectName} ${toLocalDate(exportedAt)}`,
    extension: format,
    content,
  });
}
