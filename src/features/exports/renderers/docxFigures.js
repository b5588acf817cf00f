import { ImageRun, Paragraph, Tab, Table, TableBorders, TableCell, TableRow, TextRun } from 'docx';
import { colors } from '../../../constants/theme';
import { renderChartPng } from './chartPng';
import { createBorder, createShading, TEXT_WIDTH, TWIPS_PER_POINT } from './docxStyles';

const CHART_HEIGHT_POINTS = 168;
const CHART_PADDING_POINTS = 28;
const VALUE_AXIS_WIDTH = 1000;
const PLOT_WIDTH = TEXT_WIDTH - VALUE_AXIS_WIDTH;
const IMAGE_PIXELS_PER_POINT = 96 / 72;

function createTable(columnWidths, rows, borders) {
  return new Table({
    rows,
    columnWidths,
    layout: 'fixed',
    width: { size: TEXT_WIDTH, type: 'dxa' },
    margins: { left: 0, right: 0 },
    borders: { ...TableBorders.NONE, ...borders },
  });
}

function createPeriodAxis(periodTicks) {
  const padding = CHART_PADDING_POINTS * TWIPS_PER_POINT;
  return new Paragraph({
    style: 'Secondary',
    spacing: { after: 160 },
    tabStops: periodTicks.map(({ x }) => ({
      type: 'center',
      position: Math.round(VALUE_AXIS_WIDTH + padding + x * (PLOT_WIDTH - 2 * padding)),
    })),
    children: periodTicks.map(({ label }) => new TextRun({ children: [new Tab(), label] })),
  });
}

/** The picture has no text: each value label is a table row, whose middle is level with its grid line. */
export function createChart(chart, title) {
  const rowHeight = CHART_HEIGHT_POINTS / chart.valueLabels.length;
  const size = {
    width: PLOT_WIDTH / TWIPS_PER_POINT,
    height: CHART_HEIGHT_POINTS,
    horizontalPadding: CHART_PADDING_POINTS,
    verticalPadding: rowHeight / 2,
  };
  const image = new ImageRun({
    type: 'png',
    data: renderChartPng(chart, size),
    transformation: {
      width: size.width * IMAGE_PIXELS_PER_POINT,
      height: size.height * IMAGE_PIXELS_PER_POINT,
    },
    altText: { name: title, description: title },
  });
  const imageCell = new TableCell({
    rowSpan: chart.valueLabels.length,
    children: [new Paragraph({ keepNext: true, children: [image] })],
  });
  const rows = chart.valueLabels.map((text, index) => {
    const label = new Paragraph({
      text,
      style: 'Secondary',
      alignment: 'right',
      indent: { right: 100 },
      keepNext: true,
    });
    const labelCell = new TableCell({ verticalAlign: 'center', children: [label] });
    return new TableRow({
      cantSplit: true,
      height: { value: Math.round(rowHeight * TWIPS_PER_POINT), rule: 'exact' },
      children: index === 0 ? [labelCell, imageCell] : [labelCell],
    });
  });
  return [createTable([VALUE_AXIS_WIDTH, PLOT_WIDTH], rows), createPeriodAxis(chart.periodTicks)];
}

function createFiguresRow(texts, periodColumnIndexes, isHeader) {
  const cells = texts.map((text, index) => {
    const run = new TextRun({ text, bold: isHeader || periodColumnIndexes.includes(index) });
    const paragraph = new Paragraph({
      style: 'Figures',
      keepNext: isHeader,
      children: [run],
    });
    return new TableCell({
      shading: isHeader ? createShading(colors.tableHeader) : undefined,
      children: [paragraph],
    });
  });
  return new TableRow({ tableHeader: isHeader || undefined, cantSplit: true, children: cells });
}

export function createFiguresTable({ header, rows, periodColumnIndexes, legend }) {
  const border = createBorder(colors.border, 4);
  const table = createTable(
    header.map(() => Math.floor(TEXT_WIDTH / header.length)),
    [
      createFiguresRow(header, periodColumnIndexes, true),
      ...rows.map((row) => createFiguresRow(row, periodColumnIndexes, false)),
    ],
    { bottom: border, insideHorizontal: border },
  );
  return [table, new Paragraph({ text: legend, style: 'Secondary', spacing: { before: 60 } })];
}
