import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatTrade } from '../companyFormatting';

/** A company's trades; those beyond `maxCount` are counted. */
export function CompanyBadges({ company, maxCount }) {
  const formatter = useFormatter();
  const { trades, classes, isListed } = company;
  return (
    <View style={styles.badges}>
      {!isListed && (
        <Badge tone="warning" icon="alert-circle-outline" label={formatter.t('directory.unlisted')} />
      )}
      {trades.slice(0, maxCount).map((trade) => (
        <Badge key={trade} label={formatTrade(formatter, trade, classes)} />
      ))}
      {trades.length > maxCount && <Badge label={`+${trades.length - maxCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 3 },
});
