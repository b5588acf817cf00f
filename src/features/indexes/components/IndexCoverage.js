import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOfficialLink } from '../../../hooks/useOfficialLink';

export function CommitteeLink({ source, ...props }) {
  const { t } = useFormatter();
  const openOfficialLink = useOfficialLink();
  return (
    <Button
      role="link"
      icon="open-outline"
      label={t('indexes.morePapers')}
      onPress={() => openOfficialLink(source.url)}
      {...props}
    />
  );
}

/** Says what an index covers and, for a committee, where the other papers are. */
export function IndexCoverage({ source, entryCount, isCommittee }) {
  const { t, formatDate, formatSourceDate } = useFormatter();
  const values = {
    total: entryCount,
    from: formatDate(source.coverageFrom),
    to: formatDate(source.coverageTo),
    retrieved: formatSourceDate(source),
  };
  return (
    <View style={[styles.coverage, !isCommittee && styles.withoutLink]}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(isCommittee ? 'indexes.paperCoverage' : 'indexes.contractCoverage', values)}
      </AppText>
      {isCommittee && <CommitteeLink source={source} variant="link" style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  coverage: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.footer,
  },
  withoutLink: { paddingBottom: spacing.md },
  link: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
