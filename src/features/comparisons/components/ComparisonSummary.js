import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { SourceLine } from '../../../components/SourceLine';
import { changeStyles, COUNTED_TYPES } from '../../../constants/redline';
import { colors, radii, spacing, tones } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVersion } from '../../../utils/citations';
import { SIDES } from '../comparisonFormatting';

function CountTile({ type, clauseCount }) {
  const { t } = useFormatter();
  const tone =
    clauseCount > 0 ? tones[changeStyles[type].tone] : { text: colors.textMuted, background: colors.footer };
  return (
    <View
      accessible
      aria-label={t(`comparisons.counts.${type}`, { clauseCount })}
      style={[styles.tile, { backgroundColor: tone.background }]}
    >
      <AppText variant="title" isNumeric color={tone.text}>
        {clauseCount}
      </AppText>
      <AppText variant="caption" weight="medium" color={tone.text}>
        {t(`comparisons.types.${type}`)}
      </AppText>
    </View>
  );
}

function VersionSource({ side, version: { versionLabel, ...version } }) {
  const formatter = useFormatter();
  const dateText = formatVersion(formatter, version);
  return (
    <View style={styles.version}>
      <AppText variant="label" color={colors.textMuted}>
        {formatter.t(`comparisons.sides.${side}`)}
      </AppText>
      <AppText variant="caption" weight="semibold">
        {versionLabel || dateText}
      </AppText>
      {Boolean(versionLabel) && <SourceLine parts={[dateText]} />}
      <SourceLine parts={[formatter.formatInstitution(version.institution)]} />
    </View>
  );
}

/** The counts of clauses, and the source of each version above the column that shows it. */
export function ComparisonSummary({ summary, hasChanges }) {
  const { t } = useFormatter();
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {COUNTED_TYPES.map((type) => (
          <CountTile key={type} type={type} clauseCount={summary[`${type}Count`]} />
        ))}
      </View>
      <View style={styles.row}>
        {SIDES.map((side) => (
          <VersionSource key={side} side={side} version={summary[side]} />
        ))}
      </View>
      {!hasChanges && <Banner tone="success" message={t('comparisons.noDifferencesMessage')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingTop: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.field },
  version: { flex: 1, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.borderStrong },
});
