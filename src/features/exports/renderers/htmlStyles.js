import { redlineColors } from '../../../constants/redline';
import { colors } from '../../../constants/theme';

// Page size and margins are the printer service's. Nothing has a margin or a page break after the last
// element, either of which can add a blank page on iOS.
export const REPORT_CSS = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.5 -apple-system, Roboto, Inter, Arial, sans-serif; overflow-wrap: break-word; }
body:lang(zh) { line-height: 1.7; }
h1, h2, h3, h4, p { margin: 0; }
h2, h3, h4, .details { break-after: avoid; break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
tr, svg, .opening { break-inside: avoid; }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.rail}; }
.brand { display: flex; align-items: center; gap: 7pt; font-size: 12pt; font-weight: 700; }
.heading { text-align: right; }
.heading b { display: block; font-size: 12pt; }
.heading span, .legend { color: ${colors.textSecondary}; font-size: 8.5pt; }
h1 { margin-top: 20pt; font-size: 22pt; line-height: 1.25; }
.contents { display: flex; gap: 6pt; margin-top: 12pt; }
.contents div { flex: 0 1 25%; padding: 6pt 10pt; border-radius: 4pt; background: ${colors.tableHeader}; color: ${colors.textSecondary}; font-size: 8.5pt; }
.contents b { display: block; color: ${colors.text}; font-size: 15pt; line-height: 1.3; }
h2 { margin-top: 22pt; padding-bottom: 4pt; border-bottom: 0.75pt solid ${colors.borderStrong}; font-size: 14pt; }
h3 { margin-top: 14pt; font-size: 11pt; }
.number { margin-right: 7pt; color: ${colors.accent}; }
.details { margin: 3pt 0 7pt; font-size: 8.5pt; }
.details th { width: 76pt; padding: 0 8pt 0 0; color: ${colors.textMuted}; font-weight: 400; text-align: left; vertical-align: top; }
.details td { padding: 0; color: ${colors.textSecondary}; }
.text { padding: 0 0 0 10pt; border-left: 2pt solid ${colors.borderStrong}; }
.notes .text { padding: 6pt 10pt; border-left-color: ${colors.accent}; background: ${colors.footer}; }
.text p { min-height: 6pt; white-space: pre-wrap; orphans: 2; widows: 2; }
.text p + p { margin-top: 3pt; }
.bold { font-weight: 700; break-after: avoid; }
h4 { margin: 9pt 0 4pt; font-size: 9pt; }
.badge { margin-right: 6pt; padding: 1pt 5pt; border-radius: 2pt; font-size: 8pt; }
ins { color: ${redlineColors.added.text}; background: ${redlineColors.added.background}; text-decoration: underline; }
del { color: ${redlineColors.removed.text}; background: ${redlineColors.removed.background}; text-decoration: line-through; }
.chart { display: block; width: 100%; margin-bottom: 8pt; }
.figures { margin-bottom: 3pt; font-size: 8.5pt; font-variant-numeric: tabular-nums; white-space: nowrap; }
.figures.dense { font-size: 7pt; }
.figures th, .figures td { padding: 2pt; border-bottom: 0.5pt solid ${colors.border}; text-align: right; }
.figures th { background: ${colors.tableHeader}; }
.figures .period { font-weight: 700; }
.figures caption { text-align: right; }
footer { margin-top: 22pt; padding-top: 7pt; border-top: 0.75pt solid ${colors.borderStrong}; color: ${colors.textSecondary}; font-size: 8.5pt; break-inside: avoid; break-before: avoid; }
`;
