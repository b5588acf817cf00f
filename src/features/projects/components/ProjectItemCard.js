import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors, spacing } from '../../../constants/theme';

const EXCERPT_LINE_COUNT = 4;

/**
 * An item of a project, which opens on a tap. `actions` are the props of its labelled Buttons, of which a
 * falsy one is left out, and `removalAction` those of the IconButton that ends their row.
 */
export function ProjectItemCard({
  title,
  subtitle,
  excerpt,
  badges,
  sourceParts,
  actions,
  removalAction,
  onPress,
}) {
  return (
    <Card>
      <ListRow hasChevron title={title} subtitle={subtitle} onPress={onPress}>
        {Boolean(excerpt) && (
          <AppText numberOfLines={EXCERPT_LINE_COUNT} style={Boolean(title) && styles.detail}>
            {excerpt}
          </AppText>
        )}
        {badges && <View style={[styles.detail, styles.badges]}>{badges}</View>}
        <SourceLine parts={sourceParts} style={styles.detail} />
      </ListRow>
      <View style={styles.footer}>
        <View style={styles.actions}>
          {actions.filter(Boolean).map((action) => (
            <Button key={action.label} variant="link" {...action} />
          ))}
        </View>
        <IconButton size={19} {...removalAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.footer,
  },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
