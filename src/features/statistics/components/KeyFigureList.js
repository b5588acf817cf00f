import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceLine } from '../../../components/SourceLine';
import { categoryColors } from '../../../constants/statisticsColors';
import { colors } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { joinDetails } from '../../../utils/formatting';
import { formatChange, formatSeriesValue } from '../seriesFormatting';
import { SPARKLINE_PERIOD_COUNT } from '../seriesRepository';
import { getLatestObservation } from '../seriesViews';
import { Sparkline } from './Sparkline';

function KeyFigureRow({ series, isLast }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { openScreen } = usePaneNavigation();
  const { isDetailWide } = useLayout();
  const { period, value = null, yearChange = null } = getLatestObservation(series) ?? {};
  const recentValues = series.observations
    .slice(-SPARKLINE_PERIOD_COUNT)
    .map((observation) => observation.value);
  return (
    <ListRow
      title={localize(series.name)}
      subtitle={joinDetails([localize(series.unitName), formatter.formatDate(period)])}
      isLast={isLast}
      onPress={() => openScreen('Series', { seriesId: series.id })}
      trailing={
        <>
          {isDetailWide && (
            <Sparkline
              values={recentValues}
              width={72}
              height={30}
              color={categoryColors[series.category].line}
            />
          )}
          <View style={[styles.latest, isDetailWide && styles.alignedLatest]}>
            <AppText variant="heading" isNumeric>
              {formatSeriesValue(series, value)}
            </AppText>
            {yearChange !== null && (
              <AppText variant="small" color={colors.textSecondary}>
                {t('statistics.shortYearChange', { change: formatChange(formatter, series, yearChange) })}
              </AppText>
            )}
          </View>
        </>
      }
    >
      <SourceLine
        variant="small"
        weight="regular"
        color={colors.textMuted}
        parts={[formatter.formatSource(series)]}
      />
    </ListRow>
  );
}

/** A titled card with the latest figure of each of a few series, or nothing where there is none. */
export function KeyFigureList({ title, seriesList }) {
  if (seriesList.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {seriesList.map((series, index) => (
          <KeyFigureRow key={series.id} series={series} isLast={index === seriesList.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  latest: { alignItems: 'flex-end' },
  alignedLatest: { minWidth: 116 },
});
