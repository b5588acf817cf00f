import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { seriesStyles } from '../../../constants/statisticsColors';
import { colors, radii, shadows, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatReadoutValue } from '../seriesFormatting';
import { SeriesMarker } from './SeriesMarker';

/** The cursor at `index` of a timeline, and a box with its values on the side with more room. */
export function ChartReadout({ timeline: { periods, columns }, layout, index }) {
  const formatter = useFormatter();
  const [boxWidth, setBoxWidth] = useState(0);
  const { width, height, padding, getX, getY } = layout;
  const x = getX(index);
  const isSingle = columns.length === 1;
  const preferredLeft = x > width / 2 ? x - boxWidth - spacing.md : x + spacing.md;
  const left = Math.max(0, Math.min(preferredLeft, width - boxWidth));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Line
          x1={x}
          x2={x}
          y1={padding.top}
          y2={height - padding.bottom}
          stroke={colors.iconMuted}
          strokeDasharray="3 3"
        />
        {columns.map(
          ({ values }, columnIndex) =>
            values[index] !== null && (
              <Circle
                key={columnIndex}
                cx={x}
                cy={getY(values[index])}
                r={5}
                fill={seriesStyles[columnIndex].color}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ),
        )}
      </Svg>
      <View
        onLayout={(event) => setBoxWidth(event.nativeEvent.layout.width)}
        style={[styles.box, isSingle ? styles.darkBox : styles.lightBox, { left, opacity: boxWidth ? 1 : 0 }]}
      >
        <AppText variant="small" color={isSingle ? colors.railIcon : colors.textSecondary}>
          {formatter.formatDate(periods[index])}
        </AppText>
        {columns.map((column, columnIndex) => (
          <View key={columnIndex} style={styles.valueRow}>
            {!isSingle && <SeriesMarker index={columnIndex} />}
            <AppText weight="semibold" isNumeric color={isSingle ? colors.textOnDark : colors.text}>
              {formatReadoutValue(formatter, column, index)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.dialog,
  },
  darkBox: { alignItems: 'center', backgroundColor: colors.rail },
  // The colours of the markers need a light ground.
  lightBox: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
