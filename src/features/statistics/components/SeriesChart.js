import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, radii, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { createChartLayout } from '../chartLayout';
import { describePeriod } from '../seriesFormatting';
import { isChangeView } from '../seriesViews';
import { ChartReadout } from './ChartReadout';

const SCRUB_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

function InteractiveChart({ timeline, type, width, height, onOpenPeriod }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { periods, columns } = timeline;
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const selectedIndex = periods.indexOf(selectedPeriod);
  const focusedIndex = selectedIndex >= 0 ? selectedIndex : periods.length - 1;
  const isChange = isChangeView(columns[0].view);
  const layout = useMemo(() => {
    const labelSuffix = isChange && timeline.columns[0].series.unitKind !== 'percent' ? '%' : '';
    return createChartLayout(timeline, {
      width,
      height,
      includesZero: isChange || type === 'bar',
      labelSuffix,
    });
  }, [timeline, width, height, isChange, type]);
  // Victory is large, so it loads with the first chart.
  const { ChartPlot } = require('./ChartPlot');

  const selectPeriodAt = ({ x }) => setSelectedPeriod(periods[layout.getIndexAt(x)]);

  function handleTap({ x }) {
    const period = periods[layout.getIndexAt(x)];
    setSelectedPeriod(period === selectedPeriod && !onOpenPeriod ? null : period);
    onOpenPeriod?.(period);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onOpenPeriod?.(periods[focusedIndex]);
    else setSelectedPeriod(periods[focusedIndex + (actionName === 'increment' ? 1 : -1)] ?? selectedPeriod);
  }

  // A drag that starts sideways scrubs; one that starts vertically fails here, and scrolls the screen.
  const scrubGesture = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-SCRUB_DISTANCE, SCRUB_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(selectPeriodAt)
    .onUpdate(selectPeriodAt);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(handleTap);

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          // On iOS, role="slider" lacks the trait that enables the increment and decrement actions.
          accessibilityRole="adjustable"
          aria-label={t('statistics.chartLabel')}
          aria-valuetext={describePeriod(formatter, timeline, focusedIndex)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <View aria-hidden style={styles.untouchable}>
            <ChartPlot
              columns={columns}
              layout={layout}
              type={type}
              hasArea={type === 'line' && columns.length === 1 && !isChange}
            />
            {selectedIndex >= 0 && <ChartReadout timeline={timeline} layout={layout} index={selectedIndex} />}
          </View>
        </View>
      </GestureDetector>
      {onOpenPeriod && (
        <Button
          variant="link"
          icon="list-outline"
          label={t('statistics.records.showPeriod', { period: formatter.formatDate(periods[focusedIndex]) })}
          onPress={() => onOpenPeriod(periods[focusedIndex])}
          style={styles.recordsButton}
        />
      )}
    </View>
  );
}

/**
 * Draws a Timeline as lines, or its one series as bars. Dragging sideways or tapping reads out a period.
 * With `onOpenPeriod`, a tap also opens that period's records.
 */
export function SeriesChart({ timeline, type = 'line', width, height, onOpenPeriod }) {
  const { t } = useFormatter();
  if (timeline.columns.some(({ values }) => values.some((value) => value !== null))) {
    return <InteractiveChart {...{ timeline, type, width, height, onOpenPeriod }} />;
  }
  return (
    <View style={[styles.empty, { height }]}>
      <AppText color={colors.textSecondary} style={styles.emptyText}>
        {t('statistics.noValues')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  untouchable: { pointerEvents: 'none' },
  recordsButton: { alignSelf: 'flex-end' },
  empty: {
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.footer,
  },
  emptyText: { textAlign: 'center' },
});
