import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { colors, spacing } from '../../../constants/theme';

/** A section of the user's own records, marked as private. Without `children` it shows `emptyMessage`. */
export function PrivateSection({ title, addLabel, emptyMessage, onAdd, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="label" role="heading" color={colors.textMuted}>
            {title}
          </AppText>
          <View style={styles.row}>
            <Icon name="lock-closed-outline" size={13} color={colors.textMuted} />
            <AppText variant="small" weight="regular" color={colors.textMuted} style={styles.titles}>
              {t('directory.private')}
            </AppText>
          </View>
        </View>
        <Button icon="add" label={addLabel} onPress={onAdd} />
      </View>
      {Children.count(children) > 0 ? (
        children
      ) : (
        <Card isPadded style={styles.emptyCard}>
          <AppText variant="caption" color={colors.textSecondary}>
            {emptyMessage}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  emptyCard: { backgroundColor: colors.footer },
});
