import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { mapColors } from '../../../constants/mapColors';
import { colors, sizes } from '../../../constants/theme';
import { PinShape } from '../components/PinShape';
import { LARGE_CLUSTER_PIN_COUNT } from '../pins';
import { getMarkerBox } from './markerBoxes';

function ClusterShape({ pinCount }) {
  const diameter = sizes.touchTarget - (pinCount < LARGE_CLUSTER_PIN_COUNT ? 14 : 8);
  return (
    <View style={styles.clusterHalo}>
      <View style={[styles.cluster, { minWidth: diameter, height: diameter }]}>
        <AppText variant="small" weight="bold" isNumeric allowFontScaling={false} color={colors.textOnDark}>
          {pinCount}
        </AppText>
      </View>
    </View>
  );
}

/** A pin or a cluster of listVisibleMarkers, as a button. */
export function Marker({ marker, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { pinCount, label, isUserAdded, isSelected } = marker;
  return (
    <Pressable
      role="button"
      aria-label={pinCount ? t('map.cluster', { count: pinCount }) : t('map.pin', { label })}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(marker)}
      style={({ pressed }) => [
        styles.marker,
        !pinCount && styles.pin,
        getMarkerBox(marker),
        pressed && styles.pressed,
      ]}
    >
      {pinCount ? (
        <ClusterShape pinCount={pinCount} />
      ) : (
        <PinShape isUserAdded={isUserAdded} isSelected={isSelected} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pin: { justifyContent: 'flex-end' },
  pressed: { opacity: 0.7 },
  clusterHalo: { padding: 4, borderRadius: sizes.touchTarget, backgroundColor: mapColors.clusterHalo },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: sizes.touchTarget,
    backgroundColor: mapColors.cluster,
  },
});
