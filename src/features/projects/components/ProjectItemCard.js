import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors, spacing } from '../../../constants/theme';

/** An item of a project: it opens on a tap, above its source line and its `actions` (IconButton props). */
export function ProjectItemCard({ title, subtitle, excerpt, badges, sourceParts, actions, onPress }) {
  return (
    <Card>
      <ListRow hasChevron title={title} subtitle={subtitle} onPress={onPress}>
        {Boolean(excerpt) && (
          <AppText numberOfLines={4} style={Boolean(title) && styles.excerpt}>
            {excerpt}
          </AppText>
        )}
        {badges && <View style={styles.badges}>{badges}</View>}
      </ListRow>
      <View style={styles.footer}>
        <SourceLine parts={sourceParts} style={styles.source} />
        {actions.map((action) => (
          <IconButton key={action.label} size={19} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.footer,
  },
  source: { flex: 1, paddingVertical: 6 },
});
