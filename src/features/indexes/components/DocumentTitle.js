import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';

/** A title in full, which a header would cut short, with its translation. `children` are badges. */
export function DocumentTitle({ title, children }) {
  const { localize, language } = useFormatter();
  const mainTitle = localize(title);
  const translation = language === 'en' ? title.zhHant : title.en;
  return (
    <View style={styles.container}>
      <AppText selectable variant="title" role="heading">
        {mainTitle}
      </AppText>
      {Boolean(translation) && translation !== mainTitle && (
        <AppText selectable variant="reading" color={colors.textSecondary}>
          {translation}
        </AppText>
      )}
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
