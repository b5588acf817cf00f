import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../../constants/mapColors';
import { colors } from '../../../constants/theme';

export const POSITION_DOT_SIZE = 40;

export function PositionDot() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.yourPosition')} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    padding: 11,
    borderRadius: POSITION_DOT_SIZE,
    backgroundColor: mapColors.positionHalo,
  },
  dot: {
    flex: 1,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: POSITION_DOT_SIZE,
    backgroundColor: colors.accent,
  },
});
