import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

/** `location` is the result of useUserLocation. */
export function MapControls({ topInset, location, onZoom, onShowTerritory }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, { top: topInset + spacing.md }]}>
      <View style={styles.group}>
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <View style={styles.divider} />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      </View>
      <View style={styles.group}>
        <IconButton icon="scan-outline" size={20} label={t('map.showTerritory')} onPress={onShowTerritory} />
        {location.isOffered && (
          <>
            <View style={styles.divider} />
            <IconButton
              icon="navigate-outline"
              size={20}
              label={t('map.centreOnMe')}
              isDisabled={location.isLocating}
              onPress={location.locateUser}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.md, gap: spacing.sm },
  group: { borderRadius: radii.field, backgroundColor: colors.surface, boxShadow: shadows.raised },
  divider: { height: 1, backgroundColor: colors.border },
});
