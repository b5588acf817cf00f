import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { colors } from '../../constants/theme';

// Indexes into the cellXfs element below.
const STYLE_INDEXES = { line: 0, title: 1, header: 2, body: 3 };

const STYLES_XML = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
<fonts count="3">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="14"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FF${colors.border.slice(1)}"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="0" fontId="2" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function getStyleName(rows, rowIndex, headerRowIndex) {
  if (rowIndex === headerRowIndex) return 'header';
  if (rows[rowIndex].length > 1) return 'body';
  return rowIndex === 0 ? 'title' : 'line';
}

/**
 * The free edition of xlsx writes no cell styles, and without wrapping a clause is cut off at its
 * column's edge. This adds them to the finished file, and returns it as base64.
 */
export function applyCellStyles(workbookBytes, sheets) {
  const files = { ...unzipSync(workbookBytes), 'xl/styles.xml': strToU8(STYLES_XML) };
  sheets.forEach(({ rows }, index) => {
    const headerRowIndex = rows.findIndex((row) => row.length > 1);
    const path = `xl/worksheets/sheet${index + 1}.xml`;
    // The pattern is ASCII, so the bytes pass through as Latin-1: TextDecoder is a slow polyfill on Hermes.
    const styledXml = strFromU8(files[path], true).replace(
      /<c r="[A-Z]+(\d+)"/g,
      (cellStart, rowNumber) =>
        `${cellStart} s="${STYLE_INDEXES[getStyleName(rows, rowNumber - 1, headerRowIndex)]}"`,
    );
    files[path] = strToU8(styledXml, true);
  });
  return btoa(strFromU8(zipSync(files, { level: 3 }), true));
}
