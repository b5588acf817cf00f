import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { mapColors } from '../../../constants/mapColors';
import { colors, radii, spacing } from '../../../constants/theme';
import { getScaleBarLength } from './scaleBarLength';

const MAX_FONT_SCALE = 1.2;
const CREDITS_HEIGHT = 32;
const METRES_PER_KILOMETRE = 1000;

/** The strip of the view that MapCredits occupies. */
export function getCreditsBox({ width, height }, bottomInset) {
  return { left: 0, top: height - bottomInset - CREDITS_HEIGHT, width, height: CREDITS_HEIGHT };
}

/** The scale bar and the attribution, above whatever covers the bottom of the map. */
export function MapCredits({ camera, bottomInset }) {
  const { t } = useTranslation();
  const { metres, width } = getScaleBarLength(camera);
  const textProps = { variant: 'small', color: colors.textSecondary, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={[styles.credits, { bottom: bottomInset + spacing.sm }]}>
      <View>
        <AppText {...textProps} isNumeric style={styles.text}>
          {metres < METRES_PER_KILOMETRE
            ? t('map.metres', { length: metres })
            : t('map.kilometres', { length: metres / METRES_PER_KILOMETRE })}
        </AppText>
        <View style={[styles.bar, { width }]} />
      </View>
      <AppText {...textProps} weight="regular" style={[styles.text, styles.attribution]}>
        {t('map.attribution')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  text: { fontSize: 11 },
  bar: { height: 5, marginBottom: 2, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
  attribution: {
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: mapColors.panel,
  },
});
