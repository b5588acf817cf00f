import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radii, spacing, tones } from '../../../constants/theme';

/** The number by which an explanation cites a passage. */
export function PassageNumber({ number }) {
  return (
    <View style={styles.badge}>
      <AppText variant="small" weight="semibold" color={tones.info.text} isNumeric>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 23,
    minHeight: 23,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: tones.info.background,
  },
});
