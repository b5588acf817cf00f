import { colors } from '../../../constants/theme';
import { escapeHtml } from './reportText';

const WIDTH = 660;
const HEIGHT = 220;
const PLOT = { left: 58, top: 8, width: 568, height: 186 };

const toX = (x) => (PLOT.left + x * PLOT.width).toFixed(1);
const toY = (y) => (PLOT.top + y * PLOT.height).toFixed(1);

/** @param {import('../report/snapshotChart').ReportChart} chart */
export function renderChartSvg({ valueLabels, periodTicks, lines }) {
  const gridLines = valueLabels.map((label, index) => {
    const y = toY(index / (valueLabels.length - 1));
    return `<path d="M${toX(0)} ${y}H${toX(1)}" stroke="${colors.border}"/>
      <text x="${PLOT.left - 8}" y="${y}" dy="3.5" text-anchor="end">${escapeHtml(label)}</text>`;
  });
  const periodLabels = periodTicks.map(
    ({ x, label }) =>
      `<text x="${toX(x)}" y="${HEIGHT - 8}" text-anchor="middle">${escapeHtml(label)}</text>`,
  );
  // "h0" makes a lone value a dot.
  const path = lines
    .map((points) => `M${points.map(({ x, y }) => `${toX(x)} ${toY(y)}`).join('L')}h0`)
    .join('');
  return `<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="10.5" fill="${colors.textSecondary}">
    ${gridLines.join('')}${periodLabels.join('')}
    <path d="${path}" fill="none" stroke="${colors.accent}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}
