import { memo, useId } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
// The package's index loads every chart type, which slows the first chart. Its version is pinned for these paths.
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { Point } from 'victory-native/lib/components/victory-primitives/point';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { seriesStyles } from '../../../constants/statisticsColors';
import { colors, fonts } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';

const MARKER_SPACING = 64;
const MAX_BAR_WIDTH = 40;
const PROVISIONAL_BAR_OPACITY = 0.4;
const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 9;
const YEAR_PATTERN = /^\d{4}$/;

// Victory's own primitives pass accessibilityHint to react-native-svg, which has no such prop. These
// replacements pass only geometry and paint; SeriesChart describes the chart to screen readers.
function Shape({ d, style: { fill, fillOpacity, stroke, strokeWidth } }) {
  return <Path {...{ d, fill, fillOpacity, stroke, strokeWidth }} strokeLinejoin="round" />;
}

function GridLine({ x1, x2, y1, y2, datum }) {
  return <Line {...{ x1, x2, y1, y2 }} stroke={datum === 0 ? colors.iconMuted : colors.border} />;
}

function TickLabel({ x, y, text, textAnchor, chartWidth }) {
  const maxX = chartWidth - (String(text).length * LABEL_CHARACTER_WIDTH) / 2;
  return (
    <Text
      x={Math.min(x, maxX)}
      y={y + (textAnchor === 'middle' ? LABEL_FONT_SIZE : LABEL_FONT_SIZE / 3)}
      textAnchor={textAnchor}
      fontFamily={fonts.regular}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.textMuted}
    >
      {text}
    </Text>
  );
}

const Hidden = () => null;
const AXIS_PROPS = {
  crossAxis: false,
  axisComponent: <Hidden />,
  tickComponent: <Hidden />,
  // Victory leaves out a grid that has no stroke.
  style: { grid: { stroke: colors.border }, ticks: { size: 0, padding: 0 }, tickLabels: { padding: 8 } },
};

function toPoints({ values, statuses }) {
  return values.map((y, x) => ({ x, y, isProvisional: statuses[x] === 'provisional' }));
}

// Marks provisional values, values that a line cannot show because gaps surround them and, where
// several series share the chart, evenly spaced values that tell the lines apart.
function listMarkedPoints(points, markerInterval) {
  const isGap = (index) => (points[index]?.y ?? null) === null;
  return points.filter(
    ({ x, isProvisional }) =>
      !isGap(x) &&
      (isProvisional ||
        (isGap(x - 1) && isGap(x + 1)) ||
        (markerInterval !== null && (points.length - 1 - x) % markerInterval === 0)),
  );
}

function renderBars(column, { periodWidth }) {
  const fillOpacity = ({ datum }) => (datum.isProvisional ? PROVISIONAL_BAR_OPACITY : 1);
  return (
    <VictoryBar
      data={toPoints(column).filter(({ y }) => y !== null)}
      barWidth={Math.min(MAX_BAR_WIDTH, periodWidth * 0.72)}
      dataComponent={<Bar pathComponent={<Shape />} />}
      style={{ data: { fill: seriesStyles[0].color, fillOpacity, stroke: 'none' } }}
    />
  );
}

function renderArea(column, { domain }, gradientId) {
  return (
    <VictoryArea
      data={toPoints(column).map((point) => ({ ...point, y0: domain.y[0] }))}
      groupComponent={<G />}
      dataComponent={<Area pathComponent={<Shape />} />}
      style={{ data: { fill: `url(#${gradientId})`, stroke: 'none' } }}
    />
  );
}

function renderLines(columns, { periodWidth }) {
  const markerInterval = columns.length > 1 ? Math.ceil(MARKER_SPACING / periodWidth) : null;
  return columns.flatMap((column, index) => {
    const { color, symbol } = seriesStyles[index];
    const points = toPoints(column);
    const fill = ({ datum }) => (datum.isProvisional ? colors.surface : color);
    return [
      <VictoryLine
        key={`line-${index}`}
        data={points}
        groupComponent={<G />}
        dataComponent={<Curve pathComponent={<Shape />} />}
        style={{ data: { stroke: color, strokeWidth: 2 } }}
      />,
      <VictoryScatter
        key={`markers-${index}`}
        data={listMarkedPoints(points, markerInterval)}
        symbol={symbol}
        size={3}
        dataComponent={<Point pathComponent={<Shape />} />}
        style={{ data: { fill, stroke: color, strokeWidth: 1.5 } }}
      />,
    ];
  });
}

/** The axes and the marks. Memoised, so that scrubbing redraws only the read-out. */
export const ChartPlot = memo(function ChartPlot({ columns, layout, type, hasArea }) {
  const { formatDate } = useFormatter();
  // Years are close together, so they have no 年.
  const formatPeriod = (period) => (YEAR_PATTERN.test(period) ? period : formatDate(period));
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  const { width, height, padding, domain, valueTicks, periodTicks } = layout;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={seriesStyles[0].color} stopOpacity={0.16} />
          <Stop offset="1" stopColor={seriesStyles[0].color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryChart standalone={false} {...{ width, height, padding, domain }}>
        <VictoryAxis
          dependentAxis
          {...AXIS_PROPS}
          orientation="left"
          offsetX={padding.left}
          tickValues={valueTicks.map(({ value }) => value)}
          tickFormat={(value, index) => valueTicks[index].label}
          gridComponent={<GridLine />}
          tickLabelComponent={<TickLabel chartWidth={width} />}
        />
        <VictoryAxis
          {...AXIS_PROPS}
          orientation="bottom"
          offsetY={padding.bottom}
          tickValues={periodTicks.map(({ index }) => index)}
          tickFormat={(value, index) => formatPeriod(periodTicks[index]?.period)}
          gridComponent={<Hidden />}
          tickLabelComponent={<TickLabel chartWidth={width} />}
        />
        {hasArea && renderArea(columns[0], layout, gradientId)}
        {type === 'bar' ? renderBars(columns[0], layout) : renderLines(columns, layout)}
      </VictoryChart>
    </Svg>
  );
});
